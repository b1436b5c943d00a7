import {FlashList} from '@shopify/flash-list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/ui/Button';
import {ListNameForm} from '@/entities/stop-list/ui/ListNameForm';
import {SyncStatusBar} from '@/shared/mutation-queue/ui/SyncStatusBar';
import {EmptyState} from '@/shared/ui/EmptyState';
import {ErrorState} from '@/shared/ui/ErrorState';
import {Screen} from '@/shared/ui/Screen';
import {Sheet} from '@/shared/ui/Sheet';
import {SkeletonRows} from '@/shared/ui/SkeletonRows';

import {useStopListsScreen} from '../model/useStopListsScreen';
import {ScrollableState} from './ScrollableState';
import {StopListCard} from './StopListCard';

export function StopListsScreen(): ReactElement {
  const {t} = useTranslation('stopLists');
  const model = useStopListsScreen();

  function renderContent(): ReactElement {
    if (model.lists.length > 0) {
      return (
        <FlashList
          data={model.lists}
          keyExtractor={({id}) => id}
          maintainVisibleContentPosition={{disabled: true}}
          contentContainerStyle={{paddingHorizontal: 16, paddingTop: 16}}
          renderItem={({item}) => (
            <StopListCard list={item} onPress={() => model.openList(item.id)} />
          )}
        />
      );
    }
    if (model.isLoading) {
      return <SkeletonRows />;
    }
    return (
      <ScrollableState>
        {model.error ? (
          <ErrorState error={model.error} onRetry={model.refetch} />
        ) : (
          <EmptyState
            icon={ListChecks}
            title={t('lists.emptyTitle')}
            message={t('lists.emptyMessage')}
          />
        )}
      </ScrollableState>
    );
  }

  return (
    <Screen
      title={t('title')}
      layout="list"
      footer={
        <Button
          icon={Plus}
          label={t('lists.new')}
          onPress={() => model.setIsCreating(true)}
        />
      }>
      <SyncStatusBar />
      {renderContent()}
      <Sheet
        isForm
        isOpen={model.isCreating}
        onClose={() => model.setIsCreating(false)}
        title={t('lists.new')}>
        <ListNameForm onSubmit={model.createList} />
      </Sheet>
    </Screen>
  );
}
