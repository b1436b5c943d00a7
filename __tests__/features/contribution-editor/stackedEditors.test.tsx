import {screen} from '@testing-library/react-native';

import {
  advanceTime,
  openAddress,
  pressButton,
  TestApp,
} from '../../../test/TestApp';

const DAY_MS = 24 * 60 * 60 * 1000;

async function openBuilding() {
  const app = new TestApp({role: 'contributor'});
  app.addBuilding();
  await app.start();
  await openAddress('Mill Lane 12');
  await screen.findByRole('button', {name: 'Suggest edit'});
  return app;
}

test('an editor opened through a share closes the editor below it', async () => {
  const app = await openBuilding();
  await pressButton('Suggest edit');
  await screen.findByText('Suggest an edit');
  await app.device.share({type: 'text', text: 'Deliver to Mill Lane 12'});
  await advanceTime(100);
  await pressButton(/^Mill Lane 12/);

  await pressButton('Suggest edit');
  await advanceTime(100);

  expect(
    screen.getAllByText('Suggest an edit', {includeHiddenElements: true}),
  ).toHaveLength(1);
});

test('directions that expired offline do not open as an empty draft', async () => {
  const app = await openBuilding();
  await advanceTime(100);
  await app.device.setOnline(false);
  jest.setSystemTime(Date.now() + 31 * DAY_MS);

  await pressButton('Suggest edit');

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});
