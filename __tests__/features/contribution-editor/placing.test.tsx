import {act, screen} from '@testing-library/react-native';

import {getDistanceMeters} from '@/shared/lib/coordinates';

import {
  addStep,
  getSubmittedPayload,
  openStage,
  startNewBuilding,
  submitDraft,
} from '../../../test/contribution-editor/editorActions';
import {CENTER} from '../../../test/fake-api/factories';
import {pressButton} from '../../../test/TestApp';

const NEARBY = {lat: 52.1002, lng: 5.1003};

async function completeAndSubmit() {
  await pressButton('Confirm position');
  await pressButton('Done');
  await addStep();
  await submitDraft();
}

describe('placing a marker', () => {
  test('it goes under the crosshair', async () => {
    const {app} = await startNewBuilding();
    await openStage('Markers');
    await pressButton('Add door');

    await act(() => app.device.mapProps.onCenterChange(NEARBY));
    await completeAndSubmit();

    expect(getSubmittedPayload(app).markers).toMatchObject([NEARBY]);
  });

  test('without tiles, it goes to the device position and moves by buttons', async () => {
    const {app} = await startNewBuilding();
    app.device.isMapAvailable = false;
    app.device.position = NEARBY;
    await openStage('Markers');
    await pressButton('Add door');

    await pressButton('My position');
    await pressButton('Move east');
    await completeAndSubmit();

    const [door] = getSubmittedPayload(app).markers;
    expect(door.lng).toBeGreaterThan(NEARBY.lng);
    expect(getDistanceMeters(NEARBY, door)).toBeCloseTo(2);
  });

  test('a denied location leads to the settings', async () => {
    const {app} = await startNewBuilding();
    app.device.permissions.location = 'blocked';
    await openStage('Markers');
    await pressButton('Add door');

    await pressButton('My position');
    await pressButton('Open settings');

    expect(app.device.adapters.permissions.openSettings).toHaveBeenCalled();
  });

  test('a position far from the building gets a warning', async () => {
    const {app} = await startNewBuilding();
    app.device.position = {...CENTER, lat: CENTER.lat + 0.01};
    await openStage('Markers');
    await pressButton('Add door');

    await pressButton('My position');

    expect(screen.getByText(/long way from the building/)).toBeOnTheScreen();
  });
});
