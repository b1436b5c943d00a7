import type {QueryKey} from '@tanstack/react-query';

export const buildingKeys = {
  all: ['building'],
  detail: (buildingId: string | null): QueryKey => [
    'building',
    'detail',
    buildingId,
  ],
  /** Searches and resolved lines: everything that shows availability by text. */
  lookups: ['building', 'lookup'],
  search: (text: string): QueryKey => ['building', 'lookup', 'search', text],
  resolve: (lines: string[]): QueryKey => [
    'building',
    'lookup',
    'resolve',
    lines,
  ],
  quota: ['building', 'quota'],
};
