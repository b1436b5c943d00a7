import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Notice} from '@/shared/ui/Notice';

import {useRequestStatus} from '../api/contributionQueries';
import type {RequestSubject} from '../model/types';

interface RejectionNoticeProps {
  address: RequestSubject;
  kind: 'request' | 'report';
}

/** The admin's note, when the user's latest request for `address` was rejected. */
export function RejectionNotice({
  address,
  kind,
}: RejectionNoticeProps): ReactElement | null {
  const {t} = useTranslation('contribution');
  const note = useRequestStatus(address).data?.rejectionNote;
  return note ? (
    <Notice
      tone="warning"
      icon={MessageSquareText}
      title={t(`${kind}.rejected`)}
      message={note}
    />
  ) : null;
}
