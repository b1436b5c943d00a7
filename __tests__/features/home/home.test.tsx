import {screen} from '@testing-library/react-native';

import {CENTER} from '../../../test/fake-api/factories';
import {createNetworkError} from '../../../test/fake-api/FakeApi';
import {setKeyboardHeight} from '../../../test/setKeyboardHeight';
import {
  advanceTime,
  openAddress,
  pressButton,
  TestApp,
  typeText,
} from '../../../test/TestApp';

async function search(text) {
  await typeText('Search an address', text);
  await advanceTime(400);
  await advanceTime(10);
}

function getSearchTexts(app) {
  return app.api.findRequests(/search/).map(request => request.query.q);
}

test('fewer than 3 characters are not searched', async () => {
  const app = new TestApp();
  await app.start();

  await search('Mi');

  expect(getSearchTexts(app)).toEqual([]);
  expect(screen.getByText('Type at least 3 characters.')).toBeOnTheScreen();
});

test('a search waits for a pause of 300 ms', async () => {
  const app = new TestApp();
  await app.start();

  await typeText('Search an address', 'Mill');
  await advanceTime(299);
  await typeText('Search an address', 'Mill Lane');
  await advanceTime(300);
  await advanceTime(10);

  expect(getSearchTexts(app)).toEqual(['Mill Lane']);
});

test('a late response does not replace the results of a newer search', async () => {
  const app = new TestApp();
  app.addBuilding({street: 'Mill Lane'});
  app.addBuilding({street: 'Park Road'});
  app.api.intercept(/search/, async (request, dispatch) => {
    await new Promise(resolve =>
      setTimeout(resolve, request.query.q === 'Mill' ? 2000 : 0),
    );
    return dispatch();
  });
  await app.start();

  await search('Mill');
  await search('Park');
  await advanceTime(3000);

  expect(screen.getByText('Park Road 12')).toBeOnTheScreen();
  expect(screen.queryByText('Mill Lane 12')).toBeNull();
});

test.each([
  ['metric', /220 m/],
  ['imperial', /730 ft/],
])(
  'a result shows its distance in %s units',
  async (units, expectedDistance) => {
    const app = new TestApp({user: {units}});
    app.addBuilding({lat: CENTER.lat + 0.002});
    await app.start();

    await search('Mill Lane');

    expect(await screen.findByText(expectedDistance)).toBeOnTheScreen();
  },
);

test('the map is centred on the device', async () => {
  const app = new TestApp();
  app.device.position = {lat: 60, lng: 25};

  await app.start();
  await advanceTime(100);

  expect(app.device.mapProps.camera.points).toEqual([{lat: 60, lng: 25}]);
});

describe('without the location permission', () => {
  async function startDenied() {
    const app = new TestApp({organization: {defaultLat: 48, defaultLng: 2}});
    app.device.permissions.location = 'blocked';
    app.addBuilding();
    await app.start();
    return app;
  }

  test('the map is centred on the default centre of the organization', async () => {
    const app = await startDenied();

    expect(app.device.mapProps.camera.points).toEqual([{lat: 48, lng: 2}]);
  });

  test('results have no distance', async () => {
    await startDenied();

    await search('Mill Lane');

    expect(await screen.findByText('3500 Eastwick')).toBeOnTheScreen();
  });

  test('the system settings are offered', async () => {
    const app = await startDenied();

    await pressButton('Turn on');
    await pressButton('Open settings');

    expect(app.device.adapters.permissions.openSettings).toHaveBeenCalled();
  });
});

test('search works when the map is unavailable', async () => {
  const app = new TestApp();
  app.device.isMapAvailable = false;
  app.addBuilding();
  await app.start();

  await search('Mill Lane');

  expect(screen.getByText('Map unavailable')).toBeOnTheScreen();
  expect(
    await screen.findByRole('button', {name: /Mill Lane 12.*Available/}),
  ).toBeOnTheScreen();
});

test('an address without a record is offered as typed', async () => {
  await new TestApp().start();

  await search('Rue Haute - Voie 81');

  expect(
    await screen.findByRole('button', {name: /Rue Haute - Voie 81.*No data/}),
  ).toBeOnTheScreen();
});

test('an opened address is listed as recent after a restart', async () => {
  const app = new TestApp();
  app.addBuilding();
  await app.start();
  await openAddress('Mill Lane 12');

  await app.restart();

  expect(await screen.findByText('Recent')).toBeOnTheScreen();
  expect(screen.getByText('Mill Lane 12')).toBeOnTheScreen();
});

test.each([
  ['a timeout', () => Promise.reject(createNetworkError())],
  [
    "a captive portal's page",
    () => ({status: 200, data: '<html>Log in to the Wi-Fi</html>'}),
  ],
])(
  'after %s, search covers cached buildings under the banner',
  async (_, interceptor) => {
    const app = new TestApp({role: 'contributor'});
    app.addBuilding({street: 'Grünauer Straße'});
    await app.start();
    await openAddress('Grünauer Straße 12');
    await screen.findByRole('button', {name: 'Start guidance'});
    await pressButton('Back');
    app.api.intercept(/./, interceptor);

    await search('GRUNAUER strasse');

    expect(await screen.findByText('Saved on this phone')).toBeOnTheScreen();
    expect(screen.getByText('Grünauer Straße 12')).toBeOnTheScreen();
    expect(screen.getByText('Offline. Showing saved data.')).toBeOnTheScreen();
  },
);

test('the banner clears unaided when the server answers again', async () => {
  const app = new TestApp();
  await app.start();
  app.api.isReachable = false;
  await search('Mill Lane');
  await screen.findByText('Offline. Showing saved data.');

  app.api.isReachable = true;
  await advanceTime(11_000);

  expect(screen.queryByText('Offline. Showing saved data.')).toBeNull();
});

test('a new search does not show the results of the cleared one', async () => {
  const app = new TestApp();
  app.addBuilding();
  await app.start();
  await search('Mill Lane');
  await search('');
  app.api.intercept(/search/, () => new Promise(() => {}));

  await search('Park Road');

  expect(screen.queryByText('Mill Lane 12')).toBeNull();
});

test("Android's back button clears the search before it leaves the app", async () => {
  const app = new TestApp();
  await app.start();
  await search('Mill Lane');

  await app.device.pressBack();

  expect(screen.getByLabelText('Search an address')).toHaveDisplayValue('');
});

test('a toast stays above the keyboard', async () => {
  const app = new TestApp();
  app.device.permissions.location = 'blocked';
  await app.start();
  await setKeyboardHeight(300);

  await pressButton('Turn on');

  const message = await screen.findByText(/^Allow location/);
  expect(message.parent).toHaveStyle({bottom: 312});
});
