import {matchNamedHouse} from './matchNamedHouse';
import {matchNumberFirst} from './matchNumberFirst';
import {matchNumberLast} from './matchNumberLast';
import {ADDRESS_LABELS} from './proseVocabulary';
import {UNIT_WORDS} from './streetVocabulary';
import {
  isClauseEnd,
  isFloorStart,
  isInSet,
  isLabelled,
  isPostcodeStart,
  isShortNumber,
  MAX_NAME_LENGTH,
} from './tokenRules';
import type {Evidence, StreetMatch, Token} from './types';

const HASH_NUMBER = /^#[1-9]\d{0,3}(?:-\d{1,3})?$/;
const EVIDENCE_ORDER: Evidence[] = ['streetWord', 'ambiguousWord', 'nameOnly'];

/** Whether the clause has a short number after `index`: "Delivery 3 Oak Road 14". */
function hasLaterHouseNumber(tokens: Token[], index: number): boolean {
  for (let next = index + 1; next <= index + MAX_NAME_LENGTH; next++) {
    if (isClauseEnd(tokens, next) || isPostcodeStart(tokens, next)) {
      return false;
    }
    if (isShortNumber(tokens[next]) && !isLabelled(tokens, next)) {
      return true;
    }
  }
  return false;
}

/** "Delivery 14 Oak Road", "Unit 4/22 Oak Road": a house number despite its label. */
function matchLabelledNumber(
  tokens: Token[],
  index: number,
): StreetMatch | null {
  const label = tokens[index - 1];
  const canBeHouseNumber =
    isInSet(label, ADDRESS_LABELS) ||
    (isInSet(label, UNIT_WORDS) && tokens[index]?.key.includes('/'));
  if (!canBeHouseNumber || hasLaterHouseNumber(tokens, index)) {
    return null;
  }
  const matches = matchNumberFirst(tokens, index);
  return matches.find(match => match?.evidence === 'streetWord') ?? null;
}

/** Returns the best street around the house number or street type at `index`. */
export function matchStreet(
  tokens: Token[],
  index: number,
): StreetMatch | null {
  const token = tokens[index];
  if (token?.kind === 'word') {
    return matchNamedHouse(tokens, index);
  }
  if (!token || isFloorStart(tokens, index)) {
    return null;
  }
  if (isLabelled(tokens, index)) {
    return matchLabelledNumber(tokens, index);
  }
  if (token.kind !== 'number' && !HASH_NUMBER.test(token.key)) {
    return null;
  }
  const numberFirst = matchNumberFirst(tokens, index);
  const numberLast = matchNumberLast(tokens, index);
  // In "Rose Court, 4 Princes Road" the number belongs to the street after it.
  const matches =
    token.separator === 'space'
      ? [...numberLast, ...numberFirst]
      : [...numberFirst, ...numberLast];
  for (const evidence of EVIDENCE_ORDER) {
    const match = matches.find(other => other?.evidence === evidence);
    if (match) {
      return match;
    }
  }
  return null;
}
