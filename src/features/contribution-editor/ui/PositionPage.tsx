import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/ui/Button';
import {IconButton} from '@/components/ui/IconButton';
import {Text} from '@/components/ui/Text';
import {createMapMarkers} from '@/entities/building/ui/createMapMarkers';
import type {Draft, DraftMarker} from '@/entities/contribution/model/draft';
import {formatDraftAddress} from '@/entities/contribution/model/formatDraftAddress';
import {useMember} from '@/entities/session/model/useSession';
import {getDistanceMeters, type Coordinates} from '@/shared/lib/coordinates';
import {formatDistance} from '@/shared/lib/format';
import {useDevicePosition} from '@/shared/lib/useDevicePosition';
import {mapColors} from '@/shared/theme/mapColors';
import {createPositionMarker} from '@/shared/ui/map/createPositionMarker';
import {MapPanel} from '@/shared/ui/map/MapPanel';
import {Notice} from '@/shared/ui/Notice';
import {Screen} from '@/shared/ui/Screen';

import {useFocusedBackHandler} from '../model/useFocusedBackHandler';
import {usePositionPicker} from '../model/usePositionPicker';
import {Crosshair} from './Crosshair';

/** Beyond this, a marker is more likely at the wrong building than at a distant entrance. */
const FAR_DISTANCE_METERS = 300;

const NUDGES = [
  {direction: 'west', icon: ArrowLeft},
  {direction: 'north', icon: ArrowUp},
  {direction: 'south', icon: ArrowDown},
  {direction: 'east', icon: ArrowRight},
] as const;

interface PositionPageProps {
  draft: Draft;
  title: string;
  /** The marker being placed; without it, the building's pin. */
  marker?: {id: string | null; type: DraftMarker['type']};
  initialPosition: Coordinates | null;
  onConfirm: (position: Coordinates) => void;
  onCancel: () => void;
}

export function PositionPage({
  draft,
  title,
  marker,
  initialPosition,
  onConfirm,
  onCancel,
}: PositionPageProps): ReactElement {
  const {t} = useTranslation(['contributionEditor', 'common']);
  const {user, organization} = useMember();
  const devicePosition = useDevicePosition();
  const picker = usePositionPicker(
    initialPosition,
    devicePosition ?? {
      lat: organization.defaultLat,
      lng: organization.defaultLng,
    },
  );
  const [isMapAvailable, setIsMapAvailable] = useState(true);
  useFocusedBackHandler(onCancel);

  const distanceMeters = draft.position
    ? getDistanceMeters(draft.position, picker.center)
    : 0;
  const mapMarkers = [
    ...(devicePosition ? [createPositionMarker(devicePosition)] : []),
    ...createMapMarkers(draft.markers.filter(({id}) => id !== marker?.id)),
  ];
  const distance = formatDistance(distanceMeters, user.units);
  const hint = isMapAvailable
    ? t('position.hint')
    : t('position.hintWithoutMap');

  return (
    <Screen
      layout="list"
      title={title}
      subtitle={formatDraftAddress(draft)}
      onBack={onCancel}
      footer={
        <>
          <Text variant="caption" className="text-center">
            {distanceMeters >= 1 ? t('position.distance', {distance}) : hint}
          </Text>
          <View className="flex-row justify-center gap-3">
            {NUDGES.map(({direction, icon}) => (
              <IconButton
                key={direction}
                variant="soft"
                icon={icon}
                label={t(`position.nudge.${direction}`)}
                isDisabled={!picker.isChosen}
                onPress={() => picker.nudge(direction)}
              />
            ))}
          </View>
          <Button
            label={t('position.confirm')}
            isDisabled={!picker.isChosen}
            onPress={() => onConfirm(picker.center)}
          />
        </>
      }>
      <MapPanel
        isSatellite
        label={t('map.label')}
        camera={picker.camera}
        markers={mapMarkers}
        onCenterChange={center => isMapAvailable && picker.setCenter(center)}
        onAvailabilityChange={setIsMapAvailable}
      />
      <Crosshair
        color={marker ? mapColors[marker.type] : mapColors.available}
      />
      <View
        className="absolute left-3 right-3 top-3 items-end gap-2"
        style={{pointerEvents: 'box-none'}}>
        <Button
          variant="secondary"
          icon={LocateFixed}
          label={t('position.useDevice')}
          isLoading={picker.locationStatus === 'locating'}
          onPress={picker.moveToDevice}
        />
        {picker.locationStatus === 'denied' && (
          <Notice
            tone="warning"
            className="self-stretch"
            message={t('position.denied')}
            action={{
              label: t('common:actions.openSettings'),
              onPress: picker.openSettings,
            }}
          />
        )}
        {picker.locationStatus === 'failed' && (
          <Notice
            tone="warning"
            className="self-stretch"
            message={t('position.failed')}
          />
        )}
        {distanceMeters > FAR_DISTANCE_METERS && (
          <Notice
            tone="warning"
            className="self-stretch"
            message={t('position.far')}
          />
        )}
      </View>
    </Screen>
  );
}
