import StickyNote from 'lucide-react-native/icons/sticky-note';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Icon} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';

interface StopNoteProps {
  note: string;
  numberOfLines?: number;
}

export function StopNote({note, numberOfLines}: StopNoteProps): ReactElement {
  return (
    <View className="flex-row gap-1.5">
      <View className="pt-0.5">
        <Icon icon={StickyNote} color="muted" size={15} />
      </View>
      <Text
        variant="caption"
        numberOfLines={numberOfLines}
        className="flex-1 text-content">
        {note}
      </Text>
    </View>
  );
}
