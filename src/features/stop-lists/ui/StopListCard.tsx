import Check from 'lucide-react-native/icons/check';
import Route from 'lucide-react-native/icons/route';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Badge} from '@/components/ui/Badge';
import {Card} from '@/components/ui/Card';
import {ProgressBar} from '@/components/ui/ProgressBar';
import {Text} from '@/components/ui/Text';
import {formatProgress} from '@/entities/stop-list/model/formatStop';
import {getPendingCount} from '@/entities/stop-list/model/stopSelectors';
import type {StopList} from '@/entities/stop-list/model/types';
import {formatDate} from '@/shared/lib/format';

interface StopListCardProps {
  list: StopList;
  onPress: () => void;
}

export function StopListCard({list, onPress}: StopListCardProps): ReactElement {
  const {t} = useTranslation('stopLists');
  const pendingCount = getPendingCount(list);
  const progress = formatProgress(list);

  return (
    <View className="pb-3">
      <Card onPress={onPress} className="gap-3">
        <Text variant="heading">{list.name}</Text>
        <View className="-mt-2 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1.5">
          <Text className="text-muted">{formatDate(list.createdAt)}</Text>
          {pendingCount > 0 && (
            <Badge
              icon={Route}
              tone="brand"
              label={t('lists.remaining', {count: pendingCount})}
            />
          )}
          {pendingCount === 0 && list.stopCount > 0 && (
            <Badge icon={Check} tone="success" label={t('lists.finished')} />
          )}
        </View>
        <View className="gap-2">
          {list.stopCount > 0 && (
            <View aria-hidden>
              <ProgressBar
                label={progress}
                value={list.stopCount - pendingCount}
                max={list.stopCount}
              />
            </View>
          )}
          <Text variant="caption" className="font-medium text-content">
            {progress}
          </Text>
        </View>
      </Card>
    </View>
  );
}
