import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Ellipse, Path, Rect} from 'react-native-svg';

import {Icon} from '@/components/ui/Icon';

import {useTheme} from '../theme/ThemeProvider';

const WIDTH = 200;
const HEIGHT = 128;

interface IllustrationProps {
  icon: LucideIcon;
  scale?: number;
}

/** A small street scene whose doorway holds `icon`. */
export function Illustration({
  icon,
  scale = 1,
}: IllustrationProps): ReactElement {
  const {colors} = useTheme();
  const windows = [
    [24, 52],
    [40, 52],
    [24, 70],
    [40, 70],
    [148, 38],
    [164, 38],
    [148, 56],
    [164, 56],
    [148, 74],
    [164, 74],
  ];

  return (
    <View aria-hidden>
      <Svg
        width={WIDTH * scale}
        height={HEIGHT * scale}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Rect
          x={14}
          y={40}
          width={52}
          height={64}
          rx={6}
          fill={colors.border}
        />
        <Rect
          x={134}
          y={26}
          width={50}
          height={78}
          rx={6}
          fill={colors.border}
        />
        {windows.map(([x, y]) => (
          <Rect
            key={`${x},${y}`}
            x={x}
            y={y}
            width={9}
            height={10}
            rx={2}
            fill={colors.card}
          />
        ))}
        <Ellipse cx={100} cy={104} rx={98} ry={3} fill={colors.border} />
        <Path
          d="M60 104V46a40 40 0 0 1 80 0v58z"
          fill={colors['brand-soft']}
          stroke={colors['brand-text']}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        <Circle cx={100} cy={113} r={2.5} fill={colors['brand-text']} />
        <Circle
          cx={90}
          cy={120}
          r={2.5}
          fill={colors['brand-text']}
          opacity={0.7}
        />
        <Circle
          cx={77}
          cy={124}
          r={2.5}
          fill={colors['brand-text']}
          opacity={0.4}
        />
      </Svg>
      <View className="absolute" style={{left: 80 * scale, top: 38 * scale}}>
        <Icon icon={icon} color="brand-text" size={40 * scale} />
      </View>
    </View>
  );
}
