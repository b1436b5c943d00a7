import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';

import {usePermission} from '@/shared/lib/usePermission';
import {useDevice} from '@/shared/storage/device';
import {createStoredValue} from '@/shared/storage/storedValue';
import {useToast} from '@/shared/ui/Toast';

interface LocationAccess {
  isDenied: boolean;
  /** Asks for the permission, or offers the system settings when it is blocked. */
  requestAccess: () => Promise<boolean>;
}

export function useLocationAccess(): LocationAccess {
  const {t} = useTranslation(['home', 'common']);
  const {showToast} = useToast();
  const {status, request, openSettings} = usePermission('location');

  return {
    isDenied: status === 'denied' || status === 'blocked',
    async requestAccess() {
      const nextStatus = status === 'granted' ? status : await request();
      if (nextStatus === 'blocked') {
        showToast({
          message: t('locationBlocked'),
          action: {
            label: t('common:actions.openSettings'),
            onPress: openSettings,
          },
        });
      }
      return nextStatus === 'granted';
    },
  };
}

/** Asks for the location permission once per installation. */
export function useFirstLocationRequest(): void {
  const {storage} = useDevice();
  const {status, request} = usePermission('location');

  const requestOnce = useEffectEvent(() => {
    const wasRequested = createStoredValue<boolean>(
      storage,
      'location-requested',
      1,
    );
    if (!wasRequested.read()) {
      wasRequested.tryWrite(true);
      request();
    }
  });

  useEffect(() => {
    if (status === 'denied') {
      requestOnce();
    }
  }, [status]);
}
