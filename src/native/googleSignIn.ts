import {GoogleSignin} from '@react-native-google-signin/google-signin';
import {Platform} from 'react-native';

import type {GoogleSignIn} from '@/shared/adapters/types';

interface GoogleClientIds {
  webClientId: string;
  iosClientId: string;
}

export function createGoogleSignIn(clientIds: GoogleClientIds): GoogleSignIn {
  const isConfigured =
    clientIds.webClientId !== '' &&
    (Platform.OS !== 'ios' || clientIds.iosClientId !== '');

  if (isConfigured) {
    GoogleSignin.configure(clientIds);
  }

  return {
    isConfigured,

    async requestIdToken() {
      await GoogleSignin.hasPlayServices({showPlayServicesUpdateDialog: true});
      const response = await GoogleSignin.signIn();
      if (response.type === 'cancelled') {
        return null;
      }
      if (!response.data.idToken) {
        throw new Error(
          'Google returned no ID token. DOORPATH_GOOGLE_WEB_CLIENT_ID must belong to a web client.',
        );
      }
      return response.data.idToken;
    },

    async signOut() {
      // Android rejects `signOut` before `configure`.
      if (isConfigured) {
        await GoogleSignin.signOut();
      }
    },
  };
}
