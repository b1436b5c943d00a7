import {fireEvent, screen} from '@testing-library/react-native';

import {
  ADDRESSES,
  getRow,
  getRowAddresses,
  openList,
  pressSheetButton,
  startWithList,
} from '../../../test/stop-lists/stopListHelpers';
import {
  advanceTime,
  openAddress,
  openDrawerItem,
  pressButton,
  TestApp,
  typeText,
} from '../../../test/TestApp';

test('acceptance 8: a dragged order persists after a restart', async () => {
  const app = new TestApp();
  ['1', '2', '3'].forEach(houseNumber => app.addBuilding({houseNumber}));
  await app.start();
  await openDrawerItem('Stop lists');
  await pressButton('New list');
  await typeText('List name', 'Round');
  await pressSheetButton('Create list');
  await pressButton('Add by search');
  for (const address of ADDRESSES) {
    await typeText('Search for an address', address);
    await advanceTime(400);
    await pressButton(new RegExp(`^${address}.*Available`));
  }
  await pressButton('Done');

  // Jest has no layout to drag across, so this is the list's report of the drop.
  const [first, second, third] = app.api.stopLists
    .getAll()[0]!
    .stops.map(({id}) => id);
  await fireEvent(getRow('Mill Lane 3'), 'dragEnd', {
    from: 2,
    to: 0,
    data: [third, first, second],
  });
  await app.restart();
  await openList();

  expect(getRowAddresses()).toEqual([
    'Mill Lane 3',
    'Mill Lane 1',
    'Mill Lane 2',
  ]);
  expect(app.api.stopLists.getAll()[0]!.stops[0]!.id).toBe(third);
});

test('acceptance 12: a deleted list and its stops stay gone after a restart', async () => {
  const {app} = await startWithList();
  await pressButton('List options');
  await pressSheetButton('Delete list');
  await pressSheetButton('Delete');
  expect(screen.getByText('Plan your round')).toBeOnTheScreen();

  await app.restart();
  await openDrawerItem('Stop lists');

  expect(screen.getByText('Plan your round')).toBeOnTheScreen();
  expect(screen.queryByText(/Mill Lane/)).toBeNull();
  expect(app.api.stopLists.getAll()).toEqual([]);
});

test('a card shows the delivered, total and skipped counts', async () => {
  const app = new TestApp();
  const {stops} = app.api.stopLists.add(app.user.id, 'Round', ADDRESSES);
  stops[0]!.status = 'done';
  stops[1]!.status = 'skipped';
  await app.start();
  await openDrawerItem('Stop lists');
  expect(screen.getByRole('button', {name: /^Round/})).toHaveTextContent(
    /1 to go1 of 3 delivered · 1 skipped/,
  );
});

test('renames a list', async () => {
  const {list} = await startWithList();
  await pressButton('List options');
  await pressSheetButton('Rename list');
  await typeText('List name', ' Evening ');
  await pressSheetButton('Save');
  expect(list.name).toBe('Evening');
});

test.each([
  ['  ', 'Enter a name'],
  ['x'.repeat(61), 'Use at most 60 characters'],
])('refuses the name "%s"', async (name, expectedError) => {
  const app = new TestApp();
  await app.start();
  await openDrawerItem('Stop lists');
  await pressButton('New list');
  await typeText('List name', name);
  await pressSheetButton('Create list');
  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(app.api.stopLists.getAll()).toEqual([]);
});

test('Retry loads the lists after a failure', async () => {
  const app = new TestApp();
  app.api.stopLists.add(app.user.id, 'Round');
  const restore = app.api.intercept(/^get \/lists$/, () => ({
    status: 503,
    data: {code: 'service_unavailable', error: 'Try again in a moment.'},
  }));
  await app.start();
  await openDrawerItem('Stop lists');
  await screen.findByText('Try again in a moment.');
  restore();
  await pressButton('Retry');
  expect(await screen.findByRole('button', {name: /^Round/})).toBeOnTheScreen();
});

test('an open list that another device deletes says so', async () => {
  const {app, list} = await startWithList();
  app.api.stopLists.remove(list);
  await app.device.setForeground(false);
  await app.device.setForeground(true);
  expect(await screen.findByText('This list was deleted')).toBeOnTheScreen();
});

test('Address Detail adds its address to a new list', async () => {
  const app = new TestApp();
  const building = app.addBuilding();
  await app.start();
  await openAddress('Mill Lane 12');
  await pressButton('Add to stop list');
  await pressSheetButton('Create list');
  expect(app.api.findRequests(/^post .*stops$/)).toMatchObject([
    {body: {stops: [{buildingId: building.id}]}},
  ]);
});

test('a double tap on a list adds the address once', async () => {
  const app = new TestApp();
  app.addBuilding();
  const list = app.api.stopLists.add(app.user.id, 'Round');
  await app.start();
  await openAddress('Mill Lane 12');
  await pressButton('Add to stop list');
  const row = await screen.findByRole('button', {name: /^Round/});
  await fireEvent.press(row);
  await fireEvent.press(row);
  await advanceTime(100);
  expect(list.stops).toHaveLength(1);
});
