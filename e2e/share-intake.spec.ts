import {expect, test} from './support/test';

const settings = {isMapAvailable: false};
const recognitionTimeoutMs = 90_000;

const deliveryPage = `
  <body style="margin: 0; font: 17px/1.5 sans-serif; background: #f2f2f7">
    <header style="padding: 16px; background: #23305e; color: white">
      <b>Stop 7 of 42</b><span style="float: right">14:32</span>
    </header>
    <main style="margin: 16px; padding: 16px; border-radius: 12px; background: white">
      <p style="color: #555">Order #48213-77</p>
      <h2>Maja Lindqvist</h2>
      <p>Linden Street 12<br>28410 Aldermoor</p>
      <p>Phone +44 7700 900123<br>Delivery window 14:00 - 16:00</p>
      <p style="color: #555">2 parcels, 3.4 kg, 1.2 km away<br>Collect 24.90 EUR</p>
    </main>
  </body>`;

test('acceptance 7: a shared screenshot lists its address, which opens Address Detail', async ({
  browser,
  device,
  organization,
  page,
}) => {
  const deliveryApp = await browser.newPage({
    viewport: {width: 390, height: 640},
    deviceScaleFactor: 2,
    isMobile: false,
  });
  await deliveryApp.setContent(deliveryPage);
  const screenshot = await deliveryApp.screenshot();
  await deliveryApp.close();
  await device.launch(organization.courier, {settings});

  await device.shareImage(screenshot);

  await expect(page.getByText('1 address found')).toBeVisible({
    timeout: recognitionTimeoutMs,
  });
  await page
    .getByRole('button', {name: /^Linden Street 12.*Available/})
    .click();
  await expect(
    page.getByRole('heading', {name: 'Linden Street 12'}),
  ).toBeVisible();
  await expect(
    page.getByRole('button', {name: 'Unlock directions'}),
  ).toBeVisible();
});

test('a share that launches the app opens after sign-in', async ({
  device,
  organization,
  page,
}) => {
  await device.launch(undefined, {
    settings,
    sharedText: 'Next: Linden Street 12, 28410 Aldermoor',
  });

  await device.signInByEmail(organization.courier.user.email);

  await expect(
    page.getByRole('button', {name: /^Linden Street 12.*Available/}),
  ).toBeVisible();
});

test('addresses added offline become linked stops on the server', async ({
  createOrganization,
  device,
  page,
}) => {
  const {buildingIds, courier} = await createOrganization({hasActivity: false});
  await device.launch(courier, {settings});
  await expect(page.getByLabel('Search an address')).toBeVisible();
  await device.setOffline(true);

  await device.shareText('Linden Street 12\nWeaver Street 9');
  await page.getByRole('button', {name: 'Add all to a list'}).click();
  await page.getByRole('button', {name: 'Create list'}).click();
  await device.setOffline(false);

  await expect(async () => {
    const {lists} = (await courier.api.get('/lists')).data;
    const {stops} = (await courier.api.get(`/lists/${lists[0].id}`)).data;
    expect(stops).toMatchObject([
      {buildingId: buildingIds['Linden Street 12']},
      {buildingId: buildingIds['Weaver Street 9']},
    ]);
  }).toPass();
});
