import {MAX_QUERY_LENGTH} from '@/entities/building/api/useAddressSearch';
import {createTypedResult} from '@/entities/building/model/searchCachedBuildings';
import type {SearchResult} from '@/entities/building/model/types';
import type {Schemas} from '@/shared/api/types';
import {parseCoordinates} from '@/shared/lib/coordinates';

/** A tap opens `result`. Without one, the user chooses among the matches. */
export type Candidate = {text: string} & (
  | {status: 'resolved' | 'coordinates'; result: SearchResult}
  | {status: 'checking' | 'unchecked' | 'ambiguous'; result?: undefined}
);

export function isResolvable(text: string): boolean {
  return text.length <= MAX_QUERY_LENGTH && parseCoordinates(text) === null;
}

export function createCandidate(
  text: string,
  resolvedAddresses: Schemas['ResolvedAddress'][],
  isChecking: boolean,
): Candidate {
  if (!isResolvable(text)) {
    const coordinates = parseCoordinates(text);
    return {
      text,
      status: coordinates ? 'coordinates' : 'resolved',
      result: {...createTypedResult(text), ...coordinates},
    };
  }
  const resolved = resolvedAddresses.find(address => address.text === text);
  if (!resolved) {
    return {text, status: isChecking ? 'checking' : 'unchecked'};
  }
  return resolved.isAmbiguous
    ? {text, status: 'ambiguous'}
    : {text, status: 'resolved', result: resolved.result};
}
