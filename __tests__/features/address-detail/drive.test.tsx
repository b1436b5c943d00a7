import {fireEvent, screen} from '@testing-library/react-native';

import {createDirections} from '../../../test/createDirections';
import {
  advanceTime,
  openAddress,
  pressButton,
  TestApp,
} from '../../../test/TestApp';

async function openBuilding(options = {}) {
  const app = new TestApp(options);
  app.addBuilding({directions: createDirections()});
  await app.start();
  await openAddress('Mill Lane 12 apt 3', /Mill Lane 12/);
  await advanceTime(100);
  return app;
}

async function driveWithWaze(app) {
  await pressButton('Drive there');
  await pressButton('Waze');
  await app.device.setForeground(false);
}

test('acceptance 6: returning from the navigation app offers Continue to door', async () => {
  const app = await openBuilding();
  await driveWithWaze(app);

  await app.device.setForeground(true);

  expect(
    await screen.findByRole('button', {name: 'Continue to door'}),
  ).toBeOnTheScreen();
  expect(screen.getByText('Arrived at Mill Lane 12?')).toBeOnTheScreen();
});

test('Continue to door opens guidance, also after the process was ended', async () => {
  const app = await openBuilding({role: 'contributor'});
  await driveWithWaze(app);

  await app.restart();
  await pressButton('Continue to door');

  expect(await screen.findByText('Step 1 of 3')).toBeOnTheScreen();
});

test('an address that the courier has left is not reopened', async () => {
  const app = await openBuilding();
  await driveWithWaze(app);
  await app.device.setForeground(true);
  await pressButton('Back');

  await app.device.setForeground(false);
  await app.device.setForeground(true);

  expect(screen.queryByText(/Arrived at/)).toBeNull();
});

test.each([
  ['a locked building gives only its pin', 'courier', '52.100000,5.100000'],
  [
    'an unlocked building gives its parking marker',
    'contributor',
    '52.100300,5.100000',
  ],
])('%s', async (_, role, expectedTarget) => {
  const app = await openBuilding({role});

  await driveWithWaze(app);

  expect(app.device.openedUrls).toEqual([
    `waze://?ll=${expectedTarget}&navigate=yes`,
  ]);
});

test('"Always use this app" skips the chooser from then on', async () => {
  const app = await openBuilding();
  await pressButton('Drive there');
  await fireEvent.press(
    await screen.findByRole('switch', {name: /Always use this app/}),
  );
  await pressButton('Waze');
  await advanceTime(500);

  await pressButton('Drive there');

  expect(app.user.preferredNavApp).toBe('waze');
  expect(app.device.openedUrls).toHaveLength(2);
});

test('the chooser opens when the preferred app is no longer installed', async () => {
  await openBuilding({user: {preferredNavApp: 'apple_maps'}});

  await pressButton('Drive there');

  expect(await screen.findByText('Drive there with')).toBeOnTheScreen();
});

test('without a navigation app, the browser gets the typed address as text', async () => {
  const app = new TestApp();
  app.device.installedSchemes = [];
  await app.start();
  await openAddress('Rock & Roll Way #5');

  await pressButton('Drive there');

  expect(
    new URL(app.device.openedUrls[0]).searchParams.get('destination'),
  ).toBe('Rock & Roll Way #5');
});

test('a door that is chosen on arrival stays chosen after a phone call', async () => {
  const app = await openBuilding({role: 'contributor'});
  await driveWithWaze(app);
  await app.device.setForeground(true);
  await fireEvent.press(screen.getByRole('radio', {name: /Rear house/}));

  await app.device.setForeground(false);
  await app.device.setForeground(true);

  expect(screen.getByLabelText('Door code: 8032')).toBeOnTheScreen();
});
