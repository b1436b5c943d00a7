import type {ExternalLinks} from '@/shared/adapters/types';

import {useDeviceSettings} from '../device/deviceSettings';
import {findNavigationApp} from '../device/navigationApps';

async function canOpenUrl(url: string): Promise<boolean> {
  const app = findNavigationApp(url);
  return app
    ? useDeviceSettings.getState().installedNavigationApps.includes(app.id)
    : /^(https?|mailto|tel):/.test(url);
}

export const externalLinks: ExternalLinks = {
  get platform() {
    return useDeviceSettings.getState().platform;
  },
  canOpenUrl,
  async openUrl(url) {
    if (!(await canOpenUrl(url))) {
      throw new Error(`No installed app can open ${url}`);
    }
    useDeviceSettings.setState({externalUrl: url});
  },
};
