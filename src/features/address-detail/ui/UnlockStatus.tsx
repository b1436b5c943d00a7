import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Text} from '@/components/ui/Text';
import {useUnlockQuota} from '@/entities/building/api/buildingQueries';
import {useMember} from '@/entities/session/model/useSession';
import {getErrorMessage, hasErrorCode} from '@/shared/api/ApiError';
import {formatDate} from '@/shared/lib/format';
import {Notice} from '@/shared/ui/Notice';

/** The remaining quota before an unlock, or the reason why one failed. */
export function UnlockStatus({
  error,
}: {
  error: Error | null;
}): ReactElement | null {
  const {t} = useTranslation('addressDetail');
  const hasQuota = useMember().organization.unlockPolicy === 'quota';
  const {data: quota} = useUnlockQuota(hasQuota);

  if (hasErrorCode(error, 'unlock_limit_reached') && quota) {
    return (
      <Notice
        tone="danger"
        title={error.message}
        message={t('locked.resets', {date: formatDate(quota.resetsAt)})}
      />
    );
  }
  if (error) {
    return <Notice tone="danger" message={getErrorMessage(error)} />;
  }
  if (!hasQuota || !quota || quota.remaining === null) {
    return null;
  }
  return (
    <Text variant="caption" className="text-center font-medium">
      {quota.remaining === 0
        ? t('locked.noneLeft')
        : t('locked.remaining', {count: quota.remaining, limit: quota.limit})}
    </Text>
  );
}
