import type {Permission, Permissions} from '@/shared/adapters/types';

import {useDeviceSettings} from '../device/deviceSettings';
import {systemSettingsUrl} from '../phone/ExternalApp';
import {PermissionPrompt} from '../phone/PermissionPrompt';
import {showSystemDialog} from '../phone/systemDialog';

function getStatus(permission: Permission) {
  return useDeviceSettings.getState()[`${permission}Permission`];
}

export const permissions: Permissions = {
  check: async permission => getStatus(permission),

  async request(permission) {
    if (getStatus(permission) === 'denied') {
      const isAllowed = await showSystemDialog<boolean>(close => (
        <PermissionPrompt permission={permission} onClose={close} />
      ));
      useDeviceSettings.setState({
        [`${permission}Permission`]: isAllowed ? 'granted' : 'blocked',
      });
    }
    return getStatus(permission);
  },

  async openSettings() {
    useDeviceSettings.setState({externalUrl: systemSettingsUrl});
  },
};
