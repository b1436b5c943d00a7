import {createStore, type StoreApi} from 'zustand';

import type {Adapters} from '@/shared/adapters/types';
import {createApiClient, type ApiClient} from '@/shared/api/client';
import type {Device} from '@/shared/storage/device';
import type {AreaName} from '@/shared/storage/partitions';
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

/** Decides which organization is open once the memberships are `activeIds`. */
function getNextSelection(
  {account, organizationId, interruption}: Session,
  activeIds: string[],
): Pick<Session, 'organizationId' | 'interruption'> {
  if (organizationId !== null) {
    return activeIds.includes(organizationId)
      ? {organizationId, interruption: null}
      : {organizationId: null, interruption: 'membership_removed'};
  }
  // A removed member reads why before they enter another organization.
  const hasJoined = activeIds.length > (account?.memberships.length ?? 0);
  if (interruption === 'membership_removed' && !hasJoined) {
    return {organizationId: null, interruption};
  }
  const onlyId = activeIds.length === 1 ? activeIds[0] : null;
  return {organizationId: onlyId ?? null, interruption: null};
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

  /** Erases `areaNames` in each organization of `session` but `excludedIds`. */
  async function erasePartitions(
    {account, organizationId}: Pick<Session, 'account' | 'organizationId'>,
    areaNames: AreaName[],
    excludedIds: string[] = [],
  ): Promise<void> {
    if (!account) {
      return;
    }
    const userId = account.user.id;
    // The selected organization may have no data yet, and be about to write some.
    const knownIds = [
      ...partitions.getOrganizationIds(userId),
      ...(organizationId ? [organizationId] : []),
    ];
    await Promise.allSettled(
      knownIds
        .filter(id => !excludedIds.includes(id))
        .map(id => partitions.erase(userId, id, areaNames)),
    );
  }

  async function endSession(
    interruption: Session['interruption'],
  ): Promise<void> {
    const erasure = erasePartitions(store.getState(), ['cache']);
    storedSession.remove();
    store.setState({...SIGNED_OUT, interruption});
    await Promise.allSettled([
      secureStorage.remove(SESSION_TOKEN_KEY),
      googleSignIn.signOut(),
      erasure,
    ]);
  }

  function applyAccount(token: string, account: Account): void {
    const previous = store.getState();
    const activeIds = account.memberships.map(
      ({organization}) => organization.id,
    );
    erasePartitions(
      {account, organizationId: previous.organizationId},
      ['cache', 'work'],
      activeIds,
    );
    store.setState({token, account, ...getNextSelection(previous, activeIds)});
  }

  const restoredSession = await restoreSession();
  const store = createStore<SessionState>((set, get) => ({
    ...restoredSession,
    async signIn(token) {
      const account = await fetchAccount(createClient(token));
      await secureStorage.set(SESSION_TOKEN_KEY, token);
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
      await Promise.allSettled([revocation, endSession(null)]);
    },
    expire: () => endSession('session_expired'),
    async deleteAccount() {
      // Another request's 401 may end the session before the response arrives.
      const session = get();
      await createClient(session.token).delete('/me');
      await Promise.all([erasePartitions(session, ['work']), endSession(null)]);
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
