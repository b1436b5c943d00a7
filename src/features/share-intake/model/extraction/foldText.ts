const NON_ASCII = /[^ -~]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Lowercases `text` and removes diacritics, which text recognition often drops. */
export function foldText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  if (!NON_ASCII.test(lowerCaseText)) {
    return lowerCaseText;
  }
  return lowerCaseText
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(/ß/g, 'ss')
    .replace(/ø/g, 'o')
    .replace(/æ/g, 'ae')
    .replace(/ł/g, 'l')
    .replace(/ı/g, 'i');
}

/** Builds a set of folded words from whitespace-separated lists. */
export function createWordSet(...wordLists: string[]): ReadonlySet<string> {
  return new Set(wordLists.join(' ').trim().split(/\s+/).map(foldText));
}
