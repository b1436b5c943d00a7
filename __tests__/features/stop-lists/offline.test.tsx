import {screen} from '@testing-library/react-native';

import {createNetworkError} from '../../../test/fake-api/FakeApi';
import {
  ADDRESSES,
  deliverNextStop,
  getRow,
  getRowAddresses,
  openList,
  pasteLines,
  pressSheetButton,
  runStopAction,
  startWithList,
} from '../../../test/stop-lists/stopListHelpers';
import {
  advanceTime,
  openDrawerItem,
  pressButton,
  TestApp,
} from '../../../test/TestApp';

const DAY_MS = 24 * 60 * 60 * 1000;
const STATUS_REQUEST = /^put .*status$/;

async function startOffline() {
  const started = await startWithList();
  await started.app.device.setOnline(false);
  return started;
}

async function reconnect(app: TestApp) {
  await app.device.setOnline(true);
  await advanceTime(100);
}

test('two stops delivered offline are each done once, with their original times', async () => {
  const {app, list} = await startOffline();
  const expectedTimes = [];
  for (let count = 0; count < 2; count++) {
    await advanceTime(60_000);
    expectedTimes.push(new Date().toISOString());
    await deliverNextStop();
  }
  await advanceTime(60_000);
  await app.restart();
  await reconnect(app);

  expect(list.stops).toMatchObject([
    {status: 'done', statusChangedAt: expectedTimes[0]},
    {status: 'done', statusChangedAt: expectedTimes[1]},
    {status: 'pending'},
  ]);
  expect(app.api.findRequests(STATUS_REQUEST)).toHaveLength(2);
});

test('a cold start offline shows a list that was never opened', async () => {
  const app = new TestApp();
  app.api.stopLists.add(app.user.id, 'Round', ADDRESSES);
  await app.start();
  await app.device.setOnline(false);
  await app.restart();
  await openList();
  expect(getRowAddresses()).toEqual(ADDRESSES);
});

test('a list created and filled offline reaches the server', async () => {
  const app = new TestApp();
  await app.start();
  await app.device.setOnline(false);
  await openDrawerItem('Stop lists');
  await pressButton('New list');
  await pressSheetButton('Create list');
  await pasteLines(ADDRESSES);
  await pressSheetButton('Add 3 stops');
  await deliverNextStop();
  await reconnect(app);
  expect(app.api.stopLists.getAll()).toMatchObject([
    {stops: [{status: 'done'}, {}, {}]},
  ]);
  expect(getRowAddresses()).toEqual(ADDRESSES);
});

test('shows what is waiting until it is sent', async () => {
  const {app} = await startOffline();
  await deliverNextStop();
  await pressButton('1 change waiting to sync');
  expect(await screen.findByText('Delivered in “Round”')).toBeOnTheScreen();
  await reconnect(app);
  expect(screen.getByText('Everything is synced.')).toBeOnTheScreen();
});

test('a kill mid-request loses nothing', async () => {
  const {app, list} = await startWithList();
  const restore = app.api.intercept(
    STATUS_REQUEST,
    () => new Promise(() => {}),
  );
  await deliverNextStop();
  restore();
  await app.restart();
  expect(list.stops[0]!.status).toBe('done');
});

test('a restart after 29 days loses nothing', async () => {
  const {app, list} = await startOffline();
  await deliverNextStop();
  jest.setSystemTime(Date.now() + 29 * DAY_MS);
  await app.restart();
  await openList();
  expect(getRow('Mill Lane 1')).toHaveTextContent(/Delivered/);
  await reconnect(app);
  expect(list.stops[0]!.status).toBe('done');
});

test('a response lost after the commit duplicates nothing', async () => {
  const {app, list} = await startWithList([]);
  const restore = app.api.intercept(/^post .*stops$/, (_request, dispatch) => {
    dispatch();
    restore();
    throw createNetworkError();
  });
  await pasteLines(ADDRESSES);
  await pressSheetButton('Add 3 stops');
  await advanceTime(2000);
  expect(app.api.findRequests(/^post .*stops$/)).toHaveLength(2);
  expect(list.stops).toHaveLength(3);
  expect(getRowAddresses()).toEqual(ADDRESSES);
});

test('a reorder that lacks a stop from another device loses no stop', async () => {
  const {app, list} = await startOffline();
  await runStopAction('Mill Lane 3', 'Do next');
  app.api.stopLists.addStop(list, 'Mill Lane 4');
  await reconnect(app);
  expect(getRowAddresses()).toEqual([
    'Mill Lane 3',
    'Mill Lane 1',
    'Mill Lane 2',
    'Mill Lane 4',
  ]);
});

test('a slow read does not undo a change that was acknowledged meanwhile', async () => {
  const {app} = await startWithList();
  app.api.intercept(/^get \/lists/, async (_request, dispatch) => {
    const response = dispatch();
    await new Promise(resolve => setTimeout(resolve, 1000));
    return response;
  });
  await app.device.setForeground(false);
  await app.device.setForeground(true);
  await deliverNextStop();
  await advanceTime(1100);
  expect(getRow('Mill Lane 1')).toHaveTextContent(/Delivered/);
});

test.each([200, 403])(
  "a captive portal's page with status %i is neither success nor refusal",
  async status => {
    const {app, list} = await startWithList();
    const restore = app.api.intercept(STATUS_REQUEST, () => ({
      status,
      data: '<html>Sign in to Wi-Fi</html>',
    }));
    await deliverNextStop();
    expect(screen.getByText('1 change waiting to sync')).toBeOnTheScreen();
    restore();
    await advanceTime(2000);
    expect(list.stops[0]!.status).toBe('done');
  },
);

test('a clock that is set back does not make the server ignore a change', async () => {
  const {app, list} = await startOffline();
  await deliverNextStop();
  jest.setSystemTime(Date.now() - DAY_MS);
  await runStopAction('Mill Lane 1', 'Reopen');
  jest.setSystemTime(Date.now() + DAY_MS);
  await reconnect(app);
  expect(list.stops[0]!.status).toBe('pending');
});

test('a full disk is reported, and the stop stays pending', async () => {
  const {app} = await startOffline();
  app.device.storage.isFull = true;
  await deliverNextStop();
  expect(screen.getByText(/^This phone is out of space/)).toBeOnTheScreen();
  expect(getRow('Mill Lane 1')).toHaveTextContent(/Next/);
});

test('a corrupt copy of the list loses no unsent change', async () => {
  const {app} = await startOffline();
  await deliverNextStop();
  const {storage} = app.device;
  storage
    .getKeys()
    .filter(key => key.includes('stop-lists/'))
    .forEach(key => storage.set(key, '{"stops":7}'));
  await app.restart();
  await reconnect(app);
  await openList();
  expect(getRow('Mill Lane 1')).toHaveTextContent(/Delivered/);
});

describe('another user on the phone', () => {
  async function switchUserWithUnsentDelivery() {
    const {app, list} = await startOffline();
    await deliverNextStop();
    await screen.unmount();
    app.api.isReachable = true;
    app.storeToken(app.addMember('courier'));
    await app.start();
    await advanceTime(120_000);
    return {app, list};
  }

  test("sees and sends nothing of the first user's", async () => {
    const {app} = await switchUserWithUnsentDelivery();
    await openDrawerItem('Stop lists');
    expect(screen.getByText('Plan your round')).toBeOnTheScreen();
    expect(screen.queryByText(/Mill Lane|waiting to sync/)).toBeNull();
    expect(app.api.findRequests(STATUS_REQUEST)).toEqual([]);
  });

  test("leaves the first user's unsent work for their return", async () => {
    const {app, list} = await switchUserWithUnsentDelivery();
    app.storeToken(app.user);
    await app.restart();
    expect(list.stops[0]!.status).toBe('done');
  });
});
