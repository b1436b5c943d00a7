import {GoogleSignin} from '@react-native-google-signin/google-signin';
import {Platform} from 'react-native';

import {createGoogleSignIn} from '@/native/googleSignIn';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: async () => true,
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));

const CLIENT_IDS = {webClientId: 'web', iosClientId: 'ios'};

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

test('returns the ID token', async () => {
  GoogleSignin.signIn.mockResolvedValue({
    type: 'success',
    data: {idToken: 'token'},
  });

  expect(await createGoogleSignIn(CLIENT_IDS).requestIdToken()).toBe('token');
});

test('returns null when the user cancels', async () => {
  GoogleSignin.signIn.mockResolvedValue({type: 'cancelled', data: null});

  expect(await createGoogleSignIn(CLIENT_IDS).requestIdToken()).toBeNull();
});

test('names the setting when Google returns no ID token', async () => {
  GoogleSignin.signIn.mockResolvedValue({
    type: 'success',
    data: {idToken: null},
  });

  await expect(createGoogleSignIn(CLIENT_IDS).requestIdToken()).rejects.toThrow(
    'DOORPATH_GOOGLE_WEB_CLIENT_ID',
  );
});

test.each([
  ['android', true],
  ['ios', false],
])('without an iOS client id, isConfigured on %s is %s', (os, expected) => {
  jest.replaceProperty(Platform, 'OS', os);

  const {isConfigured} = createGoogleSignIn({...CLIENT_IDS, iosClientId: ''});

  expect(isConfigured).toBe(expected);
});

test('does not call the library in a build without client ids', async () => {
  await createGoogleSignIn({webClientId: '', iosClientId: ''}).signOut();

  expect(GoogleSignin.configure).not.toHaveBeenCalled();
  expect(GoogleSignin.signOut).not.toHaveBeenCalled();
});
