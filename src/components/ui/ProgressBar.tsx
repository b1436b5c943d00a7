import type {ReactElement} from 'react';
import {View} from 'react-native';

interface ProgressBarProps {
  value: number;
  max: number;
  label: string;
}

export function ProgressBar({
  value,
  max,
  label,
}: ProgressBarProps): ReactElement {
  const percent = max > 0 ? Math.min(100, (value / max) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      className="h-2 overflow-hidden rounded-full bg-inset">
      <View
        className="h-full rounded-full bg-brand-text"
        style={{width: `${percent}%`}}
      />
    </View>
  );
}
