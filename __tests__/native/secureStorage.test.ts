import {setGenericPassword} from 'react-native-keychain';

import {secureStorage} from '@/native/secureStorage';

// The keychain holds one pair of credentials for each service.
jest.mock('react-native-keychain', () => {
  const credentialsByService = new Map();
  return {
    ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'ThisDeviceOnly'},
    STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
    getGenericPassword: async ({service}) =>
      credentialsByService.get(service) ?? false,
    setGenericPassword: jest.fn(async (username, password, {service}) => {
      credentialsByService.set(service, {username, password});
      return {service};
    }),
    resetGenericPassword: async ({service}) =>
      credentialsByService.delete(service),
  };
});

test('keeps a value for each key', async () => {
  await secureStorage.set('token', 'first');
  await secureStorage.set('encryptionKey', 'second');

  expect(await secureStorage.get('token')).toBe('first');
  expect(await secureStorage.get('encryptionKey')).toBe('second');
});

test('returns null for a removed key', async () => {
  await secureStorage.set('token', 'first');
  await secureStorage.remove('token');

  expect(await secureStorage.get('token')).toBeNull();
});

test('keeps values on this device, without a biometric prompt', async () => {
  await secureStorage.set('token', 'first');

  expect(setGenericPassword.mock.lastCall[2]).toMatchObject({
    accessible: 'ThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('rejects when the keychain does not store the value', async () => {
  setGenericPassword.mockResolvedValueOnce(false);

  await expect(secureStorage.set('token', 'first')).rejects.toThrow('token');
});
