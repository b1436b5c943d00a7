import {
  getContributionKind,
  getSubmissionKind,
} from '@/entities/contribution/model/getContributionKind';
import type {
  Contribution,
  ContributionKind,
  DisplayStatus,
} from '@/entities/contribution/model/types';
import type {SubmissionEntry} from '@/entities/contribution/model/useQueuedSubmission';

/** What the server's contributions and the phone's unsent ones have in common. */
export interface ContributionSummary {
  id: string;
  kind: ContributionKind;
  status: DisplayStatus;
  formattedAddress: string;
  createdAt: string | number;
  authorNote: string | null;
  /** The reviewer's note, or the server's refusal. */
  feedback: {text: string; authorName?: string} | null;
}

export function summarizeContribution(
  contribution: Contribution,
): ContributionSummary {
  const {reviewNote, reviewer} = contribution;
  return {
    ...contribution,
    kind: getContributionKind(contribution),
    feedback: reviewNote
      ? {text: reviewNote, authorName: reviewer?.displayName}
      : null,
  };
}

export function summarizeEntry({
  id,
  payload,
  refusal,
  createdAt,
}: SubmissionEntry): ContributionSummary {
  return {
    id,
    kind: getSubmissionKind(payload.submission),
    status: refusal ? 'failed' : 'queued',
    formattedAddress: payload.formattedAddress,
    createdAt,
    authorNote: payload.submission.authorNote ?? null,
    feedback: refusal && {text: refusal.message},
  };
}

/** Unsent ones first. One that the server already has is listed once. */
export function mergeContributions(
  entries: SubmissionEntry[],
  contributions: Contribution[],
): ContributionSummary[] {
  const sentIds = new Set(contributions.map(({id}) => id));
  const unsentEntries = entries.filter(({id}) => !sentIds.has(id)).reverse();
  return [
    ...unsentEntries.map(summarizeEntry),
    ...contributions.map(summarizeContribution),
  ];
}
