import type {QueryKey} from '@tanstack/react-query';

import type {ContributionScope, RequestStatusQuery} from '../model/types';

export const contributionKeys = {
  all: ['contribution'],
  lists: ['contribution', 'list'],
  list: (scope: ContributionScope): QueryKey => ['contribution', 'list', scope],
  detail: (id: string | null): QueryKey => ['contribution', 'detail', id],
  requestedAddresses: ['contribution', 'requested-addresses'],
  requestStatus: (subject: RequestStatusQuery): QueryKey => [
    'contribution',
    'request-status',
    subject,
  ],
};
