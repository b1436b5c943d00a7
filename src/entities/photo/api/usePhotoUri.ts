import {skipToken, useQuery, type UseQueryResult} from '@tanstack/react-query';

import {usePhotoFiles, type PhotoSize} from '../model/photoFiles';

export const photoQueryKey = ['photo'];

/** The local URI of a server photo. It needs no connection once downloaded. */
export function usePhotoUri(
  photoId: string | null | undefined,
  size: PhotoSize,
): UseQueryResult<string> {
  const photoFiles = usePhotoFiles();
  return useQuery({
    queryKey: [...photoQueryKey, photoId, size],
    queryFn: photoId ? () => photoFiles.load(photoId, size) : skipToken,
    staleTime: Infinity,
  });
}
