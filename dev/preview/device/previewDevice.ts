import {pressBackButton} from '../adapters/backButton';
import {eraseFiles} from '../adapters/files';
import {deliverShare} from '../adapters/shareReceiver';
import {eraseStorage} from '../adapters/storage';
import {drawDeliveryScreenshot} from '../samples/deliveryScreenshot';
import {useDeviceSettings} from './deviceSettings';
import type {PreviewDevice} from './types';

export const previewDevice: PreviewDevice = {
  settings: useDeviceSettings,
  pressBackButton,
  shareText: text => deliverShare({type: 'text', text}),
  shareImage: uri => deliverShare({type: 'image', uri}),
  async shareScreenshot(lines) {
    deliverShare({type: 'image', uri: await drawDeliveryScreenshot(lines)});
  },
  async eraseAppData() {
    await eraseFiles();
    eraseStorage();
  },
};
