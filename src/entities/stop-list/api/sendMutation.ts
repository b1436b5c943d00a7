import type {ApiClient} from '@/shared/api/client';

import type {StopListMutation} from '../model/types';

export function sendMutation(
  api: ApiClient,
  mutation: StopListMutation,
  mutationId: string,
  signal: AbortSignal,
): Promise<unknown> {
  const {listId: id, changedAt} = mutation;
  const options = {path: {id}, signal};

  switch (mutation.kind) {
    case 'createList':
      return api.post('/lists', {
        body: {id, name: mutation.listName, createdAt: changedAt},
        signal,
      });
    case 'renameList':
      return api.patch('/lists/{id}', {
        ...options,
        body: {mutationId, changedAt, name: mutation.name},
      });
    case 'deleteList':
      return api.delete('/lists/{id}', options);
    case 'addStops':
      return api.post('/lists/{id}/stops', {
        ...options,
        body: {
          beforeStopId: mutation.beforeStopId,
          stops: mutation.stops.map(stop => ({
            id: stop.id,
            text: stop.text,
            buildingId: stop.buildingId,
            unitNumber: stop.unitNumber,
            note: stop.note,
            status: stop.status,
            skipReason: stop.skipReason,
            statusChangedAt: stop.statusChangedAt,
          })),
        },
      });
    case 'reorderStops':
      return api.put('/lists/{id}/order', {
        ...options,
        body: {mutationId, changedAt, stopIds: mutation.stopIds},
      });
    case 'setStatus': {
      const {stopIds, status, skipReason} = mutation;
      return api.put('/lists/{id}/status', {
        ...options,
        body: {
          mutationId,
          statusChangedAt: changedAt,
          stopIds,
          status,
          skipReason,
        },
      });
    }
    case 'setNote':
      return api.patch('/lists/{id}/stops/{stop_id}', {
        path: {id, stop_id: mutation.stopId},
        body: {mutationId, changedAt, note: mutation.note},
        signal,
      });
    case 'deleteStop':
      return api.delete('/lists/{id}/stops/{stop_id}', {
        path: {id, stop_id: mutation.stopId},
        signal,
      });
  }
}
