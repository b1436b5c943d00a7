import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';

import {LOGO_PATH_COLOR} from '@/shared/theme/createTheme';
import {useTheme} from '@/shared/theme/ThemeProvider';

const MIN_HEIGHT = 120;
const WINDOW_ROW_HEIGHT = 34;

/** x, width and top of each house, in a 390 by 280 view whose ground is at 210. */
const HOUSES = [
  {x: -6, width: 84, top: 84},
  {x: 84, width: 84, top: 44},
  {x: 174, width: 126, top: 12},
  {x: 306, width: 90, top: 66},
];

function getWindows({
  x,
  width,
  top,
}: (typeof HOUSES)[number]): {x: number; y: number}[] {
  const columnCount = Math.floor(width / 40);
  const rowCount = Math.floor((150 - top) / WINDOW_ROW_HEIGHT);
  return Array.from({length: columnCount * rowCount}, (_, index) => ({
    x: x + (((index % columnCount) + 1) * width) / (columnCount + 1) - 8,
    y: top + 16 + Math.floor(index / columnCount) * WINDOW_ROW_HEIGHT,
  }));
}

/** A van at the kerb and a dotted path to one lit door. Hidden when room is short. */
export function StreetScene(): ReactElement {
  const {white, header} = useTheme().colors;
  const [size, setSize] = useState({width: 0, height: 0});

  return (
    <View
      aria-hidden
      className="grow"
      onLayout={event => setSize(event.nativeEvent.layout)}>
      {size.height >= MIN_HEIGHT && (
        <View className="absolute inset-0">
          <Svg
            width={size.width}
            height={size.height}
            viewBox="0 0 390 280"
            preserveAspectRatio="xMidYMax meet">
            {HOUSES.map(house => (
              <G key={house.x} fill={white}>
                <Rect
                  x={house.x}
                  y={house.top}
                  width={house.width}
                  height={210 - house.top}
                  rx={6}
                  opacity={0.1}
                />
                {getWindows(house).map(({x, y}) => (
                  <Rect
                    key={`${x},${y}`}
                    x={x}
                    y={y}
                    width={16}
                    height={20}
                    rx={3}
                    opacity={0.16}
                  />
                ))}
              </G>
            ))}
            <Path
              d="M112 210v-28a14 14 0 0 1 28 0v28zM337 210v-28a14 14 0 0 1 28 0v28z"
              fill={white}
              opacity={0.16}
            />
            <Circle
              cx={237}
              cy={178}
              r={44}
              fill={LOGO_PATH_COLOR}
              opacity={0.14}
            />
            <Path d="M218 210v-40a19 19 0 0 1 38 0v40z" fill={white} />
            <Circle cx={248} cy={184} r={2.5} fill={header} />
            <Rect
              x={-400}
              y={210}
              width={1190}
              height={2}
              fill={white}
              opacity={0.25}
            />
            <Path
              d="M150 254h52c26 0 35-12 35-34"
              fill="none"
              stroke={LOGO_PATH_COLOR}
              strokeWidth={7}
              strokeLinecap="round"
              strokeDasharray="0.1 15"
            />
            <Path
              d="M28 208h66a6 6 0 0 1 6 6v4h14l18 20v16a4 4 0 0 1-4 4H26a4 4 0 0 1-4-4v-40a6 6 0 0 1 6-6z"
              fill={LOGO_PATH_COLOR}
            />
            <Path d="M104 223h8l12 14h-20z" fill={header} />
            {[48, 110].map(cx => (
              <Circle
                key={cx}
                cx={cx}
                cy={258}
                r={8}
                fill={white}
                stroke={header}
                strokeWidth={5}
              />
            ))}
          </Svg>
        </View>
      )}
    </View>
  );
}
