import type {FileStorage, KeyValueStorage} from '../adapters/types';
import {createRequiredContext} from '../lib/createRequiredContext';
import {scopeStorage} from './scopeStorage';

export interface StorageArea {
  /** Ignores writes once the area is erased, so a late response leaves nothing. */
  storage: KeyValueStorage;
  /** Directory of the area's files, for the files adapter. */
  directory: string;
  isErased(): boolean;
}

/** The device data of one user in one organization. */
export interface Partition {
  /** Copies of server data. Erased on sign-out. */
  cache: StorageArea;
  /** Unsent mutations, drafts and their photos. Survives sign-out. */
  work: StorageArea;
}

export type AreaName = keyof Partition;

export interface Partitions {
  open(userId: string, organizationId: string): Partition;
  getOrganizationIds(userId: string): string[];
  erase(
    userId: string,
    organizationId: string,
    areaNames: AreaName[],
  ): Promise<void>;
}

export function createPartitions(
  storage: KeyValueStorage,
  files: FileStorage,
): Partitions {
  const openAreas = new Map<string, StorageArea>();

  function openArea(directory: string): StorageArea {
    const scopedStorage = scopeStorage(storage, directory);
    const area: StorageArea = openAreas.get(directory) ?? {
      directory,
      isErased: () => openAreas.get(directory) !== area,
      storage: {
        ...scopedStorage,
        set(key, value) {
          if (!area.isErased()) {
            scopedStorage.set(key, value);
          }
        },
      },
    };
    openAreas.set(directory, area);
    return area;
  }

  async function eraseArea(directory: string): Promise<void> {
    openAreas.delete(directory);
    const scopedStorage = scopeStorage(storage, directory);
    scopedStorage.getKeys().forEach(key => scopedStorage.remove(key));
    await files.remove(directory);
  }

  return {
    open: (userId, organizationId) => ({
      cache: openArea(`users/${userId}/${organizationId}/cache`),
      work: openArea(`users/${userId}/${organizationId}/work`),
    }),
    getOrganizationIds(userId) {
      const keys = scopeStorage(storage, `users/${userId}`).getKeys();
      return [...new Set(keys.map(key => key.slice(0, key.indexOf('/'))))];
    },
    async erase(userId, organizationId, areaNames) {
      await Promise.all(
        areaNames.map(name =>
          eraseArea(`users/${userId}/${organizationId}/${name}`),
        ),
      );
    },
  };
}

export const [PartitionContext, usePartition] =
  createRequiredContext<Partition>('PartitionContext');
