import {fireEvent, screen} from '@testing-library/react-native';

import {
  addUnlock,
  createMarker,
  createStep,
} from '../../../test/fake-api/factories';
import {createNetworkError} from '../../../test/fake-api/FakeApi';
import {
  ADDRESSES,
  deliverNextStop,
  getRow,
  openList,
  pressSheetButton,
  startWithList,
} from '../../../test/stop-lists/stopListHelpers';
import {advanceTime, TestApp} from '../../../test/TestApp';

const DAY_MS = 24 * 60 * 60 * 1000;

function createApp(monthlyQuota = 10) {
  const app = new TestApp({
    organization: {unlockPolicy: 'quota', monthlyQuota},
  });
  const buildingIds = ['1', '2', '3'].map(
    houseNumber =>
      app.addBuilding({
        houseNumber,
        directions: {
          markers: [createMarker({accessCode: '4711'})],
          steps: [createStep({photoId: `photo-${houseNumber}`})],
        },
      }).id,
  );
  const getUnlockedIds = () =>
    app.database.unlocks.map(({buildingId}) => buildingId);
  return {app, buildingIds, getUnlockedIds};
}

async function openEstimate(app: TestApp, texts = ADDRESSES) {
  await startWithList(texts, app);
  await pressSheetButton('Download for offline');
}

test('states the cost before spending anything, counting a building once', async () => {
  const {app, buildingIds} = createApp();
  addUnlock(app.database, app.user.id, buildingIds[1]!);
  await openEstimate(app, [...ADDRESSES, 'Mill Lane 1 apt 2', 'Elm Grove 4']);
  expect(screen.getByText('3 buildings to download')).toBeOnTheScreen();
  expect(screen.getByText('Costs 2 unlocks')).toBeOnTheScreen();
  expect(screen.getByText('You have 9 left this month')).toBeOnTheScreen();
  expect(app.api.findRequests(/^post .*unlock$/)).toEqual([]);
});

test('spends no unlock on a delivered stop', async () => {
  const {app, buildingIds, getUnlockedIds} = createApp();
  await startWithList(ADDRESSES, app);
  await deliverNextStop();
  await pressSheetButton('Download for offline');
  await pressSheetButton('Download');
  expect(getUnlockedIds()).toEqual(buildingIds.slice(1));
});

test('stores the photos and marks the stops', async () => {
  const {app} = createApp();
  await openEstimate(app);
  await pressSheetButton('Download');
  await pressSheetButton('Done');
  expect(app.device.files.sources.size).toBe(3);
  expect(screen.getAllByLabelText('Saved for offline')).toHaveLength(3);
  expect(screen.getByText('Ready offline')).toBeOnTheScreen();
});

test('unlocks in stop order and names the stops that the quota left locked', async () => {
  const {app, buildingIds, getUnlockedIds} = createApp(1);
  await openEstimate(app, [...ADDRESSES].reverse());
  expect(screen.getByText(/^2 buildings will stay locked/)).toBeOnTheScreen();
  await pressSheetButton('Download');
  expect(getUnlockedIds()).toEqual([buildingIds[2]]);
  expect(
    screen.getByText(/still locked: 2. Mill Lane 2 3. Mill Lane 1$/),
  ).toBeOnTheScreen();
});

test('an exhausted quota still downloads what is already unlocked', async () => {
  const {app, buildingIds} = createApp(1);
  addUnlock(app.database, app.user.id, buildingIds[2]!);
  await openEstimate(app);
  await pressSheetButton('Download');
  expect(screen.getByText('1 building saved for offline')).toBeOnTheScreen();
});

test.each([
  [false, 1],
  [true, 2],
])(
  "with consent %s to a neighbour's directions, spends %i",
  async (hasConsent, expectedCount) => {
    const {app, buildingIds, getUnlockedIds} = createApp();
    app.addBuilding({
      street: 'Side Street',
      directions: null,
      neighbourId: buildingIds[1],
    });
    await openEstimate(app, ['Mill Lane 1', 'Side Street 12']);
    if (hasConsent) {
      await fireEvent.press(
        screen.getByRole('switch', {name: /Side Street 12 uses Mill Lane 2/}),
      );
    }
    await pressSheetButton('Download');
    expect(getUnlockedIds()).toHaveLength(expectedCount);
  },
);

test('shows progress, and stops between two buildings on request', async () => {
  const {app, getUnlockedIds} = createApp();
  app.api.intercept(/^post .*unlock$/, async (_request, dispatch) => {
    await new Promise(resolve => setTimeout(resolve, 1000));
    return dispatch();
  });
  await openEstimate(app);
  await pressSheetButton('Download');
  await advanceTime(1000);
  expect(screen.getByText('Downloading 2 of 3')).toBeOnTheScreen();
  await pressSheetButton('Stop downloading');
  await advanceTime(5000);
  expect(getUnlockedIds()).toHaveLength(2);
});

test('leaving the list says that the download stopped', async () => {
  const {app} = createApp();
  app.api.intercept(/^post .*unlock$/, () => new Promise(() => {}));
  await openEstimate(app);
  await pressSheetButton('Download');
  await pressSheetButton('Close');
  await advanceTime(300);
  await pressSheetButton('Back');
  expect(screen.getByText(/^The download stopped/)).toBeOnTheScreen();
});

test('the list offers no download without a connection', async () => {
  const {app} = createApp();
  await startWithList(ADDRESSES, app);
  await app.device.setOnline(false);
  expect(screen.queryByText('Download for offline')).toBeNull();
});

test('after a lost connection, Retry downloads only the rest', async () => {
  const {app, buildingIds} = createApp();
  const restore = app.api.intercept(
    new RegExp(`${buildingIds[1]}/unlock`),
    () => Promise.reject(createNetworkError()),
  );
  await openEstimate(app);
  await pressSheetButton('Download');
  expect(screen.getByText(/2. Mill Lane 2 3. Mill Lane 3$/)).toBeOnTheScreen();
  restore();
  await pressSheetButton('Retry');
  await pressSheetButton('Download');
  expect(screen.getByText('2 buildings saved for offline')).toBeOnTheScreen();
});

test.each([
  [29, true],
  [31, false],
])(
  'after %i days offline, a downloaded stop is readable: %s',
  async (dayCount, isReadable) => {
    const {app} = createApp();
    await openEstimate(app);
    await pressSheetButton('Download');
    await app.device.setOnline(false);
    jest.setSystemTime(Date.now() + dayCount * DAY_MS);
    await app.restart();
    await openList();
    await pressSheetButton('Start next stop');
    expect(screen.queryByText('4711') !== null).toBe(isReadable);
  },
);

test('a row does not show an expired unlock as unlocked', async () => {
  const {app} = createApp();
  await openEstimate(app);
  await pressSheetButton('Download');
  await app.device.setOnline(false);
  jest.setSystemTime(Date.now() + 31 * DAY_MS);
  await app.restart();
  await openList();
  expect(getRow('Mill Lane 1')).toHaveTextContent(/Not saved/);
});
