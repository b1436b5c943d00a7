import {skipToken, useQuery, useQueryClient} from '@tanstack/react-query';

import {LocalPhotoMissingError, type LocalPhoto} from './localPhoto';
import {useLocalPhotos} from './useLocalPhotos';

export interface PhotoUpload {
  status: 'uploading' | 'uploaded' | 'failed' | 'missing';
  /** From 0 to 1. */
  progress: number;
  error: unknown;
  retry: () => void;
}

/**
 * Uploads `photo` once, however many components ask. The query client owns the
 * request, so it outlives them, and repeats a failed one on reconnecting.
 */
export function usePhotoUpload(photo: LocalPhoto): PhotoUpload {
  const localPhotos = useLocalPhotos();
  const queryClient = useQueryClient();
  const progressKey = ['local-photo', 'progress', photo.id];
  const {data: progress = 0} = useQuery<number>({
    queryKey: progressKey,
    queryFn: skipToken,
  });

  const {error, isError, isSuccess, refetch} = useQuery({
    queryKey: ['local-photo', 'upload', photo.id],
    async queryFn() {
      // A reconnection of the socket invalidates every query, this one included.
      if (localPhotos.isUploaded(photo)) {
        return true;
      }
      queryClient.setQueryData(progressKey, 0);
      await localPhotos.upload(photo, {
        onProgress: fraction => queryClient.setQueryData(progressKey, fraction),
      });
      return true;
    },
    initialData: () => localPhotos.isUploaded(photo) || undefined,
    staleTime: Infinity,
    retryOnMount: false,
  });

  const failureStatus =
    error instanceof LocalPhotoMissingError ? 'missing' : 'failed';
  const pendingStatus = isError ? failureStatus : 'uploading';
  return {
    status: isSuccess ? 'uploaded' : pendingStatus,
    progress,
    error,
    retry: () => refetch(),
  };
}
