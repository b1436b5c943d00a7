import {screen} from '@testing-library/react-native';

import {connectLiveUpdates} from '@/app/live-updates/connectLiveUpdates';
import {createQueryClient} from '@/shared/api/queryClient';

import {
  addContribution,
  createNewBuilding,
} from '../../test/contributionFixtures';
import {createMarker, createStep} from '../../test/fake-api/factories';
import {emitLiveUpdate, getOpenSockets} from '../../test/fake-api/sockets';
import {
  advanceTime,
  openAddress,
  openDrawerItem,
  pressButton,
  TestApp,
} from '../../test/TestApp';

async function openPendingContribution() {
  const app = new TestApp({role: 'contributor'});
  const contribution = addContribution(app, createNewBuilding());
  await app.start();
  await openDrawerItem('My contributions');
  await screen.findByText('Pending');
  return contribution;
}

test('an approval changes the author’s status', async () => {
  const contribution = await openPendingContribution();

  contribution.status = 'approved';
  emitLiveUpdate('contribution', contribution.id);

  expect(await screen.findByText('Approved')).toBeOnTheScreen();
});

test.each([
  ['an imported address', true],
  ['an address without a record', false],
])(
  'an approval changes the courier’s open screen of %s',
  async (_, hasRecord) => {
    const app = new TestApp();
    const draft = hasRecord ? app.addBuilding({directions: null}) : null;
    await app.start();
    await openAddress('Mill Lane 12');
    await screen.findByRole('button', {name: 'Request data'});

    const building = draft ?? app.addBuilding();
    building.directions = {markers: [createMarker()], steps: [createStep()]};
    emitLiveUpdate('building', building.id);

    expect(
      await screen.findByRole('button', {name: 'Unlock directions'}),
    ).toBeOnTheScreen();
  },
);

test('a saved building gets a new door code before the courier goes offline', async () => {
  const app = new TestApp();
  const building = app.addBuilding();
  await app.start();
  await openAddress('Mill Lane 12');
  await pressButton('Unlock directions');
  await advanceTime(100);
  await app.restart();

  building.directions!.markers = [createMarker({accessCode: '7391'})];
  emitLiveUpdate('building', building.id);
  await advanceTime(100);
  await app.device.setOnline(false);
  await openAddress('Mill Lane 12');

  expect(await screen.findByText('7391')).toBeOnTheScreen();
});

test('a change of the organization shows at once', async () => {
  const app = new TestApp();
  await app.start();

  app.organization.name = 'Canal Cargo';
  emitLiveUpdate('organization', app.organization.id);

  expect(await screen.findByText('Canal Cargo')).toBeOnTheScreen();
});

test('a change of role shows at once', async () => {
  const app = new TestApp();
  await app.start();

  app.database.memberships[0]!.role = 'admin';
  emitLiveUpdate('membership', app.user.id);
  await openDrawerItem(/Review queue/);

  expect(await screen.findByText('All caught up')).toBeOnTheScreen();
});

test('a stop list event fetches the lists again', async () => {
  const app = new TestApp();
  await app.start();
  await openDrawerItem('Stop lists');
  await advanceTime(100);
  const requestCount = app.api.findRequests(/get \/lists$/).length;

  emitLiveUpdate('stop_list', 'list');
  await advanceTime(100);

  expect(app.api.findRequests(/get \/lists$/)).toHaveLength(requestCount + 1);
});

test('a reconnection catches up on lost events', async () => {
  const contribution = await openPendingContribution();
  const socket = getOpenSockets()[0]!.disconnect('transport close');

  contribution.status = 'approved';
  socket.connect();

  expect(await screen.findByText('Approved')).toBeOnTheScreen();
});

test('a removed member leaves the app when the server closes the socket', async () => {
  const app = new TestApp();
  await app.start();

  app.database.memberships.length = 0;
  getOpenSockets()[0]!.disconnect('io server disconnect');

  expect(
    await screen.findByText('Ask your organization for access'),
  ).toBeOnTheScreen();
  await advanceTime(60_000);
  expect(getOpenSockets()).toEqual([]);
});

test('a member whom the server disconnected connects again', async () => {
  await new TestApp().start();

  getOpenSockets()[0]!.disconnect('io server disconnect');
  await advanceTime(15_000);

  expect(getOpenSockets()).toHaveLength(1);
});

test('the socket is open only in the foreground', async () => {
  const app = new TestApp();
  await app.start();

  await app.device.setForeground(false);
  expect(getOpenSockets()).toEqual([]);
  await app.device.setForeground(true);

  expect(getOpenSockets()).toHaveLength(1);
});

test('a path prefix of the API goes into the socket’s path', () => {
  const auth = {token: 'token', organizationId: 'organization'};

  const disconnect = connectLiveUpdates({
    ...auth,
    apiUrl: 'https://example.com:8443/api',
    queryClient: createQueryClient(),
    onBuildingChange: jest.fn(),
  });
  const sockets = getOpenSockets();
  disconnect();

  expect(sockets).toMatchObject([
    {url: 'https://example.com:8443', options: {path: '/api/socket.io', auth}},
  ]);
});

test('a burst of events refetches once at its start and once after it', async () => {
  const app = new TestApp();
  await app.start();
  await advanceTime(100);
  const earlierCount = app.api.findRequests(/^get \/lists$/).length;

  for (let count = 0; count < 50; count++) {
    emitLiveUpdate('stop_list', 'list');
    await advanceTime(10);
  }
  await advanceTime(3000);

  expect(app.api.findRequests(/^get \/lists$/)).toHaveLength(earlierCount + 2);
});
