import {screen} from '@testing-library/react-native';

import {pressButton, TestApp} from '../../test/TestApp';

function getDrawerLabels() {
  return [
    'Stop lists',
    'Add a building',
    'My contributions',
    'Review queue',
    'Organization',
    'Settings',
  ].filter(name => screen.queryByRole('button', {name}));
}

test.each([
  ['courier', ['Stop lists', 'Settings']],
  [
    'contributor',
    ['Stop lists', 'Add a building', 'My contributions', 'Settings'],
  ],
  [
    'admin',
    [
      'Stop lists',
      'Add a building',
      'My contributions',
      'Review queue',
      'Organization',
      'Settings',
    ],
  ],
] as const)(
  'the drawer of a %s lists the screens of that role',
  async (role, expectedLabels) => {
    await new TestApp({role}).start();

    await pressButton('Open menu');

    expect(getDrawerLabels()).toEqual(expectedLabels);
  },
);

test("Android's back button closes a sheet", async () => {
  const app = new TestApp();
  await app.start();
  await pressButton('Open menu');
  await pressButton('Sign out');
  await screen.findByText('Sign out?');

  await app.device.pressBack();

  expect(screen.queryByText('Sign out?')).toBeNull();
});
