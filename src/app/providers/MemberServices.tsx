import type {ReactElement, ReactNode} from 'react';

import {useContributionMutationHandler} from '@/entities/contribution/api/useContributionMutationHandler';
import {useStopListMutationHandler} from '@/entities/stop-list/api/useStopListMutationHandler';
import {MutationQueueProvider} from '@/shared/mutation-queue/ui/MutationQueueProvider';

import {useLiveUpdates} from '../live-updates/useLiveUpdates';

/** Runs what works in the background for the signed-in member. */
export function MemberServices({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const handlers = [
    useStopListMutationHandler(),
    useContributionMutationHandler(),
  ];
  useLiveUpdates();

  return (
    <MutationQueueProvider handlers={handlers}>
      {children}
    </MutationQueueProvider>
  );
}
