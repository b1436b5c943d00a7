import {deliverShare} from '../adapters/shareReceiver';
import {secureStorage} from '../adapters/storage';
import {useDeviceSettings} from './deviceSettings';
import {type LaunchOptions, launchParameter} from './launchOptions';

/** Applies the URL's options and removes them, so that a reload is a restart. */
export function applyLaunchOptions(): void {
  const url = new URL(location.href);
  const {settings, session, sharedText}: LaunchOptions = JSON.parse(
    url.searchParams.get(launchParameter) ?? '{}',
  );
  url.searchParams.delete(launchParameter);
  history.replaceState(null, '', url);

  useDeviceSettings.setState({...settings});
  if (session) {
    secureStorage.set('session', session.token);
  }
  if (sharedText !== undefined) {
    deliverShare({type: 'text', text: sharedText});
  }
}
