import Geolocation from '@react-native-community/geolocation';

import {POSITION_TIMEOUT_MS, createLocation} from '@/native/location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));

const POSITION = {lat: 60.17, lng: 24.94};

function createLocationWithPermission(status = 'granted') {
  return createLocation({check: async () => status});
}

async function emitPosition() {
  await jest.advanceTimersByTimeAsync(0);
  const [onPosition] = Geolocation.watchPosition.mock.lastCall;
  onPosition({coords: {latitude: POSITION.lat, longitude: POSITION.lng}});
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('resolves with the first fix and stops the watch', async () => {
  const position = createLocationWithPermission().getPosition();
  await emitPosition();

  expect(await position).toEqual(POSITION);
  expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
});

test('rejects when no fix arrives before the timeout', async () => {
  const result = createLocationWithPermission()
    .getPosition()
    .catch(error => error.message);

  await jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS);

  expect(await result).toMatch('No position');
});

test('serves several listeners from one native watch', async () => {
  const location = createLocationWithPermission();
  const removedListener = jest.fn();
  const listener = jest.fn();
  const unsubscribe = location.watchPosition(removedListener);
  location.watchPosition(listener);

  unsubscribe();
  await emitPosition();

  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
  expect(listener).toHaveBeenCalledWith(POSITION);
  expect(removedListener).not.toHaveBeenCalled();
});

test('answers from a running watch while the device stands still', async () => {
  const location = createLocationWithPermission();
  location.watchPosition(() => {});
  await emitPosition();

  expect(await location.getPosition()).toEqual(POSITION);
});

test('starts no watch without the permission', async () => {
  createLocationWithPermission('denied').watchPosition(() => {});
  await jest.advanceTimersByTimeAsync(0);

  expect(Geolocation.watchPosition).not.toHaveBeenCalled();
});

test('turns off background updates', () => {
  createLocationWithPermission();

  expect(Geolocation.setRNConfiguration.mock.lastCall[0]).toMatchObject({
    enableBackgroundLocationUpdates: false,
  });
});
