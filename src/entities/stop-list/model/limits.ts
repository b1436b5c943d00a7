import {limits} from '@/shared/api/generated/limits';

export const MAX_STOP_COUNT = limits.NewStops.stops.maxItems;
export const MAX_NAME_LENGTH = limits.NewStopList.name.maxLength;
export const MAX_STOP_TEXT_LENGTH = limits.NewStop.text.maxLength;
export const MAX_NOTE_LENGTH = limits.NewStop.note.maxLength;
export const MAX_SKIP_REASON_LENGTH = limits.NewStop.skipReason.maxLength;
