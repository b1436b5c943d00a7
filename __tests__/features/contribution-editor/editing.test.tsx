import {fireEvent, screen} from '@testing-library/react-native';

import {
  addDoor,
  addStep,
  chooseOption,
  createContributorApp,
  fillFields,
  getSubmittedPayload,
  openEditor,
  openNewDoor,
  openNewStep,
  openStage,
  startNewBuilding,
  submitDraft,
} from '../../../test/contribution-editor/editorActions';
import {createMarker, createStep} from '../../../test/fake-api/factories';
import {pressButton, TestApp, typeText} from '../../../test/TestApp';

const NEARBY = {lat: 52.1002, lng: 5.1003};

async function startEdit(directions) {
  const app = new TestApp({role: 'contributor'});
  const building = app.addBuilding({
    version: 3,
    ...(directions && {directions}),
  });
  await app.start();
  await openEditor();
  return {app, building};
}

describe('submitting', () => {
  test('acceptance 9: a building without a door is not submitted', async () => {
    const {app} = await startNewBuilding();
    await addStep();

    await submitDraft();

    expect(screen.getByText('Add at least one door')).toBeOnTheScreen();
    expect(app.api.findRequests(/^post \/contributions/)).toEqual([]);
  });

  test('a building without a step is not submitted', async () => {
    const {app} = await startNewBuilding();
    await addDoor();

    await submitDraft();

    expect(screen.getByText('Add at least one step')).toBeOnTheScreen();
    expect(app.api.contributions.items).toEqual([]);
  });

  test('a door that no step leads to is named', async () => {
    await startNewBuilding();
    await addDoor({Label: 'Front'});
    await addDoor({Label: 'Rear'});
    await addStep('Go in.', 'Front');

    await submitDraft();

    expect(screen.getByText('Add a step that leads to Rear')).toBeOnTheScreen();
  });

  test('every field of a door and a step reaches the server', async () => {
    const {app, building} = await startNewBuilding();
    await addDoor({
      Label: ' Front ',
      'Units behind this door': '1-36',
      'Door code': '4711',
      Hours: '7–19',
    });
    await openNewStep('Ring twice.');
    await fillFields({Floor: '-1', 'Doorbell name': 'Berg'});
    await chooseOption('Kind of step', 'Doorbell');
    await chooseOption('Marker', 'Front');
    await fireEvent.press(
      screen.getByRole('switch', {name: 'Uses an elevator'}),
    );
    await fireEvent.press(
      screen.getByRole('switch', {name: 'A trolley gets through'}),
    );
    await pressButton('Done');
    await openStage('Preview');
    await typeText('Note for the reviewer', 'Checked today.');

    await submitDraft();

    const {markers, steps} = getSubmittedPayload(app);
    expect(app.api.contributions.items[0]).toMatchObject({
      type: 'new_building',
      buildingId: building.id,
      authorNote: 'Checked today.',
    });
    expect(markers).toMatchObject([
      {
        type: 'door',
        label: 'Front',
        unitRanges: '1-36',
        accessCode: '4711',
        accessHours: '7–19',
      },
    ]);
    expect(steps).toMatchObject([
      {
        order: 1,
        kind: 'doorbell',
        text: 'Ring twice.',
        floor: -1,
        doorbellName: 'Berg',
        elevator: true,
        trolleyOk: true,
        markerId: markers[0].id,
      },
    ]);
  });

  test('an edit without a change is not submitted', async () => {
    const {app} = await startEdit();

    await submitDraft();

    expect(screen.getByText('Nothing has changed yet')).toBeOnTheScreen();
    expect(app.api.contributions.items).toEqual([]);
  });

  test('an address without a record needs a pin', async () => {
    const {app} = createContributorApp();
    await app.start();
    await openEditor('Elm Grove 4');

    await pressButton('Next: markers');

    expect(screen.getByText('Place the pin on the building')).toBeOnTheScreen();
  });

  test('a confirmed pin becomes the position of the building', async () => {
    const {app} = createContributorApp();
    app.device.position = NEARBY;
    await app.start();
    await openEditor('Elm Grove 4');
    await fillFields({Street: 'Elm Grove', 'House number': '4'});
    await pressButton('Place the pin');
    await pressButton('My position');
    await pressButton('Confirm position');
    await addDoor();
    await addStep();

    await submitDraft();

    expect(getSubmittedPayload(app).building).toMatchObject({
      street: 'Elm Grove',
      houseNumber: '4',
      ...NEARBY,
    });
  });
});

describe('markers and steps', () => {
  test('an invalid field keeps its page open, with the error', async () => {
    await startNewBuilding();
    await openNewStep('Go in.');
    await fillFields({Floor: '2.5'});

    await pressButton('Done');

    expect(screen.getByText('Enter a floor from -20 to 200')).toBeOnTheScreen();
  });

  test('a marker that is no longer a door is submitted without its code', async () => {
    const {app} = await startNewBuilding();
    await openNewDoor();
    await typeText('Door code', '4711');
    await chooseOption('Type', 'Parking');
    await pressButton('Done');
    await addDoor();
    await addStep();

    await submitDraft();

    expect(getSubmittedPayload(app).markers[0]).toMatchObject({
      type: 'parking',
      accessCode: null,
    });
  });

  test('moved steps are numbered in their new order', async () => {
    const {app} = await startNewBuilding();
    await addDoor();
    await addStep('Ring.');
    await addStep('Park.');

    await pressButton('Move step 2 up');
    await submitDraft();

    expect(getSubmittedPayload(app).steps).toMatchObject([
      {order: 1, text: 'Park.'},
      {order: 2, text: 'Ring.'},
    ]);
  });

  test('deleting a door deletes its own steps and unlinks the others', async () => {
    const [front, rear] = [
      createMarker({label: 'Front'}),
      createMarker({label: 'Rear'}),
    ];
    const {app} = await startEdit({
      markers: [front, rear],
      steps: [
        createStep({text: 'Rear only.', doorMarkerId: rear.id}),
        createStep({order: 2, text: 'Both.', markerId: rear.id}),
      ],
    });
    await openStage('Markers');
    await pressButton(/^Rear/);

    await pressButton('Delete marker');
    await pressButton('Delete');
    await submitDraft();

    expect(getSubmittedPayload(app).steps).toMatchObject([
      {order: 1, text: 'Both.', markerId: null},
    ]);
  });

  test.each([
    ['Markers', 'Add door', 'A building can have up to 20 markers.'],
    ['Steps', 'Add step', 'A building can have up to 30 steps.'],
  ])('%s cannot exceed their limit', async (stage, buttonName, message) => {
    await startEdit({
      markers: Array.from({length: 20}, () => createMarker()),
      steps: Array.from({length: 30}, (_, index) =>
        createStep({order: index + 1}),
      ),
    });

    await openStage(stage);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: buttonName})).toBeNull();
  });

  test('the preview shows only the steps of the chosen door', async () => {
    await startNewBuilding();
    await addDoor({Label: 'Front'});
    await addDoor({Label: 'Rear'});
    await addStep('Take the steps.', 'Front');
    await addStep('Cross the yard.', 'Rear');
    await openStage('Preview');

    await chooseOption('Which door?', 'Rear');

    expect(screen.getByText('Cross the yard.')).toBeOnTheScreen();
    expect(screen.getByText('Step 1 of 1')).toBeOnTheScreen();
  });
});
