import {cleanText} from './cleanText';
import {foldText} from './foldText';
import {isCompoundStreet, TRAILING_TYPES} from './streetVocabulary';
import type {Separator, Token, TokenKind} from './types';

const MAX_TOKEN_LENGTH = 48;
const MAX_ABBREVIATION_LENGTH = 5;
const LINE_ENDING = /[\n\r\u2028\u2029]/;
/** A run of token characters, or one punctuation mark. "4,2", "8:30" and "6 1/2" stay whole. */
const LEXEME =
  /\d{1,5}(?: 1\/2|[,:]\d\d?(?!\d)[^\s,;]*)|[^\s,;:|•·()[\]<>!?"“”„«»*_]+|\S/g;
const CAPITALIZED_WORD = /(?:^|\s)\p{Lu}/u;
const COMMA = /^[,\-–—]$/;
const PUNCTUATION = /^[^\p{L}\d#$€£+%]+$/u;
const WORD = /^\p{L}[\p{L}\p{M}'’./°-]*$/u;
const HOUSE_NUMBER =
  /^[1-9]\d{0,4}(?:-?(?:\p{L}|bis|ter|hs)| 1\/2)?(?:[-–/]\d{1,4}\p{L}?){0,2}$/u;
const CODE = /^(?:#?[\p{L}\d°-]{1,8}|\d{5}-\d{3,4}|#)$/u;
const TIME = /^(?:\d{1,2}-)?\d{1,2}(?:[ap]m|h\d\d)$/;

function classifyKey(key: string): TokenKind {
  if (key.length > MAX_TOKEN_LENGTH) {
    return 'other';
  }
  if (WORD.test(key)) {
    return 'word';
  }
  if (HOUSE_NUMBER.test(key)) {
    return 'number';
  }
  return CODE.test(key) && !TIME.test(key) ? 'code' : 'other';
}

function isSentenceEnd({text, key}: Token): boolean {
  return (
    text.endsWith('.') &&
    key.length > MAX_ABBREVIATION_LENGTH &&
    !isCompoundStreet(key) &&
    !key.endsWith('pl')
  );
}

function tokenizeLine(line: string): Token[] {
  const hasCapitals = CAPITALIZED_WORD.test(line);
  const tokens: Token[] = [];
  let separator: Separator = 'line';
  for (const text of line.match(LEXEME) ?? []) {
    if (PUNCTUATION.test(text)) {
      if (separator !== 'line' && separator !== 'break') {
        separator = COMMA.test(text) ? 'comma' : 'break';
      }
      continue;
    }
    const key = foldText(text.endsWith('.') ? text.slice(0, -1) : text);
    const initial = text.charAt(0);
    const token: Token = {
      text,
      key,
      kind: classifyKey(key),
      separator,
      isCapitalized: !hasCapitals || initial === initial.toUpperCase(),
    };
    tokens.push(token);
    separator = isSentenceEnd(token) ? 'break' : 'space';
  }
  return tokens;
}

/** Whether a line starts with the type of the previous line's street: "14 Oak\nRoad, Leeds". */
function isWrappedStreetType(tokens: Token[], index: number): boolean {
  const token = tokens[index];
  const nextSeparator = tokens[index + 1]?.separator ?? 'line';
  return (
    token?.separator === 'line' &&
    TRAILING_TYPES.has(token.key) &&
    tokens[index - 1]?.kind === 'word' &&
    (nextSeparator === 'comma' || nextSeparator === 'line')
  );
}

export function tokenize(text: string): Token[] {
  const tokens = cleanText(text).split(LINE_ENDING).flatMap(tokenizeLine);
  return tokens.map((token, index) =>
    isWrappedStreetType(tokens, index) ? {...token, separator: 'space'} : token,
  );
}

/** Rebuilds the text of `tokens` on one line. */
export function joinTokens(tokens: Token[]): string {
  return tokens
    .map(({text, separator}, index) => {
      if (index === 0) {
        return text;
      }
      return separator === 'space' ? ` ${text}` : `, ${text}`;
    })
    .join('')
    .replace(/\.$/, '');
}
