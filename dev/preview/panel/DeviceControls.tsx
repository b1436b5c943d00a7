import {useStore} from 'zustand';

import {navigationApps} from '../device/navigationApps';
import type {NavigationApp, PreviewDevice} from '../device/types';

const permissionOptions = {
  granted: 'Allowed',
  denied: 'Ask',
  blocked: 'Blocked',
};

const selectSettings = [
  {
    name: 'platform',
    label: 'Platform',
    options: {android: 'Android', ios: 'iOS'},
  },
  {name: 'locationPermission', label: 'Location', options: permissionOptions},
  {name: 'cameraPermission', label: 'Camera', options: permissionOptions},
] as const;

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

function Checkbox({label, isChecked, onChange}: CheckboxProps) {
  return (
    <label className="row">
      {label}
      <input
        type="checkbox"
        checked={isChecked}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

interface DeviceControlsProps {
  device: PreviewDevice;
  restartApp: () => void;
}

export function DeviceControls({device, restartApp}: DeviceControlsProps) {
  const settings = useStore(device.settings);
  const {setState} = device.settings;

  function setAppInstalled(app: NavigationApp, isInstalled: boolean) {
    const otherApps = settings.installedNavigationApps.filter(id => id !== app);
    setState({
      installedNavigationApps: isInstalled ? [...otherApps, app] : otherApps,
    });
  }

  return (
    <>
      <section>
        <h2>Device</h2>
        <Checkbox
          label="Offline"
          isChecked={settings.isOffline}
          onChange={isOffline => setState({isOffline})}
        />
        <Checkbox
          label="Map unavailable"
          isChecked={!settings.isMapAvailable}
          onChange={isChecked => setState({isMapAvailable: !isChecked})}
        />
        {selectSettings.map(({name, label, options}) => (
          <label key={name} className="row">
            {label}
            <select
              value={settings[name]}
              onChange={event => setState({[name]: event.target.value})}>
              {Object.entries(options).map(([value, text]) => (
                <option key={value} value={value}>
                  {text}
                </option>
              ))}
            </select>
          </label>
        ))}
        <footer>
          <button
            title="Closes a sheet or dialog, as does Escape"
            onClick={() => device.pressBackButton()}>
            Back
          </button>
          <button onClick={restartApp}>Restart app</button>
          <button onClick={() => device.eraseAppData().then(restartApp)}>
            Erase app data
          </button>
        </footer>
      </section>
      <section>
        <h2>Installed navigation apps</h2>
        {navigationApps.map(({id, name}) => (
          <Checkbox
            key={id}
            label={name}
            isChecked={settings.installedNavigationApps.includes(id)}
            onChange={isChecked => setAppInstalled(id, isChecked)}
          />
        ))}
        <footer>
          <button
            disabled={settings.externalUrl === null}
            onClick={() => setState({externalUrl: null})}>
            Return to Doorpath
          </button>
        </footer>
      </section>
    </>
  );
}
