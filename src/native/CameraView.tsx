import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera,
  type CameraDevice,
  CommonResolutions,
  VisionCamera,
  usePhotoOutput,
} from 'react-native-vision-camera';

import type {CameraViewProps} from '@/shared/adapters/types';

import {toFileUri} from './toFileUri';

// `useCameraDevice` returns undefined both while it loads and when there is no
// camera, so it cannot tell when to call `onUnavailable`.
async function getBackCamera(): Promise<CameraDevice> {
  const deviceFactory = await VisionCamera.createDeviceFactory();
  const device = deviceFactory.getDefaultCamera('back');
  if (!device) {
    throw new Error('The device has no back camera.');
  }
  return device;
}

export function CameraView({
  ref,
  onUnavailable,
}: CameraViewProps): ReactElement | null {
  const [device, setDevice] = useState<CameraDevice | null>(null);
  const photoOutput = usePhotoOutput({
    // iOS writes HEIC by default.
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.QHD_4_3,
  });

  const reportUnavailable = useEffectEvent(() => onUnavailable());
  useEffect(() => {
    getBackCamera().then(setDevice, () => reportUnavailable());
  }, []);

  useImperativeHandle(
    ref,
    () => ({
      async capturePhoto() {
        const {filePath} = await photoOutput.capturePhotoToFile({}, {});
        return toFileUri(filePath);
      },
    }),
    [photoOutput],
  );

  return (
    device && (
      <Camera
        style={StyleSheet.absoluteFill}
        device={device}
        outputs={[photoOutput]}
        isActive
        enableNativeTapToFocusGesture
        enableNativeZoomGesture
        onError={onUnavailable}
      />
    )
  );
}
