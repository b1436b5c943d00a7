import {Platform} from 'react-native';
import {
  PERMISSIONS,
  type Permission as SystemPermission,
  type PermissionStatus as SystemStatus,
  checkMultiple,
  openSettings,
  requestMultiple,
} from 'react-native-permissions';

import type {
  Permission,
  PermissionStatus,
  Permissions,
} from '@/shared/adapters/types';

export const SYSTEM_PERMISSIONS: Record<
  'android' | 'ios',
  Record<Permission, SystemPermission[]>
> = {
  android: {
    camera: [PERMISSIONS.ANDROID.CAMERA],
    // Android 12 ignores a request for the fine location alone, and lets the
    // user grant only the coarse one.
    location: [
      PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
      PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
    ],
  },
  ios: {
    camera: [PERMISSIONS.IOS.CAMERA],
    location: [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE],
  },
};

function getSystemPermissions(permission: Permission): SystemPermission[] {
  return SYSTEM_PERMISSIONS[Platform.OS === 'ios' ? 'ios' : 'android'][
    permission
  ];
}

function combineStatuses(
  statusByPermission: Record<string, SystemStatus>,
): PermissionStatus {
  const statuses = Object.values(statusByPermission);
  if (statuses.includes('granted')) {
    return 'granted';
  }
  return statuses.includes('denied') ? 'denied' : 'blocked';
}

export function createPermissions(): Permissions {
  // Android reports `blocked` only for a request. A check says `denied`.
  const blockedPermissions = new Set<Permission>();

  return {
    async check(permission) {
      const status = combineStatuses(
        await checkMultiple(getSystemPermissions(permission)),
      );
      return status === 'denied' && blockedPermissions.has(permission)
        ? 'blocked'
        : status;
    },

    async request(permission) {
      const status = combineStatuses(
        await requestMultiple(getSystemPermissions(permission)),
      );
      if (status === 'blocked') {
        blockedPermissions.add(permission);
      }
      return status;
    },

    openSettings() {
      // The user may choose "Ask every time" there.
      blockedPermissions.clear();
      return openSettings('application');
    },
  };
}
