import {getSheetLayout} from '@/shared/ui/map/getSheetLayout';

test('a tall screen gives the sheet its preferred height', () => {
  expect(getSheetLayout(600, 360).restingHeight).toBe(360);
});

test('a short screen keeps room for a marker', () => {
  expect(getSheetLayout(280, 232).restingHeight).toBe(200);
});

test.each([60, 150, 239])(
  'at a height of %i, the sheet takes the room and its snap points ascend',
  availableHeight => {
    const {collapsedHeight, restingHeight} = getSheetLayout(
      availableHeight,
      232,
    );

    expect(restingHeight).toBe(availableHeight - 1);
    expect(collapsedHeight).toBeLessThan(restingHeight);
  },
);
