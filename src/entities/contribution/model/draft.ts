import type {Marker, Step} from '@/entities/building/model/types';
import type {LocalPhoto} from '@/entities/photo/capture/model/localPhoto';
import type {Coordinates} from '@/shared/lib/coordinates';

export interface AddressFields {
  street: string;
  houseNumber: string;
  postcode: string;
  city: string;
}

export interface MarkerFields {
  type: Marker['type'];
  label: string;
  unitRanges: string;
  accessCode: string;
  accessHours: string;
}

export interface StepFields {
  kind: Step['kind'];
  text: string;
  /** As typed. */
  floor: string;
  doorbellName: string;
  elevator: boolean;
  trolleyOk: boolean;
  markerId: string | null;
  doorMarkerId: string | null;
}

interface DraftItem {
  id: string;
  photoId: string | null;
}

export type DraftMarker = DraftItem & MarkerFields & Coordinates;
export type DraftStep = DraftItem & StepFields;

/** Unsubmitted work, valid or not. Stored: a change of shape needs a migration in draftStorage. */
export interface Draft {
  /** Also the id of the submission, so that submitting twice creates one contribution. */
  id: string;
  /** The address as it was searched or listed. */
  sourceAddress: string;
  type: 'new_building' | 'edit';
  buildingId: string | null;
  /** The building's version when the draft was opened. */
  baseVersion: number | null;
  /** The rejected or failed contribution that this draft corrects. */
  correction: {contributionId: string; reason: string | null} | null;
  address: AddressFields;
  position: Coordinates | null;
  markers: DraftMarker[];
  steps: DraftStep[];
  authorNote: string;
  /** Every photo taken for this draft, including those replaced since. */
  photos: LocalPhoto[];
  /** Photos of a failed submission. The mutation queue owns their files. */
  queuedPhotos: LocalPhoto[];
  /** For an edit, the JSON of the payload before any change. */
  unchangedPayload: string | null;
  /** Null until the first change, which is when the draft is first stored. */
  updatedAt: number | null;
}
