import {createStore, type StoreApi} from 'zustand';

import type {Adapters} from '@/shared/adapters/types';
import {createApiClient, type ApiClient} from '@/shared/api/client';
import type {Device} from '@/shared/storage/device';
import {createStoredValue} from '@/shared/storage/storedValue';

import {fetchAccount, type Account} from '../api/accountApi';

export const SESSION_TOKEN_KEY = 'session-token';

interface Session {
  token: string | null;
  /** The last account that the server sent, kept for a start without signal. */
  account: Account | null;
  organizationId: string | null;
  /** Why the user was taken out of the app, when they did not ask for it. */
  interruption: 'session_expired' | 'membership_removed' | null;
}

interface SessionActions {
  /** Stores nothing unless the account loads. */
  signIn: (token: string) => Promise<void>;
  /** Also erases the device data of organizations that `account` lacks. */
  setAccount: (account: Account) => void;
  selectOrganization: (organizationId: string) => void;
  signOut: () => Promise<void>;
  expire: () => Promise<void>;
  deleteAccount: () => Promise<void>;
}

export type SessionState = Session & SessionActions;
export type SessionStore = StoreApi<SessionState>;

interface StoredSession {
  /** Ties the account to its token, which is stored apart, in the keychain. */
  tokenSuffix: string;
  account: Account;
  organizationId: string | null;
}

const SIGNED_OUT: Session = {
  token: null,
  account: null,
  organizationId: null,
  interruption: null,
};

function getTokenSuffix(token: string): string {
  return token.slice(-12);
}

export async function openSessionStore(
  {secureStorage, googleSignIn}: Adapters,
  {config, clock, storage, partitions}: Device,
): Promise<SessionStore> {
  const storedSession = createStoredValue<StoredSession>(storage, 'session', 1);

  async function restoreSession(): Promise<Session> {
    const token = await secureStorage.get(SESSION_TOKEN_KEY);
    const stored = storedSession.read();
    return token && stored?.tokenSuffix === getTokenSuffix(token)
      ? {
          ...SIGNED_OUT,
          token,
          account: stored.account,
          organizationId: stored.organizationId,
        }
      : {...SIGNED_OUT, token};
  }

  function createClient(token: string | null): ApiClient {
    return createApiClient({
      baseUrl: config.apiUrl,
      clock,
      token: token ?? undefined,
    });
  }

  /** The organizations that have, or may be about to write, data on this phone. */
  function getKnownOrganizationIds(userId: string): string[] {
    const {organizationId} = store.getState();
    return [
      ...partitions.getOrganizationIds(userId),
      ...(organizationId ? [organizationId] : []),
    ];
  }

  async function endSession(
    areaNames: ('cache' | 'work')[],
    interruption: Session['interruption'],
  ): Promise<void> {
    const userId = store.getState().account?.user.id;
    const erasures = userId
      ? getKnownOrganizationIds(userId).map(id =>
          partitions.erase(userId, id, areaNames),
        )
      : [];
    storedSession.remove();
    store.setState({...SIGNED_OUT, interruption});
    await Promise.allSettled([
      secureStorage.remove(SESSION_TOKEN_KEY),
      googleSignIn.signOut(),
      ...erasures,
    ]);
  }

  function applyAccount(token: string, account: Account): void {
    const previous = store.getState();
    const activeIds = account.memberships.map(
      ({organization}) => organization.id,
    );
    getKnownOrganizationIds(account.user.id)
      .filter(id => !activeIds.includes(id))
      .forEach(id => partitions.erase(account.user.id, id, ['cache', 'work']));

    const isSelectionActive = activeIds.some(
      id => id === previous.organizationId,
    );
    const onlyId = activeIds.length === 1 ? activeIds[0] : undefined;
    const wasRemoved = previous.organizationId !== null && !isSelectionActive;
    store.setState({
      token,
      account,
      organizationId: isSelectionActive
        ? previous.organizationId
        : (onlyId ?? null),
      ...(wasRemoved && {interruption: 'membership_removed'}),
    });
  }

  const restoredSession = await restoreSession();
  const store = createStore<SessionState>((set, get) => ({
    ...restoredSession,
    async signIn(token) {
      const account = await fetchAccount(createClient(token));
      await secureStorage.set(SESSION_TOKEN_KEY, token);
      set({interruption: null});
      applyAccount(token, account);
    },
    setAccount(account) {
      const {token} = get();
      if (token) {
        applyAccount(token, account);
      }
    },
    selectOrganization: organizationId =>
      set({organizationId, interruption: null}),
    async signOut() {
      // The phone forgets the token even when the server cannot be told.
      const revocation = createClient(get().token).post('/auth/signout');
      await Promise.allSettled([revocation, endSession(['cache'], null)]);
    },
    expire: () => endSession(['cache'], 'session_expired'),
    async deleteAccount() {
      await createClient(get().token).delete('/me');
      await endSession(['cache', 'work'], null);
    },
  }));

  store.subscribe(({token, account, organizationId}) => {
    if (token && account) {
      storedSession.tryWrite({
        tokenSuffix: getTokenSuffix(token),
        account,
        organizationId,
      });
    }
  });

  return store;
}
