import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';

import {accountQueryKey} from '@/entities/session/api/accountApi';
import {useApi} from '@/shared/api/client';
import type {Schemas} from '@/shared/api/types';

type Member = Schemas['Member'];

const membersQueryKey = ['members'];

/** Members whose name or email contains `searchText`; active and invited without `status`. */
export function useMembers(
  searchText: string,
  status?: Member['status'],
): UseInfiniteQueryResult<Member[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: [...membersQueryKey, searchText, status],
    queryFn: ({pageParam, signal}) =>
      api.get('/organization/members', {
        query: {q: searchText, status, cursor: pageParam},
        signal,
      }),
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
    select: data => data.pages.flatMap(page => page.members),
    placeholderData: keepPreviousData,
  });
}

/** Stays pending until the list shows the change. */
function useMemberMutation<Result, Variables>(
  mutationFn: (variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess() {
      // The changed member may be the admin who made the change.
      queryClient.invalidateQueries({queryKey: accountQueryKey});
      return queryClient.invalidateQueries({queryKey: membersQueryKey});
    },
  });
}

export function useInviteMembers(): UseMutationResult<
  Schemas['InvitationResultList'],
  Error,
  Schemas['NewInvitations']
> {
  const api = useApi();
  return useMemberMutation(body =>
    api.post('/organization/invitations', {body}),
  );
}

export function useSetMemberRole(
  userId: string,
): UseMutationResult<Member, Error, Schemas['Role']> {
  const api = useApi();
  return useMemberMutation(role =>
    api.patch('/organization/members/{id}', {path: {id: userId}, body: {role}}),
  );
}

/** Removes a member, or revokes an invitation. */
export function useRemoveMember(
  userId: string,
): UseMutationResult<void, Error, void> {
  const api = useApi();
  return useMemberMutation(() =>
    api.delete('/organization/members/{id}', {path: {id: userId}}),
  );
}

export function useResendInvitation(
  userId: string,
): UseMutationResult<void, Error, void> {
  const api = useApi();
  return useMutation({
    mutationFn: () =>
      api.post('/organization/members/{id}/resend-invitation', {
        path: {id: userId},
      }),
  });
}
