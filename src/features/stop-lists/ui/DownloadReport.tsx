import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/ui/Button';
import {formatStopAddress} from '@/entities/stop-list/model/formatStop';
import {getErrorMessage} from '@/shared/api/ApiError';
import {Notice} from '@/shared/ui/Notice';
import {SheetFooter} from '@/shared/ui/SheetBody';

import type {DownloadResult} from '../model/downloadBuildings';
import type {PlannedBuilding} from '../model/planDownload';

interface DownloadReportProps {
  result: DownloadResult;
  onRetry: () => void;
  onDone: () => void;
}

export function DownloadReport({
  result: {savedCount, locked, failed, error},
  onRetry,
  onDone,
}: DownloadReportProps): ReactElement {
  const {t} = useTranslation(['stopLists', 'common']);

  const listStops = (buildings: PlannedBuilding[]): string =>
    buildings
      .flatMap(({stops}) => stops)
      .sort((a, b) => a.position - b.position)
      .map(({stop, position}) =>
        t('download.stopLine', {
          position,
          address: formatStopAddress(stop).title,
        }),
      )
      .join('\n');

  return (
    <>
      {savedCount > 0 && (
        <Notice
          tone="success"
          icon={CloudCheck}
          message={t('download.savedResult', {count: savedCount})}
        />
      )}
      {locked.length > 0 && (
        <Notice
          tone="warning"
          icon={Lock}
          title={t('download.lockedTitle')}
          message={`${t('download.lockedMessage')}\n${listStops(locked)}`}
        />
      )}
      {failed.length > 0 && (
        <Notice
          tone="danger"
          title={t('download.failedTitle')}
          message={`${error ? getErrorMessage(error) : t('download.stopped')}\n${listStops(failed)}`}
          action={{label: t('common:actions.retry'), onPress: onRetry}}
        />
      )}
      <SheetFooter>
        <Button label={t('common:actions.done')} onPress={onDone} />
      </SheetFooter>
    </>
  );
}
