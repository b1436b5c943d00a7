import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Download from 'lucide-react-native/icons/download';
import Flag from 'lucide-react-native/icons/flag';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/ui/Button';
import {Icon} from '@/components/ui/Icon';
import {ProgressBar} from '@/components/ui/ProgressBar';
import {Text} from '@/components/ui/Text';
import {useOfflineBuildingIds} from '@/entities/building/model/useCachedBuildings';
import {formatProgress} from '@/entities/stop-list/model/formatStop';
import {getPendingCount} from '@/entities/stop-list/model/stopSelectors';
import {useStopLists} from '@/entities/stop-list/model/useStopListStore';
import {useIsOnline} from '@/shared/lib/useIsOnline';
import {Notice} from '@/shared/ui/Notice';

import {planDownload} from '../model/planDownload';

interface ListOverviewProps {
  listId: string;
  onDownload: () => void;
}

export function ListOverview({
  listId,
  onDownload,
}: ListOverviewProps): ReactElement | null {
  const {t} = useTranslation('stopLists');
  const offlineIds = useOfflineBuildingIds();
  const isOnline = useIsOnline();
  const list = useStopLists(lists => lists.get(listId));
  if (!list?.stops) {
    return null;
  }
  const pendingCount = getPendingCount(list);
  const {buildings, savedCount} = planDownload(list.stops, offlineIds, true);
  const isReady = buildings.length === 0 && savedCount > 0;

  return (
    <View className="gap-3 border-b border-border bg-card p-4">
      <ProgressBar
        label={formatProgress(list)}
        value={list.stopCount - pendingCount}
        max={list.stopCount}
      />
      {pendingCount === 0 && (
        <Notice
          tone="success"
          icon={Flag}
          title={t('list.finishedTitle')}
          message={t('list.finishedMessage')}
        />
      )}
      {isReady && (
        <View className="flex-row items-center gap-2">
          <Icon icon={CloudCheck} color="success" size={20} />
          <Text variant="caption" className="flex-1 font-bold text-success">
            {t('download.ready')}
          </Text>
        </View>
      )}
      {isOnline && buildings.length > 0 && (
        <Button
          variant="secondary"
          icon={Download}
          label={t('download.title')}
          onPress={onDownload}
        />
      )}
    </View>
  );
}
