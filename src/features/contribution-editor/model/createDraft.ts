import {v4 as createUuid} from 'uuid';

import type {
  Building,
  Directions,
  Marker,
  Step,
} from '@/entities/building/model/types';
import type {
  AddressFields,
  Draft,
  DraftMarker,
  DraftStep,
} from '@/entities/contribution/model/draft';
import {toBuildingData} from '@/entities/contribution/model/toBuildingData';
import type {DirectionsSubmission} from '@/entities/contribution/model/types';
import type {LocalPhoto} from '@/entities/photo/capture/model/localPhoto';
import {getCoordinates} from '@/shared/lib/coordinates';
import type {AddressReference} from '@/shared/navigation/routes';

import {serializePayload} from './toSubmission';

const BLANK_ADDRESS: AddressFields = {
  street: '',
  houseNumber: '',
  postcode: '',
  city: '',
};

function toDraftMarker(marker: Marker): DraftMarker {
  return {
    ...marker,
    unitRanges: marker.unitRanges ?? '',
    accessCode: marker.accessCode ?? '',
    accessHours: marker.accessHours ?? '',
  };
}

function toDraftStep({order: _order, ...step}: Step): DraftStep {
  return {
    ...step,
    floor: step.floor === null ? '' : String(step.floor),
    doorbellName: step.doorbellName ?? '',
  };
}

function toDraftItems({
  markers,
  steps,
}: Directions): Pick<Draft, 'markers' | 'steps'> {
  return {
    markers: markers.map(toDraftMarker),
    steps: [...steps]
      .sort((first, second) => first.order - second.order)
      .map(toDraftStep),
  };
}

function pickAddress({
  street,
  houseNumber,
  postcode,
  city,
}: AddressFields): AddressFields {
  return {street, houseNumber, postcode, city};
}

function createBlankDraft(sourceAddress: string): Draft {
  return {
    id: createUuid(),
    sourceAddress,
    type: 'new_building',
    buildingId: null,
    baseVersion: null,
    correction: null,
    address: BLANK_ADDRESS,
    position: null,
    markers: [],
    steps: [],
    authorNote: '',
    photos: [],
    queuedPhotos: [],
    unchangedPayload: null,
    updatedAt: null,
  };
}

/** For an address whose record does not exist, or cannot be loaded offline. */
export function createAddressDraft(
  reference: AddressReference,
  address = BLANK_ADDRESS,
): Draft {
  return {
    ...createBlankDraft(reference.formattedAddress),
    buildingId: reference.buildingId,
    address: pickAddress(address),
    position: getCoordinates(reference),
  };
}

/** An edit when `building` has directions, otherwise a new building at its record. */
export function createBuildingDraft(building: Building): Draft {
  const draft: Draft = {
    ...createBlankDraft(building.formattedAddress),
    buildingId: building.id,
    baseVersion: building.version,
    address: pickAddress(building),
    position: getCoordinates(building),
  };
  if (building.status !== 'available' || building.directions === null) {
    return draft;
  }
  const edit: Draft = {
    ...draft,
    type: 'edit',
    ...toDraftItems(building.directions),
  };
  return {...edit, unchangedPayload: serializePayload(edit)};
}

interface CorrectionSource {
  submission: DirectionsSubmission;
  formattedAddress: string;
  reason: string | null;
  localPhotos: LocalPhoto[];
}

export function createCorrectionDraft({
  submission,
  formattedAddress,
  reason,
  localPhotos,
}: CorrectionSource): Draft {
  const {building, ...directions} = toBuildingData(submission.payload);
  return {
    ...createBlankDraft(formattedAddress),
    ...toDraftItems(directions),
    type: submission.type,
    buildingId: submission.buildingId ?? null,
    baseVersion: submission.baseVersion ?? null,
    correction: {contributionId: submission.id, reason},
    address: pickAddress(building),
    position: getCoordinates(building),
    authorNote: submission.authorNote ?? '',
    queuedPhotos: localPhotos,
  };
}
