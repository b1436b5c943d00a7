import {
  LocalPhotoMissingError,
  type LocalPhoto,
} from '@/entities/photo/capture/model/localPhoto';
import type {LocalPhotos} from '@/entities/photo/capture/model/useLocalPhotos';
import {hasErrorCode} from '@/shared/api/ApiError';
import type {ApiClient} from '@/shared/api/client';

import type {Contribution, QueuedSubmission} from '../model/types';

interface Transport {
  api: ApiClient;
  photos: LocalPhotos;
  signal: AbortSignal;
}

async function uploadPhoto(
  photo: LocalPhoto,
  {photos, signal}: Transport,
): Promise<void> {
  try {
    await photos.upload(photo, {signal});
  } catch (error) {
    // The server may have this photo. If not, it refuses the submission.
    if (!(error instanceof LocalPhotoMissingError)) {
      throw error;
    }
  }
}

/** Uploads the remaining photos, then posts the submission. Safe to repeat. */
export async function sendSubmission(
  {submission, localPhotos}: QueuedSubmission,
  transport: Transport,
): Promise<Contribution> {
  const {api, photos, signal} = transport;
  const postSubmission = (): Promise<Contribution> =>
    api.post('/contributions', {body: submission, signal});

  for (const photo of localPhotos) {
    // The editor's own uploads can finish during this loop.
    if (!photos.isUploaded(photo)) {
      await uploadPhoto(photo, transport);
    }
  }
  try {
    return await postSubmission();
  } catch (error) {
    if (!hasErrorCode(error, 'photo_missing')) {
      throw error;
    }
  }
  // The server deletes photos that stay unreferenced for a week.
  for (const photo of localPhotos) {
    await uploadPhoto(photo, transport);
  }
  return postSubmission();
}
