import {CALENDAR_WORDS, PERSON_TITLES} from './proseVocabulary';
import {
  AMBIGUOUS_LEADING_TYPES,
  AMBIGUOUS_TRAILING_TYPES,
  isAmbiguousCompoundStreet,
  isCompoundStreet,
  LEADING_PREPOSITIONS,
  LEADING_TYPES,
  NUMBER_MARKERS,
  TRAILING_TYPES,
} from './streetVocabulary';
import {
  getAdjacent,
  getPreceding,
  isDate,
  isFullWord,
  isInSet,
  isNameWord,
  isPlainNameWord,
  isProperNameWord,
  isQuantity,
  MAX_NAME_LENGTH,
} from './tokenRules';
import type {StreetMatch, Token} from './types';

const MAX_UNTYPED_NAME_LENGTH = 4;
/** Tells Dutch streets of one name apart: "2e Elzenstraat". */
const DUTCH_ORDINAL = /^[1-4]e$/;

/** Returns the index of the street's last word, for the house number at `numberIndex`. */
function findNameEnd(tokens: Token[], numberIndex: number): number | null {
  const marker = getPreceding(tokens, numberIndex);
  const index =
    isInSet(marker, NUMBER_MARKERS) || marker?.key === '#'
      ? numberIndex - 1
      : numberIndex;
  const separator = tokens[index]?.separator;
  return separator === 'space' || separator === 'comma' ? index - 1 : null;
}

/** Returns the index at which the proper name ending at `lastIndex` starts. */
function findNameStart(tokens: Token[], lastIndex: number): number {
  let start = lastIndex;
  while (
    lastIndex - start < MAX_UNTYPED_NAME_LENGTH - 1 &&
    isProperNameWord(getPreceding(tokens, start))
  ) {
    start--;
  }
  const preposition = getPreceding(tokens, start);
  if (
    isInSet(preposition, LEADING_PREPOSITIONS) &&
    /^de[rmn]$/.test(tokens[start]?.key ?? '')
  ) {
    return preposition?.isCapitalized ? start - 1 : start + 1;
  }
  while (start < lastIndex && !tokens[start]?.isCapitalized) {
    start++;
  }
  return start;
}

/** Corrects `nameStart` for a compound street, which is complete as one word. */
function findCompoundStart(
  tokens: Token[],
  nameStart: number,
  lastIndex: number,
): number {
  if (isInSet(tokens[nameStart], PERSON_TITLES)) {
    return lastIndex;
  }
  const previousKey = getPreceding(tokens, nameStart)?.key ?? '';
  return DUTCH_ORDINAL.test(previousKey) ? nameStart - 1 : nameStart;
}

/** "Calle Mayor 5", "Paseo de la Castellana, 185", "aleja 29 listopada 11". */
function matchTypeNameNumber(
  tokens: Token[],
  lastIndex: number,
  end: number,
): StreetMatch | null {
  let isProperName = true;
  for (let index = lastIndex; index > lastIndex - MAX_NAME_LENGTH; index--) {
    const token = getAdjacent(tokens, index);
    const type = tokens[index - 1];
    if (!token || !type || !(isNameWord(token) || token.kind === 'number')) {
      return null;
    }
    isProperName &&= token.kind === 'number' || isProperNameWord(token);
    if (LEADING_TYPES.has(type.key)) {
      return {start: index - 1, end, evidence: 'streetWord'};
    }
    if (
      AMBIGUOUS_LEADING_TYPES.has(type.key) &&
      isProperName &&
      token.kind === 'word'
    ) {
      const isWrittenAsType =
        type.isCapitalized ||
        type.separator !== 'space' ||
        type.text.endsWith('.');
      return isWrittenAsType
        ? {start: index - 1, end, evidence: 'ambiguousWord'}
        : null;
    }
  }
  return null;
}

/** "Hauptstraße 5", "Berliner Straße 12", "Am Markt 3". */
function matchNameTypeNumber(
  tokens: Token[],
  lastIndex: number,
  end: number,
): StreetMatch | null {
  const last = tokens[lastIndex];
  if (last?.kind !== 'word') {
    return null;
  }
  const hasName = isNameWord(getPreceding(tokens, lastIndex));
  const start = findNameStart(tokens, lastIndex);
  if (isCompoundStreet(last.key)) {
    return {
      start: findCompoundStart(tokens, start, lastIndex),
      end,
      evidence: 'streetWord',
    };
  }
  if (hasName && TRAILING_TYPES.has(last.key)) {
    return {start: Math.min(start, lastIndex - 1), end, evidence: 'streetWord'};
  }
  const isAmbiguous =
    isAmbiguousCompoundStreet(last.key) ||
    LEADING_TYPES.has(last.key) ||
    (start < lastIndex &&
      (AMBIGUOUS_TRAILING_TYPES.has(last.key) ||
        isInSet(tokens[start], LEADING_PREPOSITIONS)));
  return isAmbiguous &&
    last.isCapitalized &&
    !CALENDAR_WORDS.has(last.key) &&
    tokens[end - 1]?.separator === 'space'
    ? {start, end, evidence: 'ambiguousWord'}
    : null;
}

/** "Rokin 18": a street only if a locality follows. */
function matchNameNumber(
  tokens: Token[],
  lastIndex: number,
  end: number,
): StreetMatch | null {
  const start = findNameStart(tokens, lastIndex);
  const name = tokens.slice(start, lastIndex + 1);
  const isZipCode = /^\d{5}/.test(tokens[end - 1]?.key ?? '');
  return !isZipCode && name.every(isPlainNameWord) && name.some(isFullWord)
    ? {start, end, evidence: 'nameOnly'}
    : null;
}

/** Returns the readings of the token at `index` as a number after its street. */
export function matchNumberLast(
  tokens: Token[],
  index: number,
): (StreetMatch | null)[] {
  const lastIndex = findNameEnd(tokens, index);
  const isDayOfMonth = isInSet(getAdjacent(tokens, index + 1), CALENDAR_WORDS);
  if (lastIndex === null || isQuantity(tokens, index) || isDayOfMonth) {
    return [];
  }
  return [
    matchTypeNameNumber(tokens, lastIndex, index + 1),
    matchNameTypeNumber(tokens, lastIndex, index + 1),
    isDate(tokens, index)
      ? null
      : matchNameNumber(tokens, lastIndex, index + 1),
  ];
}
