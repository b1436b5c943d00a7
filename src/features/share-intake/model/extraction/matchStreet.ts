import {matchNumberFirst} from './matchNumberFirst';
import {matchNumberLast} from './matchNumberLast';
import {isLabelled} from './tokenRules';
import type {Evidence, StreetMatch, Token} from './types';

const HASH_NUMBER = /^#[1-9]\d{0,3}(?:-\d{1,3})?$/;
const EVIDENCE_ORDER: Evidence[] = ['streetWord', 'ambiguousWord', 'nameOnly'];

/** Reads the token at `index` as a house number and returns the best street beside it. */
export function matchStreet(
  tokens: Token[],
  index: number,
): StreetMatch | null {
  const token = tokens[index];
  if (!token || token.kind === 'word' || isLabelled(tokens, index)) {
    return null;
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
