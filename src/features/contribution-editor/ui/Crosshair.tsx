import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';

const SIZE = 72;
const CENTER = SIZE / 2;
const TICKS = 'M36 5v17M36 50v17M5 36h17M50 36h17';

/** Marks the centre of its parent. The white casing keeps it visible on imagery. */
export function Crosshair({color}: {color: string}): ReactElement {
  return (
    <View
      aria-hidden
      className="absolute inset-0 items-center justify-center"
      style={{pointerEvents: 'none'}}>
      <Svg width={SIZE} height={SIZE} fill="none" strokeLinecap="round">
        <Circle cx={CENTER} cy={CENTER} r={22} stroke="white" strokeWidth={7} />
        <Path d={TICKS} stroke="white" strokeWidth={7} />
        <Circle cx={CENTER} cy={CENTER} r={22} stroke={color} strokeWidth={3} />
        <Path d={TICKS} stroke={color} strokeWidth={3} />
        <Circle
          cx={CENTER}
          cy={CENTER}
          r={4.5}
          fill={color}
          stroke="white"
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
}
