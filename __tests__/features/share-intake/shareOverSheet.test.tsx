import {screen} from '@testing-library/react-native';

import {createDirections} from '../../../test/createDirections';
import {
  advanceTime,
  openDrawerItem,
  pressButton,
  TestApp,
  typeText,
} from '../../../test/TestApp';

async function shareWhileTypingInSheet() {
  const app = new TestApp();
  await app.start();
  await openDrawerItem('Settings');
  await pressButton(new RegExp(app.user.email));
  await typeText('Display name', 'Mia Brandt');
  await app.device.share({type: 'text', text: 'Deliver to Mill Lane 12'});
}

test('shows a share in place of an open sheet', async () => {
  await shareWhileTypingInSheet();

  expect(await screen.findByText('Mill Lane 12')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Display name')).toBeNull();
});

test('shows the sheet again, with its input, after Back', async () => {
  await shareWhileTypingInSheet();

  await pressButton('Back');

  expect(await screen.findByLabelText('Display name')).toHaveDisplayValue(
    'Mia Brandt',
  );
});

const NEXT_SHARE = {type: 'text', text: 'Deliver to Station Road 4'} as const;

async function openSharedAddress() {
  const app = new TestApp();
  app.addBuilding({directions: createDirections()});
  await app.start();
  await app.device.share({type: 'text', text: 'Deliver to Mill Lane 12'});
  await pressButton(/^Mill Lane 12.*Available/);
  await pressButton('Unlock directions');
  return app;
}

async function shareAndGoBack(app: TestApp) {
  await app.device.share(NEXT_SHARE);
  await screen.findByText('Station Road 4');
  await pressButton('Back');
}

test('keeps the note in a closed sheet of a shared address below the next share', async () => {
  const app = await openSharedAddress();
  await pressButton('Something’s wrong');
  await typeText('What’s wrong?', 'The gate code is now');
  await pressButton('Close');
  await advanceTime(500);

  await shareAndGoBack(app);

  await pressButton('Something’s wrong');
  expect(await screen.findByLabelText('What’s wrong?')).toHaveDisplayValue(
    'The gate code is now',
  );
});

test('keeps the input in an open sheet of a shared address below the next share', async () => {
  const app = await openSharedAddress();
  await pressButton('Add to stop list');
  await typeText('List name', 'Harbour');

  await shareAndGoBack(app);

  expect(await screen.findByLabelText('List name')).toHaveDisplayValue(
    'Harbour',
  );
});

test('closes a shared address for the next share once its note is sent', async () => {
  const app = await openSharedAddress();
  await pressButton('Something’s wrong');
  await typeText('What’s wrong?', 'The gate code is now 4411');
  await pressButton('Send report');
  await advanceTime(500);

  await shareAndGoBack(app);

  expect(await screen.findByLabelText('Search an address')).toBeOnTheScreen();
});
