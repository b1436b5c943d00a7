import {v4 as createUuid} from 'uuid';

import type {Adapters, AppConfig, KeyValueStorage} from '../adapters/types';
import {createRequiredContext} from '../lib/createRequiredContext';
import {createServerClock, type ServerClock} from '../lib/serverClock';
import {createPartitions, type Partitions} from './partitions';
import {scopeStorage} from './scopeStorage';

const ENCRYPTION_KEY_NAME = 'storage-encryption-key';

export interface Device {
  config: AppConfig;
  clock: ServerClock;
  /** Values that belong to the phone rather than to a partition. */
  storage: KeyValueStorage;
  partitions: Partitions;
}

export async function openDevice(
  adapters: Adapters,
  config: AppConfig,
): Promise<Device> {
  let encryptionKey = await adapters.secureStorage.get(ENCRYPTION_KEY_NAME);
  if (encryptionKey === null) {
    encryptionKey = createUuid().replaceAll('-', '');
    await adapters.secureStorage.set(ENCRYPTION_KEY_NAME, encryptionKey);
  }
  const rootStorage = adapters.openKeyValueStorage(encryptionKey);
  const storage = scopeStorage(rootStorage, 'device');

  return {
    config,
    storage,
    clock: createServerClock(storage),
    partitions: createPartitions(rootStorage, adapters.files),
  };
}

export const [DeviceContext, useDevice] =
  createRequiredContext<Device>('DeviceContext');
