import {useMemo} from 'react';
import {v4 as createUuid} from 'uuid';

import {useAdapters} from '@/shared/adapters/AdaptersContext';
import {useApi} from '@/shared/api/client';
import {usePartition} from '@/shared/storage/partitions';
import {scopeStorage} from '@/shared/storage/scopeStorage';
import {
  createStoredValue,
  type StoredValue,
} from '@/shared/storage/storedValue';

import {LocalPhotoMissingError, type LocalPhoto} from './localPhoto';
import {runUpload} from './runUpload';
import {uploadImage, type UploadOptions} from './uploadImage';

const STORAGE_VERSION = 1;

/** The photos of drafts and queued submissions. They survive restarts and sign-out. */
export interface LocalPhotos {
  /** Copies the JPEG at `sourceUri`, which the system may delete at any time. */
  save(sourceUri: string): Promise<LocalPhoto>;
  /** Resolves with null when the file does not exist. */
  getUri(photo: LocalPhoto): Promise<string | null>;
  /** Always sends the file. Rejects with `LocalPhotoMissingError` without it. */
  upload(photo: LocalPhoto, options?: UploadOptions): Promise<void>;
  /** Whether an upload has succeeded. The server may have removed it since. */
  isUploaded(photo: LocalPhoto): boolean;
  remove(photo: LocalPhoto): Promise<void>;
}

export function useLocalPhotos(): LocalPhotos {
  const api = useApi();
  const {files} = useAdapters();
  const {work} = usePartition();

  return useMemo(() => {
    const getPath = (photo: LocalPhoto): string =>
      `${work.directory}/photos/${photo.fileName}`;
    const getUploadRecord = (photo: LocalPhoto): StoredValue<true> =>
      createStoredValue(
        scopeStorage(work.storage, 'uploaded-photos'),
        photo.id,
        STORAGE_VERSION,
      );

    return {
      async save(sourceUri) {
        const id = createUuid();
        const photo = {id, fileName: `${id}.jpg`};
        await files.copy(sourceUri, getPath(photo));
        if (work.isErased()) {
          await files.remove(getPath(photo));
        }
        return photo;
      },
      getUri: photo => files.getUri(getPath(photo)),
      upload: (photo, options) =>
        runUpload(api, async () => {
          const uri = await files.getUri(getPath(photo));
          if (uri === null) {
            throw new LocalPhotoMissingError(photo);
          }
          await uploadImage(
            api,
            files,
            {id: photo.id, purpose: 'photo', uri, mimeType: 'image/jpeg'},
            options,
          );
          getUploadRecord(photo).tryWrite(true);
        }),
      isUploaded: photo => getUploadRecord(photo).read() === true,
      async remove(photo) {
        getUploadRecord(photo).remove();
        await files.remove(getPath(photo));
      },
    };
  }, [api, files, work]);
}
