import {screen} from '@testing-library/react-native';

import {createDirections} from '../../test/createDirections';
import {
  advanceTime,
  openAddress,
  openDrawerItem,
  pressButton,
  signInByEmail,
  TestApp,
  typeText,
} from '../../test/TestApp';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Leaves the app on Home, with one building cached. */
async function cacheBuilding(options = {}) {
  const app = new TestApp(options);
  const building = app.addBuilding({directions: createDirections()});
  await app.start();
  await openAddress('Mill Lane 12');
  if (options.role === undefined) {
    await pressButton('Unlock directions');
  }
  await screen.findByRole('button', {name: 'Start guidance'});
  await advanceTime(100);
  await pressButton('Back');
  await advanceTime(3000);
  return {app, building};
}

function getStoredData({device}) {
  return JSON.stringify([
    ...device.storage.values,
    ...device.files.sources.keys(),
  ]);
}

function hasDirections(app) {
  return /Okafor|bells/.test(getStoredData(app));
}

async function restartOffline(app, elapsedDayCount = 0) {
  await app.device.setOnline(false);
  jest.setSystemTime(Date.now() + elapsedDayCount * DAY_MS);
  await app.restart();
}

async function returnToForeground(app) {
  await app.device.setForeground(false);
  await app.device.setForeground(true);
  await advanceTime(100);
  await advanceTime(100);
}

async function signOut() {
  await openDrawerItem('Sign out');
  await screen.findByText('Sign out?');
  await pressButton('Sign out');
  await screen.findByLabelText('Email');
}

test('a start without a connection opens Home, signed in and branded', async () => {
  const {app} = await cacheBuilding({organization: {logoPhotoId: 'logo'}});

  await restartOffline(app);

  expect(
    await screen.findByRole('img', {name: 'Harbour Couriers logo'}),
  ).toBeOnTheScreen();
});

test('a cached building opens while the server does not answer', async () => {
  const {app} = await cacheBuilding();
  app.api.intercept(/./, () => new Promise(() => {}));
  await app.restart();

  await pressButton(/Mill Lane 12/);

  expect(
    screen.getByRole('button', {name: 'Start guidance'}),
  ).toBeOnTheScreen();
});

test('a building is readable offline after 29 days', async () => {
  const {app} = await cacheBuilding();

  await restartOffline(app, 29);
  await openAddress('Mill Lane 12');

  expect(
    await screen.findByRole('button', {name: 'Start guidance'}),
  ).toBeOnTheScreen();
});

test('an expired unlock is erased at the next start', async () => {
  const {app} = await cacheBuilding();

  await restartOffline(app, 31);

  expect(hasDirections(app)).toBe(false);
});

test('an unlock that expires while the app runs offline is unreadable', async () => {
  const {app} = await cacheBuilding();
  await pressButton('Clear');
  await app.device.setOnline(false);

  jest.setSystemTime(Date.now() + 31 * DAY_MS);
  await pressButton(/Mill Lane 12/);

  expect(
    await screen.findByRole('button', {name: 'Unlock directions'}),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Front house')).toBeNull();
});

test('a device clock that is a year ahead does not expire an unlock', async () => {
  const app = new TestApp();
  app.api.clockOffsetMs = -365 * DAY_MS;
  app.addBuilding({directions: createDirections()});
  app.api.intercept(/unlock$/, (_, dispatch) => {
    const {status, data} = dispatch();
    return {
      status,
      data: {
        ...data,
        unlockExpiresAt: new Date(Date.now() - 335 * DAY_MS).toISOString(),
      },
    };
  });
  await app.start();
  await openAddress('Mill Lane 12');
  await pressButton('Unlock directions');
  await advanceTime(100);

  await restartOffline(app);
  await openAddress('Mill Lane 12');

  expect(
    await screen.findByRole('button', {name: 'Start guidance'}),
  ).toBeOnTheScreen();
});

test('a new version replaces the cached steps and photos', async () => {
  const {app, building} = await cacheBuilding();
  building.directions.steps[1] = {
    ...building.directions.steps[1],
    doorbellName: 'Novak',
    photoId: 'new-panel',
  };
  await app.restart();

  await openAddress('Mill Lane 12');
  await advanceTime(100);

  expect(getStoredData(app)).toMatch(/Novak.*new-panel-full/);
  expect(hasDirections(app)).toBe(false);
});

test('sign-out revokes the token and erases cached directions', async () => {
  const {app} = await cacheBuilding();
  expect(hasDirections(app)).toBe(true);

  await signOut();

  expect(hasDirections(app)).toBe(false);
  expect(app.database.userIdsByToken.size).toBe(0);
  expect(app.device.secureStorage.values.has('session-token')).toBe(false);
});

test("a second user finds nothing of the first user's", async () => {
  const {app} = await cacheBuilding();
  const secondUser = app.addMember('courier');
  await signOut();
  await signInByEmail(app, secondUser.email);
  await screen.findByText('Where’s your next stop?');
  await app.device.setOnline(false);

  await typeText('Search an address', 'Mill');
  await advanceTime(400);

  expect(
    await screen.findByText(/No saved building matches/),
  ).toBeOnTheScreen();
});

test('a 401 returns to Sign-in and erases cached directions', async () => {
  const {app} = await cacheBuilding();
  app.database.userIdsByToken.clear();

  await returnToForeground(app);

  expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
  expect(hasDirections(app)).toBe(false);
});

test("a captive portal's 401 does not sign out", async () => {
  const {app} = await cacheBuilding();
  app.api.intercept(/./, () => ({
    status: 401,
    data: '<html>Log in to the Wi-Fi</html>',
  }));

  await returnToForeground(app);

  expect(screen.getByLabelText('Search an address')).toBeOnTheScreen();
  expect(hasDirections(app)).toBe(true);
});

test("a removed member's next request erases the organization's data", async () => {
  const {app} = await cacheBuilding();
  app.database.memberships.length = 0;

  await typeText('Search an address', 'Park Road');
  await advanceTime(400);

  expect(
    await screen.findByText('Ask your organization for access'),
  ).toBeOnTheScreen();
  expect(getStoredData(app)).not.toContain(app.organization.id);
});

test('demotion erases cached buildings that lack an unlock', async () => {
  const {app} = await cacheBuilding({role: 'contributor'});
  app.database.memberships[0].role = 'courier';

  await returnToForeground(app);

  expect(hasDirections(app)).toBe(false);
});

test('the app starts signed in when every stored value is corrupt', async () => {
  const {app} = await cacheBuilding();
  const {values} = app.device.storage;
  values.forEach((value, key) =>
    values.set(key, value.slice(0, value.length / 2)),
  );

  await app.restart();
  await openAddress('Mill Lane 12');

  expect(
    await screen.findByRole('button', {name: 'Start guidance'}),
  ).toBeOnTheScreen();
});

test('directions open on a full disk', async () => {
  const app = new TestApp();
  app.addBuilding();
  app.device.storage.isFull = true;
  await app.start();
  await openAddress('Mill Lane 12');

  await pressButton('Unlock directions');

  expect(
    await screen.findByRole('button', {name: 'Start guidance'}),
  ).toBeOnTheScreen();
});

test("a captive portal's page is not kept as a photo", async () => {
  const app = new TestApp({role: 'contributor'});
  app.addBuilding({directions: createDirections()});
  app.api.intercept(/photos/, () => ({
    status: 200,
    data: '<html>Log in to the Wi-Fi</html>',
  }));
  await app.start();

  await openAddress('Mill Lane 12');
  await screen.findByRole('button', {name: 'Start guidance'});
  await advanceTime(100);

  expect(app.api.findRequests(/photos/)).not.toEqual([]);
  expect([...app.device.files.sources.keys()]).toEqual([]);
});

test('a keychain failure shows the error screen, and Retry keeps the stored data', async () => {
  const {app} = await cacheBuilding();
  jest.mocked(console.error).mockImplementation(() => {});
  jest
    .spyOn(app.device.secureStorage, 'get')
    .mockRejectedValueOnce(new Error('Keychain is locked'));
  await app.restart();

  await pressButton('Retry');

  expect(await screen.findByText('Mill Lane 12')).toBeOnTheScreen();
});
