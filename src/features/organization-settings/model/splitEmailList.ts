const ENTRY_SEPARATOR = /[,;\t]/;
const WORD_SEPARATOR = /[\s<>()[\]"“”]+/;
const DOMAIN_ENDING = /\.\p{L}{2,}$/u;

/** Keeps a word that only lacks its "@", so that the typo is reported. */
function isEmailAttempt(word: string): boolean {
  return word.includes('@') || DOMAIN_ENDING.test(word);
}

/** Drops the name of "Name <address>", which may itself contain a dot. */
function removeDisplayName(entry: string): string {
  const isNamedAddress =
    entry.includes('<') && entry.indexOf('@') > entry.indexOf('<');
  return isNamedAddress ? entry.slice(entry.indexOf('<')) : entry;
}

function splitLine(line: string): string[] {
  const attempts = line
    .split(ENTRY_SEPARATOR)
    .flatMap(entry => removeDisplayName(entry).split(WORD_SEPARATOR))
    .map(word => word.replace(/^mailto:|\.$/gi, ''))
    .filter(isEmailAttempt);
  const hasText = /[\p{L}\p{N}]/u.test(line);
  return attempts.length === 0 && hasText ? [line.trim()] : attempts;
}

/**
 * Finds the addresses in text pasted from a mail header, a spreadsheet or a
 * note, each once. A line without any is kept whole, for the server to refuse.
 */
export function splitEmailList(text: string): string[] {
  const emails = text.split(/[\r\n]+/).flatMap(splitLine);
  return [
    ...new Map(emails.map(email => [email.toLowerCase(), email])).values(),
  ];
}
