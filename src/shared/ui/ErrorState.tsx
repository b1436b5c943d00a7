import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {getErrorMessage, hasErrorCode} from '../api/ApiError';
import {useAnnouncement} from '../lib/useAnnouncement';
import {EmptyState} from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({error, onRetry}: ErrorStateProps): ReactElement {
  const {t} = useTranslation();
  const isOffline = hasErrorCode(error, 'unreachable');
  const message = getErrorMessage(error);
  useAnnouncement(message);

  return (
    <EmptyState
      icon={isOffline ? WifiOff : CloudAlert}
      title={isOffline ? t('errors.offlineTitle') : t('errors.title')}
      message={message}
      action={{label: t('actions.retry'), onPress: onRetry}}
    />
  );
}
