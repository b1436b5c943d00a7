import {createStore, type StoreApi} from 'zustand';

import type {PhotoFiles} from '@/entities/photo/model/photoFiles';
import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import type {ServerClock} from '@/shared/lib/serverClock';
import type {StorageArea} from '@/shared/storage/partitions';
import {scopeStorage} from '@/shared/storage/scopeStorage';
import {
  createStoredValue,
  type StoredValue,
} from '@/shared/storage/storedValue';

import {getPhotoIds} from './directions';
import type {Building} from './types';

const RETENTION_MS = 30 * 24 * 60 * 60 * 1000;
const FORMAT_VERSION = 1;

/** What offline search and lists need, stored apart so that they parse no directions. */
export interface CacheEntry extends Pick<
  Building,
  'id' | 'formattedAddress' | 'lat' | 'lng' | 'unlockExpiresAt'
> {
  savedAt: number;
  photoIds: string[];
  hasAllPhotos: boolean;
}

export interface BuildingCache {
  entries: StoreApi<Record<string, CacheEntry>>;
  isReadable(entry: Pick<CacheEntry, 'savedAt' | 'unlockExpiresAt'>): boolean;
  read(buildingId: string): Building | undefined;
  /**
   * Stores a building and its photos, or removes it if it has no directions.
   * Resolves with whether all of it is now on the phone.
   */
  save(building: Building): Promise<boolean>;
  /** Removes expired buildings, and every photo that no building or `retainedPhotoId` uses. */
  prune(retainedPhotoId: string | null): Promise<void>;
  clear(retainedPhotoId: string | null): Promise<void>;
  getByteCount(): Promise<number>;
}

interface BuildingCacheOptions {
  cache: StorageArea;
  photoFiles: PhotoFiles;
  clock: ServerClock;
  /** Contributors and admins need no unlock. The role can change at any time. */
  canReadWithoutUnlock: () => boolean;
}

export function createBuildingCache({
  cache,
  photoFiles,
  clock,
  canReadWithoutUnlock,
}: BuildingCacheOptions): BuildingCache {
  const entryStorage = scopeStorage(cache.storage, 'building-entries');
  const buildingStorage = scopeStorage(cache.storage, 'buildings');
  const getStoredEntry = (id: string): StoredValue<CacheEntry> =>
    createStoredValue(entryStorage, id, FORMAT_VERSION);
  const getStoredBuilding = (id: string): StoredValue<Building> =>
    createStoredValue(buildingStorage, id, FORMAT_VERSION);

  const entries = createStore<Record<string, CacheEntry>>(() =>
    Object.fromEntries(
      entryStorage
        .getKeys()
        .flatMap(id => getStoredEntry(id).read() ?? [])
        .map(entry => [entry.id, entry]),
    ),
  );

  const isReadable: BuildingCache['isReadable'] = ({
    savedAt,
    unlockExpiresAt,
  }) => {
    const now = clock.now();
    const isUnlocked =
      unlockExpiresAt !== null && now < Date.parse(unlockExpiresAt);
    return (
      now < savedAt + RETENTION_MS && (isUnlocked || canReadWithoutUnlock())
    );
  };

  function writeEntry(entry: CacheEntry): boolean {
    const isWritten = getStoredEntry(entry.id).tryWrite(entry);
    if (isWritten) {
      entries.setState({[entry.id]: entry});
    }
    return isWritten;
  }

  function removeBuildings(ids: string[]): void {
    const remainingEntries = {...entries.getState()};
    for (const id of ids) {
      entryStorage.remove(id);
      buildingStorage.remove(id);
      delete remainingEntries[id];
    }
    entries.setState(remainingEntries, true);
  }

  async function removeUnusedPhotos(
    isCandidate: (photoId: string) => boolean,
  ): Promise<void> {
    await photoFiles.removeWhere(
      photoId => isCandidate(photoId) && !getUsedPhotoIds().has(photoId),
    );
  }

  let usedPhotoIds: Set<string> | undefined;
  entries.subscribe(() => (usedPhotoIds = undefined));

  function getUsedPhotoIds(): Set<string> {
    usedPhotoIds ??= new Set(
      Object.values(entries.getState()).flatMap(entry => entry.photoIds),
    );
    return usedPhotoIds;
  }

  async function storeBuilding(
    building: Building,
    photoIds: string[],
  ): Promise<boolean> {
    const {id, formattedAddress, lat, lng, unlockExpiresAt} = building;
    const previous = entries.getState()[id];
    const entry: CacheEntry = {
      id,
      formattedAddress,
      lat,
      lng,
      unlockExpiresAt,
      photoIds,
      savedAt: clock.now(),
      hasAllPhotos: photoIds.every(
        photoId =>
          previous?.hasAllPhotos && previous.photoIds.includes(photoId),
      ),
    };
    if (!getStoredBuilding(id).tryWrite(building) || !writeEntry(entry)) {
      return false;
    }
    const loads = await Promise.allSettled(
      photoIds.map(photoId => photoFiles.load(photoId, 'full')),
    );
    const hasAllPhotos = loads.every(load => load.status === 'fulfilled');
    const isSuperseded = entries.getState()[id] !== entry;
    if (isSuperseded || hasAllPhotos === entry.hasAllPhotos) {
      return hasAllPhotos;
    }
    return writeEntry({...entry, hasAllPhotos}) && hasAllPhotos;
  }

  return {
    entries,
    isReadable,
    read(buildingId) {
      const entry = entries.getState()[buildingId];
      return entry && isReadable(entry)
        ? getStoredBuilding(buildingId).read()
        : undefined;
    },
    async save(building) {
      const previous = entries.getState()[building.id];
      const photoIds = building.directions
        ? getPhotoIds(building.directions)
        : [];
      const droppedPhotoIds =
        previous?.photoIds.filter(id => !photoIds.includes(id)) ?? [];
      if (previous && !building.directions) {
        removeBuildings([building.id]);
      }
      const isStored =
        building.directions !== null &&
        (await storeBuilding(building, photoIds));
      if (droppedPhotoIds.length > 0) {
        await removeUnusedPhotos(photoId => droppedPhotoIds.includes(photoId));
      }
      return isStored;
    },
    prune(retainedPhotoId) {
      const isRetained = (id: string): boolean => {
        const entry = entries.getState()[id];
        return entry !== undefined && isReadable(entry);
      };
      removeBuildings(buildingStorage.getKeys().filter(id => !isRetained(id)));
      return removeUnusedPhotos(photoId => photoId !== retainedPhotoId);
    },
    clear(retainedPhotoId) {
      removeBuildings(buildingStorage.getKeys());
      return removeUnusedPhotos(photoId => photoId !== retainedPhotoId);
    },
    async getByteCount() {
      const textLength = buildingStorage
        .getKeys()
        .reduce((sum, id) => sum + (buildingStorage.get(id)?.length ?? 0), 0);
      return textLength + (await photoFiles.getByteCount());
    },
  };
}

export const [BuildingCacheContext, useBuildingCache] =
  createRequiredContext<BuildingCache>('BuildingCacheContext');
