import {act, fireEvent, screen} from '@testing-library/react-native';

import {
  createNewBuilding,
  storeQueuedSubmission,
} from '../../../test/contributionFixtures';
import {createStep} from '../../../test/fake-api/factories';
import {createNetworkError} from '../../../test/fake-api/FakeApi';
import {
  advanceTime,
  openDrawerItem,
  pressButton,
  TestApp,
} from '../../../test/TestApp';

const photoIds = ['photo-1', 'photo-2'];

function queueSubmissionWithPhotos(app: TestApp) {
  const steps = photoIds.map((photoId, index) =>
    createStep({order: index + 1, photoId}),
  );
  storeQueuedSubmission(app, createNewBuilding('12', {steps}));
}

function createAppWithQueuedPhotos() {
  const app = new TestApp({role: 'contributor'});
  queueSubmissionWithPhotos(app);
  return app;
}

function listPhotoFiles(app: TestApp) {
  return [...app.device.files.sources.keys()].filter(path =>
    path.includes('/work/'),
  );
}

test('an offline submission keeps its files until the server has it', async () => {
  const app = new TestApp({role: 'contributor'});
  await app.start();
  await app.device.setOnline(false);
  queueSubmissionWithPhotos(app);
  await app.restart();
  await openDrawerItem('My contributions');
  expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
  expect(listPhotoFiles(app)).toHaveLength(2);

  await app.device.setOnline(true);

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  expect([...app.api.contributions.photoIds]).toEqual(photoIds);
  expect(listPhotoFiles(app)).toEqual([]);
});

test('a retry after a lost response gives one contribution and uploads nothing twice', async () => {
  const app = createAppWithQueuedPhotos();
  const restore = app.api.intercept(/post \/contributions$/, (_, dispatch) => {
    restore();
    dispatch();
    throw createNetworkError();
  });

  await app.start();
  await advanceTime(15_000);

  expect(app.api.findRequests(/post \/contributions$/)).toHaveLength(2);
  expect(app.api.findRequests(/post \/photos/)).toHaveLength(2);
  expect(app.api.contributions.items).toHaveLength(1);
});

test('photos that the server has deleted are uploaded again', async () => {
  const app = createAppWithQueuedPhotos();
  const restore = app.api.intercept(/post \/contributions$/, (_, dispatch) => {
    restore();
    app.api.contributions.photoIds.clear();
    return dispatch();
  });

  await app.start();

  expect([...app.api.contributions.photoIds]).toEqual(photoIds);
  expect(app.api.contributions.items).toHaveLength(1);
});

test('a stalled upload delays neither another submission nor a read', async () => {
  const app = createAppWithQueuedPhotos();
  storeQueuedSubmission(app, createNewBuilding('14'));
  app.api.intercept(/post \/photos/, () => new Promise(() => {}));

  await app.start();
  await openDrawerItem('My contributions');

  expect(
    await screen.findByRole('button', {name: /Mill Lane 14.*Pending/}),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', {name: /Mill Lane 12.*Waiting to send/}),
  ).toBeOnTheScreen();
});

test('two uploads run at a time, which leaves connections for reads', async () => {
  const app = new TestApp({role: 'contributor'});
  for (const houseNumber of ['1', '2', '3', '4']) {
    const steps = [createStep({photoId: `photo-${houseNumber}`})];
    storeQueuedSubmission(app, createNewBuilding(houseNumber, {steps}));
  }
  const completions: (() => void)[] = [];
  app.api.intercept(
    /post \/photos/,
    (_, dispatch) =>
      new Promise(resolve => completions.push(() => resolve(dispatch()))),
  );

  await app.start();
  await advanceTime(100);
  expect(app.api.findRequests(/post \/photos/)).toHaveLength(2);
  await act(async () => completions[0]());
  await advanceTime(100);

  expect(app.api.findRequests(/post \/photos/)).toHaveLength(3);
});

test('a refused submission stays, with its reason and files, until it is discarded', async () => {
  const app = createAppWithQueuedPhotos();
  app.api.intercept(/post \/contributions$/, () => ({
    status: 404,
    data: {error: 'This building no longer exists', code: 'not_found'},
  }));
  await app.start();
  await app.restart();
  await openDrawerItem('My contributions');
  await pressButton(/Not sent.*This building no longer exists/);
  expect(listPhotoFiles(app)).toHaveLength(2);

  await pressButton('Discard');
  await pressButton('Discard contribution');

  expect(await screen.findByText('Nothing submitted yet')).toBeOnTheScreen();
  expect(listPhotoFiles(app)).toEqual([]);
  expect(app.api.findRequests(/get \/contributions\//)).toEqual([]);
});

test('a lost photo file fails the submission with a reason', async () => {
  const app = createAppWithQueuedPhotos();
  app.device.files.sources.clear();

  await app.start();
  await openDrawerItem('My contributions');

  expect(
    await screen.findByText('A photo is missing. Add it again.'),
  ).toBeOnTheScreen();
});

test('a corrected submission replaces the refused one and keeps its photos', async () => {
  const app = createAppWithQueuedPhotos();
  const restore = app.api.intercept(/post \/photos/, () => ({
    status: 422,
    data: {error: 'The request is not valid', code: 'validation_failed'},
  }));
  await app.start();
  await openDrawerItem('My contributions');
  await pressButton(/Not sent/);
  restore();

  await pressButton('Correct and resubmit');
  await fireEvent.press(await screen.findByRole('tab', {name: /Preview/}));
  await pressButton('Submit for review');

  expect(
    await screen.findByRole('button', {name: /Mill Lane 12.*Pending/}),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Not sent')).toBeNull();
  expect(app.api.contributions.photoIds.size).toBe(2);
  expect(listPhotoFiles(app)).toEqual([]);
});
