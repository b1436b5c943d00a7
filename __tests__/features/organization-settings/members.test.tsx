import {
  fireEvent,
  screen,
  waitFor,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';

import {addUnlock} from '../../../test/fake-api/factories';
import {
  advanceTime,
  openDrawerItem,
  pressButton,
  TestApp,
  typeText,
} from '../../../test/TestApp';

function createApp() {
  const app = new TestApp({
    role: 'admin',
    organization: {unlockPolicy: 'quota', monthlyQuota: 5},
  });
  const courier = app.addMember('courier', {
    displayName: 'Ana Ruiz',
    email: 'ana@example.com',
  });
  return {app, courier};
}

async function openMembers(app: TestApp) {
  await app.start();
  await openDrawerItem('Organization');
  await pressButton(/^Members/);
}

async function selectOption(name: RegExp | string) {
  await fireEvent.press(await screen.findByRole('radio', {name}));
}

function getRole(app: TestApp, userId: string) {
  return app.database.memberships.find(item => item.userId === userId)?.role;
}

function addInvitation(app: TestApp) {
  app.addMember('courier', {email: 'bo@example.com'});
  app.api.organization.invitations.push(app.database.memberships.pop()!);
}

test('shows the unlocks that a courier has used', async () => {
  const {app, courier} = createApp();
  addUnlock(app.database, courier.id, app.addBuilding().id);

  await openMembers(app);

  expect(
    await screen.findByRole('button', {name: /Ana Ruiz/}),
  ).toHaveTextContent(/Courier · 1 of 5 unlocks used/);
});

test('search narrows the list', async () => {
  await openMembers(createApp().app);
  await screen.findByText('Sam Rivera (you)');

  await typeText('Search by name or email', 'ruiz');

  await waitForElementToBeRemoved(() => screen.queryByText('Sam Rivera (you)'));
  expect(screen.getByText('Ana Ruiz')).toBeOnTheScreen();
});

test('a search without a match leads back to everyone', async () => {
  await openMembers(createApp().app);
  await typeText('Search by name or email', 'zoe');
  await advanceTime(400);

  await pressButton('Show everyone');

  expect(await screen.findByText('Ana Ruiz')).toBeOnTheScreen();
});

test('narrows the list to the people who have not joined', async () => {
  const {app} = createApp();
  addInvitation(app);
  await openMembers(app);
  await screen.findByText('Ana Ruiz');

  await selectOption('Not joined yet');

  await waitFor(() => expect(screen.queryByText('Ana Ruiz')).toBeNull());
  expect(screen.getByText('bo@example.com')).toBeOnTheScreen();
});

test('says when everyone has joined', async () => {
  await openMembers(createApp().app);

  await selectOption('Not joined yet');

  expect(await screen.findByText('Everyone has joined')).toBeOnTheScreen();
});

test('the end of the list requests the next page', async () => {
  const {app} = createApp();
  for (let index = 10; index < 70; index++) {
    app.addMember('courier', {email: `c${index}@example.com`});
  }
  await openMembers(app);

  await fireEvent(await screen.findByText('Ana Ruiz'), 'endReached');

  await advanceTime(100);
  expect(app.api.findRequests(/organization\/members/).at(-1)?.query).toEqual({
    q: '',
    cursor: 'c58@example.com',
  });
});

test('a failed load can be retried', async () => {
  const {app} = createApp();
  const restoreRoute = app.api.intercept(/organization\/members/, () => ({
    status: 503,
    data: {error: 'Try again shortly.', code: 'service_unavailable'},
  }));
  await openMembers(app);
  await screen.findByText('Try again shortly.');
  restoreRoute();

  await pressButton('Retry');

  expect(await screen.findByText('Ana Ruiz')).toBeOnTheScreen();
});

test('sets the role of a member', async () => {
  const {app, courier} = createApp();
  await openMembers(app);
  await pressButton(/Ana Ruiz/);

  await selectOption(/^Contributor/);

  await screen.findByText('Ana Ruiz now has the Contributor role');
  expect(getRole(app, courier.id)).toBe('contributor');
});

test('makes a member an admin only after a confirmation', async () => {
  const {app, courier} = createApp();
  await openMembers(app);
  await pressButton(/Ana Ruiz/);
  await selectOption(/^Admin/);
  await screen.findByText('Make Ana Ruiz an admin?');
  expect(getRole(app, courier.id)).toBe('courier');

  await pressButton('Make admin');

  await screen.findByText('Ana Ruiz now has the Admin role');
  expect(getRole(app, courier.id)).toBe('admin');
});

test('an open invitation that is accepted can no longer be revoked', async () => {
  const {app} = createApp();
  addInvitation(app);
  await openMembers(app);
  await pressButton(/bo@example.com/);
  await screen.findByRole('button', {name: 'Revoke invitation'});

  app.database.memberships.push(app.api.organization.invitations.pop()!);
  await app.device.setForeground(false);
  await advanceTime(60_000);
  await app.device.setForeground(true);

  await screen.findByRole('button', {name: 'Remove member'});
  expect(screen.queryByRole('button', {name: 'Revoke invitation'})).toBeNull();
});

test('removes a member only after a confirmation', async () => {
  const {app, courier} = createApp();
  await openMembers(app);
  await pressButton(/Ana Ruiz/);
  await pressButton('Remove member');
  expect(getRole(app, courier.id)).toBe('courier');

  await pressButton('Yes, remove');

  await screen.findByText('Ana Ruiz was removed');
  expect(screen.queryByRole('button', {name: /Ana Ruiz/})).toBeNull();
});

test('resends an invitation', async () => {
  const {app} = createApp();
  addInvitation(app);
  await openMembers(app);
  await pressButton(/bo@example.com/);

  await pressButton('Resend invitation');

  await screen.findByText('Invitation sent again to bo@example.com');
  expect(app.api.organization.mailedEmails).toEqual(['bo@example.com']);
});

test('revokes an invitation', async () => {
  const {app} = createApp();
  addInvitation(app);
  await openMembers(app);
  await pressButton(/bo@example.com/);

  await pressButton('Revoke invitation');
  await pressButton('Yes, revoke');

  await screen.findByText('Invitation to bo@example.com revoked');
  expect(app.api.organization.invitations).toEqual([]);
});

test('the last admin is told why the role must stay', async () => {
  await openMembers(createApp().app);
  await pressButton(/Sam Rivera \(you\)/);

  await selectOption(/^Courier/);
  await pressButton('Give up admin role');

  expect(
    await screen.findByText('Make someone else an admin first.'),
  ).toBeOnTheScreen();
});

test('an admin who gives up the role loses the admin screens', async () => {
  const {app} = createApp();
  app.addMember('admin', {displayName: 'Bo Li'});
  await openMembers(app);
  await pressButton(/Sam Rivera \(you\)/);

  await selectOption(/^Courier/);
  await pressButton('Give up admin role');
  await advanceTime(1000);

  await pressButton('Open menu');
  expect(screen.getByRole('button', {name: 'Settings'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Organization'})).toBeNull();
});
