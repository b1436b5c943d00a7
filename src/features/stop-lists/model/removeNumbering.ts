/** "7. ", "7) ", "#7 " or "Stop 7: ". */
const PUNCTUATED_NUMBER =
  /^(?:stop |#)?(\d{1,3})[.):]\s+(?=\S)|^#(\d{1,3})\s+(?=\S)/i;
/** A first spreadsheet column, or "7 - ". It can also be a house number. */
const BARE_NUMBER = /^(\d{1,3})(?: *\t\s*| - )(?=.*\d)/;

/** Returns the leading numbers, or null unless most of `lines` have one. */
function readNumbers(lines: string[], pattern: RegExp): number[] | null {
  const numbers = lines.flatMap(line => {
    const match = pattern.exec(line);
    return match ? [Number(match[1] ?? match[2])] : [];
  });
  return numbers.length > 1 && numbers.length > lines.length / 2
    ? numbers
    : null;
}

function findNumberingPattern(lines: string[]): RegExp | null {
  const isIncreasing = readNumbers(lines, PUNCTUATED_NUMBER)?.every(
    (number, index, numbers) => number > (numbers[index - 1] ?? -1),
  );
  if (isIncreasing) {
    return PUNCTUATED_NUMBER;
  }
  const isCountingFromOne = readNumbers(lines, BARE_NUMBER)?.every(
    (number, index) => number === index + 1,
  );
  return isCountingFromOne ? BARE_NUMBER : null;
}

/**
 * Removes the running numbers of a numbered list. The whole list decides,
 * because one line cannot: "1. Querstraße 4" is an address.
 */
export function removeNumbering(lines: string[]): string[] {
  const pattern = findNumberingPattern(lines);
  return pattern ? lines.map(line => line.replace(pattern, '')) : lines;
}
