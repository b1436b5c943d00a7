import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import ListX from 'lucide-react-native/icons/list-x';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Navigation from 'lucide-react-native/icons/navigation';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/ui/Button';
import {IconButton} from '@/components/ui/IconButton';
import {formatProgress} from '@/entities/stop-list/model/formatStop';
import {SyncStatusBar} from '@/shared/mutation-queue/ui/SyncStatusBar';
import type {RootScreenProps} from '@/shared/navigation/routes';
import {EmptyState} from '@/shared/ui/EmptyState';
import {ErrorState} from '@/shared/ui/ErrorState';
import {Screen} from '@/shared/ui/Screen';
import {SkeletonRows} from '@/shared/ui/SkeletonRows';

import {useStopListScreen} from '../model/useStopListScreen';
import {DownloadSheet} from './DownloadSheet';
import {ListOptionSheets} from './ListOptionSheets';
import {ScrollableState} from './ScrollableState';
import {StopRows} from './StopRows';
import {StopSheets} from './StopSheets';

export function StopListScreen({
  route,
}: RootScreenProps<'StopList'>): ReactElement {
  const {listId} = route.params;
  const {t} = useTranslation('stopLists');
  const model = useStopListScreen(listId);
  const {list, sheet, openSheet, closeSheet, startNextStop} = model;

  if (!list) {
    return (
      <Screen title={t('list.fallbackTitle')}>
        <EmptyState
          icon={ListX}
          title={t('list.goneTitle')}
          message={t('list.goneMessage')}
          action={{label: t('list.goBack'), onPress: model.goBack}}
        />
      </Screen>
    );
  }

  const {stops} = list;
  const sheetProps = {list, sheet, openSheet, closeSheet};

  function renderContent(): ReactElement {
    if (stops === null) {
      return model.error ? (
        <ScrollableState>
          <ErrorState error={model.error} onRetry={model.refetch} />
        </ScrollableState>
      ) : (
        <SkeletonRows rowCount={6} />
      );
    }
    return stops.length > 0 ? (
      <StopRows listId={listId} openSheet={openSheet} />
    ) : (
      <ScrollableState>
        <EmptyState
          icon={MapPinPlus}
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
        />
      </ScrollableState>
    );
  }

  function renderFooter(): ReactElement | null {
    if (startNextStop) {
      return (
        <Button
          icon={Navigation}
          label={t('list.startNext')}
          onPress={startNextStop}
        />
      );
    }
    return stops?.length === 0 ? (
      <>
        <Button
          variant="soft"
          icon={ClipboardPaste}
          label={t('list.paste')}
          onPress={() => model.addStops('paste')}
        />
        <Button
          icon={Plus}
          label={t('list.addBySearch')}
          onPress={() => model.addStops('search')}
        />
      </>
    ) : null;
  }

  return (
    <Screen
      title={list.name}
      subtitle={formatProgress(list)}
      layout="list"
      footer={renderFooter()}
      actions={
        <>
          <IconButton
            variant="header"
            icon={Plus}
            label={t('list.addStops')}
            onPress={() => model.addStops('search')}
          />
          <IconButton
            variant="header"
            icon={EllipsisVertical}
            label={t('list.options')}
            onPress={() => openSheet({name: 'options'})}
          />
        </>
      }>
      <SyncStatusBar />
      {renderContent()}
      <ListOptionSheets
        {...sheetProps}
        onPaste={() => model.addStops('paste')}
        onDeleted={model.goBack}
      />
      <StopSheets {...sheetProps} />
      <DownloadSheet {...sheetProps} />
    </Screen>
  );
}
