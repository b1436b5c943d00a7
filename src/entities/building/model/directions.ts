import type {Directions, Marker, Step} from './types';

export function getDoors({markers}: Directions): Marker[] {
  return markers.filter(marker => marker.type === 'door');
}

export function getPhotoIds({markers, steps}: Directions): string[] {
  return [
    ...new Set([...steps, ...markers].flatMap(item => item.photoId ?? [])),
  ];
}

/** The steps and markers on the way through one door. */
export function getDoorPath(
  directions: Directions,
  doorId: string | null,
): Directions {
  const steps = directions.steps
    .filter(step => !step.doorMarkerId || step.doorMarkerId === doorId)
    .sort((first, second) => first.order - second.order);
  const isUsedBy = (marker: Marker, someSteps: Step[]): boolean =>
    someSteps.some(step => step.markerId === marker.id);
  const isOnPath = (marker: Marker): boolean =>
    marker.id === doorId ||
    isUsedBy(marker, steps) ||
    (marker.type !== 'door' && !isUsedBy(marker, directions.steps));

  return {steps, markers: directions.markers.filter(isOnPath)};
}

const ENTRANCE_KINDS: Step['kind'][] = ['door', 'doorbell'];
const INDOOR_KINDS: Step['kind'][] = ['elevator', 'floor', 'corridor'];

/** True at the street door. A door after an indoor step is the recipient's own. */
export function isEntranceStep(steps: Step[], step: Step): boolean {
  return (
    ENTRANCE_KINDS.includes(step.kind) &&
    !steps.some(
      other => other.order < step.order && INDOOR_KINDS.includes(other.kind),
    )
  );
}
