import {fireEvent, render, screen} from '@testing-library/react-native';
import {ScrollView, TextInput} from 'react-native';

import {FormScrollView} from '@/shared/ui/FormScrollView';

import {setKeyboardHeight} from '../../../test/setKeyboardHeight';

/** Opens the keyboard for an input of 50 points, leaving 300 to the scroll view. */
async function focusInput(inputTop: number) {
  jest.mocked(ScrollView.prototype.scrollTo).mockClear();
  jest.mocked(ScrollView.prototype.getInnerViewRef).mockReturnValue({});
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_, onSuccess) => onSuccess(0, inputTop, 320, 50),
  });
  await render(<FormScrollView aria-label="Form" />);
  await fireEvent(screen.getByLabelText('Form'), 'layout', {
    nativeEvent: {layout: {height: 300}},
  });
  await setKeyboardHeight(336);
}

test('an input under the keyboard is scrolled into view with its hint', async () => {
  await focusInput(500);

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({y: 294});
});

test('an input above the keyboard stays where it is', async () => {
  await focusInput(100);

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});
