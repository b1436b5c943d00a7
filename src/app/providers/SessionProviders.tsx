import {QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useState, type ReactElement, type ReactNode} from 'react';

import {accountQueryKey} from '@/entities/session/api/accountApi';
import {useAccountQuery} from '@/entities/session/api/useAccountQuery';
import {
  selectMember,
  useSession,
  useSessionStore,
} from '@/entities/session/model/useSession';
import type {ApiError} from '@/shared/api/ApiError';
import {ApiContext, createApiClient} from '@/shared/api/client';
import {createQueryClient} from '@/shared/api/queryClient';
import {useDevice} from '@/shared/storage/device';

import {MemberProviders} from './MemberProviders';

/** Everything below starts afresh when the token or the organization changes. */
export function SessionProviders({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const token = useSession(state => state.token);
  const organizationId = useSession(state => state.organizationId);
  const member = useSession(selectMember);

  return (
    <ApiProviders
      key={`${token}/${organizationId}`}
      token={token}
      organizationId={organizationId}>
      {token && <AccountSync />}
      {member ? (
        <MemberProviders member={member}>{children}</MemberProviders>
      ) : (
        children
      )}
    </ApiProviders>
  );
}

interface ApiProvidersProps {
  token: string | null;
  organizationId: string | null;
  children: ReactNode;
}

function ApiProviders({
  token,
  organizationId,
  children,
}: ApiProvidersProps): ReactElement {
  const {config, clock} = useDevice();
  const sessionStore = useSessionStore();
  const [queryClient] = useState(() => {
    const client = createQueryClient();
    const {account} = sessionStore.getState();
    client.setQueryData(accountQueryKey, account ?? undefined, {updatedAt: 0});
    return client;
  });

  function handleRefusal({status, code}: ApiError): void {
    const session = sessionStore.getState();
    if (token === null || session.token !== token) {
      return;
    }
    if (status === 401) {
      session.expire();
    } else if (code === 'membership_removed' && session.account) {
      const memberships = session.account.memberships.filter(
        ({organization}) => organization.id !== organizationId,
      );
      session.setAccount({...session.account, memberships});
    } else if (code === 'forbidden') {
      // The role has changed since the account was last loaded.
      queryClient.invalidateQueries({queryKey: accountQueryKey});
    }
  }

  const [api] = useState(() =>
    createApiClient({
      baseUrl: config.apiUrl,
      clock,
      token: token ?? undefined,
      organizationId: organizationId ?? undefined,
      onRefusal: handleRefusal,
    }),
  );

  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <QueryClientProvider client={queryClient}>
      <ApiContext value={api}>{children}</ApiContext>
    </QueryClientProvider>
  );
}

/** Copies each newly loaded account into the session, which stores it. */
function AccountSync(): null {
  const {data: account} = useAccountQuery();
  const setAccount = useSession(state => state.setAccount);

  useEffect(() => {
    if (account) {
      setAccount(account);
    }
  }, [account, setAccount]);

  return null;
}
