import fc from 'fast-check';

import {createAddressDraft} from '@/features/contribution-editor/model/createDraft';
import {
  addMarker,
  addStep,
  moveStep,
  removeMarker,
  removeStep,
  updateStep,
} from '@/features/contribution-editor/model/draftChanges';
import {
  createStepSchema,
  markerSchema,
} from '@/features/contribution-editor/model/schemas';
import {toDirections} from '@/features/contribution-editor/model/toSubmission';

const door = {
  type: 'door',
  label: '',
  unitRanges: '',
  accessCode: '',
  accessHours: '',
};
const step = {
  kind: 'door',
  text: 'Go in.',
  floor: '',
  doorbellName: '',
  elevator: false,
  trolleyOk: false,
  markerId: null,
  doorMarkerId: null,
};

test.each([
  ...[
    '',
    'A',
    '1-36',
    '1 – 36',
    '2, 4,',
    'A-C',
    'B-12',
    'B 1-B 9',
    '12a-12c',
  ].map(text => [text, true]),
  ...['36-1', '1 to 36', '2 4', 'C-A', '-'].map(text => [text, false]),
])('the validity of the unit ranges "%s" is %s', (unitRanges, expected) => {
  expect(markerSchema.isValidSync({...door, unitRanges})).toBe(expected);
});

test.each([
  [{floor: '-20'}, true],
  [{floor: ' 200 '}, true],
  [{floor: '-21'}, false],
  [{floor: '201'}, false],
  [{floor: '1e1'}, false],
  [{text: '   '}, false],
  [{text: 'a'.repeat(280)}, true],
  [{text: 'a'.repeat(281)}, false],
  [{doorbellName: 'a'.repeat(61)}, false],
  [{doorMarkerId: 'door'}, true],
  [{doorMarkerId: 'parking'}, false],
])('the validity of a step with %j is %s', (fields, expected) => {
  expect(createStepSchema(['door']).isValidSync({...step, ...fields})).toBe(
    expected,
  );
});

test('after any changes, steps are numbered 1 to n and link only to existing markers', () => {
  const markerId = fc.constantFrom('m1', 'm2', 'm3');
  const stepId = fc.constantFrom('s1', 's2', 's3', 's4');
  const hasId = (items, id) => items.some(item => item.id === id);
  const change = fc.oneof(
    markerId.map(
      id => draft =>
        (hasId(draft.markers, id)
          ? removeMarker(id)
          : addMarker(id, 'door', {lat: 1, lng: 2}))(draft),
    ),
    stepId.map(
      id => draft =>
        (hasId(draft.steps, id) ? removeStep(id) : addStep(id))(draft),
    ),
    fc
      .tuple(stepId, fc.constantFrom(-1, 1))
      .map(([id, offset]) => moveStep(id, offset)),
    fc.tuple(stepId, fc.constantFrom('markerId', 'doorMarkerId')).map(
      ([id, field]) =>
        draft =>
          updateStep(id, {[field]: draft.markers[0]?.id ?? null})(draft),
    ),
  );

  fc.assert(
    fc.property(fc.array(change, {maxLength: 40, size: 'max'}), changes => {
      const draft = changes.reduce(
        (current, applyChange) => applyChange(current),
        createAddressDraft({
          formattedAddress: 'Mill Lane 12',
          buildingId: null,
        }),
      );

      const {markers, steps} = toDirections(draft);
      const linkedIds = steps.flatMap(item => [
        item.markerId,
        item.doorMarkerId,
      ]);
      expect(steps.map(item => item.order)).toEqual(
        steps.map((_, index) => index + 1),
      );
      expect([null, ...markers.map(marker => marker.id)]).toEqual(
        expect.arrayContaining(linkedIds),
      );
    }),
    {seed: 4, numRuns: 200},
  );
});
