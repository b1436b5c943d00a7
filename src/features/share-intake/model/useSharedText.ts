import {skipToken, useQuery} from '@tanstack/react-query';

import {useAdapters} from '@/shared/adapters/AdaptersContext';
import type {Share} from '@/shared/navigation/routes';

import {MAX_SHARED_TEXT_LENGTH} from './pendingShareStore';

export interface SharedText {
  status: 'reading' | 'unreadable' | 'tooLong' | 'ready';
  /** Empty unless `status` is `ready`. */
  text: string;
  retry: () => void;
}

/** Returns the shared text, or the text that the device recognises in the shared image. */
export function useSharedText({id, content}: Share): SharedText {
  const {textRecognition} = useAdapters();
  const recognition = useQuery({
    queryKey: ['recognized-text', id],
    queryFn:
      content.type === 'image'
        ? () => textRecognition.recognizeText(content.uri)
        : skipToken,
    staleTime: 'static',
    gcTime: 0,
    // A retry replaces the address field, so only the user starts one.
    refetchOnReconnect: false,
    refetchOnWindowFocus: false,
  });
  const retry = (): void => {
    recognition.refetch();
  };
  const text = content.type === 'text' ? content.text : recognition.data;

  if (text === undefined) {
    const status = recognition.isError ? 'unreadable' : 'reading';
    return {status, text: '', retry};
  }
  return text.length > MAX_SHARED_TEXT_LENGTH
    ? {status: 'tooLong', text: '', retry}
    : {status: 'ready', text, retry};
}
