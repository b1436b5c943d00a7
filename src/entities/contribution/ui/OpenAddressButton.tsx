import {useNavigation} from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/ui/Button';

import {createAddressReference} from '../model/createAddressReference';
import type {Contribution} from '../model/types';

export function OpenAddressButton({
  contribution,
  variant,
}: {
  contribution: Contribution;
  variant: 'primary' | 'secondary';
}): ReactElement {
  const {t} = useTranslation('contribution');
  const navigation = useNavigation();
  const {baseVersion, status, type} = contribution;
  const hasDirections =
    baseVersion > 0 || (status === 'approved' && type !== 'request');

  return (
    <Button
      variant={variant}
      icon={MapPin}
      label={t('openAddress')}
      onPress={() =>
        navigation.navigate('AddressDetail', {
          address: createAddressReference({...contribution, hasDirections}),
        })
      }
    />
  );
}
