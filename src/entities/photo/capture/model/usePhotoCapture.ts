import {useState} from 'react';

import {useAdapters} from '@/shared/adapters/AdaptersContext';
import {usePermission} from '@/shared/lib/usePermission';

import type {LocalPhoto} from './localPhoto';
import {MAX_PHOTO_BYTES, MAX_PHOTO_SIDE_PIXELS} from './photoLimits';
import {useLocalPhotos} from './useLocalPhotos';

type CaptureError = 'unreadable' | 'tooLarge' | 'storageFull';

export interface PhotoCapture {
  cameraStatus: 'closed' | 'open' | 'blocked' | 'denied' | 'unavailable';
  isBusy: boolean;
  error: CaptureError | null;
  openCamera: () => Promise<void>;
  closeCamera: () => void;
  reportCameraUnavailable: () => void;
  /** `capturePhoto` resolves with the URI of the camera's image. */
  takePhoto: (capturePhoto: () => Promise<string | undefined>) => Promise<void>;
  pickPhoto: () => Promise<void>;
  openSettings: () => Promise<void>;
}

/** Takes or picks an image, crops it, and keeps it on the phone. */
export function usePhotoCapture(
  onCapture: (photo: LocalPhoto) => void,
): PhotoCapture {
  const {images} = useAdapters();
  const localPhotos = useLocalPhotos();
  const permission = usePermission('camera');
  const [cameraState, setCameraState] = useState<
    'closed' | 'open' | 'denied' | 'unavailable'
  >('closed');
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<CaptureError | null>(null);

  async function cropAndSave(
    getSourceUri: () => Promise<string | undefined>,
  ): Promise<'saved' | 'cancelled' | CaptureError> {
    const sourceUri = await getSourceUri();
    const image =
      sourceUri &&
      (await images.crop(sourceUri, {maxSide: MAX_PHOTO_SIDE_PIXELS}));
    if (!image) {
      return 'cancelled';
    }
    if (image.byteCount > MAX_PHOTO_BYTES) {
      return 'tooLarge';
    }
    const photo = await localPhotos.save(image.uri).catch(() => null);
    if (photo === null) {
      return 'storageFull';
    }
    onCapture(photo);
    return 'saved';
  }

  async function addPhoto(
    getSourceUri: () => Promise<string | undefined>,
  ): Promise<void> {
    setIsBusy(true);
    setError(null);
    const outcome = await cropAndSave(getSourceUri).catch(
      () => 'unreadable' as const,
    );
    setIsBusy(false);
    // The camera stays open under the cropper: cancelling is a retake, and iOS
    // cannot present the cropper while a modal is closing.
    if (outcome !== 'cancelled') {
      setCameraState('closed');
      setError(outcome === 'saved' ? null : outcome);
    }
  }

  return {
    cameraStatus: permission.status === 'blocked' ? 'blocked' : cameraState,
    isBusy,
    error,
    async openCamera() {
      setError(null);
      const status = await permission.request();
      setCameraState(status === 'granted' ? 'open' : 'denied');
    },
    closeCamera: () => setCameraState('closed'),
    reportCameraUnavailable: () => setCameraState('unavailable'),
    takePhoto: addPhoto,
    pickPhoto: () =>
      addPhoto(async () => (await images.pickFromGallery())?.uri),
    openSettings() {
      setCameraState('closed');
      return permission.openSettings();
    },
  };
}
