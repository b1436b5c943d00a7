<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Doorpath preview</title>
    <link rel="icon" href="data:," />
    <script>
      // A phone-sized window has no room for the frame and the panel.
      if (innerWidth < 760) {
        location.replace('/phone.html');
      }
    </script>
  </head>
  <body>
    <div id="workbench"></div>
    <script type="module" src="./panel/main.tsx"></script>
  </body>
</html>
