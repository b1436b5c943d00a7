import {Platform} from 'react-native';
import {checkMultiple, requestMultiple} from 'react-native-permissions';

import {createPermissions} from '@/native/permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';

let permissions;

beforeEach(() => {
  permissions = createPermissions();
});

afterEach(() => jest.restoreAllMocks());

test('requests both location permissions on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  requestMultiple.mockResolvedValue({[FINE]: 'granted', [COARSE]: 'granted'});

  await permissions.request('location');

  expect(requestMultiple).toHaveBeenLastCalledWith([FINE, COARSE]);
});

test('accepts an approximate location on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  requestMultiple.mockResolvedValue({[FINE]: 'denied', [COARSE]: 'granted'});

  expect(await permissions.request('location')).toBe('granted');
});

test.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
])('reports the iOS status %s as %s', async (status, expected) => {
  checkMultiple.mockResolvedValue({'ios.permission.CAMERA': status});

  expect(await permissions.check('camera')).toBe(expected);
});

describe('after Android has blocked a request', () => {
  beforeEach(async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    requestMultiple.mockResolvedValue({[FINE]: 'blocked', [COARSE]: 'blocked'});
    checkMultiple.mockResolvedValue({[FINE]: 'denied', [COARSE]: 'denied'});
    await permissions.request('location');
  });

  test('a check reports the permission as blocked', async () => {
    expect(await permissions.check('location')).toBe('blocked');
  });

  test('a visit to the system settings allows another request', async () => {
    await permissions.openSettings();

    expect(await permissions.check('location')).toBe('denied');
  });
});
