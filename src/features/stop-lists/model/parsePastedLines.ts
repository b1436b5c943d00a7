import {getStopLimitError} from '@/entities/stop-list/model/formatStop';
import {MAX_STOP_TEXT_LENGTH} from '@/entities/stop-list/model/limits';
import {i18n} from '@/shared/i18n/i18n';

import {removeNumbering} from './removeNumbering';

const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
const CELL_SEPARATOR = / *\t[\t ]*/g;

interface PastedLines {
  /** Without blank lines and numbering. Repeats stay: each is a parcel. */
  lines: string[];
  error: string | null;
}

/** The server tells a name from a street by the comma between them. */
function joinCells(line: string): string {
  return line.replace(CELL_SEPARATOR, ', ');
}

/** `stopCount` is the number of stops that the list already has. */
export function parsePastedLines(text: string, stopCount: number): PastedLines {
  const allLines = text.split(LINE_BREAK).map(line => line.trim());
  const lines = removeNumbering(allLines.filter(Boolean)).map(joinCells);
  const longIndex = allLines.findIndex(
    line => joinCells(line).length > MAX_STOP_TEXT_LENGTH,
  );
  const error =
    longIndex === -1
      ? getStopLimitError(stopCount, lines.length)
      : i18n.t('stopLists:add.lineTooLong', {
          number: longIndex + 1,
          max: MAX_STOP_TEXT_LENGTH,
        });
  return {lines, error: lines.length > 0 ? error : null};
}
