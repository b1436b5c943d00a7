import {splitAddress} from '@/entities/building/model/splitAddress';
import {i18n} from '@/shared/i18n/i18n';

import {MAX_STOP_COUNT} from './limits';
import type {Stop, StopListSummary} from './types';

/** An unmatched stop shows its whole text, which already contains its unit. */
export function formatStopAddress(
  stop: Pick<Stop, 'buildingId' | 'formattedAddress' | 'unitNumber'>,
): {title: string; subtitle: string} {
  const {buildingId, formattedAddress, unitNumber} = stop;
  if (buildingId === null) {
    return {title: formattedAddress, subtitle: ''};
  }
  const {title, locality} = splitAddress(formattedAddress);
  const unit = unitNumber && i18n.t('stopLists:unit', {unitNumber});
  return {title, subtitle: [unit, locality].filter(Boolean).join(' · ')};
}

export function formatProgress({
  stopCount,
  doneCount,
  skippedCount,
}: Pick<StopListSummary, `${'stop' | 'done' | 'skipped'}Count`>): string {
  if (stopCount === 0) {
    return i18n.t('stopLists:lists.noStops');
  }
  const progress = i18n.t('stopLists:progress', {doneCount, stopCount});
  return skippedCount > 0
    ? `${progress} · ${i18n.t('stopLists:skippedCount', {count: skippedCount})}`
    : progress;
}

/** Returns why `addedCount` stops do not fit beside `stopCount`, else null. */
export function getStopLimitError(
  stopCount: number,
  addedCount: number,
): string | null {
  const count = MAX_STOP_COUNT - stopCount;
  if (addedCount <= count) {
    return null;
  }
  return count > 0
    ? i18n.t('stopLists:limit.room', {max: MAX_STOP_COUNT, count})
    : i18n.t('stopLists:limit.full', {max: MAX_STOP_COUNT});
}
