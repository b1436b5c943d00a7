import {useQueryClient} from '@tanstack/react-query';

import {hasErrorCode} from '@/shared/api/ApiError';
import {useApi} from '@/shared/api/client';
import type {MutationHandler} from '@/shared/mutation-queue/model/types';

import {mergeIntoRefused} from '../model/mergeIntoRefused';
import {stopListMutationType} from '../model/stopListMutationType';
import type {StopListMutation} from '../model/types';
import {useStopListReplica} from '../model/useStopListStore';
import {MoveRefusedStopsButton} from '../ui/MoveRefusedStopsButton';
import {sendMutation} from './sendMutation';
import {stopListKeys} from './stopListKeys';

export function useStopListMutationHandler(): MutationHandler<StopListMutation> {
  const api = useApi();
  const queryClient = useQueryClient();
  const replica = useStopListReplica();

  return {
    type: stopListMutationType,
    EditAction: MoveRefusedStopsButton,
    mergeIntoRefused,
    async send(mutation, {entryId, signal}) {
      try {
        await sendMutation(api, mutation, entryId, signal);
        replica.acknowledge(mutation);
      } catch (error) {
        if (!hasErrorCode(error, 'stop_list_deleted')) {
          throw error;
        }
        replica.acknowledge({...mutation, kind: 'deleteList'});
        // New stops can still go to another list. Other changes have no use.
        if (mutation.kind === 'addStops') {
          throw error;
        }
      }
      // The replica resolves a status exactly as the server does.
      if (
        mutation.kind !== 'setStatus' &&
        replica.getLists().has(mutation.listId)
      ) {
        queryClient.invalidateQueries(
          {queryKey: stopListKeys.detail(mutation.listId)},
          {cancelRefetch: false},
        );
      }
    },
  };
}
