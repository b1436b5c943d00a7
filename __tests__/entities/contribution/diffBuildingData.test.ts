import fc from 'fast-check';

import {
  countChanges,
  diffBuildingData,
} from '@/entities/contribution/model/diffBuildingData';
import {diffContribution} from '@/entities/contribution/model/diffContribution';
import {findMovedIds} from '@/entities/contribution/model/findMovedIds';
import type {BuildingData} from '@/entities/contribution/model/types';

import {
  CENTER,
  createMarker,
  createStep,
} from '../../../test/fake-api/factories';

const door = createMarker({accessCode: '1111'});
const parking = createMarker({type: 'parking'});
const first = createStep({text: 'First'});
const second = createStep({text: 'Second'});
const third = createStep({text: 'Third'});

function createData(overrides: Partial<BuildingData> = {}): BuildingData {
  const {steps = [first, second, third]} = overrides;
  return {
    building: {
      street: 'Mill Lane',
      houseNumber: '12',
      postcode: '',
      city: '',
      ...CENTER,
    },
    markers: [door],
    ...overrides,
    steps: steps.map((step, index) => ({...step, order: index + 1})),
  };
}

const original = createData();
const movedDoor = {...door, lat: door.lat + 0.0001};

describe('against the current data', () => {
  const diffProposal = (overrides: Partial<BuildingData>) =>
    diffBuildingData({proposed: createData(overrides), current: original});

  test('equal data has no changes', () => {
    expect(countChanges(diffProposal({}))).toEqual([]);
  });

  test('a changed marker lists exactly its changed fields', () => {
    const {markers} = diffProposal({
      markers: [{...door, accessCode: null, photoId: 'photo'}],
    });

    expect(markers).toMatchObject([
      {kind: 'changed', changedFields: ['accessCode', 'photoId']},
    ]);
  });

  test('a marker at another position is moved', () => {
    expect(diffProposal({markers: [movedDoor]}).markers[0]?.kind).toBe('moved');
  });

  test('inserting and removing steps moves no other step', () => {
    const {steps} = diffProposal({steps: [createStep(), first, third]});

    expect(steps.map(step => step.kind)).toEqual([
      'added',
      null,
      null,
      'removed',
    ]);
  });

  test('dragging one step moves only that step', () => {
    const {steps} = diffProposal({steps: [third, first, second]});

    expect(steps.map(step => step.kind)).toEqual(['moved', null, null]);
  });

  test('a corrected house number is a change of the address', () => {
    const {address} = diffProposal({
      building: {...original.building, houseNumber: '12a'},
    });

    expect(address.changedFields).toEqual(['houseNumber']);
  });
});

describe('when the building changed after the author began', () => {
  test.each<[string, Partial<BuildingData>]>([
    ['a changed code', {markers: [{...door, accessCode: '2222'}]}],
    ['a moved marker', {markers: [movedDoor]}],
    ['an added marker', {markers: [door, parking]}],
    ['a removed step', {steps: [first, third]}],
    ['a reordered step', {steps: [third, first, second]}],
    ['a corrected address', {building: {...original.building, city: 'Ely'}}],
  ])('undoing %s is flagged', (_, newerChange) => {
    const {address, markers, steps} = diffBuildingData({
      proposed: original,
      current: createData(newerChange),
      base: original,
    });

    const changes = [address, ...markers, ...steps].filter(item => item.kind);
    expect(changes.map(item => item.isRevert)).toEqual([true]);
  });

  test('the author’s own changes are not flagged', () => {
    const {markers, steps} = diffBuildingData({
      proposed: createData({
        markers: [{...movedDoor, label: 'Side'}],
        steps: [second, createStep()],
      }),
      current: createData({building: {...original.building, city: 'Ely'}}),
      base: original,
    });

    expect([...markers, ...steps].filter(item => item.isRevert)).toEqual([]);
  });

  test('a second new building would undo all of the first', () => {
    const {markers} = diffContribution(
      createData({markers: [createMarker()]}),
      {
        baseVersion: 0,
        current: {...original, version: 1},
      },
    );

    expect(markers).toMatchObject([
      {kind: 'added', isRevert: false},
      {kind: 'removed', isRevert: true},
    ]);
  });
});

test('the ids that did not move are in the same order on both sides', () => {
  const idList = fc.shuffledSubarray([...'abcdefgh']);
  fc.assert(
    fc.property(idList, idList, (beforeIds, afterIds) => {
      const movedIds = findMovedIds(beforeIds, afterIds);
      const isStable = (id: string) =>
        beforeIds.includes(id) && afterIds.includes(id) && !movedIds.has(id);
      expect(afterIds.filter(isStable)).toEqual(beforeIds.filter(isStable));
    }),
    {seed: 1},
  );
});
