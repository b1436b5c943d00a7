import {screen} from '@testing-library/react-native';

import {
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
