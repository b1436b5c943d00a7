import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Icon} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';

import {useAnnouncement} from '../lib/useAnnouncement';
import {useIsOnline} from '../lib/useIsOnline';

export function OfflineBanner(): ReactElement | null {
  const {t} = useTranslation();
  if (useIsOnline()) {
    return null;
  }
  return (
    <View className="min-h-9 flex-row items-center justify-center gap-2 bg-banner px-4 py-1">
      <Icon icon={WifiOff} color="white" size={16} />
      <Text variant="caption" className="shrink font-bold text-white">
        {t('offline')}
      </Text>
    </View>
  );
}

/** Mounted once for the app, because every open screen has its own banner. */
export function OfflineAnnouncer(): null {
  const {t} = useTranslation();
  useAnnouncement(useIsOnline() ? null : t('offline'));
  return null;
}
