import {
  useMutation,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';

import {buildingKeys} from '@/entities/building/api/buildingKeys';
import {useApi} from '@/shared/api/client';
import type {Schemas} from '@/shared/api/types';

import type {Contribution} from '../model/types';
import {contributionKeys} from './contributionKeys';
import type {ContributionPages} from './contributionQueries';

function removeFromReviewQueue(queryClient: QueryClient, id: string): void {
  queryClient.setQueryData<ContributionPages>(
    contributionKeys.list('pending'),
    data =>
      data && {
        ...data,
        pages: data.pages.map(page => ({
          ...page,
          contributions: page.contributions.filter(item => item.id !== id),
        })),
      },
  );
}

function useReviewMutation<Body>(
  id: string,
  send: (body: Body) => Promise<Contribution>,
): UseMutationResult<Contribution, Error, Body> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: send,
    onSuccess() {
      removeFromReviewQueue(queryClient, id);
      queryClient.invalidateQueries({queryKey: buildingKeys.all});
    },
    // A refusal means that the contribution or its building has changed too.
    onSettled() {
      queryClient.invalidateQueries({queryKey: contributionKeys.all});
    },
  });
}

export function useApproveContribution(
  id: string,
): UseMutationResult<Contribution, Error, Schemas['Approval']> {
  const api = useApi();
  return useReviewMutation(id, body =>
    api.post('/contributions/{id}/approve', {path: {id}, body}),
  );
}

export function useRejectContribution(
  id: string,
): UseMutationResult<Contribution, Error, Schemas['Rejection']> {
  const api = useApi();
  return useReviewMutation(id, body =>
    api.post('/contributions/{id}/reject', {path: {id}, body}),
  );
}

export function useDismissRequestedAddress(
  id: string,
): UseMutationResult<void, Error, Schemas['Rejection']> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: body =>
      api.post('/contributions/requested-addresses/{id}/dismiss', {
        path: {id},
        body,
      }),
    onSettled() {
      queryClient.invalidateQueries({queryKey: contributionKeys.all});
    },
  });
}

export function useWithdrawContribution(
  id: string,
): UseMutationResult<void, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.delete('/contributions/{id}', {path: {id}}),
    onSettled() {
      queryClient.invalidateQueries({queryKey: contributionKeys.all});
      queryClient.invalidateQueries({queryKey: buildingKeys.all});
    },
  });
}
