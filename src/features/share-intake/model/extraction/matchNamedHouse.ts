import {TRAILING_TYPES} from './streetVocabulary';
import {isInSet, isProperNameWord} from './tokenRules';
import type {StreetMatch, Token} from './types';

const BRITISH_INWARD_CODE = /^\d[a-z]{2}$/;
const BRITISH_OUTWARD_CODE = /^[a-z]{1,2}\d[a-z\d]?$/;
const MAX_LOCALITY_LENGTH = 6;
const MAX_CLAUSE_LENGTH = 4;

/** Whether only words lie between `start` and a British postcode. */
function leadsToBritishPostcode(tokens: Token[], start: number): boolean {
  const [outwardCode, inwardCode] = tokens
    .slice(start, start + MAX_LOCALITY_LENGTH)
    .filter(token => token.kind !== 'word');
  return (
    BRITISH_OUTWARD_CODE.test(outwardCode?.key ?? '') &&
    BRITISH_INWARD_CODE.test(inwardCode?.key ?? '')
  );
}

/** Returns the start of the clause that ends at `lastIndex`, if it is a proper name. */
function findNameClauseStart(
  tokens: Token[],
  lastIndex: number,
): number | null {
  for (let index = lastIndex; index > lastIndex - MAX_CLAUSE_LENGTH; index--) {
    if (!isProperNameWord(tokens[index])) {
      return null;
    }
    if (tokens[index]?.separator !== 'space') {
      return index;
    }
  }
  return null;
}

/** "Rose Cottage, Church Lane, Ripon HG4 2AB", for the street type at `index`. */
export function matchNamedHouse(
  tokens: Token[],
  index: number,
): StreetMatch | null {
  if (
    !isInSet(tokens[index], TRAILING_TYPES) ||
    !leadsToBritishPostcode(tokens, index + 1)
  ) {
    return null;
  }
  const streetStart = findNameClauseStart(tokens, index);
  if (streetStart === null) {
    return null;
  }
  const start = findNameClauseStart(tokens, streetStart - 1) ?? streetStart;
  return {start, end: index + 1, evidence: 'nameOnly'};
}
