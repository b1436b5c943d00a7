import {screen} from '@testing-library/react-native';

import {PENDING_SHARE_TTL_MS} from '@/features/share-intake/model/pendingShareStore';

import {advanceTime, pressButton, TestApp} from '../../../test/TestApp';

const TITLE = 'Shared with Doorpath';
const SHARE = {type: 'text', text: 'Deliver to Mill Lane 12'};

async function receiveShareSignedOut() {
  const app = new TestApp({isSignedIn: false});
  await app.device.share(SHARE);
  await app.start();
  return app;
}

test('opens the share that launched the app', async () => {
  const app = new TestApp();
  await app.device.share(SHARE);

  await app.start();

  expect(await screen.findByText('Mill Lane 12')).toBeOnTheScreen();
});

test('replaces the open share with a new one', async () => {
  const app = new TestApp();
  await app.start();
  await app.device.share(SHARE);

  await app.device.share({type: 'text', text: 'Deliver to Station Road 4'});

  expect(await screen.findByText('Station Road 4')).toBeOnTheScreen();
  expect(screen.queryByText('Mill Lane 12')).toBeNull();
});

test('closes the screens of the previous share', async () => {
  const app = new TestApp();
  await app.start();
  await app.device.share(SHARE);
  await pressButton(/^Mill Lane 12.*No data/);
  await screen.findByRole('button', {name: 'Drive there'});

  await app.device.share({type: 'text', text: 'Deliver to Station Road 4'});
  await pressButton('Back');

  expect(await screen.findByLabelText('Search an address')).toBeOnTheScreen();
});

test('keeps an open editor below the next share', async () => {
  const app = new TestApp({role: 'contributor'});
  await app.start();
  await app.device.share(SHARE);
  await pressButton(/^Mill Lane 12.*No data/);
  await pressButton('Add this building');

  await app.device.share({type: 'text', text: 'Deliver to Station Road 4'});
  await screen.findByText('Station Road 4');
  await pressButton('Back');

  expect(await screen.findByLabelText('House number')).toBeOnTheScreen();
});

test('does not open a handled share again after a restart', async () => {
  const app = new TestApp();
  await app.start();
  await app.device.share(SHARE);
  await screen.findByText(TITLE);

  await app.restart();

  expect(screen.queryByText(TITLE)).toBeNull();
});

test('keeps a share through a sign-in during which the process ends', async () => {
  const app = await receiveShareSignedOut();
  expect(screen.queryByText(TITLE)).toBeNull();

  app.storeToken(app.user);
  await app.restart();

  expect(await screen.findByText('Mill Lane 12')).toBeOnTheScreen();
});

test('discards a share that has waited too long for a sign-in', async () => {
  const app = await receiveShareSignedOut();

  jest.setSystemTime(Date.now() + PENDING_SHARE_TTL_MS);
  app.storeToken(app.user);
  await app.restart();
  await advanceTime(1000);

  expect(screen.getByLabelText('Search an address')).toBeOnTheScreen();
  expect(screen.queryByText(TITLE)).toBeNull();
});
