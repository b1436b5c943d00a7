import {useDeviceSettings} from '../device/deviceSettings';
import {findNavigationApp} from '../device/navigationApps';
import {Dialog} from './Dialog';

export const systemSettingsUrl = 'app-settings:';

function PermissionSettings() {
  const settings = useDeviceSettings();

  return (['location', 'camera'] as const).map(permission => (
    <label key={permission}>
      <input
        type="checkbox"
        checked={settings[`${permission}Permission`] === 'granted'}
        onChange={event =>
          useDeviceSettings.setState({
            [`${permission}Permission`]: event.target.checked
              ? 'granted'
              : 'blocked',
          })
        }
      />{' '}
      Allow {permission}
    </label>
  ));
}

/** Stands in for the navigation app, the browser or the system settings. */
export function ExternalApp({url}: {url: string}) {
  const isSettings = url === systemSettingsUrl;
  const appName = findNavigationApp(url)?.name ?? 'Browser';

  return (
    <Dialog title={isSettings ? 'System settings' : appName} variant="screen">
      <div className="system-content">
        {isSettings ? (
          <PermissionSettings />
        ) : (
          <>
            <p>On a phone, {appName} opens this link:</p>
            <code>{url}</code>
          </>
        )}
      </div>
      <footer>
        <button
          className="primary"
          onClick={() => useDeviceSettings.setState({externalUrl: null})}>
          Return to Doorpath
        </button>
      </footer>
    </Dialog>
  );
}
