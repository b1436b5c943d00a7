/** What precedes a token. A `break` is punctuation that no address crosses. */
export type Separator = 'space' | 'comma' | 'break' | 'line';

/** `number` has the shape of a house number; `code` is any other short token with a digit. */
export type TokenKind = 'word' | 'number' | 'code' | 'other';

export interface Token {
  text: string;
  /** Folded text without a final period, for vocabulary lookups. */
  key: string;
  kind: TokenKind;
  separator: Separator;
  /** Also true in a line without capitals, where case carries no information. */
  isCapitalized: boolean;
}

/** How clearly the words beside a house number name a street. */
export type Evidence = 'streetWord' | 'ambiguousWord' | 'nameOnly';

/** A street and its house number, as the token range [start, end). */
export interface StreetMatch {
  start: number;
  end: number;
  evidence: Evidence;
}
