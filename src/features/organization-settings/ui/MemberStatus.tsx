import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Text} from '@/components/ui/Text';
import {useMember} from '@/entities/session/model/useSession';
import type {Schemas} from '@/shared/api/types';

/** The role, then the open invitation or a courier's unlocks of this month. */
export function MemberStatus({
  member,
}: {
  member: Schemas['Member'];
}): ReactElement {
  const {t} = useTranslation(['organizationSettings', 'common']);
  const {unlockPolicy, monthlyQuota} = useMember().organization;
  const used = member.unlocksThisMonth;

  function describeStatus(): string | null {
    if (member.status === 'invited') {
      return t('members.invited');
    }
    if (member.role !== 'courier') {
      return null;
    }
    return unlockPolicy === 'quota'
      ? t('members.quotaUsed', {used, count: monthlyQuota ?? 0})
      : t('members.unlocksUsed', {count: used});
  }

  const status = describeStatus();
  return (
    <Text variant="caption">
      <Text variant="caption" className="font-bold text-brand-text">
        {t(`common:roles.${member.role}`)}
      </Text>
      {status && ` · ${status}`}
    </Text>
  );
}
