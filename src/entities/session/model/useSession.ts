import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';

import type {Schemas} from '@/shared/api/types';
import {createRequiredContext} from '@/shared/lib/createRequiredContext';

import {hasRole, type Role} from './roles';
import type {SessionState, SessionStore} from './sessionStore';

export const [SessionContext, useSessionStore] =
  createRequiredContext<SessionStore>('SessionContext');

export function useSession<Selection>(
  selector: (state: SessionState) => Selection,
): Selection {
  return useStore(useSessionStore(), useShallow(selector));
}

export type Member = Schemas['Membership'] & {
  user: Schemas['User'];
};

/** The user in the selected organization, or null while there is none. */
export function selectMember({
  account,
  organizationId,
}: SessionState): Member | null {
  const membership = account?.memberships.find(
    ({organization}) => organization.id === organizationId,
  );
  return account && membership ? {...membership, user: account.user} : null;
}

export const [MemberContext, useMember] =
  createRequiredContext<Member>('MemberContext');

export function useHasRole(minimumRole: Role): boolean {
  return hasRole(useMember().role, minimumRole);
}
