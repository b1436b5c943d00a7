import type {FileStorage} from '@/shared/adapters/types';
import {ApiError} from '@/shared/api/ApiError';
import type {ApiClient} from '@/shared/api/client';
import {i18n} from '@/shared/i18n/i18n';
import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import type {StorageArea} from '@/shared/storage/partitions';

export type PhotoSize = 'full' | 'thumbnail';

const PHOTO_FILE_PATTERN = /([^/]+)-(?:full|thumbnail)\.jpg$/;

/** Downloaded photos. A photo id always names the same image, so files never go stale. */
export interface PhotoFiles {
  /** Resolves with a local URI, after a download if the file is missing. */
  load(photoId: string, size: PhotoSize): Promise<string>;
  removeWhere(isUnused: (photoId: string) => boolean): Promise<void>;
  getByteCount(): Promise<number>;
}

export function createPhotoFiles(
  api: ApiClient,
  files: FileStorage,
  cache: StorageArea,
): PhotoFiles {
  const directory = `${cache.directory}/photos`;
  const pendingLoads = new Map<string, Promise<string>>();

  function getPath(photoId: string, size: PhotoSize): string {
    // iOS needs an extension to load a file. Both platforms decode by content.
    return `${directory}/${photoId}-${size}.jpg`;
  }

  async function download(photoId: string, size: PhotoSize): Promise<string> {
    const path = getPath(photoId, size);
    const {status, contentType} = await files
      .download({
        url: `${api.baseUrl}/photos/${photoId}?size=${size}`,
        headers: api.headers,
        path,
      })
      .catch(() => Promise.reject(ApiError.createUnreachable()));

    // A captive portal answers 200 too, with a page in place of the image.
    if (
      cache.isErased() ||
      (status === 200 && !contentType?.startsWith('image/'))
    ) {
      await files.remove(path);
      throw ApiError.createUnreachable();
    }
    const uri = await files.getUri(path);
    if (uri === null) {
      throw new ApiError(
        status,
        'photo_unavailable',
        i18n.t('photo.unavailable'),
      );
    }
    return uri;
  }

  async function findOrDownload(
    photoId: string,
    size: PhotoSize,
  ): Promise<string> {
    return (
      (await files.getUri(getPath(photoId, size))) ??
      (await files.getUri(getPath(photoId, 'full'))) ??
      download(photoId, size)
    );
  }

  return {
    load(photoId, size) {
      const path = getPath(photoId, size);
      // The full photo serves as a thumbnail too.
      const pendingLoad =
        pendingLoads.get(getPath(photoId, 'full')) ?? pendingLoads.get(path);
      if (pendingLoad) {
        return pendingLoad;
      }
      const load = findOrDownload(photoId, size).finally(() =>
        pendingLoads.delete(path),
      );
      pendingLoads.set(path, load);
      return load;
    },
    async removeWhere(isUnused) {
      const unusedFiles = (await files.list(directory)).filter(({path}) => {
        const photoId = PHOTO_FILE_PATTERN.exec(path)?.[1];
        return photoId !== undefined && isUnused(photoId);
      });
      await Promise.all(unusedFiles.map(({path}) => files.remove(path)));
    },
    async getByteCount() {
      const storedFiles = await files.list(directory);
      return storedFiles.reduce((sum, file) => sum + file.byteCount, 0);
    },
  };
}

export const [PhotoFilesContext, usePhotoFiles] =
  createRequiredContext<PhotoFiles>('PhotoFilesContext');
