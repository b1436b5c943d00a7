import type {GoogleSignIn} from '@/shared/adapters/types';

import {requestDevApi} from '../devApi';
import type {DemoSettings} from '../devApiTypes';

export const googleSignIn: GoogleSignIn = {
  isConfigured: true,
  async requestIdToken() {
    const {googleIdToken} = await requestDevApi<DemoSettings>('logins');
    return googleIdToken;
  },
  // The stand-in remembers no account.
  async signOut() {},
};
