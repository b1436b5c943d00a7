import {useIsFocused} from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, Pressable, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {IconButton} from '@/components/ui/IconButton';
import {Text} from '@/components/ui/Text';
import {useAdapters} from '@/shared/adapters/AdaptersContext';
import type {CameraHandle} from '@/shared/adapters/types';

import type {PhotoCapture} from '../model/usePhotoCapture';

export function CameraModal({capture}: {capture: PhotoCapture}): ReactElement {
  const {t} = useTranslation('photo');
  const {CameraView, SystemBars} = useAdapters();
  const insets = useSafeAreaInsets();
  const isScreenFocused = useIsFocused();
  const cameraRef = useRef<CameraHandle>(null);

  return (
    <Modal
      visible={isScreenFocused}
      aria-label={t('camera.title')}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={capture.closeCamera}>
      <SystemBars style="light" />
      <View
        className="flex-1 bg-black"
        style={{paddingTop: insets.top, paddingBottom: insets.bottom + 20}}>
        <View className="min-h-14 flex-row items-center px-1">
          <IconButton
            icon={X}
            color="white"
            label={t('camera.close')}
            onPress={capture.closeCamera}
          />
          <Text
            role="heading"
            className="flex-1 px-1.5 text-lg font-bold text-white">
            {t('camera.title')}
          </Text>
        </View>
        <View className="flex-1 overflow-hidden">
          <CameraView
            ref={cameraRef}
            onUnavailable={capture.reportCameraUnavailable}
          />
        </View>
        <Text variant="caption" className="px-6 py-4 text-center text-white">
          {t('camera.hint')}
        </Text>
        <Pressable
          role="button"
          aria-label={t('camera.shutter')}
          disabled={capture.isBusy}
          onPress={() =>
            capture.takePhoto(async () => cameraRef.current?.capturePhoto())
          }
          className="h-20 w-20 self-center rounded-full border-4 border-white p-1 active:opacity-60">
          <View
            className="flex-1 rounded-full bg-white"
            style={{opacity: capture.isBusy ? 0.4 : 1}}
          />
        </Pressable>
      </View>
    </Modal>
  );
}
