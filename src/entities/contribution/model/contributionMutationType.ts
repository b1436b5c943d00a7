import {array, object, string} from 'yup';

import {localPhotoSchema} from '@/entities/photo/capture/model/localPhoto';
import {i18n} from '@/shared/i18n/i18n';
import type {MutationType} from '@/shared/mutation-queue/model/types';

import {getSubmissionKind} from './getContributionKind';
import type {QueuedSubmission} from './types';

// The server validates the content, so an entry that a later release's limits
// would refuse stays readable and can be corrected.
const queuedSubmissionSchema = object({
  submission: object({
    id: string().required(),
    type: string().oneOf(['new_building', 'edit', 'request']).required(),
  }).required(),
  formattedAddress: string().required(),
  localPhotos: array(localPhotoSchema.required()).required(),
});

export const contributionMutationType: MutationType<QueuedSubmission> = {
  name: 'contribution',
  parsePayload: value =>
    queuedSubmissionSchema.validateSync(value, {
      strict: true,
    }) as QueuedSubmission,
  // With a lane for each submission, a stalled upload delays nothing else.
  getLane: ({submission}) => `contribution/${submission.id}`,
  describe: ({submission, formattedAddress}) => ({
    title: i18n.t(`contribution:kinds.${getSubmissionKind(submission)}`),
    detail: [formattedAddress, submission.authorNote]
      .filter(Boolean)
      .join('\n'),
  }),
};
