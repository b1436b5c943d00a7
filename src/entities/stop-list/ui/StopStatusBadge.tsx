import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Badge} from '@/components/ui/Badge';
import {formatTime} from '@/shared/lib/format';

import type {Stop} from '../model/types';

interface StopStatusBadgeProps {
  stop: Stop;
  isNext?: boolean;
}

export function StopStatusBadge({
  stop: {status, statusChangedAt},
  isNext = false,
}: StopStatusBadgeProps): ReactElement {
  const {t} = useTranslation('stopLists');

  if (status === 'done') {
    const label = statusChangedAt
      ? t('status.doneAt', {time: formatTime(statusChangedAt)})
      : t('status.done');
    return <Badge icon={Check} tone="success" label={label} />;
  }
  if (status === 'skipped') {
    return (
      <Badge icon={SkipForward} tone="warning" label={t('status.skipped')} />
    );
  }
  return isNext ? (
    <Badge icon={ArrowRight} tone="brand" label={t('status.next')} />
  ) : (
    <Badge icon={Clock} label={t('status.pending')} />
  );
}
