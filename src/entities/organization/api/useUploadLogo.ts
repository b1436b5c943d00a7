import {useMutation, type UseMutationResult} from '@tanstack/react-query';

import {useAdapters} from '@/shared/adapters/AdaptersContext';
import {useApi} from '@/shared/api/client';

const MAX_LOGO_SIDE_PIXELS = 512;
const UPLOAD_TIMEOUT_MS = 60_000;

/**
 * Lets the user pick an image and uploads it. It skips the cropper, whose JPEG
 * would lose the transparency. Resolves with the photo id, or null on cancel.
 */
export function useUploadLogo(): UseMutationResult<string | null, Error, void> {
  const api = useApi();
  const {files, images} = useAdapters();
  return useMutation({
    async mutationFn() {
      const image = await images.pickFromGallery({
        maxSide: MAX_LOGO_SIDE_PIXELS,
      });
      if (!image) {
        return null;
      }
      const body = new FormData();
      body.append('purpose', 'logo');
      await files.appendToFormData(body, 'file', image);
      const photo = await api.post('/photos', {
        body,
        timeout: UPLOAD_TIMEOUT_MS,
      });
      return photo.id;
    },
  });
}
