const INVISIBLE_CHARACTERS =
  /[\u00ad\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufe0f\ufeff]/g;
/** Arrows, dingbats and emoji, which messages put directly beside a word. */
const PICTOGRAPHS = /[\u2190-\u2bff\u{1f000}-\u{1faff}]/gu;
/** A line that wraps after a hyphen: "Anna-Berg-\nStraße". */
const WRAPPED_HYPHEN = /(\p{L}-)\r?\n(?=\p{L})/gu;
/** Two tokens written without a space: "Hauptstr.5", "Erlenweg5", "C/Mayor", "18#63". */
const MISSING_SPACE =
  /(str\.(?=\d)|\p{L}{5}(?=\d{1,3}[a-z]?\b)|\d(?=#)|\b(?:ul|al|av|nr|no)\.(?=[\p{L}\d])|\bc\/(?=\p{L}{2}))/giu;
/** A form field that holds a unit: "Apt: 4", "Apt/Suite: 4". */
const UNIT_FIELD = /\b(apt|apartment|flat|suite|unit)(?:\/[a-z]+){0,2}: ?/gi;
/** A line that lists several items: "1) … 2) …". */
const INLINE_LIST = /^1\) [^(\n]*$/gm;
const ITEM_NUMBER = /(?:^| )\d{1,2}\) /g;

/** Repairs the spacing and line breaks of messages, forms and recognized text. */
export function cleanText(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(PICTOGRAPHS, '|')
    .replace(WRAPPED_HYPHEN, '$1')
    .replace(MISSING_SPACE, '$1 ')
    .replace(UNIT_FIELD, '$1 ')
    .replace(INLINE_LIST, line => line.replace(ITEM_NUMBER, '\n'));
}
