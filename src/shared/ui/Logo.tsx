import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {LOGO_PATH_COLOR} from '../theme/createTheme';

/** The mark of assets/icon.svg: a path that ends at a door, for a dark fill. */
export function Logo({size}: {size: number}): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 108 108">
        <Path
          fill="#FFFFFF"
          fillRule="evenodd"
          d="M42 58V32a15 15 0 0 1 30 0v26a2 2 0 0 1-2 2H44a2 2 0 0 1-2-2zM65 39a2.5 2.5 0 1 0 0 5a2.5 2.5 0 1 0 0-5z"
        />
        <Path
          fill={LOGO_PATH_COLOR}
          d="M49 64h17c5 3 9 6 9 11c0 7-9 12-19 16H24c14-5 32-11 32-18c0-3-3-6-7-9z"
        />
      </Svg>
    </View>
  );
}
