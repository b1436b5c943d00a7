import {screen} from '@testing-library/react-native';

import {
  addDoor,
  addStep,
  getSubmittedPayload,
  openNewStep,
  startNewBuilding,
  submitDraft,
} from '../../../test/contribution-editor/editorActions';
import {
  advanceTime,
  openDrawerItem,
  pressButton,
  typeText,
} from '../../../test/TestApp';

async function openCorrection() {
  await pressButton(/Mill Lane 12/);
  await pressButton('Correct and resubmit');
  await advanceTime(100);
}

/** Leaves a refused submission whose photo is only on the phone. */
async function createFailedSubmission() {
  const {app} = await startNewBuilding();
  await addDoor();
  await openNewStep('Go in.');
  await pressButton('Gallery');
  await pressButton('Done');
  const restore = app.api.intercept(/^post \/contributions/, () => ({
    status: 422,
    data: {code: 'validation_failed', error: 'Check the house number'},
  }));
  await submitDraft();
  restore();
  app.api.contributions.photoIds.clear();
  return app;
}

async function keepCorrectionAndDiscardSubmission() {
  await openCorrection();
  await typeText('House number', '12a');
  await pressButton('Close editor');
  await pressButton('Keep draft');
  await pressButton('Discard');
  await pressButton('Discard contribution');
  await advanceTime(100);
}

describe('a correction', () => {
  test('of a rejected contribution shows the note and submits a new one', async () => {
    const {app} = await startNewBuilding();
    await addDoor({Label: 'Front'});
    await addStep();
    await submitDraft();
    Object.assign(app.api.contributions.items[0], {
      status: 'rejected',
      reviewNote: 'Add the bell.',
    });
    await app.restart();
    await openDrawerItem('My contributions');

    await openCorrection();
    expect(screen.getByText('Add the bell.')).toBeOnTheScreen();
    await addStep('Ring.');
    await submitDraft();

    expect(app.api.contributions.items).toMatchObject([
      {status: 'rejected'},
      {
        status: 'pending',
        payload: {
          markers: [{label: 'Front'}],
          steps: [{text: 'Go in.'}, {text: 'Ring.'}],
        },
      },
    ]);
  });

  test('of a failed submission replaces it, with its photo', async () => {
    const app = await createFailedSubmission();

    await openCorrection();
    await typeText('House number', '12a');
    await submitDraft();

    const {building, steps} = getSubmittedPayload(app);
    expect(building.houseNumber).toBe('12a');
    expect([...app.api.contributions.photoIds]).toEqual([steps[0].photoId]);
    expect(screen.queryByText('Not sent')).toBeNull();
  });

  test('keeps its photo when the failed submission is discarded', async () => {
    const app = await createFailedSubmission();
    await keepCorrectionAndDiscardSubmission();

    await pressButton(/^Mill Lane 12a.*Draft/);
    await submitDraft();

    const {steps} = getSubmittedPayload(app);
    expect([...app.api.contributions.photoIds]).toEqual([steps[0].photoId]);
  });

  test('deletes that photo when it is discarded too', async () => {
    const app = await createFailedSubmission();
    await keepCorrectionAndDiscardSubmission();

    await pressButton(/^Mill Lane 12a.*Draft/);
    await pressButton('Close editor');
    await pressButton('Discard draft');
    await advanceTime(100);

    expect(app.device.files.sources.size).toBe(0);
  });
});
