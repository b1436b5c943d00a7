import type {StoreApi} from 'zustand';

import type {PermissionStatus} from '@/shared/adapters/types';
import type {Coordinates} from '@/shared/lib/coordinates';

export type NavigationApp = 'google_maps' | 'waze' | 'apple_maps';

/** The simulated phone's settings. They persist across reloads. */
export interface DeviceSettings {
  platform: 'android' | 'ios';
  isOffline: boolean;
  isMapAvailable: boolean;
  isCameraAvailable: boolean;
  /** With `denied`, a request shows the system prompt. */
  locationPermission: PermissionStatus;
  cameraPermission: PermissionStatus;
  position: Coordinates;
  installedNavigationApps: NavigationApp[];
  /** The link that another app is showing; null while Doorpath is in front. */
  externalUrl: string | null;
}

/** What the panel and the end-to-end tests can do to the simulated phone. */
export interface PreviewDevice {
  settings: StoreApi<DeviceSettings>;
  /** Android's back button, as far as it closes sheets and dialogs. */
  pressBackButton(): void;
  shareText(text: string): void;
  shareImage(uri: string): void;
  /** Shares a drawn delivery screenshot that contains `lines`. */
  shareScreenshot(lines: string[]): Promise<void>;
  /** Erases the app's keychain entries, storage and files. */
  eraseAppData(): Promise<void>;
}

declare global {
  interface Window {
    previewDevice: PreviewDevice;
  }
}
