declare module 'react-native-share-menu' {
  export interface SharedItem {
    data: string;
    mimeType: string;
  }

  /** `data` is null once the share has been read. */
  interface AndroidShare {
    data: string | null;
    mimeType: string;
  }

  interface IosShare {
    data: SharedItem[] | null;
  }

  export type Share = AndroidShare | IosShare | null;

  const ShareMenu: {
    /** Reads the pending share and clears it. */
    getInitialShare(callback: (share: Share) => void): void;
  };

  export default ShareMenu;
}
