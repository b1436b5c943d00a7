import {screen} from '@testing-library/react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';

import {createDirections} from '../../../test/createDirections';
import {openAddress, pressButton, TestApp} from '../../../test/TestApp';

const SHORT_SCREEN_HEIGHT = 568;
const TALL_SCREEN_HEIGHT = 844;
const MAP_LABEL = 'Map of this step';

/** Starts guidance with a long first step and a short second step. */
async function startGuidance(screenHeight: number) {
  jest
    .mocked(useSafeAreaFrame)
    .mockReturnValue({x: 0, y: 0, width: 320, height: screenHeight});
  const directions = createDirections();
  directions.steps[0]!.text = 'Follow the passage past the pharmacy. '.repeat(
    4,
  );
  const app = new TestApp({role: 'contributor'});
  app.addBuilding({directions});
  await app.start();
  await openAddress('Mill Lane 12 apt 3', /Mill Lane 12/);
  await pressButton('Start guidance');
  await screen.findByRole('button', {name: 'Next'});
}

test('a long step hides the mini map on a short screen', async () => {
  await startGuidance(SHORT_SCREEN_HEIGHT);

  expect(screen.queryByLabelText(MAP_LABEL)).toBeNull();
});

test('the mini map returns with a short step', async () => {
  await startGuidance(SHORT_SCREEN_HEIGHT);

  await pressButton('Next');

  expect(screen.getByLabelText(MAP_LABEL)).toBeOnTheScreen();
});

test('Show map shows the mini map beside a long step', async () => {
  await startGuidance(SHORT_SCREEN_HEIGHT);

  await pressButton('Show map');

  expect(screen.getByLabelText(MAP_LABEL)).toBeOnTheScreen();
});

test('a long step keeps the mini map on a tall screen', async () => {
  await startGuidance(TALL_SCREEN_HEIGHT);

  expect(screen.getByLabelText(MAP_LABEL)).toBeOnTheScreen();
});
