import type {Schemas} from '@/shared/api/types';
import type {AddressReference} from '@/shared/navigation/routes';

/** The position in `stops` is the order, so `order` is not kept. */
export type Stop = Omit<Schemas['Stop'], 'order'>;
export type StopStatus = Stop['status'];
export type StopListSummary = Schemas['StopListSummary'];

/** `stops` is null until the list has been fetched on this device. */
export interface StopList extends StopListSummary {
  stops: Stop[] | null;
}

/** An address to add. Without a matched `result`, the server matches `text`. */
export interface StopInput {
  text: string;
  result?: AddressReference & {directionsAddress?: string | null};
  /** The work already done on a stop that comes from another list. */
  progress?: Pick<Stop, 'note' | 'status' | 'skipReason' | 'statusChangedAt'>;
}

export type StopListChange =
  | {kind: 'createList'}
  | {kind: 'renameList'; name: string}
  | {kind: 'deleteList'}
  | {kind: 'addStops'; stops: Stop[]; beforeStopId: string | null}
  | {kind: 'reorderStops'; stopIds: string[]}
  | {
      kind: 'setStatus';
      stopIds: string[];
      status: StopStatus;
      skipReason: string | null;
    }
  | {kind: 'setNote'; stopId: string; note: string | null}
  | {kind: 'deleteStop'; stopId: string};

/** The payload of a queue entry. Every later release must read this shape. */
export type StopListMutation = StopListChange & {
  listId: string;
  listName: string;
  /** The affected stops, for the list of unsent changes. */
  addresses: string[];
  changedAt: string;
};
