import type {
  Draft,
  DraftMarker,
  DraftStep,
} from '@/entities/contribution/model/draft';
import type {LocalPhoto} from '@/entities/photo/capture/model/localPhoto';
import type {Coordinates} from '@/shared/lib/coordinates';

import {getDraftDoors} from './draftSelectors';

export type DraftChange = (draft: Draft) => Draft;

/** The kind that usually comes next on the way in. */
const NEXT_KINDS: Record<DraftStep['kind'], DraftStep['kind']> = {
  approach: 'doorbell',
  doorbell: 'door',
  door: 'elevator',
  elevator: 'floor',
  floor: 'corridor',
  corridor: 'handover',
  handover: 'handover',
};

function patchItem<Item extends {id: string}>(
  items: Item[],
  id: string,
  patch: Partial<Item>,
): Item[] {
  return items.map(item => (item.id === id ? {...item, ...patch} : item));
}

export function addMarker(
  id: string,
  type: DraftMarker['type'],
  {lat, lng}: Coordinates,
): DraftChange {
  const marker = {
    id,
    type,
    lat,
    lng,
    label: '',
    photoId: null,
    unitRanges: '',
    accessCode: '',
    accessHours: '',
  };
  return draft => ({...draft, markers: [...draft.markers, marker]});
}

export function updateMarker(
  id: string,
  patch: Partial<DraftMarker>,
): DraftChange {
  return draft => ({...draft, markers: patchItem(draft.markers, id, patch)});
}

/** Also removes a door's own steps, which would otherwise join every other door's path. */
export function removeMarker(id: string): DraftChange {
  return draft => ({
    ...draft,
    markers: draft.markers.filter(marker => marker.id !== id),
    steps: draft.steps
      .filter(step => step.doorMarkerId !== id)
      .map(step => (step.markerId === id ? {...step, markerId: null} : step)),
  });
}

/** The step continues the previous one's path, with its trolley access. */
export function addStep(id: string): DraftChange {
  return draft => {
    const previous = draft.steps.at(-1);
    const door = getDraftDoors(draft).find(
      marker => marker.id === previous?.doorMarkerId,
    );
    const step: DraftStep = {
      id,
      kind: previous ? NEXT_KINDS[previous.kind] : 'approach',
      text: '',
      floor: '',
      doorbellName: '',
      elevator: false,
      trolleyOk: previous?.trolleyOk ?? false,
      photoId: null,
      markerId: null,
      doorMarkerId: door?.id ?? null,
    };
    return {...draft, steps: [...draft.steps, step]};
  };
}

export function updateStep(id: string, patch: Partial<DraftStep>): DraftChange {
  return draft => ({...draft, steps: patchItem(draft.steps, id, patch)});
}

export function removeStep(id: string): DraftChange {
  return draft => ({
    ...draft,
    steps: draft.steps.filter(step => step.id !== id),
  });
}

export function moveStep(id: string, offset: -1 | 1): DraftChange {
  return draft => {
    const steps = [...draft.steps];
    const index = steps.findIndex(step => step.id === id);
    if (index === -1 || !steps[index + offset]) {
      return draft;
    }
    steps.splice(index + offset, 0, ...steps.splice(index, 1));
    return {...draft, steps};
  };
}

/** `itemId` is the id of a marker or a step. */
export function setPhoto(
  itemId: string,
  photo: LocalPhoto | null,
): DraftChange {
  const patch = {photoId: photo?.id ?? null};
  return draft => ({
    ...draft,
    photos: photo ? [...draft.photos, photo] : draft.photos,
    markers: patchItem<DraftMarker>(draft.markers, itemId, patch),
    steps: patchItem<DraftStep>(draft.steps, itemId, patch),
  });
}
