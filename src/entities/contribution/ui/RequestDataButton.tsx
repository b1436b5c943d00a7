import CircleCheck from 'lucide-react-native/icons/circle-check';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/ui/Button';
import {useAnnouncement} from '@/shared/lib/useAnnouncement';
import {useIsOnline} from '@/shared/lib/useIsOnline';
import {Notice} from '@/shared/ui/Notice';

import type {RequestSubject} from '../model/types';
import {useDataRequest} from '../model/useDataRequest';
import {RejectionNotice} from './RejectionNotice';

interface RequestDataButtonProps {
  address: RequestSubject;
  variant?: 'primary' | 'secondary' | 'soft';
}

/** Turns into a confirmation while the user's request for `address` is open. */
export function RequestDataButton({
  address,
  variant = 'soft',
}: RequestDataButtonProps): ReactElement {
  const {t} = useTranslation('contribution');
  const isOnline = useIsOnline();
  const {status, requestData} = useDataRequest(address);
  useAnnouncement(status === 'none' ? null : t('request.requested'));

  return status === 'none' ? (
    <>
      <RejectionNotice kind="request" address={address} />
      <Button
        variant={variant}
        icon={MessageSquarePlus}
        label={t('request.action')}
        onPress={requestData}
      />
    </>
  ) : (
    <Notice
      tone="success"
      icon={CircleCheck}
      title={t('request.requested')}
      message={
        status === 'queued' && !isOnline
          ? t('request.queuedHint')
          : t('request.sentHint')
      }
    />
  );
}
