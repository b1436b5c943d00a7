import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Text} from '@/components/ui/Text';
import {splitAddress} from '@/entities/building/model/splitAddress';
import {AvailabilityBadge} from '@/entities/building/ui/AvailabilityBadge';
import {formatDate} from '@/shared/lib/format';
import {Notice} from '@/shared/ui/Notice';

import type {AddressData} from '../model/useAddressData';

export function AddressHeading({
  address,
  source,
  isUnchecked,
}: Pick<AddressData, 'address' | 'source' | 'isUnchecked'>): ReactElement {
  const {t} = useTranslation(['addressDetail', 'building']);
  const {title, locality} = splitAddress(address.formattedAddress);
  const {buildingId, unitNumber} = address;
  const details = [
    buildingId && unitNumber && t('building:unit', {unitNumber}),
    locality,
  ].filter(Boolean);

  return (
    <View className="gap-2">
      <View>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {details.length > 0 && (
          <Text className="text-muted">{details.join(' · ')}</Text>
        )}
      </View>
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        {!isUnchecked && (
          <AvailabilityBadge availability={address.availability} />
        )}
        {source?.lastVerifiedAt ? (
          <Text variant="caption">
            {t('verified', {date: formatDate(source.lastVerifiedAt)})}
          </Text>
        ) : null}
      </View>
      {source && source.id !== buildingId && (
        <Notice
          tone="warning"
          title={t('neighbour.title', {
            address: splitAddress(source.formattedAddress).title,
          })}
          message={t('neighbour.message')}
        />
      )}
    </View>
  );
}
