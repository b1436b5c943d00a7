import {View} from 'react-native';

import type {MapMarker} from '../../adapters/types';
import {i18n} from '../../i18n/i18n';
import type {Coordinates} from '../../lib/coordinates';
import {mapColors} from '../../theme/mapColors';

/** The dot that shows where the device is. */
export function createPositionMarker(position: Coordinates): MapMarker {
  return {
    id: 'device-position',
    position,
    element: (
      <View
        accessible
        role="img"
        aria-label={i18n.t('map.devicePosition')}
        className="h-11 w-11 items-center justify-center rounded-full"
        style={{backgroundColor: mapColors.positionHalo}}>
        <View
          className="h-5 w-5 rounded-full border-[3px] border-white"
          style={{backgroundColor: mapColors.position}}
        />
      </View>
    ),
  };
}
