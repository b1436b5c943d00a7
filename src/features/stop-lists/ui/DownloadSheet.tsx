import {useEffect, useEffectEvent, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/ui/Button';
import {ProgressBar} from '@/components/ui/ProgressBar';
import {Text} from '@/components/ui/Text';
import {Sheet} from '@/shared/ui/Sheet';
import {useToast} from '@/shared/ui/Toast';

import {useListDownload} from '../model/useListDownload';
import type {ListSheetsProps} from '../model/useStopListScreen';
import {DownloadEstimate} from './DownloadEstimate';
import {DownloadReport} from './DownloadReport';

export function DownloadSheet({
  list,
  sheet,
  openSheet,
  closeSheet,
}: ListSheetsProps): ReactElement {
  const {t} = useTranslation('stopLists');
  const {progress, result, start, stop, reset} = useListDownload();
  const {showToast} = useToast();
  const isOpen = sheet?.name === 'download';

  const reportWhenClosed = useEffectEvent(() => {
    if (result && !isOpen) {
      const isComplete = result.locked.length + result.failed.length === 0;
      showToast({
        message: isComplete ? t('download.ready') : t('download.incomplete'),
        action: {
          label: t('addToList.view'),
          onPress: () => openSheet({name: 'download'}),
        },
      });
    }
  });
  useEffect(() => reportWhenClosed(), [result]);

  function close(): void {
    closeSheet();
    if (result) {
      reset();
    }
  }

  function renderContent(): ReactElement {
    if (progress) {
      const {finishedCount, buildingCount: count} = progress;
      const label = t('download.progress', {
        position: finishedCount + 1,
        count,
      });
      return (
        <>
          <View className="gap-3 py-2">
            <Text variant="strong">{label}</Text>
            <ProgressBar label={label} value={finishedCount} max={count} />
          </View>
          <Button
            variant="secondary"
            label={t('download.stop')}
            onPress={stop}
          />
        </>
      );
    }
    return result ? (
      <DownloadReport result={result} onRetry={reset} onDone={close} />
    ) : (
      <DownloadEstimate list={list} onStart={start} onDone={close} />
    );
  }

  return (
    <Sheet isOpen={isOpen} onClose={close} title={t('download.title')}>
      {renderContent()}
    </Sheet>
  );
}
