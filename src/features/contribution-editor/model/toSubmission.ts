import type {Directions, Marker, Step} from '@/entities/building/model/types';
import type {
  AddressFields,
  Draft,
  DraftMarker,
  DraftStep,
} from '@/entities/contribution/model/draft';
import type {DirectionsSubmission} from '@/entities/contribution/model/types';
import type {Coordinates} from '@/shared/lib/coordinates';

function trimToNull(text: string): string | null {
  return text.trim() || null;
}

function toMarker(marker: DraftMarker): Marker {
  const isDoor = marker.type === 'door';
  return {
    ...marker,
    label: marker.label.trim(),
    unitRanges: isDoor ? trimToNull(marker.unitRanges) : null,
    accessCode: isDoor ? trimToNull(marker.accessCode) : null,
    accessHours: isDoor ? trimToNull(marker.accessHours) : null,
  };
}

function toStep(step: DraftStep, index: number): Step {
  const floor = Number.parseInt(step.floor, 10);
  return {
    ...step,
    order: index + 1,
    text: step.text.trim(),
    floor: Number.isNaN(floor) ? null : floor,
    doorbellName: trimToNull(step.doorbellName),
  };
}

function trimAddress(address: AddressFields): AddressFields {
  return {
    street: address.street.trim(),
    houseNumber: address.houseNumber.trim(),
    postcode: address.postcode.trim(),
    city: address.city.trim(),
  };
}

/** The draft's markers and steps as a courier would receive them. */
export function toDirections({markers, steps}: Draft): Directions {
  return {markers: markers.map(toMarker), steps: steps.map(toStep)};
}

export function serializePayload(draft: Draft): string {
  return JSON.stringify([
    trimAddress(draft.address),
    draft.position,
    toDirections(draft),
  ]);
}

export function toSubmission(
  draft: Draft,
  position: Coordinates,
): DirectionsSubmission {
  return {
    id: draft.id,
    type: draft.type,
    buildingId: draft.buildingId,
    baseVersion: draft.baseVersion,
    authorNote: trimToNull(draft.authorNote),
    payload: {
      building: {...trimAddress(draft.address), ...position},
      ...toDirections(draft),
    },
  };
}
