import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Download from 'lucide-react-native/icons/download';
import LockOpen from 'lucide-react-native/icons/lock-open';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/ui/Button';
import {useUnlockQuota} from '@/entities/building/api/buildingQueries';
import {splitAddress} from '@/entities/building/model/splitAddress';
import {useOfflineBuildingIds} from '@/entities/building/model/useCachedBuildings';
import {useStopListQuery} from '@/entities/stop-list/api/stopListQueries';
import type {StopList} from '@/entities/stop-list/model/types';
import {getErrorMessage} from '@/shared/api/ApiError';
import {ListRow, SwitchRow} from '@/shared/ui/ListRow';
import {Notice} from '@/shared/ui/Notice';
import {RowGroup} from '@/shared/ui/Section';
import {SheetFooter} from '@/shared/ui/SheetBody';

import {planDownload, type PlannedBuilding} from '../model/planDownload';

interface DownloadEstimateProps {
  list: StopList;
  onStart: (buildings: PlannedBuilding[]) => void;
  onDone: () => void;
}

/** Mounting refetches the list and the quota, so the stated cost is current. */
export function DownloadEstimate({
  list,
  onStart,
  onDone,
}: DownloadEstimateProps): ReactElement {
  const {t} = useTranslation(['stopLists', 'common']);
  const listQuery = useStopListQuery(list.id);
  const quotaQuery = useUnlockQuota();
  const offlineIds = useOfflineBuildingIds();
  const [includesNeighbours, setIncludesNeighbours] = useState(false);
  const {buildings, unlockCount, savedCount, noDataCount, neighbourStops} =
    planDownload(list.stops ?? [], offlineIds, includesNeighbours);
  const error = quotaQuery.error ?? listQuery.error;
  const remaining = quotaQuery.data?.remaining;
  const shortfall = unlockCount - (remaining ?? unlockCount);

  if (buildings.length + neighbourStops.length === 0) {
    return (
      <>
        {savedCount > 0 ? (
          <Notice
            tone="success"
            icon={CloudCheck}
            message={t('download.allSaved')}
          />
        ) : (
          <Notice message={t('download.nothing')} />
        )}
        <SheetFooter>
          <Button label={t('common:actions.done')} onPress={onDone} />
        </SheetFooter>
      </>
    );
  }

  function describeContents(): string {
    const exclusions = [
      savedCount > 0 && t('download.savedCount', {count: savedCount}),
      noDataCount > 0 && t('download.noDataCount', {count: noDataCount}),
    ];
    return exclusions.filter(Boolean).join('\n') || t('download.contents');
  }

  function describeQuota(): string | null {
    if (remaining === undefined) {
      return null;
    }
    return remaining === null
      ? t('download.unlimited')
      : t('download.remaining', {count: remaining});
  }

  function refetch(): void {
    quotaQuery.refetch();
    if (listQuery.isEnabled) {
      listQuery.refetch();
    }
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon={Download}
          tone="brand"
          title={t('download.buildingCount', {count: buildings.length})}
          subtitle={describeContents()}
        />
        <ListRow
          icon={LockOpen}
          tone="info"
          title={t('download.cost', {count: unlockCount})}
          subtitle={describeQuota()}
        />
        {neighbourStops.length > 0 && (
          <SwitchRow
            title={t('download.neighbours')}
            subtitle={neighbourStops
              .map(({stop}) =>
                t('download.neighbourStop', {
                  address: splitAddress(stop.formattedAddress).title,
                  neighbour: splitAddress(stop.directionsAddress ?? '').title,
                }),
              )
              .join('\n')}
            value={includesNeighbours}
            onChange={setIncludesNeighbours}
          />
        )}
      </RowGroup>
      {shortfall > 0 && (
        <Notice
          tone="warning"
          message={t('download.shortfall', {count: shortfall})}
        />
      )}
      {error && (
        <Notice
          tone="danger"
          message={getErrorMessage(error)}
          action={{label: t('common:actions.retry'), onPress: refetch}}
        />
      )}
      <SheetFooter>
        <Button
          icon={Download}
          label={t('download.start')}
          isLoading={listQuery.isFetching || quotaQuery.isFetching}
          isDisabled={buildings.length === 0 || error !== null}
          onPress={() => onStart(buildings)}
        />
      </SheetFooter>
    </>
  );
}
