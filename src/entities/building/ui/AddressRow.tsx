import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {Text} from '@/components/ui/Text';
import {useMember} from '@/entities/session/model/useSession';
import {formatDistance} from '@/shared/lib/format';
import type {AddressReference} from '@/shared/navigation/routes';

import {splitAddress} from '../model/splitAddress';
import type {SearchResult} from '../model/types';
import {AvailabilityBadge} from './AvailabilityBadge';

interface AddressRowProps {
  address: AddressReference &
    Partial<Pick<SearchResult, 'distanceMeters' | 'directionsAddress'>>;
  onPress: () => void;
  /** For an address whose availability could not be checked. */
  isBadgeHidden?: boolean;
  /** A decoration after the badge, such as a plus icon. */
  trailing?: ReactNode;
}

export function AddressRow({
  address,
  onPress,
  isBadgeHidden = false,
  trailing,
}: AddressRowProps): ReactElement {
  const {t} = useTranslation('building');
  const {units} = useMember().user;
  const {
    buildingId,
    formattedAddress,
    unitNumber,
    distanceMeters,
    directionsAddress,
  } = address;
  const {title, locality} = buildingId
    ? splitAddress(formattedAddress)
    : {title: formattedAddress, locality: t('asTyped')};
  const details = [
    buildingId && unitNumber && t('unit', {unitNumber}),
    typeof distanceMeters === 'number' && formatDistance(distanceMeters, units),
    locality,
  ];

  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="min-h-[72px] flex-row items-center gap-3 px-4 py-3 active:bg-inset">
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1.5">
        <View className="min-w-[50%] flex-1">
          <Text variant="strong" className="font-bold" numberOfLines={3}>
            {title}
          </Text>
          <Text variant="caption">{details.filter(Boolean).join(' · ')}</Text>
          {directionsAddress ? (
            <Text variant="caption" className="text-warning">
              {t('neighbourDirections', {
                address: splitAddress(directionsAddress).title,
              })}
            </Text>
          ) : null}
        </View>
        {!isBadgeHidden && (
          <View>
            <AvailabilityBadge availability={address.availability} />
          </View>
        )}
      </View>
      {trailing}
    </Pressable>
  );
}
