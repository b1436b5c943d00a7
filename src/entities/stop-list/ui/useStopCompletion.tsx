import {useState, type ReactElement} from 'react';

import type {StopReference} from '@/shared/navigation/routes';

import {useStop, type StopInList} from '../model/useStop';
import {useStopListActions} from '../model/useStopListActions';
import {NextStopSheet} from './NextStopSheet';
import {SkipStopSheet} from './SkipStopSheet';

export interface StopCompletion extends StopInList {
  /** Completes the stop, unless it is delivered already, and offers the next. */
  deliver(): void;
  /** Asks for a reason, skips the stop and offers the next. */
  skip(): void;
  reopen(): void;
  offerNextStop(): void;
  /** Render once, anywhere in the screen. */
  sheets: ReactElement;
}

/** Returns null when the screen was not opened from an existing stop. */
export function useStopCompletion(
  reference: StopReference | undefined,
): StopCompletion | null {
  const current = useStop(reference);
  const {deliverStops, reopenStops} = useStopListActions();
  const [openSheet, setOpenSheet] = useState<'skip' | 'next' | null>(null);
  if (!current) {
    return null;
  }
  const {listId, stopId} = current.reference;
  const closeSheet = (): void => setOpenSheet(null);
  const offerNextStop = (): void => setOpenSheet('next');

  return {
    ...current,
    deliver() {
      if (current.stop.status === 'done' || deliverStops(listId, [stopId])) {
        offerNextStop();
      }
    },
    skip: () => setOpenSheet('skip'),
    reopen: () => reopenStops(listId, [stopId]),
    offerNextStop,
    sheets: (
      <>
        <SkipStopSheet
          reference={openSheet === 'skip' ? current.reference : null}
          onClose={closeSheet}
          onSkipped={offerNextStop}
        />
        <NextStopSheet
          reference={current.reference}
          isOpen={openSheet === 'next'}
          onClose={closeSheet}
        />
      </>
    ),
  };
}
