import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Wifi from 'lucide-react-native/icons/wifi';

import {useStatusBarStyle} from '../adapters/SystemBars';
import {useDeviceSettings} from '../device/deviceSettings';

export function StatusBar() {
  const style = useStatusBarStyle();
  const isOffline = useDeviceSettings(settings => settings.isOffline);
  const NetworkIcon = isOffline ? Plane : Wifi;

  return (
    <div aria-hidden>
      <div className="status-bar" data-style={style}>
        <NetworkIcon size={16} strokeWidth={2.5} color="currentColor" />
        <BatteryFull size={22} color="currentColor" />
      </div>
      <div className="home-indicator" />
    </div>
  );
}
