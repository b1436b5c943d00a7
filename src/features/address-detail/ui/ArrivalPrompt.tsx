import Footprints from 'lucide-react-native/icons/footprints';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconButton} from '@/components/ui/IconButton';
import {IconTile} from '@/components/ui/IconTile';
import {Text} from '@/components/ui/Text';
import {splitAddress} from '@/entities/building/model/splitAddress';
import {useAnnouncement} from '@/shared/lib/useAnnouncement';
import type {AddressReference} from '@/shared/navigation/routes';

interface ArrivalPromptProps {
  address: AddressReference;
  /** Whether a "Continue to door" button follows. Without one, the prompt says it. */
  hasButton: boolean;
  onDismiss: () => void;
}

export function ArrivalPrompt({
  address,
  hasButton,
  onDismiss,
}: ArrivalPromptProps): ReactElement {
  const {t} = useTranslation('addressDetail');
  const values = {address: splitAddress(address.formattedAddress).title};
  const title = hasButton
    ? t('arrival.question', values)
    : t('arrival.continue');
  useAnnouncement(title);

  return (
    <View className="-mr-2 -mt-1 flex-row items-center gap-3">
      <IconTile icon={Footprints} tone="brand" />
      <View className="flex-1">
        <Text
          role="heading"
          variant="strong"
          numberOfLines={2}
          className="font-bold">
          {title}
        </Text>
        {!hasButton && (
          <Text variant="caption" numberOfLines={2}>
            {t('arrival.noDirections', values)}
          </Text>
        )}
        {hasButton && address.availability === 'available' && (
          <Text variant="caption">{t('arrival.usesUnlock')}</Text>
        )}
      </View>
      <IconButton icon={X} label={t('arrival.dismiss')} onPress={onDismiss} />
    </View>
  );
}
