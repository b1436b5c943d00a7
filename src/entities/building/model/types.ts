import type {Schemas} from '@/shared/api/types';

export type Building = Schemas['Building'];
export type Marker = Schemas['Marker'];
export type Step = Schemas['Step'];
export type SearchResult = Schemas['SearchResult'];
export type Availability = SearchResult['availability'];

export type Directions = Schemas['Directions'];
