import {act, screen} from '@testing-library/react-native';

import {openSessionStore} from '@/entities/session/model/sessionStore';
import {openDevice} from '@/shared/storage/device';

import {addOrganization, addSession} from '../../test/fake-api/factories';
import {advanceTime, pressButton, TestApp, typeText} from '../../test/TestApp';

test('account deletion erases unsent work although a 401 overtakes its response', async () => {
  const app = new TestApp({isSignedIn: false});
  const {adapters} = app.device;
  const device = await openDevice(adapters, {apiUrl: '', version: '1.0.0'});
  const session = await openSessionStore(adapters, device);
  await session.getState().signIn(addSession(app.database, app.user.id));
  const {work} = device.partitions.open(app.user.id, app.organization.id);
  work.storage.set('draft', 'Door code 4711');
  app.api.intercept(/delete \/me/, async (_, dispatch) => {
    await session.getState().expire();
    return dispatch();
  });

  await session.getState().deleteAccount();

  expect(work.storage.getKeys()).toEqual([]);
});

describe('a removed member', () => {
  async function removeMember(app) {
    await act(() => app.database.memberships.shift());
    await typeText('Search an address', 'Park Road');
    await advanceTime(400);
    await advanceTime(100);
  }

  function joinOrganization(app) {
    app.database.memberships.push({
      userId: app.user.id,
      organizationId: addOrganization(app.database, {name: 'Redleaf'}).id,
      role: 'courier',
    });
  }

  test('is told so before their other organization opens', async () => {
    const app = new TestApp();
    joinOrganization(app);
    await app.start();
    await pressButton(/Harbour Couriers/);

    await removeMember(app);

    expect(screen.getByText(/You no longer have access/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: /Redleaf/})).toBeOnTheScreen();
  });

  test('enters the organization that invites them next', async () => {
    const app = new TestApp();
    await app.start();
    await removeMember(app);
    joinOrganization(app);

    await pressButton('Check again');

    expect(await screen.findByLabelText('Search an address')).toBeOnTheScreen();
  });
});
