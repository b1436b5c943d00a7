import {screen} from '@testing-library/react-native';

import {
  openDrawerItem,
  pressButton,
  TestApp,
  typeText,
} from '../../../test/TestApp';

async function typeListName() {
  const app = new TestApp();
  await app.start();
  await openDrawerItem('Stop lists');
  await pressButton('New list');
  await typeText(/name/i, 'Harbour round');
  return app;
}

test("Android's back button keeps the text of a form sheet and asks first", async () => {
  const app = await typeListName();

  await app.device.pressBack();

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Harbour round')).toBeOnTheScreen();
});

test('Discard closes a form sheet', async () => {
  await typeListName();
  await pressButton('Close');

  await pressButton('Discard');

  expect(screen.queryByDisplayValue('Harbour round')).toBeNull();
});
