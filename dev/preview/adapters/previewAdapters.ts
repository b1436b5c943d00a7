import type {Adapters} from '@/shared/adapters/types';

import {MapView} from '../map/MapView';
import {backButton} from './backButton';
import {CameraView} from './CameraView';
import {externalLinks} from './externalLinks';
import {files} from './files';
import {googleSignIn} from './googleSignIn';
import {images} from './images';
import {permissions} from './permissions';
import {appState, connectivity, deviceLocation} from './sensors';
import {shareReceiver} from './shareReceiver';
import {keyValueStorage, secureStorage} from './storage';
import {SystemBars} from './SystemBars';
import {textRecognition} from './textRecognition';

export const previewAdapters: Adapters = {
  MapView,
  CameraView,
  SystemBars,
  secureStorage,
  openKeyValueStorage: () => keyValueStorage,
  files,
  permissions,
  location: deviceLocation,
  connectivity,
  appState,
  backButton,
  images,
  textRecognition,
  shareReceiver,
  googleSignIn,
  externalLinks,
};
