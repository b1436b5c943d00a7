import type {LocalPhoto} from '@/entities/photo/capture/model/localPhoto';
import {useLocalPhotos} from '@/entities/photo/capture/model/useLocalPhotos';
import {useMutationQueue} from '@/shared/mutation-queue/model/useMutationQueue';

import {contributionMutationType} from './contributionMutationType';
import type {Submission} from './types';
import {useQueuedSubmissions} from './useQueuedSubmission';

interface SubmitOptions {
  submission: Submission;
  formattedAddress: string;
  /** The queue deletes their files once the server has the submission. */
  localPhotos?: LocalPhoto[];
  /** The contribution that this one corrects. A refused entry is replaced. */
  replacesId?: string | null;
}

/**
 * Returns a function that stores a submission in the mutation queue. It throws
 * `QueueStorageError` when the phone has no space.
 */
export function useSubmitContribution(): (options: SubmitOptions) => void {
  const queue = useMutationQueue();
  const photos = useLocalPhotos();
  const entries = useQueuedSubmissions();

  return ({submission, formattedAddress, localPhotos = [], replacesId}) => {
    const refusedEntry = entries.find(
      entry => entry.id === replacesId && entry.refusal,
    );
    const id = refusedEntry?.id ?? submission.id;
    queue.enqueue(
      contributionMutationType,
      {
        submission: {...submission, id},
        formattedAddress,
        localPhotos,
      },
      id,
    );

    const droppedPhotos = (refusedEntry?.payload.localPhotos ?? []).filter(
      photo => !localPhotos.some(localPhoto => localPhoto.id === photo.id),
    );
    Promise.allSettled(droppedPhotos.map(photo => photos.remove(photo)));
  };
}
