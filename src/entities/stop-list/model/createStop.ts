import {v4 as createUuid} from 'uuid';

import {MAX_STOP_TEXT_LENGTH} from './limits';
import type {Stop, StopInput} from './types';

export function createStop({text, result, progress}: StopInput): Stop {
  // Only a building's own address can be this long: typed text is validated.
  const stopText = [...text.trim()].slice(0, MAX_STOP_TEXT_LENGTH).join('');
  return {
    id: createUuid(),
    text: stopText,
    formattedAddress: result?.buildingId ? result.formattedAddress : stopText,
    unitNumber: result?.unitNumber ?? null,
    lat: result?.lat ?? null,
    lng: result?.lng ?? null,
    buildingId: result?.buildingId ?? null,
    directionsBuildingId: result?.directionsBuildingId ?? null,
    directionsAddress: result?.directionsAddress ?? null,
    availability: result?.availability ?? 'no_data',
    note: progress?.note ?? null,
    status: progress?.status ?? 'pending',
    skipReason: progress?.skipReason ?? null,
    statusChangedAt: progress?.statusChangedAt ?? null,
  };
}
