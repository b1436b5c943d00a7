import {findAddressEnd, hasPostcode, isUnitStart} from './findAddressEnd';
import {matchStreet} from './matchStreet';
import {joinTokens, tokenize} from './tokenize';
import {isLineEnd, isProperNameWord} from './tokenRules';
import type {StreetMatch, Token} from './types';

const MAX_BUILDING_NAME_LENGTH = 4;
const MAX_TOWN_LENGTH = 5;

function indexStreetMatches(tokens: Token[]): Map<number, StreetMatch> {
  const matches = new Map<number, StreetMatch>();
  let streetEnd = 0;
  for (let index = 0; index < tokens.length; index++) {
    const match = index < streetEnd ? null : matchStreet(tokens, index);
    if (!match || match.start < streetEnd) {
      continue;
    }
    matches.set(match.start, match);
    if (match.evidence !== 'nameOnly') {
      streetEnd = match.end;
    }
  }
  return matches;
}

/** Without a street word, an address needs a postcode, or the form "Name 18, Town". */
function hasLocality(
  tokens: Token[],
  match: StreetMatch,
  end: number,
): boolean {
  const tail = tokens.slice(match.end, end);
  const startsClause = tokens[match.start]?.separator !== 'space';
  if (hasPostcode(tokens, match.end, end)) {
    return startsClause || tail.some(isProperNameWord);
  }
  const isLowerCase = tokens
    .slice(match.start, end)
    .every(({text}) => text === text.toLowerCase());
  const endsWithNumber = tokens[match.end - 1]?.kind === 'number';
  return (
    startsClause &&
    isLineEnd(tokens, end) &&
    tail.length > 0 &&
    tail.length <= MAX_TOWN_LENGTH &&
    tail.every(isProperNameWord) &&
    (tail.some(token => token.separator === 'comma') ||
      (isLowerCase && endsWithNumber))
  );
}

/** Returns the unit in "Flat 18, Rose House, 44 Mill Lane", given the street's start. */
function findLeadingUnit(
  tokens: Token[],
  start: number,
  minIndex: number,
): Token[] {
  let unitEnd = start;
  while (
    start - unitEnd < MAX_BUILDING_NAME_LENGTH &&
    !isUnitStart(tokens, unitEnd - 2) &&
    isProperNameWord(tokens[unitEnd - 1])
  ) {
    unitEnd--;
  }
  const unitStart = unitEnd - 2;
  return unitStart >= minIndex && isUnitStart(tokens, unitStart)
    ? tokens.slice(unitStart, unitEnd)
    : [];
}

/**
 * Returns every address in `text`, without the prose around it. Each rule reads
 * a bounded window of tokens, so the time is linear in the length of `text`.
 */
export function findAddresses(text: string): string[] {
  const tokens = tokenize(text);
  const matches = indexStreetMatches(tokens);
  const addresses: string[] = [];
  let previousEnd = 0;
  for (const match of matches.values()) {
    if (match.start < previousEnd) {
      continue;
    }
    const end = findAddressEnd(tokens, match, matches);
    if (match.evidence === 'nameOnly' && !hasLocality(tokens, match, end)) {
      continue;
    }
    const unit = findLeadingUnit(tokens, match.start, previousEnd);
    const address = joinTokens(tokens.slice(match.start, end));
    addresses.push(
      unit.length > 0 ? `${joinTokens(unit)}, ${address}` : address,
    );
    previousEnd = end;
  }
  return addresses;
}
