import type {Adapters} from '@/shared/adapters/types';

import {appState} from './appState';
import {backButton} from './backButton';
import {CameraView} from './CameraView';
import {createConnectivity} from './connectivity';
import {externalLinks} from './externalLinks';
import {files} from './files';
import {createGoogleSignIn} from './googleSignIn';
import {images} from './images';
import {openKeyValueStorage} from './keyValueStorage';
import {createLocation} from './location';
import {createMapView} from './map/createMapView';
import {createPermissions} from './permissions';
import {secureStorage} from './secureStorage';
import {shareReceiver} from './shareReceiver';
import {SystemBars} from './SystemBars';
import {textRecognition} from './textRecognition';

/** A setting that the build lacks is an empty string. */
interface AdapterSettings {
  mapboxToken: string;
  googleWebClientId: string;
  googleIosClientId: string;
}

export function createAdapters(settings: AdapterSettings): Adapters {
  const permissions = createPermissions();

  return {
    MapView: createMapView(settings.mapboxToken),
    CameraView,
    SystemBars,
    secureStorage,
    openKeyValueStorage,
    files,
    permissions,
    location: createLocation(permissions),
    connectivity: createConnectivity(),
    appState,
    backButton,
    images,
    textRecognition,
    shareReceiver,
    googleSignIn: createGoogleSignIn({
      webClientId: settings.googleWebClientId,
      iosClientId: settings.googleIosClientId,
    }),
    externalLinks,
  };
}
