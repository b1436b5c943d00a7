import {useNavigation} from '@react-navigation/native';
import HousePlus from 'lucide-react-native/icons/house-plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/ui/Button';
import {Text} from '@/components/ui/Text';
import {RequestDataButton} from '@/entities/contribution/ui/RequestDataButton';
import {useHasRole} from '@/entities/session/model/useSession';
import type {AddressReference} from '@/shared/navigation/routes';

/** Offers to fill the gap: contributors add the building, couriers request it. */
export function NoDataPanel({
  address,
}: {
  address: AddressReference;
}): ReactElement {
  const {t} = useTranslation('addressDetail');
  const navigation = useNavigation();
  const isContributor = useHasRole('contributor');

  return (
    <View className="gap-3 rounded-lg border border-dashed border-outline p-4">
      <View>
        <Text role="heading" variant="strong" className="font-bold">
          {address.directionsBuildingId
            ? t('noData.neighbourTitle')
            : t('noData.title')}
        </Text>
        <Text className="text-muted">
          {isContributor ? t('noData.contributor') : t('noData.courier')}
        </Text>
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
