import {fireEvent, screen} from '@testing-library/react-native';

import type {Submission} from '@/entities/contribution/model/types';

import {
  addContribution,
  createEdit,
  createNewBuilding,
} from '../../../test/contributionFixtures';
import {createMarker, createStep} from '../../../test/fake-api/factories';
import {emitLiveUpdate} from '../../../test/fake-api/sockets';
import {
  advanceTime,
  openDrawerItem,
  pressButton,
  TestApp,
  typeText,
} from '../../../test/TestApp';

let app: TestApp;

beforeEach(() => {
  app = new TestApp({role: 'admin'});
});

async function openReview(submission: Submission) {
  const author = app.addMember('contributor', {displayName: 'Jonas Berg'});
  const contribution = addContribution(app, submission, author);
  await app.start();
  await openDrawerItem(/Review queue/);
  await pressButton(/Mill Lane 12.*Jonas Berg/);
  await advanceTime(100);
  return {contribution, author};
}

test('a request that directions have answered says that approval only closes it', async () => {
  const {contribution} = await openReview({
    id: 'request',
    type: 'request',
    addressText: 'Mill Lane 12',
  });

  contribution.resolvedAt = new Date().toISOString();
  emitLiveUpdate('contribution', contribution.id);

  expect(await screen.findByText(/only closes the request/)).toBeOnTheScreen();
});

test('acceptance 10: approval makes the building available at version 1, and the author sees it', async () => {
  const {author} = await openReview(createNewBuilding());

  await pressButton('Approve');
  expect(await screen.findByText('All caught up')).toBeOnTheScreen();
  app.storeToken(author);
  await app.restart();
  await openDrawerItem('My contributions');

  expect(
    await screen.findByRole('button', {name: /Mill Lane 12.*Approved/}),
  ).toBeOnTheScreen();
  expect(app.database.buildings).toMatchObject([
    {version: 1, directions: {markers: [{type: 'door'}]}},
  ]);
});

test('the drawer counts every pending contribution, and the list loads further pages', async () => {
  for (let houseNumber = 1; houseNumber <= 21; houseNumber++) {
    addContribution(app, createNewBuilding(String(houseNumber)));
  }
  await app.start();

  await openDrawerItem('Review queue, 21 waiting');
  await fireEvent(await screen.findByText('Mill Lane 1'), 'endReached');
  await advanceTime(100);

  expect(app.api.findRequests(/get \/contributions$/).at(-1)?.query).toEqual({
    scope: 'pending',
    cursor: '20',
  });
});

test('a failed list offers a retry', async () => {
  addContribution(app, createNewBuilding());
  const restore = app.api.intercept(/get \/contributions$/, () => ({
    status: 503,
    data: {error: 'Try again in a moment.', code: 'service_unavailable'},
  }));
  await app.start();
  await openDrawerItem(/Review queue/);
  expect(await screen.findByText('Try again in a moment.')).toBeOnTheScreen();

  restore();
  await pressButton('Retry');

  expect(await screen.findByText('Mill Lane 12')).toBeOnTheScreen();
});

test('the diff shows changed fields, photos and positions, and hides the rest', async () => {
  const door = createMarker({accessCode: '1111', photoId: 'old'});
  const step = createStep({text: 'Unchanged instruction'});
  const building = app.addBuilding({
    directions: {markers: [door], steps: [step]},
  });
  const changedDoor = {
    ...door,
    accessCode: '2222',
    photoId: 'new',
    lat: door.lat + 0.0001,
  };

  await openReview(createEdit(building, {markers: [changedDoor]}));

  expect(
    screen.getByLabelText('Door code: was 1111, now 2222'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Door · Moved by 11 m')).toBeOnTheScreen();
  for (const name of ['Before', 'After', 'Previous position', 'Changed']) {
    expect(screen.getByLabelText(`Main entrance: ${name}`)).toBeOnTheScreen();
  }
  expect(screen.queryByText(step.text)).toBeNull();
  await pressButton('Show 1 unchanged');
  expect(screen.getByText(step.text)).toBeOnTheScreen();
});

test('rejecting needs a note', async () => {
  const {contribution} = await openReview(createNewBuilding());
  await pressButton('Reject');

  await pressButton('Reject with note');
  expect(await screen.findByText('Write a short note')).toBeOnTheScreen();
  await typeText('Note for the author', 'Wrong door');
  await pressButton('Reject with note');

  expect(await screen.findByText('All caught up')).toBeOnTheScreen();
  expect(contribution).toMatchObject({
    status: 'rejected',
    reviewNote: 'Wrong door',
  });
});

test('a rejection note survives a failed request and closing the sheet', async () => {
  await openReview(createNewBuilding());
  await pressButton('Reject');
  await typeText('Note for the author', 'Wrong door');
  await app.device.setOnline(false);

  await pressButton('Reject with note');
  expect(await screen.findByText(/can’t be reached/)).toBeOnTheScreen();
  await pressButton('Close');
  await pressButton('Reject');

  expect(await screen.findByDisplayValue('Wrong door')).toBeOnTheScreen();
});

test('a contribution that is withdrawn during the review can no longer be approved', async () => {
  const {contribution} = await openReview(createNewBuilding());

  Object.assign(contribution, {status: 'withdrawn', payload: null});
  emitLiveUpdate('contribution', contribution.id);

  expect(
    await screen.findByText('The author withdrew this.'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Approve'})).toBeNull();
});

describe('when the building changes during the review', () => {
  const door = createMarker({accessCode: '1111'});

  async function receiveConflict() {
    const building = app.addBuilding({
      directions: {markers: [door], steps: [createStep()]},
    });
    const {contribution} = await openReview(
      createEdit(building, {steps: [createStep({text: 'Ring twice'})]}),
    );
    building.version = 2;
    building.directions = {
      ...building.directions!,
      markers: [{...door, accessCode: '2222'}],
    };
    await pressButton('Approve');
    await advanceTime(100);
    return {building, contribution};
  }

  test('approval is blocked, and the fresh diff flags what it would undo', async () => {
    const {contribution} = await receiveConflict();

    expect(screen.getByText('Data changed, re-review')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Door code: was 2222, now 1111'),
    ).toBeOnTheScreen();
    expect(screen.getAllByText('Undoes a newer change')).toHaveLength(1);
    expect(contribution.status).toBe('pending');
  });

  test('the reviewer can approve against the new version', async () => {
    const {building} = await receiveConflict();

    await pressButton('Approve anyway');
    await pressButton('Replace and approve');

    expect(await screen.findByText('All caught up')).toBeOnTheScreen();
    expect(building.version).toBe(3);
  });

  test('a version that arrives during the confirmation is not approved unseen', async () => {
    const {building, contribution} = await receiveConflict();
    await pressButton('Approve anyway');

    building.version = 3;
    emitLiveUpdate('building', building.id);
    await advanceTime(100);
    await pressButton('Replace and approve');

    expect(await screen.findByText(/Not approved/)).toBeOnTheScreen();
    expect(contribution.status).toBe('pending');
  });
});
