import type {LocalPhoto} from '@/entities/photo/capture/model/localPhoto';
import {getCoordinates} from '@/shared/lib/coordinates';

import {useContribution} from '../api/contributionQueries';
import type {Contribution, DirectionsSubmission} from './types';
import {useQueuedSubmission, type SubmissionEntry} from './useQueuedSubmission';

interface Resubmission {
  submission: DirectionsSubmission;
  formattedAddress: string;
  localPhotos: LocalPhoto[];
  /** The reviewer's note, or the server's refusal. */
  reason: string | null;
}

interface ResubmissionSource {
  data: Resubmission | undefined;
  isPending: boolean;
  isError: boolean;
  error: Error | null;
  refetch: () => unknown;
}

function readEntry({
  payload,
  refusal,
}: SubmissionEntry): Resubmission | undefined {
  const {submission} = payload;
  return submission.type === 'request'
    ? undefined
    : {...payload, submission, reason: refusal?.message ?? null};
}

function readContribution(
  contribution: Contribution,
): Resubmission | undefined {
  const {id, type, buildingId, baseVersion, authorNote, payload} = contribution;
  const position = payload && getCoordinates(payload.building);
  if (type === 'request' || !payload || !position) {
    return undefined;
  }
  return {
    submission: {
      id,
      type,
      buildingId,
      baseVersion,
      authorNote,
      payload: {...payload, building: {...payload.building, ...position}},
    },
    formattedAddress: contribution.formattedAddress,
    localPhotos: [],
    reason: contribution.reviewNote,
  };
}

/** Loads a refused queue entry, or a rejected contribution, for the editor. */
export function useResubmissionSource(id: string | null): ResubmissionSource {
  const entry = useQueuedSubmission(id);
  const query = useContribution(entry ? null : id);
  const data = entry
    ? readEntry(entry)
    : query.data && readContribution(query.data);
  const isPending = !entry && query.isPending;

  return {
    data,
    isPending,
    isError: !data && !isPending,
    error: query.error,
    refetch: query.refetch,
  };
}
