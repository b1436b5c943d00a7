import {fireEvent, screen, within} from '@testing-library/react-native';

import {addOrganization, CENTER} from '../../../test/fake-api/factories';
import {
  advanceTime,
  openAddress,
  openDrawerItem,
  pressButton,
  TestApp,
  typeText,
} from '../../../test/TestApp';

async function openSettings(app = new TestApp()) {
  await app.start();
  await openDrawerItem('Settings');
  return app;
}

async function selectOption(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('radio', {name}));
  await advanceTime(100);
}

async function confirmSheet(title: string, buttonName: string) {
  const sheet = within(await screen.findByLabelText(title));
  await fireEvent.press(sheet.getByRole('button', {name: buttonName}));
  await advanceTime(100);
}

test('shows the version', async () => {
  await openSettings();

  expect(await screen.findByText('Doorpath 1.0.0')).toBeOnTheScreen();
});

test('saves a trimmed display name', async () => {
  const app = await openSettings();
  await pressButton(/Sam Rivera/);
  await typeText('Display name', ' Ana Ruiz ');

  await pressButton('Save');

  await screen.findByRole('button', {name: /Ana Ruiz/});
  expect(app.user.displayName).toBe('Ana Ruiz');
});

test('refuses an empty display name', async () => {
  await openSettings();
  await pressButton(/Sam Rivera/);
  await typeText('Display name', ' ');

  await pressButton('Save');

  expect(await screen.findByText('Enter your name')).toBeOnTheScreen();
});

test('saves the navigation app', async () => {
  const app = await openSettings();
  await pressButton(/^Navigation app/);

  await selectOption('Waze');

  expect(app.user.preferredNavApp).toBe('waze');
});

test('marks a navigation app that is not installed', async () => {
  const app = new TestApp();
  app.device.installedSchemes = ['google.navigation'];
  await openSettings(app);

  await pressButton(/^Navigation app/);

  expect(await screen.findByRole('radio', {name: /^Waze/})).toHaveTextContent(
    /Not installed/,
  );
});

test('miles apply to search results', async () => {
  const app = new TestApp();
  app.addBuilding({lat: CENTER.lat + 0.029});
  await openSettings(app);

  await selectOption('Miles');

  await openDrawerItem('Find an address');
  await typeText('Search an address', 'Mill Lane 12');
  expect(await screen.findByText(/\b2 mi\b/)).toBeOnTheScreen();
});

test('a preference that cannot be saved is undone', async () => {
  const app = await openSettings();
  await app.device.setOnline(false);

  await selectOption('Miles');

  await screen.findByText(/can’t be reached/);
  expect(screen.getByRole('radio', {name: 'Kilometres'})).toBeChecked();
});

test('the appearance survives a restart', async () => {
  const app = await openSettings();
  await selectOption('Dark');

  await app.restart();

  await openDrawerItem('Settings');
  expect(await screen.findByRole('radio', {name: 'Dark'})).toBeChecked();
});

test('switches to another organization', async () => {
  const app = await openSettings();
  const other = addOrganization(app.database, {name: 'Redleaf'});
  app.database.memberships.push({
    userId: app.user.id,
    organizationId: other.id,
    role: 'courier',
  });
  await app.restart();
  await openDrawerItem('Settings');
  await pressButton(/Switch/);

  await selectOption(/Redleaf/);

  expect(
    await screen.findByRole('heading', {name: 'Redleaf'}),
  ).toBeOnTheScreen();
});

test('clearing the cache removes saved buildings', async () => {
  const app = new TestApp();
  app.addBuilding();
  await app.start();
  await openAddress('Mill Lane 12');
  await pressButton('Unlock directions');
  await screen.findByRole('button', {name: 'Start guidance'});
  await pressButton('Back');
  await openDrawerItem('Settings');
  await pressButton(/1 building saved/);

  await confirmSheet('Clear the cache?', 'Clear cache');

  expect(await screen.findByText(/No buildings saved/)).toBeOnTheScreen();
});

test('signs out', async () => {
  const app = await openSettings();
  await pressButton('Sign out');

  await confirmSheet('Sign out?', 'Sign out');

  await screen.findByRole('button', {name: 'Send code'});
  expect(app.database.userIdsByToken.size).toBe(0);
});

test('deletes the account after a confirmation', async () => {
  const app = await openSettings();
  await pressButton('Delete account');

  await pressButton('Delete my account');

  await screen.findByRole('button', {name: 'Send code'});
  expect(app.database.users).toEqual([]);
});

test('shows why the account cannot be deleted', async () => {
  const app = await openSettings();
  app.api.intercept(/delete \/me/, () => ({
    status: 409,
    data: {error: 'Make someone else an admin first.', code: 'last_admin'},
  }));
  await pressButton('Delete account');

  await pressButton('Delete my account');

  expect(
    await screen.findByText('Make someone else an admin first.'),
  ).toBeOnTheScreen();
});
