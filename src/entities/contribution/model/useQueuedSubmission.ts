import type {QueueEntry} from '@/shared/mutation-queue/model/types';
import {useQueueEntries} from '@/shared/mutation-queue/model/useMutationQueue';

import {contributionMutationType} from './contributionMutationType';
import type {QueuedSubmission} from './types';

export type SubmissionEntry = QueueEntry<QueuedSubmission>;

/** The unsent and refused submissions, oldest first. */
export function useQueuedSubmissions(): SubmissionEntry[] {
  return useQueueEntries(contributionMutationType);
}

export function useQueuedSubmission(
  id: string | null,
): SubmissionEntry | undefined {
  return useQueuedSubmissions().find(entry => entry.id === id);
}
