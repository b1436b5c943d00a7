import {
  AMBIGUOUS_LEADING_TYPES,
  AMBIGUOUS_TRAILING_TYPES,
  COMPASS_PREFIXES,
  isCompoundStreet,
  LEADING_TYPES,
  NUMBER_SUFFIXES,
  TRAILING_TYPES,
} from './streetVocabulary';
import {
  getAdjacent,
  isFullWord,
  isInSet,
  isNameWord,
  isOrdinal,
  isPlainNameWord,
  isProperNameWord,
  isQuantity,
  isShortNumber,
  MAX_NAME_LENGTH,
} from './tokenRules';
import type {StreetMatch, Token} from './types';

/** Returns the word after a house number; a comma may follow a number that opens a clause. */
function getAfterNumber(tokens: Token[], index: number): Token | undefined {
  const next = tokens[index + 1];
  const allowsComma = tokens[index]?.separator !== 'space';
  return allowsComma && next?.separator === 'comma'
    ? next
    : getAdjacent(tokens, index + 1);
}

/** False for "Lindenstraße" in "1 Lindenstraße 5", where 1 numbers a list item. */
function isUnnumberedCompound(tokens: Token[], index: number): boolean {
  return (
    isCompoundStreet(tokens[index]?.key ?? '') &&
    !isShortNumber(getAdjacent(tokens, index + 1))
  );
}

/** Whether the numeral at `index` names a street: "5th Ave", "26 St", "8 Mile Rd". */
function isStreetNumeral(tokens: Token[], index: number): boolean {
  const token = tokens[index];
  const next = getAdjacent(tokens, index + 1);
  return token?.kind === 'number'
    ? isInSet(next, TRAILING_TYPES) || next?.text === 'Mile'
    : token !== undefined && isOrdinal(token);
}

/** "12 Main Street", "30 W 26 St", "1 Hämeenkatu". */
function matchNumberNameType(
  tokens: Token[],
  start: number,
): StreetMatch | null {
  // "8 Mile Rd" is a street; "300 ft past Main St" is a distance.
  if (isQuantity(tokens, start) && !tokens[start + 1]?.isCapitalized) {
    return null;
  }
  let match: StreetMatch | null = null;
  let isProperName = !isQuantity(tokens, start);
  for (let length = 1; length <= MAX_NAME_LENGTH; length++) {
    const end = start + length + 1;
    const token =
      length === 1
        ? getAfterNumber(tokens, start)
        : getAdjacent(tokens, end - 1);
    if (!token) {
      break;
    }
    const isTyped =
      length > 1
        ? TRAILING_TYPES.has(token.key)
        : isUnnumberedCompound(tokens, end - 1);
    if (isTyped && (token.isCapitalized || !isQuantity(tokens, start))) {
      return {start, end, evidence: 'streetWord'};
    }
    const isNumberedStreet = isStreetNumeral(tokens, end - 1);
    if (!isNameWord(token) && !isNumberedStreet) {
      break;
    }
    isProperName &&= isNumberedStreet || isProperNameWord(token);
    if (length > 1 && isProperName && AMBIGUOUS_TRAILING_TYPES.has(token.key)) {
      match ??= {start, end, evidence: 'ambiguousWord'};
    }
  }
  return match;
}

/** "25 rue Bergère", "1 bis, avenue Foch", "24 Broadway". */
function matchNumberTypeName(
  tokens: Token[],
  start: number,
): StreetMatch | null {
  const suffix = getAdjacent(tokens, start + 1);
  const hasSuffix =
    isInSet(suffix, NUMBER_SUFFIXES) ||
    (suffix?.key.length === 1 && isInSet(tokens[start + 2], LEADING_TYPES));
  const typeIndex = start + (hasSuffix ? 2 : 1);
  const type = tokens[typeIndex];
  if (type?.separator !== 'space' && type?.separator !== 'comma') {
    return null;
  }
  const name = getAdjacent(tokens, typeIndex + 1);
  if (
    LEADING_TYPES.has(type.key) &&
    (isNameWord(name) || name?.kind === 'number')
  ) {
    return {start, end: typeIndex + 2, evidence: 'streetWord'};
  }
  const isNamed =
    isProperNameWord(name) ||
    type.key === 'broadway' ||
    (name?.kind === 'number' && type.key.length > 2);
  const isType =
    AMBIGUOUS_LEADING_TYPES.has(type.key) ||
    (COMPASS_PREFIXES.has(type.key) && type.text !== type.key);
  return isType && isNamed
    ? {start, end: typeIndex + 1, evidence: 'ambiguousWord'}
    : null;
}

/** "101 California": a street only if a locality follows. */
function matchNumberName(tokens: Token[], start: number): StreetMatch | null {
  const first = getAdjacent(tokens, start + 1);
  const name = [first, getAdjacent(tokens, start + 2)];
  return isPlainNameWord(first) && first?.isCapitalized && name.some(isFullWord)
    ? {start, end: start + 2, evidence: 'nameOnly'}
    : null;
}

/** Returns the readings of the token at `index` as a number before its street. */
export function matchNumberFirst(
  tokens: Token[],
  index: number,
): (StreetMatch | null)[] {
  const token = tokens[index];
  // "1." numbers a list item.
  if (token?.kind !== 'number' || token.text.endsWith('.')) {
    return [];
  }
  return [
    matchNumberNameType(tokens, index),
    matchNumberTypeName(tokens, index),
    matchNumberName(tokens, index),
  ];
}
