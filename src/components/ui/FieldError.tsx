import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {useAnnouncement} from '@/shared/lib/useAnnouncement';

import {Icon} from './Icon';
import {Text} from './Text';

export function FieldError({message}: {message: string}): ReactElement {
  useAnnouncement(message);
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon icon={CircleAlert} color="danger" size={16} />
      <Text
        role="alert"
        variant="caption"
        className="flex-1 font-medium text-danger">
        {message}
      </Text>
    </View>
  );
}
