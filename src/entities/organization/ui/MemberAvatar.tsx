import Mail from 'lucide-react-native/icons/mail';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Icon} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';

import {getInitials} from '../model/getInitials';

interface MemberAvatarProps {
  /** Null for someone who has not accepted the invitation. */
  name: string | null;
}

export function MemberAvatar({name}: MemberAvatarProps): ReactElement {
  return name === null ? (
    <View className="h-11 w-11 items-center justify-center rounded-full border border-dashed border-outline">
      <Icon icon={Mail} color="muted" size={20} />
    </View>
  ) : (
    <View
      aria-hidden
      className="h-11 w-11 items-center justify-center rounded-full bg-brand-soft">
      <Text allowFontScaling={false} className="font-bold text-brand-text">
        {getInitials(name)}
      </Text>
    </View>
  );
}
