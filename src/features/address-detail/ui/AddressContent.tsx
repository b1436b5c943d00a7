import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {DoorPicker} from '@/entities/building/ui/DoorPicker';
import {DoorSummary} from '@/entities/building/ui/DoorSummary';
import type {StopCompletion} from '@/entities/stop-list/ui/useStopCompletion';
import {StopNote} from '@/entities/stop-list/ui/StopNote';
import {StopStatusBadge} from '@/entities/stop-list/ui/StopStatusBadge';
import {getErrorMessage, hasErrorCode} from '@/shared/api/ApiError';
import {Notice} from '@/shared/ui/Notice';
import {Section} from '@/shared/ui/Section';
import {SkeletonRows} from '@/shared/ui/SkeletonRows';

import type {AddressDetail} from '../model/useAddressDetail';
import {AddressHeading} from './AddressHeading';
import {FeedbackSection} from './FeedbackSection';
import {LockedPanel} from './LockedPanel';
import {NoDataPanel} from './NoDataPanel';

function DirectionsPanel({detail}: {detail: AddressDetail}): ReactElement {
  const {t} = useTranslation(['addressDetail', 'building', 'common']);
  const {source, sourceError, directions, doors, doorId} = detail;

  if (!source) {
    return sourceError ? (
      <Notice
        tone="warning"
        message={
          hasErrorCode(sourceError, 'unreachable')
            ? t('notSaved')
            : getErrorMessage(sourceError)
        }
        action={{
          label: t('common:actions.retry'),
          onPress: detail.refetchSource,
        }}
      />
    ) : (
      <View className="-mx-4">
        <SkeletonRows rowCount={2} />
      </View>
    );
  }
  if (!directions) {
    return <LockedPanel counts={source.counts} />;
  }
  return (
    <>
      {doors.length > 1 && (
        <Section title={doorId ? undefined : t('building:whichDoor')}>
          <DoorPicker
            doors={doors}
            doorId={doorId}
            onSelect={detail.selectDoor}
          />
        </Section>
      )}
      <DoorSummary directions={directions} doorId={doorId} />
      <FeedbackSection building={source} />
    </>
  );
}

interface AddressContentProps {
  detail: AddressDetail;
  stop: StopCompletion['stop'] | undefined;
}

export function AddressContent({
  detail,
  stop,
}: AddressContentProps): ReactElement {
  const {address, source, isUnchecked} = detail;
  const hasOwnDirections =
    address.buildingId !== null &&
    address.directionsBuildingId === address.buildingId;

  return (
    <View className="gap-3">
      <AddressHeading
        address={address}
        source={source}
        isUnchecked={isUnchecked}
      />
      {stop && stop.status !== 'pending' && <StopStatusBadge stop={stop} />}
      {stop?.note ? <StopNote note={stop.note} /> : null}
      {address.directionsBuildingId && <DirectionsPanel detail={detail} />}
      {!hasOwnDirections && (
        <NoDataPanel address={address} isUnchecked={isUnchecked} />
      )}
    </View>
  );
}
