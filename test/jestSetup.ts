import '@shopify/flash-list/jestSetup';

import {format} from 'node:util';

import {setUpTests} from 'react-native-reanimated';

setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Under Jest, animated props keep their first value, which would leave the open
// drawer hidden from role queries.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useAnimatedProps: () => undefined,
}));

// Both come from the sheet library: it passes dependency arrays that Reanimated
// ignores, and it looks for native view handles, which Jest does not have.
const LIBRARY_WARNING =
  /^\[Reanimated\] Dependencies should only be used|^Couldn't find the scrollable node/;

let consoleMessages: string[] = [];

function recordMessage(...values: unknown[]) {
  const message = format(...values);
  if (!LIBRARY_WARNING.test(message)) {
    consoleMessages.push(message);
  }
}

beforeEach(() => {
  consoleMessages = [];
  jest.spyOn(console, 'error').mockImplementation(recordMessage);
  jest.spyOn(console, 'warn').mockImplementation(recordMessage);
});

afterEach(() => {
  if (consoleMessages.length > 0) {
    throw new Error(
      `Unexpected console output:\n${consoleMessages.join('\n')}`,
    );
  }
});
