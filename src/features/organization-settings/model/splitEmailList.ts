/** Zero-width and direction marks, which mail and chat apps add to copied text. */
const INVISIBLE_CHARACTERS = /\p{Cf}/gu;
const COLUMN_SEPARATOR = /[\t|]/;
const ENTRY_SEPARATOR = /[,;\t|]/;
const WORD_SEPARATOR = /[\s<>()[\]"“”„«»:•]+/;
const QUOTED_DISPLAY_NAME = /\B("[^"]*"|'[^']*')\s*(?=<[^<>]*@)/g;
const SURROUNDING_PUNCTUATION = /^['‘*-]+|['’*.!?]+$/g;
const DOMAIN_ENDING = /\.\p{L}{2,}$/u;
const EMAIL_HEADING = /\be-?mails?\b/i;

/** Drops the name of "Name <address>", which may itself contain a dot. */
function removeDisplayName(entry: string): string {
  const isNamedAddress =
    entry.includes('<') && entry.indexOf('@') > entry.indexOf('<');
  return isNamedAddress ? entry.slice(entry.indexOf('<')) : entry;
}

function splitWords(line: string): string[] {
  return line
    .replace(QUOTED_DISPLAY_NAME, '')
    .split(ENTRY_SEPARATOR)
    .flatMap(entry => removeDisplayName(entry).split(WORD_SEPARATOR))
    .map(word => word.replace(SURROUNDING_PUNCTUATION, ''));
}

/**
 * Includes a word that only lacks its "@", so that the typo is reported, except
 * in a table row with an address: there it is a user name or a website.
 */
function findEmailCandidates(line: string): string[] {
  const isRowWithEmail = COLUMN_SEPARATOR.test(line) && line.includes('@');
  return splitWords(line).filter(
    word => word.includes('@') || (!isRowWithEmail && DOMAIN_ENDING.test(word)),
  );
}

function splitLine(line: string, lineIndex: number): string[] {
  const candidates = findEmailCandidates(line);
  const isHeaderRow = lineIndex === 0 && EMAIL_HEADING.test(line);
  const hasText = /[\p{L}\p{N}]/u.test(line);
  return candidates.length === 0 && hasText && !isHeaderRow
    ? [line.trim()]
    : candidates;
}

/**
 * Finds the addresses in text pasted from a mail header, a spreadsheet or a
 * note, each once. A line without any is kept whole, for the server to refuse.
 */
export function splitEmailList(text: string): string[] {
  const emails = text
    .replace(INVISIBLE_CHARACTERS, '')
    .trim()
    .split(/[\r\n]+/)
    .flatMap(splitLine);
  return [
    ...new Map(emails.map(email => [email.toLowerCase(), email])).values(),
  ];
}
