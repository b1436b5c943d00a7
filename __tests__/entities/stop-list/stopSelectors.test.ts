import {createStop} from '@/entities/stop-list/model/createStop';
import {
  findAdjacentStops,
  findStopAfter,
} from '@/entities/stop-list/model/stopSelectors';
import type {Stop} from '@/entities/stop-list/model/types';

const buildStops = (fields: Partial<Stop>[]) =>
  fields.map((field, index) => ({
    ...createStop({text: 'Mill Lane'}),
    id: String(index),
    ...field,
  }));

describe('findAdjacentStops', () => {
  test('returns the pending stops on both sides, up to another building', () => {
    const stops = buildStops([
      {buildingId: 'a'},
      {buildingId: 'a'},
      {buildingId: 'a', status: 'done'},
      {buildingId: 'a'},
      {buildingId: 'b'},
      {buildingId: 'a'},
    ]);
    expect(findAdjacentStops(stops, '1').map(({id}) => id)).toEqual(['0', '3']);
  });

  test('does not group stops without a building', () => {
    expect(findAdjacentStops(buildStops([{}, {}]), '0')).toEqual([]);
  });

  test('does not group a stop with the neighbour whose directions it uses', () => {
    const stops = buildStops([
      {buildingId: 'a', directionsBuildingId: 'a'},
      {buildingId: 'b', directionsBuildingId: 'a'},
    ]);
    expect(findAdjacentStops(stops, '0')).toEqual([]);
  });
});

describe('findStopAfter', () => {
  const stops = buildStops([{}, {}, {status: 'skipped'}, {}]);

  test('prefers a later pending stop', () => {
    expect(findStopAfter(stops, '1')?.id).toBe('3');
  });

  test('wraps around at the end', () => {
    expect(findStopAfter(stops, '3')?.id).toBe('0');
  });

  test('never returns the stop itself', () => {
    expect(findStopAfter(buildStops([{}]), '0')).toBeNull();
  });
});
