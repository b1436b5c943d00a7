import {findDoor, includesUnit} from '@/entities/building/model/unitRanges';

import {createMarker} from '../../../test/fake-api/factories';

test.each([
  ['1-36', '1'],
  ['1-36', '36'],
  ['1 – 36', '12a'],
  ['2, 4', '4'],
  ['A', 'a'],
  ['A', 'A 12'],
  ['A', '12A'],
  ['A-C', 'B'],
  ['B1-B9', 'b3'],
  ['B-12', 'B12'],
  ['3a-3c', '3b'],
])('"%s" includes unit "%s"', (unitRanges, unitNumber) => {
  expect(includesUnit(unitRanges, unitNumber)).toBe(true);
});

test.each([
  ['1-36', '37'],
  ['1-36', '100'],
  ['2, 4', '3'],
  ['A', 'B'],
  ['A-C', 'AB'],
  ['B1-B9', 'C3'],
  ['3a', '3b'],
  ['1-36', '2-1'],
  ['1,', 'x'],
])('"%s" excludes unit "%s"', (unitRanges, unitNumber) => {
  expect(includesUnit(unitRanges, unitNumber)).toBe(false);
});

test('no door is preselected when two serve the unit', () => {
  const markers = [
    createMarker({unitRanges: '1-10'}),
    createMarker({unitRanges: '5-15'}),
  ];

  expect(findDoor({markers, steps: []}, '7')).toBeNull();
});

test('the only door is preselected without a unit', () => {
  const door = createMarker();

  expect(
    findDoor(
      {markers: [createMarker({type: 'parking'}), door], steps: []},
      null,
    ),
  ).toBe(door);
});
