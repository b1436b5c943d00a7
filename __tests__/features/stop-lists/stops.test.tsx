import {fireEvent, screen} from '@testing-library/react-native';

import type {FakeStopList} from '../../../test/fake-api/routes/stopLists';
import {
  ADDRESSES,
  createAddresses,
  deliverNextStop,
  getRow,
  getRowAddresses,
  openList,
  pressSheetButton,
  runStopAction,
  startWithList,
} from '../../../test/stop-lists/stopListHelpers';
import {
  advanceTime,
  pressButton,
  TestApp,
  typeText,
} from '../../../test/TestApp';

const getStatuses = ({stops}: FakeStopList) => stops.map(({status}) => status);
const getTexts = ({stops}: FakeStopList) => stops.map(({text}) => text);

function startWithSharedBuilding() {
  const app = new TestApp();
  app.addBuilding({houseNumber: '1'});
  return startWithList(
    [
      'Mill Lane 1 apt 1',
      'Mill Lane 1 apt 2',
      'Mill Lane 2',
      'Mill Lane 1 apt 3',
    ],
    app,
  );
}

test('a stop without data can be delivered, which highlights the next', async () => {
  const {list} = await startWithList();
  await deliverNextStop();
  expect(getStatuses(list)).toEqual(['done', 'pending', 'pending']);
  expect(getRow('Mill Lane 2')).toHaveTextContent(/Next/);
});

test('Undo reopens a delivered stop', async () => {
  const {list} = await startWithList();
  await deliverNextStop();
  await pressSheetButton('Undo');
  expect(list.stops[0]!.status).toBe('pending');
});

test.each(['Dog in the yard', ''])(
  'skips a stop with the reason "%s"',
  async reason => {
    const {list} = await startWithList();
    await pressButton('Skip');
    await typeText('Reason (optional)', reason);
    await pressSheetButton('Skip stop');
    expect(list.stops[0]).toMatchObject({
      status: 'skipped',
      skipReason: reason || null,
    });
  },
);

test('Undo returns a delivered stop to skipped, with its reason', async () => {
  const {list} = await startWithList();
  await pressButton('Skip');
  await typeText('Reason (optional)', 'Dog in the yard');
  await pressSheetButton('Skip stop');
  await runStopAction('Mill Lane 1', 'Delivered');
  await pressSheetButton('Undo');
  expect(list.stops[0]).toMatchObject({
    status: 'skipped',
    skipReason: 'Dog in the yard',
  });
});

test.each([
  ['Delivered', 'Delivered Mill Lane 2'],
  ['Delete stop', 'Deleted Mill Lane 2'],
  ['Skip', 'Skip Mill Lane 2'],
])('"%s" names the stop', async (action, expectedText) => {
  await startWithList();
  await runStopAction('Mill Lane 2', action);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('Undo restores the order from before a drop', async () => {
  const {list} = await startWithList();
  const data = list.stops.map(({id}) => id);
  data.unshift(data.pop()!);
  await fireEvent(getRow('Mill Lane 3'), 'dragEnd', {from: 2, to: 0, data});
  expect(screen.getByText('Moved Mill Lane 3 to stop 1')).toBeOnTheScreen();
  await pressSheetButton('Undo');
  expect(getTexts(list)).toEqual(ADDRESSES);
});

test("a screen reader's tap on a handle offers the move buttons", async () => {
  const {list} = await startWithList();
  await fireEvent(
    screen.getByRole('button', {name: 'Reorder Mill Lane 2'}),
    'accessibilityAction',
    {nativeEvent: {actionName: 'activate'}},
  );
  await pressSheetButton('Move up');
  expect(getTexts(list)[0]).toBe('Mill Lane 2');
});

test('reopens a stop from its sheet', async () => {
  const {list} = await startWithList();
  await deliverNextStop();
  await runStopAction('Mill Lane 1', 'Reopen');
  expect(list.stops[0]!.status).toBe('pending');
});

test('delivers the adjacent stops at one building together', async () => {
  const {list} = await startWithSharedBuilding();
  await pressSheetButton('Deliver 2 stops here');
  expect(getStatuses(list)).toEqual(['done', 'done', 'pending', 'pending']);
});

test('saves a note', async () => {
  const {list} = await startWithList();
  await runStopAction('Mill Lane 2', 'Add a note');
  await typeText('Note', 'Ring twice');
  await pressSheetButton('Save note');
  expect(list.stops[1]!.note).toBe('Ring twice');
  expect(getRow('Mill Lane 2')).toHaveTextContent(/Ring twice/);
});

test.each([
  ['moveUp', ['Mill Lane 2', 'Mill Lane 1', 'Mill Lane 3']],
  ['moveDown', ['Mill Lane 1', 'Mill Lane 3', 'Mill Lane 2']],
  ['delete', ['Mill Lane 1', 'Mill Lane 3']],
])('a row has the accessibility action %s', async (actionName, expected) => {
  const {list} = await startWithList();
  await fireEvent(getRow('Mill Lane 2'), 'accessibilityAction', {
    nativeEvent: {actionName},
  });
  await advanceTime(100);
  expect(getTexts(list)).toEqual(expected);
});

test('"Do next" moves a stop in front of the first pending one', async () => {
  const {list} = await startWithList();
  await deliverNextStop();
  await runStopAction('Mill Lane 3', 'Do next');
  expect(getTexts(list)).toEqual(['Mill Lane 1', 'Mill Lane 3', 'Mill Lane 2']);
});

test('Undo restores a deleted stop with its position, status and time', async () => {
  const {list} = await startWithList();
  await deliverNextStop();
  const expected = {...list.stops[0], id: expect.any(String)};
  await runStopAction('Mill Lane 1', 'Delete stop');
  expect(list.stops).toHaveLength(2);
  await pressSheetButton('Undo');
  expect(list.stops[0]).toMatchObject(expected);
});

test('a long list opens at the next stop, with earlier ones on request', async () => {
  const app = new TestApp();
  const {stops} = app.api.stopLists.add(
    app.user.id,
    'Round',
    createAddresses(6),
  );
  stops.slice(0, 4).forEach(stop => (stop.status = 'done'));
  await app.start();
  await openList();
  expect(getRowAddresses()).toEqual(['Mill Lane 5', 'Mill Lane 6']);
  await pressButton('Show 4 earlier stops');
  await advanceTime(100);
  expect(getRowAddresses()).toEqual(createAddresses(6));
});

describe('working through a round', () => {
  test('the list collapses the stops that were delivered on other screens', async () => {
    await startWithList(createAddresses(5));
    await pressButton('Start next stop');
    for (const button of [
      'Go to next stop',
      'Go to next stop',
      'Back to the list',
    ]) {
      await pressSheetButton('Delivered');
      await pressSheetButton(button);
    }
    expect(getRowAddresses()).toEqual(['Mill Lane 4', 'Mill Lane 5']);
  });

  test('"Delivered" in Guidance completes the stop and offers the next', async () => {
    const app = new TestApp({role: 'contributor'});
    app.addBuilding({houseNumber: '1'});
    const {list} = await startWithList(ADDRESSES, app);
    await pressButton('Start next stop');
    await pressButton('Start guidance');
    await pressSheetButton('Delivered');
    expect(getStatuses(list)).toEqual(['done', 'pending', 'pending']);
    await pressSheetButton('Go to next stop');
    expect(screen.getByText(/Stop 2 of 3/)).toBeOnTheScreen();
  });

  test('offers to deliver the rest of the building', async () => {
    const {list} = await startWithSharedBuilding();
    await pressButton('Start next stop');
    await pressSheetButton('Delivered');
    await pressSheetButton('Also deliver 1 more stop here');
    expect(getStatuses(list)).toEqual(['done', 'done', 'pending', 'pending']);
  });

  test('Undo also reopens the rest of the building', async () => {
    const {list} = await startWithSharedBuilding();
    await pressButton('Start next stop');
    await pressSheetButton('Delivered');
    await pressSheetButton('Also deliver 1 more stop here');
    await pressSheetButton('Undo');
    expect(getStatuses(list)).not.toContain('done');
  });

  test('Back returns to the list, not to the previous stop', async () => {
    await startWithList();
    await pressButton('Start next stop');
    await pressSheetButton('Delivered');
    await pressSheetButton('Go to next stop');
    await pressSheetButton('Back');
    expect(
      screen.getByRole('button', {name: 'Start next stop'}),
    ).toBeOnTheScreen();
  });

  test('a downloaded stop takes three taps offline with a preferred navigation app', async () => {
    const app = new TestApp({user: {preferredNavApp: 'waze'}});
    app.addBuilding({houseNumber: '1'});
    const {list} = await startWithList(ADDRESSES, app);
    await pressButton('Download for offline');
    await pressSheetButton('Download');
    await pressSheetButton('Done');
    await app.device.setOnline(false);

    await pressButton('Start next stop');
    await pressSheetButton('Drive there');
    await app.device.setForeground(false);
    await app.device.setForeground(true);
    await pressSheetButton('Delivered');

    await app.device.setOnline(true);
    await advanceTime(100);
    expect(app.device.openedUrls).toEqual([expect.stringMatching(/^waze:/)]);
    expect(list.stops[0]!.status).toBe('done');
  });
});
