import {useNavigation} from '@react-navigation/native';
import HousePlus from 'lucide-react-native/icons/house-plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/ui/Button';
import {Text} from '@/components/ui/Text';
import {RequestDataButton} from '@/entities/contribution/ui/RequestDataButton';
import {useHasRole} from '@/entities/session/model/useSession';

import type {AddressData} from '../model/useAddressData';

/** Offers to fill the gap: contributors add the building, couriers request it. */
export function NoDataPanel({
  address,
  isUnchecked,
}: Pick<AddressData, 'address' | 'isUnchecked'>): ReactElement {
  const {t} = useTranslation('addressDetail');
  const navigation = useNavigation();
  const isContributor = useHasRole('contributor');

  function getWording(): {title: string; message: string} {
    if (isUnchecked) {
      return {title: t('unchecked.title'), message: t('unchecked.message')};
    }
    if (address.directionsBuildingId) {
      return {
        title: t('noData.neighbourTitle'),
        message: t('noData.neighbourMessage'),
      };
    }
    return {
      title: t('noData.title'),
      message: isContributor ? t('noData.contributor') : t('noData.courier'),
    };
  }

  const {title, message} = getWording();

  return (
    <View className="gap-3 rounded-lg border border-dashed border-outline p-4">
      <View>
        <Text role="heading" variant="strong" className="font-bold">
          {title}
        </Text>
        <Text className="text-muted">{message}</Text>
      </View>
      {isContributor ? (
        <Button
          variant="soft"
          icon={HousePlus}
          label={t('addBuilding')}
          onPress={() =>
            navigation.navigate('ContributionEditor', {
              address: {
                ...address,
                directionsBuildingId: null,
                availability: 'no_data',
              },
            })
          }
        />
      ) : (
        <RequestDataButton address={address} />
      )}
    </View>
  );
}
