import {useQueries, type UseQueryResult} from '@tanstack/react-query';

import type {LocalPhoto} from './localPhoto';
import {useLocalPhotos} from './useLocalPhotos';

const TRANSPARENT_PIXEL_URI =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABAQAAAAA3bvkkAAAAAnRSTlMAAHaTzTgAAAAKSURBVAjXY2AAAAACAAHiIbwzAAAAAElFTkSuQmCC';

type UriEntry = [photoId: string, uri: string | null];

function combineUris(
  results: UseQueryResult<UriEntry>[],
): Record<string, string> {
  return Object.fromEntries(
    results.flatMap(({data}) =>
      data && data[1] !== null ? [[data[0], data[1]]] : [],
    ),
  );
}

/**
 * URIs by photo id, for `LocalPhotoUrisContext`. A URI is a blank image while it
 * loads, so that the server is not asked for the photo, and absent without a file.
 */
export function useLocalPhotoUris(
  photos: LocalPhoto[],
): Record<string, string> {
  const localPhotos = useLocalPhotos();
  return useQueries({
    queries: photos.map(photo => ({
      queryKey: ['local-photo', 'uri', photo.id],
      queryFn: async (): Promise<UriEntry> => [
        photo.id,
        await localPhotos.getUri(photo),
      ],
      placeholderData: (): UriEntry => [photo.id, TRANSPARENT_PIXEL_URI],
    })),
    combine: combineUris,
  });
}
