import {getMarkerName} from '@/entities/building/model/getMarkerName';
import type {LocalPhoto} from '@/entities/photo/capture/model/localPhoto';

import type {Draft, DraftMarker, DraftStep} from './types';

export function getDraftDoors({markers}: Draft): DraftMarker[] {
  return markers.filter(marker => marker.type === 'door');
}

/** The marker's name, numbered when other markers share it: "Door 2". */
export function getDistinctName({markers}: Draft, marker: DraftMarker): string {
  const name = getMarkerName(marker);
  const namesakes = markers.filter(other => getMarkerName(other) === name);
  return namesakes.length > 1
    ? `${name} ${namesakes.indexOf(marker) + 1}`
    : name;
}

/** The steps that lead to the door `markerId` and to no other. */
export function getOwnSteps({steps}: Draft, markerId: string): DraftStep[] {
  return steps.filter(step => step.doorMarkerId === markerId);
}

/** True when nothing was typed or photographed, so that dropping `step` loses nothing. */
export function isBlankStep({
  text,
  floor,
  doorbellName,
  photoId,
}: DraftStep): boolean {
  return photoId === null && `${text}${floor}${doorbellName}`.trim() === '';
}

/** The photos on this phone that a marker or a step uses. */
export function getUsedPhotos(draft: Draft): LocalPhoto[] {
  const usedIds = new Set(
    [...draft.markers, ...draft.steps].map(item => item.photoId),
  );
  return [...draft.photos, ...draft.queuedPhotos].filter(({id}) =>
    usedIds.has(id),
  );
}

export function findLocalPhoto(
  draft: Draft,
  photoId: string | null,
): LocalPhoto | undefined {
  return [...draft.photos, ...draft.queuedPhotos].find(
    ({id}) => id === photoId,
  );
}

/** The address until the server formats it, with the number where `sourceAddress` has it. */
export function formatDraftAddress({address, sourceAddress}: Draft): string {
  const {street, houseNumber, postcode, city} = address;
  if (street.trim() === '') {
    return sourceAddress;
  }
  const isNumberFirst = /^\d/.test(sourceAddress) && !/^\d/.test(street);
  const lines = isNumberFirst
    ? [`${houseNumber} ${street}`, `${city} ${postcode}`]
    : [`${street} ${houseNumber}`, `${postcode} ${city}`];
  return lines
    .map(line => line.trim())
    .filter(Boolean)
    .join(', ');
}
