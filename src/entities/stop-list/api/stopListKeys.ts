import type {QueryKey} from '@tanstack/react-query';

export const stopListKeys = {
  all: ['stop-list'],
  summaries: ['stop-list', 'summaries'],
  detail: (listId: string): QueryKey => ['stop-list', 'detail', listId],
};
