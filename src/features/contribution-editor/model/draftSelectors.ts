import {getMarkerName} from '@/entities/building/model/getMarkerName';
import type {
  Draft,
  DraftMarker,
  DraftStep,
} from '@/entities/contribution/model/draft';
import type {LocalPhoto} from '@/entities/photo/capture/model/localPhoto';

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
