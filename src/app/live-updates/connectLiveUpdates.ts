import {
  focusManager,
  onlineManager,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import {io} from 'socket.io-client';

import {buildingKeys} from '@/entities/building/api/buildingKeys';
import {contributionKeys} from '@/entities/contribution/api/contributionKeys';
import {accountQueryKey} from '@/entities/session/api/accountApi';
import {stopListKeys} from '@/entities/stop-list/api/stopListKeys';

import {createThrottledInvalidator} from './createThrottledInvalidator';

const RETRY_AFTER_REFUSAL_MS = 15_000;
const MAX_RECONNECTION_DELAY_MS = 30_000;

/** The empty key matches every query. */
const EVERY_QUERY: QueryKey = [];

const getQueryKeysByEvent: Record<string, (id: string) => QueryKey[]> = {
  // A building also decides its neighbours' and stops' availability.
  building: () => [buildingKeys.all, stopListKeys.all, contributionKeys.all],
  contribution: () => [contributionKeys.all],
  stop_list: id => [stopListKeys.summaries, stopListKeys.detail(id)],
  // The unlock policy and the role decide what most routes return.
  organization: () => [EVERY_QUERY],
  membership: () => [EVERY_QUERY],
};

interface LiveUpdateOptions {
  apiUrl: string;
  token: string;
  organizationId: string;
  queryClient: QueryClient;
  onBuildingChange: (buildingId: string) => void;
}

/**
 * Invalidates queries on the server's events while the app is in the
 * foreground. Returns a function that disconnects for good.
 */
export function connectLiveUpdates({
  apiUrl,
  token,
  organizationId,
  queryClient,
  onBuildingChange,
}: LiveUpdateOptions): () => void {
  // Socket.IO would take a path prefix in the URL for a namespace.
  const [, origin, pathPrefix] = /^(.*?\/\/[^/]*)(.*)$/.exec(apiUrl) ?? [];
  const socket = io(origin, {
    path: `${pathPrefix}/socket.io`,
    transports: ['websocket'],
    auth: {token, organizationId},
    forceNew: true,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
  });
  const invalidator = createThrottledInvalidator(queryClient);
  let mayHaveMissedEvents = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function reconnectNow(): void {
    if (!socket.connected && focusManager.isFocused()) {
      // Disconnecting first ends the library's backoff delay.
      socket.disconnect().connect();
    }
  }

  /** Socket.IO does not retry a refusal. The account says whether it is final. */
  function handleRefusal(): void {
    queryClient.invalidateQueries({queryKey: accountQueryKey});
    clearTimeout(retryTimer);
    retryTimer = setTimeout(reconnectNow, RETRY_AFTER_REFUSAL_MS);
  }

  for (const [event, getQueryKeys] of Object.entries(getQueryKeysByEvent)) {
    socket.on(event, ({id}: {id: string}) =>
      getQueryKeys(id).forEach(invalidator.invalidate),
    );
  }
  socket.on('building', ({id}: {id: string}) => onBuildingChange(id));
  socket.on('connect', () => {
    if (mayHaveMissedEvents) {
      queryClient.invalidateQueries();
    }
  });
  socket.on('connect_error', () => {
    mayHaveMissedEvents = true;
    if (!socket.active) {
      handleRefusal();
    }
  });
  socket.on('disconnect', reason => {
    mayHaveMissedEvents = true;
    if (reason === 'io server disconnect') {
      handleRefusal();
    }
  });

  const unsubscribeFromFocus = focusManager.subscribe(isFocused =>
    isFocused ? reconnectNow() : socket.disconnect(),
  );
  const unsubscribeFromConnectivity = onlineManager.subscribe(isOnline => {
    if (isOnline) {
      reconnectNow();
    }
  });

  return () => {
    unsubscribeFromFocus();
    unsubscribeFromConnectivity();
    clearTimeout(retryTimer);
    invalidator.stop();
    socket.disconnect();
  };
}
