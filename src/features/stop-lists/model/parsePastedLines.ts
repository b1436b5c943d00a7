import {getStopLimitError} from '@/entities/stop-list/model/formatStop';
import {MAX_STOP_TEXT_LENGTH} from '@/entities/stop-list/model/limits';
import {i18n} from '@/shared/i18n/i18n';

const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;

interface PastedLines {
  /** Trimmed, without blank lines. Repeats stay: each is a parcel. */
  lines: string[];
  error: string | null;
}

/** `stopCount` is the number of stops that the list already has. */
export function parsePastedLines(text: string, stopCount: number): PastedLines {
  const allLines = text.split(LINE_BREAK).map(line => line.trim());
  const lines = allLines.filter(Boolean);
  const longIndex = allLines.findIndex(
    ({length}) => length > MAX_STOP_TEXT_LENGTH,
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
