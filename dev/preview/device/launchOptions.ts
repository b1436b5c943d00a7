import type {DeviceSettings} from './types';

/** Applied once, before the app starts. */
export interface LaunchOptions {
  settings?: Partial<DeviceSettings>;
  /** Starts the app signed in. */
  sessionToken?: string;
  /** Starts the app from the share sheet. */
  sharedText?: string;
}

export const launchParameter = 'launch';

export function createLaunchUrl(options: LaunchOptions = {}): string {
  const query = new URLSearchParams({
    'system-bars': '',
    [launchParameter]: JSON.stringify(options),
  });
  return `/phone.html?${query}`;
}
