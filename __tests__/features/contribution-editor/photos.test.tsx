import {screen} from '@testing-library/react-native';
import {useEffect} from 'react';

import {
  addDoor,
  createContributorApp,
  getSubmittedPayload,
  openEditor,
  openNewStep,
  openStage,
  submitDraft,
} from '../../../test/contribution-editor/editorActions';
import {advanceTime, pressButton} from '../../../test/TestApp';

const UPLOAD = /^post \/photos/;

/** Opens a step of a draft that already has a door. `configure` runs before the start. */
async function startStep(configure = () => {}) {
  const {app} = createContributorApp();
  configure(app.device);
  await app.start();
  await openEditor();
  await addDoor();
  await openNewStep('Go in.');
  return app;
}

async function pickPhoto() {
  await pressButton('Gallery');
  await advanceTime(100);
}

function failUploads(app) {
  return app.api.intercept(UPLOAD, () => ({
    status: 503,
    data: {code: 'service_unavailable', error: 'Try later'},
  }));
}

function listFileSources(app) {
  return [...app.device.files.sources.values()];
}

test('a camera photo is cropped to 1600 px and uploaded', async () => {
  const app = await startStep();
  const crop = jest.spyOn(app.device.adapters.images, 'crop');

  await pressButton('Take photo');
  await pressButton('Capture');

  expect(await screen.findByText('Uploaded')).toBeOnTheScreen();
  expect(crop).toHaveBeenCalledWith('file:///camera/photo.jpg', {
    maxSide: 1600,
  });
  expect(listFileSources(app)).toEqual([
    'file:///camera/photo.jpg.cropped.jpg',
  ]);
});

test('a new photo is shown without asking the server for it', async () => {
  const app = await startStep();

  await pickPhoto();

  expect(screen.getByRole('img', {name: 'Photo'})).toBeOnTheScreen();
  expect(app.api.findRequests(/^get \/photos/)).toEqual([]);
});

test('an uploaded photo is not sent again on returning to the app', async () => {
  const app = await startStep();
  await pickPhoto();

  await app.device.setForeground(false);
  await app.device.setForeground(true);
  await advanceTime(100);

  expect(app.api.findRequests(UPLOAD)).toHaveLength(1);
});

test('cancelling the cropper returns to the camera', async () => {
  const app = await startStep();
  app.device.adapters.images.crop = async () => null;

  await pressButton('Take photo');
  await pressButton('Capture');

  expect(screen.getByRole('button', {name: 'Capture'})).toBeEnabled();
  expect(listFileSources(app)).toEqual([]);
});

test('with the camera denied, only the gallery is offered', async () => {
  await startStep(device => (device.permissions.camera = 'blocked'));

  expect(await screen.findByText(/Camera access is off/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Take photo'})).toBeNull();
  expect(screen.getByRole('button', {name: 'Gallery'})).toBeEnabled();
});

test('a camera that fails to start points to the gallery', async () => {
  await startStep(device => {
    device.adapters.CameraView = function BrokenCamera({onUnavailable}) {
      useEffect(onUnavailable, [onUnavailable]);
      return null;
    };
  });

  await pressButton('Take photo');

  expect(await screen.findByText(/camera didn’t start/)).toBeOnTheScreen();
});

test('a photo over 3 MB is refused', async () => {
  const app = await startStep();
  app.device.adapters.images.crop = async uri => ({
    uri,
    byteCount: 3 * 1024 * 1024 + 1,
  });

  await pickPhoto();

  expect(screen.getByText(/over 3 MB/)).toBeOnTheScreen();
  expect(listFileSources(app)).toEqual([]);
});

test.each([
  ['images', 'crop', /couldn’t be opened/],
  ['files', 'copy', /out of space/],
])('a failure of %s.%s is explained', async (adapter, method, message) => {
  const app = await startStep();
  app.device.adapters[adapter][method] = () =>
    Promise.reject(new Error('Failed'));

  await pickPhoto();

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('a failed upload keeps the step, and Retry completes it', async () => {
  const app = await startStep();
  const restore = failUploads(app);
  await pickPhoto();
  await pressButton('Done');
  expect(screen.getByText('Go in.')).toBeOnTheScreen();
  expect(screen.getByText('Upload failed')).toBeOnTheScreen();
  restore();

  await pressButton('Retry');
  await advanceTime(100);

  expect(screen.queryByText('Upload failed')).toBeNull();
  expect(app.api.contributions.photoIds.size).toBe(1);
});

test('a photo taken offline uploads on reconnecting', async () => {
  const app = await startStep();
  await app.device.setOnline(false);
  await pickPhoto();

  await app.device.setOnline(true);

  expect(await screen.findByText('Uploaded')).toBeOnTheScreen();
});

test('a photo whose upload failed goes with the submission', async () => {
  const app = await startStep();
  const restore = failUploads(app);
  await pickPhoto();
  await pressButton('Done');
  restore();

  await submitDraft();

  expect([...app.api.contributions.photoIds]).toEqual([
    getSubmittedPayload(app).steps[0].photoId,
  ]);
});

test('an uploaded photo is not sent again after a restart', async () => {
  const app = await startStep();
  await pickPhoto();

  await app.restart();
  await openEditor();
  await openStage('Steps');
  await submitDraft();

  expect(getSubmittedPayload(app).steps[0].photoId).not.toBeNull();
  expect(app.api.findRequests(UPLOAD)).toHaveLength(1);
});

test('no file remains after a submission, even of a replaced photo', async () => {
  const app = await startStep();
  await pickPhoto();
  await pickPhoto();
  await pressButton('Done');

  await submitDraft();

  expect(listFileSources(app)).toEqual([]);
});

test('no file remains after a draft is discarded', async () => {
  const app = await startStep();
  await pickPhoto();
  await pressButton('Done');

  await pressButton('Close editor');
  await pressButton('Discard draft');

  expect(listFileSources(app)).toEqual([]);
});
