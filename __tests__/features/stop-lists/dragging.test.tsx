import {act, fireEvent, screen} from '@testing-library/react-native';
import {Gesture} from 'react-native-gesture-handler';

import {startWithList} from '../../../test/stop-lists/stopListHelpers';
import {advanceTime} from '../../../test/TestApp';

const createPanGesture = jest.spyOn(Gesture, 'Pan');

/** Reports a touch to the list's pan gesture, as the native handler does. */
async function dispatchTouch(name: 'onTouchesDown' | 'onTouchesCancelled') {
  const {handlers} = createPanGesture.mock.results
    .map(({value}) => value)
    .filter(gesture => gesture.handlers.onTouchesUp)
    .at(-1);
  await act(() => handlers[name]?.());
  await advanceTime(100);
}

function isScrollEnabled() {
  const [list] = screen.container.queryAll(({props}) => props.windowSize === 7);
  return list!.props.scrollEnabled;
}

test('a drag ends when scrolling or a swipe takes over its touch', async () => {
  await startWithList();
  await dispatchTouch('onTouchesDown');
  await fireEvent(
    screen.getByRole('button', {name: 'Reorder Mill Lane 2'}),
    'pressIn',
  );
  await advanceTime(100);
  expect(isScrollEnabled()).toBe(false);
  await dispatchTouch('onTouchesCancelled');
  expect(isScrollEnabled()).toBe(true);
});
