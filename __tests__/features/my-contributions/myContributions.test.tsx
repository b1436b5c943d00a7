import {fireEvent, screen} from '@testing-library/react-native';

import {
  addContribution,
  createNewBuilding,
} from '../../../test/contributionFixtures';
import {
  advanceTime,
  openDrawerItem,
  pressButton,
  TestApp,
  typeText,
} from '../../../test/TestApp';

let app: TestApp;

beforeEach(() => {
  app = new TestApp({role: 'contributor'});
});

async function openMyContributions() {
  await app.start();
  await openDrawerItem('My contributions');
}

function addRejectedContribution() {
  return Object.assign(addContribution(app, createNewBuilding()), {
    status: 'rejected',
    reviewNote: 'Wrong door',
    reviewer: {id: 'admin', displayName: 'Amira Haddad'},
  });
}

test('a pending contribution can be withdrawn', async () => {
  addContribution(app, createNewBuilding());
  await openMyContributions();
  await pressButton(/Mill Lane 12.*Pending/);

  await pressButton('Withdraw');
  await pressButton('Withdraw contribution');

  expect(
    await screen.findByRole('button', {name: /Mill Lane 12.*Withdrawn/}),
  ).toBeOnTheScreen();
});

test('withdrawing a contribution that was just approved says so', async () => {
  const contribution = addContribution(app, createNewBuilding());
  await openMyContributions();
  await pressButton(/Mill Lane 12/);
  await pressButton('Withdraw');

  contribution.status = 'approved';
  await pressButton('Withdraw contribution');

  expect(
    await screen.findByText('This contribution is no longer pending'),
  ).toBeOnTheScreen();
});

test('a rejected contribution shows the reviewer’s note', async () => {
  addRejectedContribution();

  await openMyContributions();

  expect(
    await screen.findByRole('button', {
      name: /Rejected.*Note from Amira Haddad.*Wrong door/,
    }),
  ).toBeOnTheScreen();
});

test('the loaded list stays on screen without a connection', async () => {
  addRejectedContribution();
  await openMyContributions();
  await advanceTime(100);

  await app.device.setOnline(false);
  await app.device.setForeground(false);
  await app.device.setForeground(true);
  await advanceTime(100);

  expect(screen.getByText('Mill Lane 12')).toBeOnTheScreen();
});

test('requested addresses show their number of requests and their notes', async () => {
  const buildingId = app.addBuilding().id;
  for (const authorNote of ['The gate is locked', 'New code']) {
    const request = {
      id: authorNote,
      type: 'request',
      buildingId,
      authorNote,
    } as const;
    addContribution(app, request, app.addMember('courier')).status = 'approved';
  }
  await openMyContributions();

  await fireEvent.press(await screen.findByRole('radio', {name: 'Requested'}));

  expect(
    await screen.findByRole('button', {
      name: /Mill Lane 12.*The gate is locked.*2 requests.*Fix the directions/,
    }),
  ).toBeOnTheScreen();
});

describe('dismissing a requested address', () => {
  async function openRequestedAddress() {
    const request = {
      id: 'typo',
      type: 'request',
      addressText: 'Mil Lne 12',
    } as const;
    addContribution(app, request, app.addMember('courier')).status = 'approved';
    await openMyContributions();
    await fireEvent.press(
      await screen.findByRole('radio', {name: 'Requested'}),
    );
    await screen.findByText('Mil Lne 12');
  }

  test('removes it and rejects its requests with the note', async () => {
    app = new TestApp({role: 'admin'});
    await openRequestedAddress();

    await pressButton('Dismiss Mil Lne 12');
    await typeText('Note for the couriers', 'No such street');
    await pressButton('Dismiss with note');

    expect(await screen.findByText('No open requests')).toBeOnTheScreen();
    expect(app.api.contributions.items).toMatchObject([
      {status: 'rejected', reviewNote: 'No such street'},
    ]);
  });

  test('is not offered to a contributor', async () => {
    await openRequestedAddress();

    expect(screen.queryByRole('button', {name: /^Dismiss/})).toBeNull();
  });
});
