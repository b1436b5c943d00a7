import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Text} from '@/components/ui/Text';
import {getTextColor} from '@/shared/theme/createTheme';

interface OrganizationMonogramProps {
  name: string;
  color: string;
  size?: number;
}

export function OrganizationMonogram({
  name,
  color,
  size = 44,
}: OrganizationMonogramProps): ReactElement {
  const [initial = ''] = name.trim();
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-md border border-border"
      style={{width: size, height: size, backgroundColor: color}}>
      <Text
        variant="heading"
        allowFontScaling={false}
        style={{color: getTextColor(color)}}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}
