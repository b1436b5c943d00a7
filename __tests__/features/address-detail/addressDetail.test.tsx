import {fireEvent, screen} from '@testing-library/react-native';

import {createDirections} from '../../../test/createDirections';
import {
  addUnlock,
  createMarker,
  createStep,
} from '../../../test/fake-api/factories';
import {
  advanceTime,
  openAddress,
  pressButton,
  TestApp,
} from '../../../test/TestApp';

const MARKER_NAME = /Loading bay|Front house|Rear house/;

async function startWithBuilding(options = {}) {
  const app = new TestApp(options);
  const building = app.addBuilding({directions: createDirections()});
  await app.start();
  return {app, building};
}

test('acceptance 3: markers appear only after the unlock', async () => {
  await startWithBuilding();
  await openAddress('Mill Lane 12', /Mill Lane 12.*Available/);
  await screen.findByText('Unlock to see');
  expect(screen.queryAllByRole('img', {name: MARKER_NAME})).toHaveLength(0);

  await pressButton('Unlock directions');

  await screen.findByRole('button', {name: 'Start guidance'});
  expect(
    screen.getAllByRole('img', {
      name: /^(Loading bay|Front house|Rear house)$/,
    }),
  ).toHaveLength(3);
});

test('acceptance 4: an unlock past the quota is refused', async () => {
  const {app} = await startWithBuilding({
    organization: {unlockPolicy: 'quota', monthlyQuota: 2},
  });
  for (const street of ['Park Road', 'Quay Side']) {
    addUnlock(app.database, app.user.id, app.addBuilding({street}).id);
  }
  await openAddress('Mill Lane 12');

  await pressButton('Unlock directions');

  expect(
    await screen.findByText('Monthly unlock limit reached'),
  ).toBeOnTheScreen();
  expect(app.database.unlocks).toHaveLength(2);
});

test('the remaining quota shows before it is spent', async () => {
  await startWithBuilding({
    organization: {unlockPolicy: 'quota', monthlyQuota: 2},
  });

  await openAddress('Mill Lane 12');

  expect(
    await screen.findByText('2 of 2 unlocks left this month'),
  ).toBeOnTheScreen();
});

test('the unit in the query selects its door', async () => {
  await startWithBuilding({role: 'contributor'});

  await openAddress('Mill Lane 12 apt 40', /Mill Lane 12/);

  expect(await screen.findByRole('radio', {name: /Rear house/})).toBeChecked();
  expect(screen.getByLabelText('Door code: 8032')).toBeOnTheScreen();
});

test('picking a door shows its code, doorbell and floor', async () => {
  await startWithBuilding({role: 'contributor'});
  await openAddress('Mill Lane 12');

  await fireEvent.press(
    await screen.findByRole('radio', {name: /Front house/}),
  );

  for (const label of ['Door code: 4711', 'Doorbell: Okafor', 'Floor: 3']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('guidance asks for the door when several fit', async () => {
  await startWithBuilding({role: 'contributor'});
  await openAddress('Mill Lane 12');

  await pressButton('Start guidance');
  await fireEvent.press(await screen.findByRole('radio', {name: /Rear house/}));

  expect(await screen.findByText('Step 1 of 3')).toBeOnTheScreen();
});

test.each([
  ['courier', 'Request data'],
  ['contributor', 'Add this building'],
])('without data, a %s is offered "%s"', async (role, expectedAction) => {
  const app = new TestApp({role});
  app.addBuilding({directions: null});
  await app.start();

  await openAddress('Mill Lane 12');

  expect(
    await screen.findByRole('button', {name: expectedAction}),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Unlock directions'})).toBeNull();
});

test("a neighbour's directions say whose they are, and the address can still be added", async () => {
  const {app, building} = await startWithBuilding({role: 'contributor'});
  app.addBuilding({
    street: 'Park Road',
    directions: null,
    neighbourId: building.id,
  });

  await openAddress('Park Road 12');

  expect(
    await screen.findByText('Directions for Mill Lane 12'),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', {name: 'Add this building'}),
  ).toBeOnTheScreen();
});

test('"Still correct" renews the verified date', async () => {
  const {building} = await startWithBuilding({role: 'contributor'});
  jest.setSystemTime(new Date(2030, 4, 20, 12));
  building.lastVerifiedAt = '2029-01-15T12:00:00Z';
  await openAddress('Mill Lane 12');
  await screen.findByText('Verified 15 Jan 2029');

  await pressButton('Still correct');

  expect(await screen.findByText('Verified 20 May 2030')).toBeOnTheScreen();
});

test('an unlock without a connection says why it failed', async () => {
  const {app} = await startWithBuilding();
  await openAddress('Mill Lane 12');
  await advanceTime(100);
  await app.device.setOnline(false);

  await pressButton('Unlock directions');

  expect(await screen.findByText(/can’t be reached/)).toBeOnTheScreen();
});

test('offline, an unknown address is not said to have no data', async () => {
  const {app} = await startWithBuilding();
  await app.device.setOnline(false);

  await openAddress('Mill Lane 12');

  expect(await screen.findByText(/can’t be looked up/)).toBeOnTheScreen();
  expect(screen.queryByText('No data')).toBeNull();
});

test('the primary button waits for unlocked directions to load', async () => {
  const {app} = await startWithBuilding({role: 'contributor'});
  app.api.intercept(/buildings\/[\da-f-]{36}$/, () => new Promise(() => {}));

  await openAddress('Mill Lane 12');

  expect(screen.getByRole('button', {name: 'Loading directions'})).toBeBusy();
});

test('the summary shows the code of a door on the way to the chosen one', async () => {
  const {building} = await startWithBuilding({role: 'contributor'});
  const {markers, steps} = building.directions;
  steps[0].markerId = markers.find(({label}) => label === 'Front house').id;

  await openAddress('Mill Lane 12 apt 40', /Mill Lane 12/);

  expect(await screen.findByText('Door code: 4711')).toBeOnTheScreen();
});

test('a path with an elevator marker is not said to have only stairs', async () => {
  const app = new TestApp({role: 'contributor'});
  app.addBuilding({
    directions: {
      markers: [
        createMarker(),
        createMarker({type: 'elevator', label: 'Lift'}),
      ],
      steps: [createStep({floor: 3})],
    },
  });
  await app.start();

  await openAddress('Mill Lane 12');

  await screen.findByLabelText('Floor: 3');
  expect(screen.queryByText('Stairs, no elevator')).toBeNull();
});

test('an unlock downloads each photo once', async () => {
  const {app} = await startWithBuilding();
  app.api.intercept(/photos/, async (_, dispatch) => {
    await new Promise(resolve => setTimeout(resolve, 500));
    return dispatch();
  });
  await openAddress('Mill Lane 12 apt 3', /Mill Lane 12/);

  await pressButton('Unlock directions');
  await screen.findByRole('button', {name: 'Start guidance'});
  await advanceTime(1000);

  expect(app.api.findRequests(/photos/)).toHaveLength(3);
});
