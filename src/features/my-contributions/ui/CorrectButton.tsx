import {useNavigation} from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/ui/Button';

export function CorrectButton({
  contributionId,
}: {
  contributionId: string;
}): ReactElement {
  const {t} = useTranslation('myContributions');
  const navigation = useNavigation();
  return (
    <Button
      icon={PencilLine}
      label={t('detail.correct')}
      onPress={() =>
        navigation.navigate('ContributionEditor', {contributionId})
      }
    />
  );
}
