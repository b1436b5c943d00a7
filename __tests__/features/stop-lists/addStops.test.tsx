import {screen} from '@testing-library/react-native';

import {
  createAddresses,
  getRow,
  getRowAddresses,
  pasteLines,
  pressSheetButton,
  startWithList,
} from '../../../test/stop-lists/stopListHelpers';
import {advanceTime, pressButton, typeText} from '../../../test/TestApp';

test('pasted lines are resolved in one request that shows which have directions', async () => {
  const {app} = await startWithList([]);
  app.addBuilding({houseNumber: '1'});
  app.addBuilding({houseNumber: '2', directions: null});
  await pasteLines(createAddresses(200));
  expect(screen.getByText('1 of 200 with directions')).toBeOnTheScreen();
  expect(
    screen.getByText('198 weren’t found and stay as you wrote them.'),
  ).toBeOnTheScreen();
  expect(app.api.findRequests(/resolve|search/)).toHaveLength(1);
});

test('unmatched text is kept exactly, with its unit', async () => {
  const {list} = await startWithList([]);
  await pasteLines([
    'Elm  Grove 4, Apt 2',
    '',
    '<b>Kiosk</b> {{count}} $t(title)',
  ]);
  await pressSheetButton('Add 2 stops');
  expect(list.stops).toMatchObject([
    {text: 'Elm  Grove 4, Apt 2', unitNumber: '2'},
    {text: '<b>Kiosk</b> {{count}} $t(title)'},
  ]);
  expect(getRowAddresses()).toEqual(list.stops.map(({text}) => text));
});

test('lines pasted offline gain their buildings after reconnecting', async () => {
  const {app} = await startWithList([]);
  app.addBuilding({houseNumber: '1'});
  await app.device.setOnline(false);
  await pasteLines(['Mill Lane 1']);
  await pressSheetButton('Add 1 stop');
  await app.device.setOnline(true);
  await advanceTime(100);
  expect(getRow('Mill Lane 1')).toHaveTextContent(/Available/);
});

test.each([
  [
    createAddresses(198),
    'A list holds up to 200 stops. This one has room for 197 more.',
  ],
  [['A', '', 'x'.repeat(301)], /^Line 3 is longer than 300 characters/],
  [[' '], 'Paste or type at least one address'],
])(
  'invalid lines (%#) are refused without a request, and kept',
  async (lines, expectedError) => {
    const {app} = await startWithList();
    await pasteLines(lines);
    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(screen.getByLabelText('Addresses, one per line')).toHaveDisplayValue(
      lines.join('\n'),
      {normalizer: text => text},
    );
    expect(app.api.findRequests(/resolve/)).toEqual([]);
  },
);

test('a full list refuses another stop', async () => {
  await startWithList(createAddresses(200));
  await pressButton('Add stops');
  expect(
    screen.getByText('This list is full. A list holds up to 200 stops.'),
  ).toBeOnTheScreen();
});

test('an address without a record is added as typed', async () => {
  const {list} = await startWithList([]);
  await pressButton('Add by search');
  await typeText('Search for an address', 'Elm Grove 4');
  await advanceTime(400);
  await pressSheetButton(/^Elm Grove 4/);
  expect(list.stops).toMatchObject([{text: 'Elm Grove 4'}]);
});

test('leaving with pasted text asks first', async () => {
  await startWithList([]);
  await pressButton('Paste addresses');
  await typeText('Addresses, one per line', 'Mill Lane 1');
  await pressButton('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  await pressSheetButton('Discard');
  expect(screen.queryByLabelText('Addresses, one per line')).toBeNull();
});
