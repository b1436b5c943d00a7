import type {ApiClient} from '@/shared/api/client';
import type {Schemas} from '@/shared/api/types';

export interface Account {
  user: Schemas['User'];
  memberships: Schemas['Membership'][];
}

/** Invalidate it to reload the user, the role and the organization. */
export const accountQueryKey = ['account'];

export async function fetchAccount(
  api: ApiClient,
  signal?: AbortSignal,
): Promise<Account> {
  const [user, {memberships}] = await Promise.all([
    api.get('/me', {signal}),
    api.get('/me/memberships', {signal}),
  ]);
  return {user, memberships};
}
