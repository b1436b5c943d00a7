import {createMMKV} from 'react-native-mmkv';

import {openKeyValueStorage} from '@/native/keyValueStorage';

// Under Jest, the library returns its own in-memory storage.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(jest.requireActual('react-native-mmkv').createMMKV),
}));

const ENCRYPTION_KEY = 'k'.repeat(32);

test('stores, lists and removes values', () => {
  const storage = openKeyValueStorage(ENCRYPTION_KEY);

  storage.set('first', '1');
  storage.set('second', '2');
  storage.remove('first');

  expect(storage.getKeys()).toEqual(['second']);
  expect(storage.get('second')).toBe('2');
  expect(storage.get('first')).toBeUndefined();
});

test('selects the cipher that accepts a key of 32 bytes', () => {
  openKeyValueStorage(ENCRYPTION_KEY);

  expect(createMMKV.mock.lastCall[0]).toMatchObject({
    encryptionKey: ENCRYPTION_KEY,
    encryptionType: 'AES-256',
  });
});
