import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useEffect, useRef, useState} from 'react';

import {buildingKeys} from '@/entities/building/api/buildingKeys';
import {useDownloadBuilding} from '@/entities/building/api/buildingQueries';
import {stopListKeys} from '@/entities/stop-list/api/stopListKeys';
import {i18n} from '@/shared/i18n/i18n';
import {useToast} from '@/shared/ui/Toast';

import {downloadBuildings, type DownloadResult} from './downloadBuildings';
import type {PlannedBuilding} from './planDownload';

interface ListDownload {
  /** Null unless a download is running. */
  progress: {finishedCount: number; buildingCount: number} | null;
  result: DownloadResult | undefined;
  start: (buildings: PlannedBuilding[]) => void;
  stop: () => void;
  reset: () => void;
}

/** Keeps running under other screens, and stops when the list's screen closes. */
export function useListDownload(): ListDownload {
  const queryClient = useQueryClient();
  const download = useDownloadBuilding();
  const controller = useRef<AbortController>(null);
  const [finishedCount, setFinishedCount] = useState(0);
  const {showToast} = useToast();
  useEffect(
    () => () => {
      if (controller.current?.signal.aborted === false) {
        controller.current.abort();
        showToast({message: i18n.t('stopLists:download.interrupted')});
      }
    },
    [showToast],
  );

  const mutation = useMutation({
    mutationFn(buildings: PlannedBuilding[]) {
      controller.current = new AbortController();
      const {signal} = controller.current;
      return downloadBuildings(buildings, {
        download,
        signal,
        onProgress: setFinishedCount,
      });
    },
    onSettled() {
      controller.current = null;
      for (const queryKey of [
        stopListKeys.all,
        buildingKeys.lookups,
        buildingKeys.quota,
      ]) {
        queryClient.invalidateQueries({queryKey});
      }
    },
  });

  return {
    progress: mutation.isPending
      ? {finishedCount, buildingCount: mutation.variables.length}
      : null,
    result: mutation.data,
    start(buildings) {
      setFinishedCount(0);
      mutation.mutate(buildings);
    },
    stop: () => controller.current?.abort(),
    reset: mutation.reset,
  };
}
