import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/ui/Button';
import {FieldError} from '@/components/ui/FieldError';
import {IconButton} from '@/components/ui/IconButton';
import {Notice} from '@/shared/ui/Notice';
import {Section} from '@/shared/ui/Section';

import {Photo} from '../../ui/Photo';
import type {LocalPhoto} from '../model/localPhoto';
import {MAX_PHOTO_BYTES} from '../model/photoLimits';
import {usePhotoCapture} from '../model/usePhotoCapture';
import {CameraModal} from './CameraModal';
import {UploadStatus} from './UploadStatus';

const BYTES_PER_MEGABYTE = 1024 * 1024;

interface PhotoFieldProps {
  photoId: string | null;
  /** The file of `photoId`, when it was taken on this phone. */
  localPhoto: LocalPhoto | undefined;
  onChange: (photo: LocalPhoto | null) => void;
}

export function PhotoField({
  photoId,
  localPhoto,
  onChange,
}: PhotoFieldProps): ReactElement {
  const {t} = useTranslation(['photo', 'common']);
  const capture = usePhotoCapture(onChange);
  const {cameraStatus, error} = capture;
  const isCameraRefused =
    cameraStatus === 'blocked' || cameraStatus === 'denied';

  return (
    <Section title={t('field.title')}>
      {photoId ? (
        <View>
          <Photo
            isZoomable
            photoId={photoId}
            label={t('field.title')}
            className="h-52"
          />
          <IconButton
            variant="floating"
            icon={Trash2}
            color="danger"
            className="absolute bottom-2 right-2"
            label={t('field.remove')}
            onPress={() => onChange(null)}
          />
        </View>
      ) : null}
      {localPhoto && <UploadStatus photo={localPhoto} />}
      {isCameraRefused && (
        <Notice
          tone="warning"
          icon={CameraOff}
          message={t('camera.denied')}
          action={{
            label: t('common:actions.openSettings'),
            onPress: capture.openSettings,
          }}
        />
      )}
      {cameraStatus === 'unavailable' && (
        <Notice
          tone="warning"
          icon={CameraOff}
          message={t('camera.unavailable')}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        {cameraStatus !== 'blocked' && (
          <Button
            variant="secondary"
            className="grow"
            icon={Camera}
            label={photoId ? t('field.retake') : t('field.take')}
            isDisabled={capture.isBusy}
            onPress={capture.openCamera}
          />
        )}
        <Button
          variant="secondary"
          className="grow"
          icon={Images}
          label={t('field.pick')}
          isLoading={capture.isBusy}
          onPress={capture.pickPhoto}
        />
      </View>
      {error && (
        <FieldError
          message={
            error === 'storageFull'
              ? t('common:errors.storageFull')
              : t(`errors.${error}`, {
                  megabytes: MAX_PHOTO_BYTES / BYTES_PER_MEGABYTE,
                })
          }
        />
      )}
      {cameraStatus === 'open' && <CameraModal capture={capture} />}
    </Section>
  );
}
