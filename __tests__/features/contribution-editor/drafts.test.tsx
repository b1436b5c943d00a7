import {screen} from '@testing-library/react-native';

import draftFormat1 from '../../../test/contribution-editor/draftFormat1.json';
import {
  addDoor,
  addStep,
  chooseAddress,
  createContributorApp,
  fillFields,
  getSubmittedPayload,
  openEditor,
  openNewStep,
  openStage,
  startNewBuilding,
  submitDraft,
} from '../../../test/contribution-editor/editorActions';
import {
  advanceTime,
  openDrawerItem,
  pressButton,
  TestApp,
  typeText,
} from '../../../test/TestApp';

describe('a draft', () => {
  test('keeps text that was still being typed at a restart', async () => {
    const {app} = await startNewBuilding();
    await openNewStep('Ring the be');

    await app.restart();
    await openEditor();
    await openStage('Steps');

    expect(screen.getByText('Ring the be')).toBeOnTheScreen();
  });

  test('keeps the version that it started from', async () => {
    const app = new TestApp({role: 'contributor'});
    const building = app.addBuilding({version: 3});
    await app.start();
    await openEditor();
    await addStep();
    building.version = 4;

    await app.restart();
    await openEditor();
    expect(
      await screen.findByText('Changed since you started'),
    ).toBeOnTheScreen();
    await submitDraft();

    expect(app.api.contributions.items).toMatchObject([
      {type: 'edit', baseVersion: 3},
    ]);
  });

  test('stored in format 1 opens and can be submitted', async () => {
    const {app} = createContributorApp();
    app.device.storage.set(
      `users/${app.user.id}/${app.organization.id}/work/contribution-drafts/${draftFormat1.value.id}`,
      JSON.stringify(draftFormat1),
    );
    await app.start();
    await openDrawerItem('Add a building');

    await pressButton(/^Elm Grove 4/);
    await submitDraft();

    expect(getSubmittedPayload(app)).toMatchObject({
      building: {street: 'Elm Grove', lat: 52.1},
      markers: [{label: 'Front', accessCode: '4711'}],
      steps: [{text: 'Ring.', floor: 2}],
    });
  });

  test('is listed after it is kept', async () => {
    await startNewBuilding();
    await addDoor();

    await pressButton('Close editor');
    await pressButton('Keep draft');
    await pressButton('Clear');

    expect(screen.getByText(/^1 marker · 0 steps/)).toBeOnTheScreen();
  });

  test('can be continued from My contributions', async () => {
    const {app} = await startNewBuilding();
    await addDoor();
    await app.restart();
    await openDrawerItem('My contributions');

    await pressButton(/^Mill Lane 12.*Draft/);
    await addStep();
    await submitDraft();

    expect(
      screen.getByRole('button', {name: /^Mill Lane 12/}),
    ).toHaveTextContent(/Pending/);
  });

  test('is gone after it is discarded', async () => {
    await startNewBuilding();
    await addDoor();

    await pressButton('Close editor');
    await pressButton('Discard draft');
    await pressButton('Clear');

    expect(screen.getByText('Which building?')).toBeOnTheScreen();
  });

  test('is gone after it is submitted', async () => {
    const {app} = await startNewBuilding();
    await addDoor();
    await addStep();

    await submitDraft();
    await app.restart();
    await openDrawerItem('Add a building');

    expect(screen.getByText('Which building?')).toBeOnTheScreen();
  });

  test('is not created by looking at the stages', async () => {
    await startNewBuilding();
    await openStage('Preview');

    await pressButton('Close editor');
    await pressButton('Clear');

    expect(screen.getByText('Which building?')).toBeOnTheScreen();
  });

  test('says so when it cannot be saved', async () => {
    const {app} = await startNewBuilding();
    app.device.storage.isFull = true;

    await typeText('City', 'Westwick');

    expect(screen.getByText('Your draft isn’t saved')).toBeOnTheScreen();
  });

  test('stays open when the submission cannot be stored', async () => {
    const {app} = await startNewBuilding();
    await addDoor();
    await addStep();
    app.device.storage.isFull = true;

    await submitDraft();
    expect(screen.getByText(/out of space/)).toBeOnTheScreen();
    app.device.storage.isFull = false;
    await submitDraft();

    expect(getSubmittedPayload(app).steps).toHaveLength(1);
  });

  test('can be started and submitted offline', async () => {
    const {app} = createContributorApp();
    await app.start();
    await app.device.setOnline(false);
    await openEditor('Elm Grove 4');
    await fillFields({Street: 'Elm Grove', 'House number': '4'});
    await pressButton('Place the pin');
    await pressButton('My position');
    await pressButton('Confirm position');
    await addDoor();
    await addStep();

    await submitDraft();
    await app.device.setOnline(true);
    await advanceTime(100);

    expect(getSubmittedPayload(app).building.street).toBe('Elm Grove');
  });

  test('never starts empty when existing directions fail to load', async () => {
    const app = new TestApp({role: 'contributor'});
    app.addBuilding();
    await app.start();
    await openDrawerItem('Add a building');
    const restore = app.api.intercept(/^get \/buildings\/(?!search)/, () => ({
      status: 502,
      data: 'Bad gateway',
    }));

    await chooseAddress();
    expect(screen.queryByRole('tab')).toBeNull();
    restore();
    await pressButton('Retry');
    await openStage('Markers');

    expect(screen.getByText('Main entrance')).toBeOnTheScreen();
  });
});

describe('the Android back button', () => {
  test('goes from a step to its list, keeping the text', async () => {
    const {app} = await startNewBuilding();
    await openNewStep('Ring.');

    await app.device.pressBack();

    expect(screen.getByRole('button', {name: /Ring\./})).toBeOnTheScreen();
  });

  test('drops a step that is still blank', async () => {
    const {app} = await startNewBuilding();
    await openNewStep();

    await app.device.pressBack();

    expect(screen.getByText('Describe the way in')).toBeOnTheScreen();
  });

  test('goes to the previous stage, then asks about the draft', async () => {
    const {app} = await startNewBuilding();
    await addDoor();

    await app.device.pressBack();
    expect(screen.getByRole('tab', {name: 'Address'})).toBeSelected();
    await app.device.pressBack();

    expect(await screen.findByText('Keep this draft?')).toBeOnTheScreen();
  });
});
