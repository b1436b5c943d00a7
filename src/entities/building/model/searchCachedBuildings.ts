import {
  getCoordinates,
  getDistanceMeters,
  type Coordinates,
} from '@/shared/lib/coordinates';

import type {CacheEntry} from './buildingCache';
import type {SearchResult} from './types';

const MAX_RESULT_COUNT = 10;

/** Letters that Unicode does not decompose into a base letter and a mark. */
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  æ: 'ae',
  œ: 'oe',
  ı: 'i',
  þ: 'th',
};

const UNIT_PATTERN = /(?:\b(?:apt|apartment|flat|unit|suite)\b\.?|#)\s*(\w+)/i;

function tokenize(text: string): string[] {
  return (
    text
      .toLowerCase()
      .normalize('NFKD')
      .replace(/\p{M}/gu, '')
      .replace(/\p{L}/gu, letter => BASE_LETTERS[letter] ?? letter)
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

const tokensByEntry = new WeakMap<CacheEntry, string[]>();

function getTokens(entry: CacheEntry): string[] {
  const tokens = tokensByEntry.get(entry) ?? tokenize(entry.formattedAddress);
  tokensByEntry.set(entry, tokens);
  return tokens;
}

/** "83" matches "83a", but neither "830" nor the postcode "8301". */
function isPrefix(queryToken: string, token: string): boolean {
  const splitsNumber =
    /\d$/.test(queryToken) && /\d/.test(token.charAt(queryToken.length));
  return token.startsWith(queryToken) && !splitsNumber;
}

/** A record for text that matches no building. It can still be driven to and listed. */
export function createTypedResult(text: string): SearchResult {
  return {
    buildingId: null,
    directionsBuildingId: null,
    directionsAddress: null,
    formattedAddress: text,
    lat: null,
    lng: null,
    distanceMeters: null,
    unitNumber: null,
    availability: 'no_data',
  };
}

/** Finds the entries in which every word of `text` starts a word. Whole words rank first. */
export function searchCachedBuildings(
  entries: CacheEntry[],
  text: string,
  position: Coordinates | null,
): SearchResult[] {
  const queryTokens = tokenize(text.replace(UNIT_PATTERN, ' '));
  const unitNumber = UNIT_PATTERN.exec(text)?.[1] ?? null;
  if (queryTokens.length === 0) {
    return [];
  }

  return entries
    .filter(entry =>
      queryTokens.every(queryToken =>
        getTokens(entry).some(token => isPrefix(queryToken, token)),
      ),
    )
    .map(entry => {
      const coordinates = getCoordinates(entry);
      return {
        entry,
        partialWordCount: queryTokens.filter(
          token => !getTokens(entry).includes(token),
        ).length,
        distanceMeters:
          position && coordinates && getDistanceMeters(position, coordinates),
      };
    })
    .sort(
      (first, second) =>
        first.partialWordCount - second.partialWordCount ||
        (first.distanceMeters ?? 0) - (second.distanceMeters ?? 0),
    )
    .slice(0, MAX_RESULT_COUNT)
    .map(({entry, distanceMeters}) => ({
      ...createTypedResult(entry.formattedAddress),
      buildingId: entry.id,
      directionsBuildingId: entry.id,
      lat: entry.lat,
      lng: entry.lng,
      availability: 'unlocked',
      distanceMeters,
      unitNumber,
    }));
}
