import {SESSION_TOKEN_KEY} from '@/entities/session/model/sessionStore';

import {deliverShare} from '../adapters/shareReceiver';
import {secureStorage} from '../adapters/storage';
import {useDeviceSettings} from './deviceSettings';
import {type LaunchOptions, launchParameter} from './launchOptions';

/** Applies the URL's options and removes them, so that a reload is a restart. */
export function applyLaunchOptions(): void {
  const url = new URL(location.href);
  const {settings, sessionToken, sharedText}: LaunchOptions = JSON.parse(
    url.searchParams.get(launchParameter) ?? '{}',
  );
  url.searchParams.delete(launchParameter);
  history.replaceState(null, '', url);

  useDeviceSettings.setState({...settings});
  if (sessionToken) {
    secureStorage.set(SESSION_TOKEN_KEY, sessionToken);
  }
  if (sharedText !== undefined) {
    deliverShare({type: 'text', text: sharedText});
  }
}
