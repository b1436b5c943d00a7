import {hasErrorCode} from '@/shared/api/ApiError';

import type {PlannedBuilding} from './planDownload';

export interface DownloadResult {
  savedCount: number;
  /** The buildings that the quota left locked. */
  locked: PlannedBuilding[];
  /** The buildings that failed, or were not tried. */
  failed: PlannedBuilding[];
  /** The last failure that was not the quota's. */
  error: unknown;
}

interface DownloadOptions {
  download: (buildingId: string) => Promise<void>;
  onProgress: (finishedCount: number) => void;
  /** Takes effect between two buildings. */
  signal: AbortSignal;
}

/** Downloads one building at a time, so that unlocks are spent in stop order. */
export async function downloadBuildings(
  buildings: PlannedBuilding[],
  {download, onProgress, signal}: DownloadOptions,
): Promise<DownloadResult> {
  const result: DownloadResult = {
    savedCount: 0,
    locked: [],
    failed: [],
    error: null,
  };

  for (const [index, building] of buildings.entries()) {
    onProgress(index);
    if (building.needsUnlock && result.locked.length > 0) {
      result.locked.push(building);
    } else if (signal.aborted || hasErrorCode(result.error, 'unreachable')) {
      result.failed.push(building);
    } else {
      try {
        await download(building.id);
        result.savedCount += 1;
      } catch (error) {
        if (hasErrorCode(error, 'unlock_limit_reached')) {
          result.locked.push(building);
        } else {
          result.failed.push(building);
          result.error = error;
        }
      }
    }
  }
  return result;
}
