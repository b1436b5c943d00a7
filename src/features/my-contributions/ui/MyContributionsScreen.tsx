import {useNavigation} from '@react-navigation/native';
import HousePlus from 'lucide-react-native/icons/house-plus';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/ui/Button';
import {SegmentedControl} from '@/components/ui/SegmentedControl';
import {useQueuedSubmissions} from '@/entities/contribution/model/useQueuedSubmission';
import {Screen} from '@/shared/ui/Screen';

import {OwnList} from './OwnList';
import {RequestedList} from './RequestedList';

const tabs = ['mine', 'requested'] as const;

export function MyContributionsScreen(): ReactElement {
  const {t} = useTranslation('myContributions');
  const navigation = useNavigation();
  const [tab, setTab] = useState<(typeof tabs)[number]>('mine');

  // A new submission is shown, even when it began on the other tab.
  const queuedCount = useQueuedSubmissions().length;
  const [previousQueuedCount, setPreviousQueuedCount] = useState(queuedCount);
  if (queuedCount !== previousQueuedCount) {
    setPreviousQueuedCount(queuedCount);
    setTab(queuedCount > previousQueuedCount ? 'mine' : tab);
  }

  return (
    <Screen
      layout="list"
      title={t('title')}
      footer={
        <Button
          icon={HousePlus}
          label={t('addBuilding')}
          onPress={() => navigation.navigate('ContributionEditor')}
        />
      }>
      <View className="px-4 pb-1 pt-3">
        <SegmentedControl
          label={t('tabs.label')}
          options={tabs.map(value => ({value, label: t(`tabs.${value}`)}))}
          value={tab}
          onChange={setTab}
        />
      </View>
      {tab === 'mine' ? <OwnList /> : <RequestedList />}
    </Screen>
  );
}
