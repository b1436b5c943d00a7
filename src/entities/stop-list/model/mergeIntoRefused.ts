import {applyToStops} from './applyMutation';
import type {StopListMutation} from './types';

/** Returns what `mutation` does to stops outside `stopIds`; null is nothing. */
function excludeStops(
  mutation: StopListMutation,
  stopIds: ReadonlySet<string>,
): StopListMutation | null {
  switch (mutation.kind) {
    case 'setNote':
    case 'deleteStop':
      return stopIds.has(mutation.stopId) ? null : mutation;
    case 'setStatus': {
      const otherIds = mutation.stopIds.filter(id => !stopIds.has(id));
      return otherIds.length > 0 ? {...mutation, stopIds: otherIds} : null;
    }
    default:
      return mutation;
  }
}

/**
 * Moves the later statuses, notes, order and deletions of refused stops into
 * the refused addition. Sent alone they would fail: the server lacks the stops.
 */
export function mergeIntoRefused(
  refused: StopListMutation,
  later: StopListMutation[],
): (StopListMutation | null)[] {
  if (refused.kind !== 'addStops') {
    return [refused, ...later];
  }
  const stopIds = new Set(refused.stops.map(({id}) => id));
  const stops = later
    .filter(({kind}) => kind !== 'addStops')
    .reduce(applyToStops, refused.stops);
  const addresses = stops.map(({text}) => text);
  return [
    stops.length > 0 ? {...refused, stops, addresses} : null,
    ...later.map(mutation => excludeStops(mutation, stopIds)),
  ];
}
