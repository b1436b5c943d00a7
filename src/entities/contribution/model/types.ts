import type {LocalPhoto} from '@/entities/photo/capture/model/localPhoto';
import type {Schemas} from '@/shared/api/types';
import type {AddressReference} from '@/shared/navigation/routes';

export type Contribution = Schemas['Contribution'];
export type BuildingData = Schemas['BuildingData'];
export type ContributionScope = Schemas['ContributionScope'];

export type DirectionsSubmission = Schemas['DirectionsSubmission'] & {
  id: string;
};
export type Submission = Schemas['Submission'] & {id: string};

export type RequestSubject = Pick<
  AddressReference,
  'buildingId' | 'formattedAddress'
>;

export type RequestStatusQuery = {buildingId: string} | {addressText: string};

/** The payload of a mutation queue entry, whose id is `submission.id`. */
export interface QueuedSubmission {
  submission: Submission;
  formattedAddress: string;
  /** Their files stay on the phone until the server has the submission. */
  localPhotos: LocalPhoto[];
}

/** A contribution's type, with requests divided by what they ask for. */
export type ContributionKind = Contribution['type'] | 'report';

/** `queued` and `failed` contributions exist only on this phone. */
export type DisplayStatus = Contribution['status'] | 'queued' | 'failed';
