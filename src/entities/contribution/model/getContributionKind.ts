import type {Contribution, ContributionKind, Submission} from './types';

export function getContributionKind({
  type,
  baseVersion,
}: Pick<Contribution, 'type' | 'baseVersion'>): ContributionKind {
  return type === 'request' && baseVersion > 0 ? 'report' : type;
}

/** Of the requests that this app sends, only a problem report has a note. */
export function getSubmissionKind({
  type,
  authorNote,
}: Submission): ContributionKind {
  return type === 'request' && authorNote ? 'report' : type;
}
