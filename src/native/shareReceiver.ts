import {AppState} from 'react-native';
import ShareMenu, {type Share, type SharedItem} from 'react-native-share-menu';

import type {ShareReceiver, SharedContent} from '@/shared/adapters/types';

function getItem(share: Share): SharedItem | undefined {
  if (share?.data == null) {
    return undefined;
  }
  return 'mimeType' in share
    ? {data: share.data, mimeType: share.mimeType}
    : share.data[0];
}

function toSharedContent({data, mimeType}: SharedItem): SharedContent {
  return mimeType.startsWith('image/')
    ? {type: 'image', uri: data}
    : {type: 'text', text: data};
}

/**
 * Reads the pending share at launch and whenever the app becomes active, which
 * follows every share on both platforms. Reading clears the share, so it is
 * delivered once. The library's event would deliver it again on Android, and
 * does not fire on iOS when the extension fails to open the app.
 */
export const shareReceiver: ShareReceiver = {
  subscribe(listener) {
    function readPendingShare(): void {
      ShareMenu.getInitialShare(share => {
        const item = getItem(share);
        if (item) {
          listener(toSharedContent(item));
        }
      });
    }

    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        readPendingShare();
      }
    });
    readPendingShare();

    return () => subscription.remove();
  },
};
