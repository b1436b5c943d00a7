import {useEffect, useImperativeHandle} from 'react';

import type {CameraViewProps} from '@/shared/adapters/types';

import {useDeviceSettings} from '../device/deviceSettings';
import doorUri from '../samples/door.svg';
import {renderImage} from './renderImage';

export function CameraView({ref, onUnavailable}: CameraViewProps) {
  const isAvailable = useDeviceSettings(settings => settings.isCameraAvailable);

  useImperativeHandle(ref, () => ({
    capturePhoto: async () => (await renderImage(doorUri)).uri,
  }));

  useEffect(() => {
    if (!isAvailable) {
      onUnavailable();
    }
  }, [isAvailable, onUnavailable]);

  return isAvailable && <img className="viewfinder" src={doorUri} alt="" />;
}
