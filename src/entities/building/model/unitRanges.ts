import {getDoors} from './directions';
import type {Directions, Marker} from './types';

interface Unit {
  prefix: string;
  number: number | null;
  suffix: string;
}

/** "B 12a" has the prefix "b", the number 12 and the suffix "a". */
function parseUnit(text: string): Unit {
  // A separator between digits stays, because 2-1 is not 21.
  const compactText = text
    .toLowerCase()
    .replace(/(\d)[\s.-]+(\d)/g, '$1/$2')
    .replace(/[\s#.-]/g, '');
  const [, prefix = '', digits, suffix = ''] =
    /^(\D*)(\d+)?(.*)$/.exec(compactText) ?? [];
  return {prefix, number: digits === undefined ? null : Number(digits), suffix};
}

function isInRange(unit: Unit, range: string): boolean {
  const [firstText = '', lastText = firstText] = range.split(/[-–—]/);
  const first = parseUnit(firstText);
  const last = parseUnit(lastText);

  if (first.number === null && last.number === null) {
    const letters = unit.prefix || unit.suffix;
    return (
      letters.length === first.prefix.length &&
      first.prefix <= letters &&
      letters <= last.prefix
    );
  }
  if (first.number === null || last.number === null) {
    // The hyphen of "B-12" is part of one unit's name.
    return isInRange(unit, firstText + lastText);
  }
  return (
    unit.number !== null &&
    (first.suffix !== '' || !/\d/.test(unit.suffix)) &&
    (first.prefix === '' || first.prefix === unit.prefix) &&
    (first.suffix === '' ||
      (first.suffix <= unit.suffix && unit.suffix <= last.suffix)) &&
    first.number <= unit.number &&
    unit.number <= last.number
  );
}

/** `unitRanges` is a list such as "A", "1-36" or "2, 4". */
export function includesUnit(unitRanges: string, unitNumber: string): boolean {
  const unit = parseUnit(unitNumber);
  return unitRanges
    .split(/[,;]/)
    .some(range => range.trim() !== '' && isInRange(unit, range));
}

/** The only door, or the only one that serves `unitNumber`. Otherwise the courier picks. */
export function findDoor(
  directions: Directions,
  unitNumber: string | null,
): Marker | null {
  const doors = getDoors(directions);
  const candidates =
    doors.length === 1
      ? doors
      : doors.filter(
          door =>
            unitNumber &&
            door.unitRanges &&
            includesUnit(door.unitRanges, unitNumber),
        );
  return candidates.length === 1 ? (candidates[0] ?? null) : null;
}
