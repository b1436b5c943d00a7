import {useQueryClient} from '@tanstack/react-query';

import {buildingKeys} from '@/entities/building/api/buildingKeys';
import {useLocalPhotos} from '@/entities/photo/capture/model/useLocalPhotos';
import {useApi} from '@/shared/api/client';
import type {MutationHandler} from '@/shared/mutation-queue/model/types';

import {contributionMutationType} from '../model/contributionMutationType';
import {useDraftStorage} from '../model/draftStorage';
import type {QueuedSubmission} from '../model/types';
import {EditSubmissionAction} from '../ui/EditSubmissionAction';
import {contributionKeys} from './contributionKeys';
import {sendSubmission} from './sendSubmission';

export function useContributionMutationHandler(): MutationHandler<QueuedSubmission> {
  const api = useApi();
  const queryClient = useQueryClient();
  const photos = useLocalPhotos();
  const drafts = useDraftStorage();

  async function releaseFiles({
    submission,
    localPhotos,
  }: QueuedSubmission): Promise<void> {
    if (!drafts.adoptQueuedPhotos(submission.id)) {
      await Promise.allSettled(localPhotos.map(photo => photos.remove(photo)));
    }
  }

  return {
    type: contributionMutationType,
    async send(payload, {signal}) {
      const {buildingId} = await sendSubmission(payload, {api, photos, signal});
      await Promise.all([
        releaseFiles(payload),
        queryClient.invalidateQueries({queryKey: contributionKeys.all}),
        queryClient.invalidateQueries({
          queryKey: buildingKeys.detail(buildingId),
        }),
      ]);
    },
    onDiscard: releaseFiles,
    EditAction: EditSubmissionAction,
  };
}
