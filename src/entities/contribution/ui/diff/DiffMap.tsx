import type {LucideIcon} from 'lucide-react-native';
import MapPinHouse from 'lucide-react-native/icons/map-pin-house';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Icon} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';
import {tones} from '@/components/ui/tones';
import {getMarkerName} from '@/entities/building/model/getMarkerName';
import {markerIcons} from '@/entities/building/model/icons';
import {getCoordinates, type Coordinates} from '@/shared/lib/coordinates';
import {mapColors} from '@/shared/theme/mapColors';
import palettes from '@/shared/theme/palettes.json';
import {MapPanel} from '@/shared/ui/map/MapPanel';
import {MapPin} from '@/shared/ui/map/MapPin';

import type {
  BuildingDiff,
  ChangeKind,
  ItemDiff,
} from '../../model/diffBuildingData';
import {changeAppearances} from '../appearance';

const MAX_ZOOM = 19;

interface PinStyle {
  id: string;
  name: string;
  icon: LucideIcon;
  color?: string;
}

interface Pin extends PinStyle {
  position: Coordinates;
  kind: ChangeKind | null;
  /** Where an item was before it moved or was removed. */
  isFormer: boolean;
}

function createPins<Item extends {lat: number | null; lng: number | null}>(
  {kind, item, previous, isMoved}: ItemDiff<Item>,
  style: PinStyle,
): Pin[] {
  const position = getCoordinates(item);
  const formerPosition = isMoved && previous && getCoordinates(previous);
  const pins: Pin[] = position
    ? [{...style, position, kind, isFormer: kind === 'removed'}]
    : [];
  if (formerPosition) {
    const id = `${style.id}/former`;
    pins.push({
      ...style,
      id,
      position: formerPosition,
      kind: null,
      isFormer: true,
    });
  }
  return pins;
}

/** Former positions come first, so that the proposed ones are drawn above. */
function listPins({address, markers}: BuildingDiff, pinName: string): Pin[] {
  const addressStyle = {id: 'address', name: pinName, icon: MapPinHouse};
  return [
    ...(address.isMoved ? createPins(address, addressStyle) : []),
    ...markers.flatMap(diff =>
      createPins(diff, {
        id: diff.item.id,
        name: getMarkerName(diff.item),
        icon: markerIcons[diff.item.type],
        color: mapColors[diff.item.type],
      }),
    ),
  ].sort((first, second) => Number(second.isFormer) - Number(first.isFormer));
}

function DiffPin({name, icon, color, kind, isFormer}: Pin): ReactElement {
  const {t} = useTranslation('contribution');
  const formerLabel = isFormer ? t('diff.previousPosition') : null;
  const change = kind ? t(`diff.kinds.${kind}`) : formerLabel;
  const appearance = kind && changeAppearances[kind];
  return (
    // The padding keeps the corner badge inside the marker's own bounds.
    <View className="p-2">
      <MapPin
        icon={icon}
        color={isFormer ? palettes.light.border : color}
        label={change ? t('diff.pin', {name, change}) : name}
      />
      {appearance && (
        <View
          className={`absolute right-0 top-0 rounded-full border-2 border-white p-0.5 ${tones[appearance.tone].fillClassName}`}>
          <Icon
            icon={appearance.icon}
            color={tones[appearance.tone].color}
            size={14}
          />
        </View>
      )}
    </View>
  );
}

/** The current and the proposed markers on one map. */
export function DiffMap({diff}: {diff: BuildingDiff}): ReactElement {
  const {t} = useTranslation('contribution');
  const pins = useMemo(() => listPins(diff, t('diff.building')), [diff, t]);
  const camera = useMemo(
    () => ({points: pins.map(pin => pin.position), maxZoom: MAX_ZOOM}),
    [pins],
  );

  return (
    <View className="gap-2">
      <View className="h-60 overflow-hidden rounded-lg">
        <MapPanel
          isSatellite
          isInteractive={false}
          label={t('diff.map')}
          camera={camera}
          markers={pins.map(pin => ({
            id: pin.id,
            position: pin.position,
            element: <DiffPin {...pin} />,
          }))}
        />
      </View>
      {pins.some(pin => pin.isFormer) && (
        <Text variant="caption" className="px-1">
          {t('diff.mapHint')}
        </Text>
      )}
    </View>
  );
}
