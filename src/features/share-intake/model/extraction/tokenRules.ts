import {
  CALENDAR_WORDS,
  NUMBER_LABELS,
  PROSE_WORDS,
  QUANTITY_UNITS,
} from './proseVocabulary';
import {FLOOR_WORDS, NAME_PARTICLES, UNIT_WORDS} from './streetVocabulary';
import type {Token} from './types';

/** The longest street name, in tokens. */
export const MAX_NAME_LENGTH = 7;

const ORDINAL = /^\d{1,3}(?:st|nd|rd|th|e|er|eme|º|ª|°)$/;
const DOTTED_ORDINAL = /^\d{1,2}\.$/;
const SHORT_NUMBER = /^\d{1,3}\D?$/;
const POSTCODE =
  /^(?:(?:[a-z]{1,2}-)?\d{4,6}|\d{5}-\d{3,4}|\d{2}-\d{3}|\d{4}-\d{3}|\d{4}[a-z]{2})$/;
/** Postcodes of two tokens: British, Canadian, and Swedish, Czech or Greek. */
const SPLIT_POSTCODE =
  /^(?:[a-z]{1,2}\d[a-z\d]? \d[a-z]{2}|[a-z]\d[a-z] \d[a-z]\d|\d{3} \d{2})$/;
const REGION_CODE = /^(?:OR|IN|ME|ON|ID|FL|MI|CT)$/;
const DIGIT_GROUP = /^[\d-]+$/;
const MIN_PHONE_DIGIT_COUNT = 8;
const MAX_PHONE_GROUP_COUNT = 5;

/** Returns the token at `index` when only a space separates it from the previous one. */
export function getAdjacent(tokens: Token[], index: number): Token | undefined {
  const token = tokens[index];
  return token?.separator === 'space' ? token : undefined;
}

/** Returns the token before `index` when only a space separates the two. */
export function getPreceding(
  tokens: Token[],
  index: number,
): Token | undefined {
  return getAdjacent(tokens, index) && tokens[index - 1];
}

export function isLineEnd(tokens: Token[], index: number): boolean {
  return index === tokens.length || tokens[index]?.separator === 'line';
}

export function isClauseEnd(tokens: Token[], index: number): boolean {
  return isLineEnd(tokens, index) || tokens[index]?.separator === 'break';
}

export function isInSet(
  token: Token | undefined,
  words: ReadonlySet<string>,
): boolean {
  return token !== undefined && words.has(token.key);
}

export function isOrdinal(token: Token): boolean {
  return ORDINAL.test(token.key);
}

/** Whether `token` can be part of a street or town name, in any letter case. */
export function isNameWord(
  token: Token | undefined,
): token is Token & {kind: 'word'} {
  return token?.kind === 'word' && !PROSE_WORDS.has(token.key);
}

/** Whether `token` is written as part of a proper name. */
export function isProperNameWord(token: Token | undefined): boolean {
  return (
    isNameWord(token) &&
    (token.isCapitalized ||
      NAME_PARTICLES.has(token.key) ||
      /^[dl]['’]/.test(token.key))
  );
}

/** Whether `token` is a word that can be a name by itself, unlike "de" or "od". */
export function isFullWord(token: Token | undefined): boolean {
  return (
    isNameWord(token) && token.key.length > 2 && !NAME_PARTICLES.has(token.key)
  );
}

/** Whether `token` can be a name when no street word accompanies it. */
export function isPlainNameWord(token: Token | undefined): boolean {
  return (
    isProperNameWord(token) &&
    ![NUMBER_LABELS, QUANTITY_UNITS, CALENDAR_WORDS, UNIT_WORDS].some(words =>
      isInSet(token, words),
    )
  );
}

/** Whether `token` is a state or province code that is also a word: "Portland, OR". */
export function isRegionCode(token: Token | undefined): boolean {
  return token !== undefined && REGION_CODE.test(token.text);
}

export function isQuantity(tokens: Token[], index: number): boolean {
  return isInSet(getAdjacent(tokens, index + 1), QUANTITY_UNITS);
}

export function isDate(tokens: Token[], index: number): boolean {
  return (
    isInSet(getAdjacent(tokens, index + 1), CALENDAR_WORDS) ||
    isInSet(getPreceding(tokens, index), CALENDAR_WORDS)
  );
}

/** Whether a label such as "order" or "flat" names the number at `index`. */
export function isLabelled(tokens: Token[], index: number): boolean {
  const label = getPreceding(tokens, index);
  return (
    !isRegionCode(label) &&
    !isFloorStart(tokens, index - 2) &&
    (isInSet(label, NUMBER_LABELS) || isInSet(label, UNIT_WORDS))
  );
}

/** Whether a floor such as "3rd floor" or "3. OG" starts at `index`. */
export function isFloorStart(tokens: Token[], index: number): boolean {
  const token = tokens[index];
  return (
    token !== undefined &&
    isInSet(getAdjacent(tokens, index + 1), FLOOR_WORDS) &&
    (isOrdinal(token) || DOTTED_ORDINAL.test(token.text))
  );
}

/** Whether `token` is too short for a postcode, as most house numbers are. */
export function isShortNumber(token: Token | undefined): boolean {
  return token !== undefined && SHORT_NUMBER.test(token.key);
}

export function isPostcodeStart(tokens: Token[], index: number): boolean {
  const token = tokens[index];
  if (!token || token.kind === 'word' || isLabelled(tokens, index)) {
    return false;
  }
  const next = getAdjacent(tokens, index + 1);
  return (
    POSTCODE.test(token.key) ||
    (next !== undefined && SPLIT_POSTCODE.test(`${token.key} ${next.key}`))
  );
}

export function isPhoneNumberStart(tokens: Token[], index: number): boolean {
  const groups: string[] = [];
  let token = tokens[index];
  while (
    token &&
    DIGIT_GROUP.test(token.key) &&
    groups.length < MAX_PHONE_GROUP_COUNT
  ) {
    groups.push(token.key);
    token = getAdjacent(tokens, index + groups.length);
  }
  // A postcode directly before a phone number is not its first group.
  const hasLaterTrunkPrefix =
    groups[0]?.length === 5 && groups[1]?.startsWith('0');
  return (
    groups.length > 1 &&
    groups.join('').length >= MIN_PHONE_DIGIT_COUNT &&
    !hasLaterTrunkPrefix
  );
}
