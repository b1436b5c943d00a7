import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {ColorName} from '@/shared/theme/createTheme';
import {useTheme} from '@/shared/theme/ThemeProvider';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** Decorative: the text beside it, or the control around it, carries the label. */
export function Icon({
  icon: Glyph,
  color = 'content',
  size = 22,
}: IconProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}
