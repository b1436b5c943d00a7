import {screen} from '@testing-library/react-native';

import * as stopRowModule from '@/features/stop-lists/model/useStopRow';
import * as visibleStopsModule from '@/features/stop-lists/model/useVisibleStops';

import {
  createAddresses,
  deliverNextStop,
  openList,
  pressSheetButton,
  runStopAction,
  startWithList,
} from '../../../test/stop-lists/stopListHelpers';
import {advanceTime, pressButton, TestApp} from '../../../test/TestApp';

// A row and the list each call one of these hooks once per render.
async function startCountingRenders() {
  const {app} = await startWithList(createAddresses(200));
  await advanceTime(1000);
  const useStopRow = jest.spyOn(stopRowModule, 'useStopRow').mockClear();
  const useVisibleStops = jest
    .spyOn(visibleStopsModule, 'useVisibleStops')
    .mockClear();
  const {stops} = app.api.stopLists.getAll()[0]!;
  return {
    getRenderedPositions: () =>
      useStopRow.mock.calls.map(
        ([, stopId]) => stops.findIndex(({id}) => id === stopId) + 1,
      ),
    getListRenderCount: () => useVisibleStops.mock.calls.length,
  };
}

test('completing one of 200 stops renders that row once, and not the list', async () => {
  const {getRenderedPositions, getListRenderCount} =
    await startCountingRenders();
  await runStopAction('Mill Lane 3', 'Delivered');
  await advanceTime(1000);
  expect(getRenderedPositions()).toEqual([3]);
  expect(getListRenderCount()).toBe(0);
});

test('completing the next stop also renders the row that becomes next', async () => {
  const {getRenderedPositions, getListRenderCount} =
    await startCountingRenders();
  await deliverNextStop();
  await advanceTime(1000);
  expect(getRenderedPositions()).toEqual([1, 2]);
  expect(getListRenderCount()).toBe(0);
});

test('an acknowledged delivery does not fetch the list again', async () => {
  const {app} = await startWithList();
  const requestCount = app.api.findRequests(/^get \/lists/).length;
  await deliverNextStop();
  expect(app.api.findRequests(/^get \/lists/)).toHaveLength(requestCount);
});

test('a downloaded stop opens while the server answers nothing', async () => {
  const app = new TestApp();
  app.addBuilding({houseNumber: '1'});
  await startWithList(['Mill Lane 1'], app);
  await pressButton('Download for offline');
  await pressSheetButton('Download');
  app.api.intercept(/./, () => new Promise(() => {}));
  await app.restart();
  await openList();
  await pressButton('Start next stop');
  await pressButton('Start guidance');
  expect(
    screen.getByText('Go in through the main entrance.'),
  ).toBeOnTheScreen();
});
