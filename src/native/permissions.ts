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

export const permissions: Permissions = {
  check: async permission =>
    combineStatuses(await checkMultiple(getSystemPermissions(permission))),
  request: async permission =>
    combineStatuses(await requestMultiple(getSystemPermissions(permission))),
  openSettings: () => openSettings('application'),
};
