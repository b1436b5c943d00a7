import {screen, within} from '@testing-library/react-native';

import {createDirections} from '../../../test/createDirections';
import {createMarker, createStep} from '../../../test/fake-api/factories';
import {
  advanceTime,
  openAddress,
  pressButton,
  TestApp,
} from '../../../test/TestApp';

async function unlockBuilding() {
  const app = new TestApp();
  app.addBuilding({directions: createDirections()});
  await app.start();
  await openAddress('Mill Lane 12 apt 3', /Mill Lane 12/);
  await pressButton('Unlock directions');
  await advanceTime(100);
  return app;
}

async function findStep(number) {
  await advanceTime(500);
  return within(await screen.findByLabelText(`Step ${number} of 3`));
}

async function getPhotoUri(step) {
  return (await step.findByLabelText(/^Photo:/)).props.source.uri;
}

test('acceptance 5: guidance shows the photo, doorbell and floor, then Delivered', async () => {
  await unlockBuilding();

  await pressButton('Start guidance');
  expect(await getPhotoUri(await findStep(1))).toContain('bay');

  await pressButton('Next');
  const doorbellStep = await findStep(2);
  expect(await getPhotoUri(doorbellStep)).toContain('bells');
  expect(doorbellStep.getByLabelText('Doorbell: Okafor')).toBeOnTheScreen();

  await pressButton('Next');
  const lastStep = await findStep(3);
  expect(await getPhotoUri(lastStep)).toContain('flat');
  expect(lastStep.getByLabelText('Floor: 3')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Delivered'})).toBeOnTheScreen();
});

test('acceptance 11: cached steps and photos display offline, after a restart', async () => {
  const app = await unlockBuilding();
  await app.device.setOnline(false);
  await app.restart();

  await openAddress('mill lane 12 apt 3', /Mill Lane 12/);
  await pressButton('Start guidance');

  for (const [index, photoId] of ['bay', 'bells', 'flat'].entries()) {
    expect(await getPhotoUri(await findStep(index + 1))).toMatch(
      new RegExp(`^file:.*${photoId}`),
    );
    await pressButton(index < 2 ? 'Next' : 'Delivered');
  }
});

test('the mini map follows the marker of the step', async () => {
  const app = await unlockBuilding();
  await pressButton('Start guidance');
  const [parkingPosition] = app.device.mapProps.camera.points;

  await pressButton('Next');

  expect(parkingPosition.lat).toBeCloseTo(52.1003, 5);
  expect(app.device.mapProps.camera.points).toEqual([{lat: 52.1, lng: 5.1}]);
});

test('Delivered outside a stop list returns to Home', async () => {
  await unlockBuilding();
  await pressButton('Start guidance');
  await pressButton('Next');
  await pressButton('Next');

  await pressButton('Delivered');

  expect(await screen.findByLabelText('Search an address')).toBeOnTheScreen();
});

test('guidance stops when a new version removes its door', async () => {
  const app = await unlockBuilding();
  await pressButton('Start guidance');
  app.database.buildings[0].directions = createDirections();

  await advanceTime(20_000);
  await app.device.setForeground(false);
  await app.device.setForeground(true);

  expect(
    await screen.findByText('These directions have changed'),
  ).toBeOnTheScreen();
});

test('the code shows at the door although no step is linked to its marker', async () => {
  const app = new TestApp({role: 'contributor'});
  app.addBuilding({
    directions: {
      markers: [createMarker({accessCode: '4711'})],
      steps: [
        createStep({order: 1, kind: 'doorbell'}),
        createStep({order: 2, kind: 'floor'}),
        createStep({order: 3, kind: 'door', text: 'The flat is on the left.'}),
      ],
    },
  });
  await app.start();
  await openAddress('Mill Lane 12');

  await pressButton('Start guidance');

  expect(
    (await findStep(1)).getByLabelText('Door code: 4711'),
  ).toBeOnTheScreen();
});
