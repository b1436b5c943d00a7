import {appState} from '@/native/appState';

import {mockAppState} from '../../test/native/appState';

test('reports the move to the background and back', () => {
  const emitState = mockAppState();
  const listener = jest.fn();
  appState.subscribe(listener);

  emitState('inactive');
  emitState('background');
  emitState('active');

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('ignores a system dialog on iOS', () => {
  const emitState = mockAppState();
  const listener = jest.fn();
  appState.subscribe(listener);

  emitState('inactive');
  emitState('active');

  expect(listener).not.toHaveBeenCalled();
});
