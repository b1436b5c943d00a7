import {act} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';

/** Emits the phone's keyboard events. A `height` of 0 closes the keyboard. */
export async function setKeyboardHeight(height: number) {
  await act(() =>
    DeviceEventEmitter.emit(
      height > 0 ? 'keyboardDidShow' : 'keyboardDidHide',
      {endCoordinates: {height, width: 390, screenX: 0, screenY: 844 - height}},
    ),
  );
}
