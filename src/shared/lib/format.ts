import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';

import type {Schemas} from '../api/types';
import {i18n} from '../i18n/i18n';

dayjs.extend(relativeTime);

const FEET_PER_METER = 3.28084;
const FEET_PER_MILE = 5280;

type Timestamp = string | number;

/** Rounds to the unit up to 100, and to tens above. */
function roundShortDistance(value: number): number {
  return value < 100 ? Math.round(value) : Math.round(value / 10) * 10;
}

function roundLongDistance(value: number): number {
  return value < 10 ? Math.round(value * 10) / 10 : Math.round(value);
}

export function formatDistance(
  meters: number,
  units: Schemas['User']['units'],
): string {
  if (units === 'imperial') {
    const feet = meters * FEET_PER_METER;
    return roundShortDistance(feet) < 1000
      ? i18n.t('units.feet', {value: roundShortDistance(feet)})
      : i18n.t('units.miles', {value: roundLongDistance(feet / FEET_PER_MILE)});
  }
  return roundShortDistance(meters) < 1000
    ? i18n.t('units.meters', {value: roundShortDistance(meters)})
    : i18n.t('units.kilometers', {value: roundLongDistance(meters / 1000)});
}

export function formatDate(timestamp: Timestamp): string {
  return dayjs(timestamp).format('D MMM YYYY');
}

export function formatTime(timestamp: Timestamp): string {
  return dayjs(timestamp).format('HH:mm');
}

/** "3 days ago". A timestamp after `now` counts as `now`. */
export function formatAge(timestamp: Timestamp, now: number): string {
  return dayjs(Math.min(dayjs(timestamp).valueOf(), now)).from(now);
}
