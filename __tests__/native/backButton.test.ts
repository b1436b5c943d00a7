import {BackHandler} from 'react-native';

import {backButton} from '@/native/backButton';

test('passes a press to the listener and marks it as handled', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const listener = jest.fn();
  backButton.subscribe(listener);
  const [, handlePress] = addEventListener.mock.lastCall;

  expect(handlePress()).toBe(true);
  expect(listener).toHaveBeenCalledTimes(1);
});
