import {i18n} from '@/shared/i18n/i18n';
import type {
  MutationDescription,
  MutationType,
} from '@/shared/mutation-queue/model/types';

import {parseStopListMutation} from './schemas';
import type {StopListMutation} from './types';

function getTypedText(mutation: StopListMutation): string | null {
  switch (mutation.kind) {
    case 'renameList':
      return mutation.name;
    case 'setNote':
      return mutation.note;
    case 'setStatus':
      return mutation.skipReason;
    default:
      return null;
  }
}

function describeMutation(mutation: StopListMutation): MutationDescription {
  const {listName, addresses} = mutation;
  const key = mutation.kind === 'setStatus' ? mutation.status : mutation.kind;
  return {
    title: i18n.t(`stopLists:change.${key}`, {
      listName,
      count: addresses.length,
    }),
    detail: [...addresses, getTypedText(mutation)].filter(Boolean).join('\n'),
  };
}

export const stopListMutationType: MutationType<StopListMutation> = {
  name: 'stop-list',
  parsePayload: parseStopListMutation,
  getLane: ({listId}) => `stop-list/${listId}`,
  describe: describeMutation,
};
