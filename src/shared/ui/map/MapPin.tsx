import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {getTextColor} from '../../theme/createTheme';
import {useTheme} from '../../theme/ThemeProvider';

interface MapPinProps {
  icon: LucideIcon;
  label: string;
  /** Defaults to the brand colour. */
  color?: string;
  isCurrent?: boolean;
}

/** A round marker. Its white outline keeps it visible on satellite imagery. */
export function MapPin({
  icon: Glyph,
  label,
  color,
  isCurrent = false,
}: MapPinProps): ReactElement {
  const {colors, shadows} = useTheme();
  const fill = color ?? colors.brand;
  const size = isCurrent ? 52 : 40;

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="items-center justify-center rounded-full border-[3px] border-white"
      style={{
        width: size,
        height: size,
        backgroundColor: fill,
        boxShadow: shadows.floating,
      }}>
      <Glyph color={getTextColor(fill)} size={size / 2} strokeWidth={2.4} />
    </View>
  );
}
