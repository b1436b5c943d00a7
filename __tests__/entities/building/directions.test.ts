import {isEntranceStep} from '@/entities/building/model/directions';

import {createStep} from '../../../test/fake-api/factories';

test('a door after the stairs is not the entrance, whose code would not fit it', () => {
  const steps = ['door', 'floor', 'door'].map((kind, index) =>
    createStep({kind, order: index + 1}),
  );

  expect(steps.map(step => isEntranceStep(steps, step))).toEqual([
    true,
    false,
    false,
  ]);
});
