import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Badge} from '@/components/ui/Badge';
import {ProgressBar} from '@/components/ui/ProgressBar';
import {Text} from '@/components/ui/Text';
import {ApiError} from '@/shared/api/ApiError';
import {Notice} from '@/shared/ui/Notice';

import type {LocalPhoto} from '../model/localPhoto';
import {usePhotoUpload} from '../model/usePhotoUpload';

interface UploadStatusProps {
  photo: LocalPhoto;
  /** For a list row: shows only what needs attention, in fewer words. */
  isCompact?: boolean;
  className?: string;
}

/** Starts the upload of `photo` and shows how it goes. */
export function UploadStatus({
  photo,
  isCompact = false,
  className,
}: UploadStatusProps): ReactElement | null {
  const {t} = useTranslation(['photo', 'common']);
  const {status, progress, error, retry} = usePhotoUpload(photo);

  switch (status) {
    case 'uploaded':
      return isCompact ? null : (
        <Badge icon={CloudCheck} tone="success" label={t('upload.done')} />
      );
    case 'uploading':
      return (
        <View className={className}>
          <Text variant="caption" className="mb-1">
            {t('upload.inProgress')}
          </Text>
          <ProgressBar
            value={Math.round(progress * 100)}
            max={100}
            label={t('upload.inProgress')}
          />
        </View>
      );
    case 'missing':
      return (
        <Notice
          tone="danger"
          className={className}
          message={t('upload.missing')}
        />
      );
    case 'failed': {
      const isRefused = error instanceof ApiError && !error.isRetryable;
      const detail = isRefused ? error.message : t('upload.kept');
      return (
        <Notice
          tone="danger"
          className={className}
          title={isCompact ? undefined : t('upload.failed')}
          message={isCompact ? t('upload.failed') : detail}
          action={{label: t('common:actions.retry'), onPress: retry}}
        />
      );
    }
  }
}
