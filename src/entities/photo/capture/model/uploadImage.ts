import type {FileStorage, LocalImage} from '@/shared/adapters/types';
import type {ApiClient} from '@/shared/api/client';
import type {Schemas} from '@/shared/api/types';

/** Enough for a 3 MB photo at 200 kbit/s. */
const UPLOAD_TIMEOUT_MS = 120_000;

export interface UploadOptions {
  signal?: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

interface ImageUpload extends Pick<LocalImage, 'uri' | 'mimeType'> {
  /** Repeating an upload with its id stores nothing new. */
  id: string;
  purpose: Schemas['PhotoPurpose'];
}

export async function uploadImage(
  api: ApiClient,
  files: FileStorage,
  {id, purpose, uri, mimeType}: ImageUpload,
  {signal, onProgress}: UploadOptions = {},
): Promise<Schemas['Photo']> {
  const body = new FormData();
  body.append('id', id);
  body.append('purpose', purpose);
  await files.appendToFormData(body, 'file', {uri, mimeType});
  return api.post('/photos', {
    body,
    signal,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: event => onProgress?.(event.progress ?? 0),
  });
}
