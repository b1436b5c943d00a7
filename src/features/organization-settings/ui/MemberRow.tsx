import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Card} from '@/components/ui/Card';
import {Icon} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';
import {MemberAvatar} from '@/entities/organization/ui/MemberAvatar';
import {useMember} from '@/entities/session/model/useSession';
import type {Schemas} from '@/shared/api/types';

import {MemberStatus} from './MemberStatus';

interface MemberRowProps {
  member: Schemas['Member'];
  onPress: () => void;
}

export function MemberRow({member, onPress}: MemberRowProps): ReactElement {
  const {t} = useTranslation('organizationSettings');
  const isSelf = useMember().user.id === member.userId;
  const name = member.displayName ?? member.email;

  return (
    <Card
      onPress={onPress}
      className="mb-2 min-h-[72px] flex-row items-center gap-3 py-3">
      <MemberAvatar name={member.displayName} />
      <View className="flex-1">
        <Text variant="strong" numberOfLines={2}>
          {isSelf ? t('members.self', {name}) : name}
        </Text>
        {member.displayName !== null && (
          <Text variant="caption" numberOfLines={1}>
            {member.email}
          </Text>
        )}
        <MemberStatus member={member} />
      </View>
      <Icon icon={ChevronRight} color="muted" size={20} />
    </Card>
  );
}
