import {CALENDAR_WORDS, NUMBER_LABELS, PERSON_TITLES} from './proseVocabulary';
import {UNIT_WORDS} from './streetVocabulary';
import {
  getAdjacent,
  isClauseEnd,
  isFloorStart,
  isInSet,
  isLineEnd,
  isNameWord,
  isPhoneNumberStart,
  isPostcodeStart,
  isProperNameWord,
  isQuantity,
  isRegionCode,
} from './tokenRules';
import type {StreetMatch, Token} from './types';

const MAX_TAIL_LENGTH = 20;
const MAX_CONTINUATION_LINE_COUNT = 3;
const MAX_LOCALITY_LINE_LENGTH = 7;

/** Street matches by start index. */
type MatchIndex = ReadonlyMap<number, StreetMatch>;

/** Whether the token at `index` can be part of a unit, a postcode or a town. */
function isTailToken(tokens: Token[], index: number): boolean {
  const token = tokens[index];
  if (!token || token.kind === 'other' || PERSON_TITLES.has(token.key)) {
    return false;
  }
  if (token.kind !== 'word') {
    return !isQuantity(tokens, index) && !isPhoneNumberStart(tokens, index);
  }
  const isLabel =
    (NUMBER_LABELS.has(token.key) ||
      (CALENDAR_WORDS.has(token.key) && token.separator !== 'space')) &&
    tokens[index + 1]?.kind !== 'word';
  return (isNameWord(token) && !isLabel) || isRegionCode(token);
}

/** Returns the end of the unit and locality that continue the line at `start`. */
function findTailEnd(
  tokens: Token[],
  start: number,
  matches: MatchIndex,
): number {
  let end = start;
  while (
    end - start < MAX_TAIL_LENGTH &&
    !isClauseEnd(tokens, end) &&
    matches.get(end)?.evidence !== 'streetWord' &&
    isTailToken(tokens, end)
  ) {
    end++;
  }
  return end;
}

export function hasPostcode(
  tokens: Token[],
  start: number,
  end: number,
): boolean {
  return tokens
    .slice(start, end)
    .some((_, offset) => isPostcodeStart(tokens, start + offset));
}

/** Whether a unit such as "Apt 4B" or "#12" starts at `index`. */
export function isUnitStart(tokens: Token[], index: number): boolean {
  const value = getAdjacent(tokens, index + 1);
  return (
    isInSet(tokens[index], UNIT_WORDS) &&
    value !== undefined &&
    value.kind !== 'other' &&
    (value.kind !== 'word' || value.key.length === 1)
  );
}

type LineRole = 'unit' | 'postcode' | 'name';

function classifyLine(
  tokens: Token[],
  start: number,
  end: number,
): LineRole | null {
  const line = tokens.slice(start, end);
  if (line.length > MAX_LOCALITY_LINE_LENGTH) {
    return null;
  }
  const hasFloor = line.some((_, offset) =>
    isFloorStart(tokens, start + offset),
  );
  if (isUnitStart(tokens, start) || (hasFloor && isLineEnd(tokens, end))) {
    return 'unit';
  }
  const firstDigitOffset = line.findIndex(token => token.kind !== 'word');
  if (firstDigitOffset === -1) {
    return isLineEnd(tokens, end) && line.every(isProperNameWord)
      ? 'name'
      : null;
  }
  // A lone number counts only on a line of its own: "(4711)" is not a postcode.
  const isLoneNumber = line.length === 1 && !isLineEnd(tokens, start);
  return !isLoneNumber && isPostcodeStart(tokens, start + firstDigitOffset)
    ? 'postcode'
    : null;
}

/** Extends an address over following lines that hold its unit, or lead to its postcode. */
function findContinuationEnd(
  tokens: Token[],
  lineEnd: number,
  matches: MatchIndex,
): number {
  let addressEnd = lineEnd;
  let start = lineEnd;
  for (let count = 0; count < MAX_CONTINUATION_LINE_COUNT; count++) {
    const startsStreet =
      (matches.get(start)?.evidence ?? 'nameOnly') !== 'nameOnly';
    if (
      !isClauseEnd(tokens, start) ||
      !isTailToken(tokens, start) ||
      startsStreet
    ) {
      break;
    }
    const end = findTailEnd(tokens, start + 1, matches);
    const role = classifyLine(tokens, start, end);
    if (role === 'postcode') {
      return end;
    }
    // British addresses put the flat above the street; others put the unit below it.
    const isNextFlat = tokens[start]?.key === 'flat' && matches.has(end);
    if (role === null || isNextFlat) {
      break;
    }
    if (role === 'unit') {
      addressEnd = end;
    }
    start = end;
  }
  return addressEnd;
}

/** Extends an address over a unit below its postcode, unless a street follows that unit. */
function findFinalUnitEnd(
  tokens: Token[],
  start: number,
  matches: MatchIndex,
): number {
  const end = start + 2;
  const isOwnLine = isLineEnd(tokens, start) && isLineEnd(tokens, end);
  return isOwnLine && isUnitStart(tokens, start) && !matches.has(end)
    ? end
    : start;
}

/** Returns the index after the last token of the address whose street is `match`. */
export function findAddressEnd(
  tokens: Token[],
  match: StreetMatch,
  matches: MatchIndex,
): number {
  const tailEnd = findTailEnd(tokens, match.end, matches);
  const end = hasPostcode(tokens, match.end, tailEnd)
    ? tailEnd
    : findContinuationEnd(tokens, tailEnd, matches);
  return findFinalUnitEnd(tokens, end, matches);
}
