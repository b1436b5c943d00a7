import {screen} from '@testing-library/react-native';

import {
  ADDRESSES,
  createAddresses,
  deliverNextStop,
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
  typeText,
} from '../../../test/TestApp';

/** Another device fills the list while this one adds a stop offline. */
async function startWithRefusedStop() {
  const app = new TestApp();
  const otherList = app.api.stopLists.add(app.user.id, 'Evening');
  const {list} = await startWithList(ADDRESSES, app);
  await app.device.setOnline(false);
  await pasteLines(['Elm Grove 4']);
  await pressSheetButton('Add 1 stop');
  createAddresses(197).forEach(text => app.api.stopLists.addStop(list, text));
  await app.device.setOnline(true);
  await pressSheetButton('1 change couldn’t be saved');
  return {app, list, otherList};
}

test('a refused change shows its reason and its content', async () => {
  await startWithRefusedStop();
  expect(screen.getByText('A list holds up to 200 stops')).toBeOnTheScreen();
  expect(screen.getByText('Elm Grove 4')).toBeOnTheScreen();
});

test('Retry sends a refused change again', async () => {
  const {list} = await startWithRefusedStop();
  list.stops.pop();
  await pressSheetButton('Retry');
  expect(list.stops.at(-1)!.text).toBe('Elm Grove 4');
});

test('refused stops can go to another list', async () => {
  const {otherList} = await startWithRefusedStop();
  await pressSheetButton('Add to another list');
  await pressSheetButton(/^Evening/);
  expect(otherList.stops).toMatchObject([{text: 'Elm Grove 4'}]);
  expect(screen.queryByText('1 change couldn’t be saved')).toBeNull();
});

describe('work on stops whose addition is refused later', () => {
  const expectedStops = [
    {text: 'Elm Grove 1', status: 'done'},
    {text: 'Elm Grove 2', status: 'pending', note: 'Ring twice'},
  ];

  async function startWithOfflineWork() {
    const app = new TestApp();
    const otherList = app.api.stopLists.add(app.user.id, 'Evening');
    const {list} = await startWithList([], app);
    await app.device.setOnline(false);
    await pasteLines(['Elm Grove 1', 'Elm Grove 2', 'Elm Grove 3']);
    await pressSheetButton('Add 3 stops');
    await deliverNextStop();
    await runStopAction('Elm Grove 2', 'Add a note');
    await typeText('Note', 'Ring twice');
    await pressSheetButton('Save note');
    await runStopAction('Elm Grove 3', 'Delete stop');
    return {app, list, otherList};
  }

  test('moves with them out of a deleted list', async () => {
    const {app, list, otherList} = await startWithOfflineWork();
    app.api.stopLists.remove(list);
    await app.device.setOnline(true);
    await pressSheetButton('Go back');
    await pressButton('1 change couldn’t be saved');
    await pressSheetButton('Add to another list');
    await pressSheetButton(/^Evening/);
    expect(otherList.stops).toMatchObject(expectedStops);
  });

  test('is one refused change that Retry sends whole after a restart', async () => {
    const {app, list} = await startWithOfflineWork();
    createAddresses(200).forEach(text => app.api.stopLists.addStop(list, text));
    await app.device.setOnline(true);
    await advanceTime(100);
    list.stops = [];
    await app.restart();
    await openDrawerItem('Stop lists');
    await pressSheetButton('1 change couldn’t be saved');
    await pressSheetButton('Retry');
    expect(list.stops).toMatchObject(expectedStops);
  });
});

test('Discard asks before it drops a refused change', async () => {
  await startWithRefusedStop();
  await pressSheetButton('Discard');
  expect(screen.getByText('Elm Grove 4')).toBeOnTheScreen();
  await pressSheetButton('Discard change');
  expect(screen.getByText('Everything is synced.')).toBeOnTheScreen();
});

test('a delivery in a list that another device deleted is not a failure', async () => {
  const {app, list} = await startWithList();
  await app.device.setOnline(false);
  await deliverNextStop();
  app.api.stopLists.remove(list);
  await app.device.setOnline(true);
  await advanceTime(100);
  expect(
    app.device.storage.getKeys().filter(key => key.includes('mutation-queue/')),
  ).toEqual([]);
});

test('an unreadable change is reported while the others are sent', async () => {
  const {app, list} = await startWithList();
  await app.device.setOnline(false);
  await deliverNextStop();
  await deliverNextStop();
  const [firstKey] = app.device.storage
    .getKeys()
    .filter(key => key.includes('mutation-queue/'));
  app.device.storage.set(firstKey!, '{"id":');
  await app.restart();
  await app.device.setOnline(true);
  await openDrawerItem('Stop lists');
  await pressSheetButton('1 change couldn’t be saved');
  expect(
    screen.getByText(/^1 change on this phone can’t be read/),
  ).toBeOnTheScreen();
  expect(list.stops[1]!.status).toBe('done');
});
