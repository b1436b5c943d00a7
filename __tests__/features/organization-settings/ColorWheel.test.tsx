import {act, render} from '@testing-library/react-native';
import ColorPicker from 'react-native-wheel-color-picker';

import {ColorWheel} from '@/features/organization-settings/ui/ColorWheel';

jest.mock('react-native-wheel-color-picker', () => jest.fn(() => null));

function getPickerProps() {
  return (ColorPicker as unknown as jest.Mock).mock.lastCall[0];
}

async function renderWheel() {
  const onChange = jest.fn();
  await render(
    <ColorWheel
      color="#C62828"
      onChange={onChange}
      onDraggingChange={jest.fn()}
    />,
  );
  // On layout, the library reports the colour rounded through HSV.
  await act(() => {
    getPickerProps().onColorChange('#c72828');
    getPickerProps().onColorChangeComplete('#c72828');
  });
  return onChange;
}

test('a touch beside the wheel keeps the exact colour', async () => {
  const onChange = await renderWheel();

  await act(() => getPickerProps().onInteractionStart());

  expect(onChange).not.toHaveBeenCalled();
});

test('a touch on the wheel selects the touched colour', async () => {
  const onChange = await renderWheel();

  await act(() => {
    getPickerProps().onColorChange('#2828c7');
    getPickerProps().onInteractionStart();
  });

  expect(onChange.mock.calls).toEqual([['#2828c7']]);
});
