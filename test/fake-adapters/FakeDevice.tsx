import {act} from '@testing-library/react-native';
import {Fragment, useEffect, useImperativeHandle} from 'react';
import {View} from 'react-native';

import type {
  Adapters,
  CameraViewProps,
  LocalImage,
  MapViewProps,
  Permission,
  PermissionStatus,
  SharedContent,
} from '@/shared/adapters/types';
import type {Coordinates} from '@/shared/lib/coordinates';

import {CENTER} from '../fake-api/factories';
import type {FakeApi} from '../fake-api/FakeApi';
import {GOOGLE_ID_TOKEN} from '../fake-api/routes/accounts';
import {FakeFiles, FakeKeyValueStorage, FakeSecureStorage} from './storage';

function addListener<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}

function createImage(uri: string): LocalImage {
  return {
    uri,
    mimeType: 'image/jpeg',
    width: 1600,
    height: 1200,
    byteCount: 400_000,
  };
}

/** A phone whose storage outlives the app. Tests set its fields and call its methods. */
export class FakeDevice {
  readonly storage = new FakeKeyValueStorage();
  readonly secureStorage = new FakeSecureStorage();
  readonly files: FakeFiles;
  readonly adapters: Adapters;

  permissions: Record<Permission, PermissionStatus> = {
    location: 'granted',
    camera: 'granted',
  };
  position: Coordinates = CENTER;
  isMapAvailable = true;
  installedSchemes = ['google.navigation', 'waze'];
  galleryImage: LocalImage | null = createImage('file:///gallery/photo.jpg');
  recognizedText = '';
  googleIdToken: string | null = GOOGLE_ID_TOKEN;
  readonly openedUrls: string[] = [];
  /** The props of the map that rendered last. */
  mapProps: MapViewProps | null = null;

  private readonly api: FakeApi;
  private readonly connectivityListeners = new Set<
    (isConnected: boolean) => void
  >();
  private readonly appStateListeners = new Set<
    (isForeground: boolean) => void
  >();
  private readonly backListeners = new Set<() => void>();
  private readonly shareListeners = new Set<(content: SharedContent) => void>();
  private pendingShares: SharedContent[] = [];

  constructor(api: FakeApi) {
    this.api = api;
    this.files = new FakeFiles(api);
    this.adapters = this.createAdapters();
  }

  async setOnline(isOnline: boolean) {
    this.api.isReachable = isOnline;
    await act(() =>
      this.connectivityListeners.forEach(listener => listener(isOnline)),
    );
  }

  async setForeground(isForeground: boolean) {
    await act(() =>
      this.appStateListeners.forEach(listener => listener(isForeground)),
    );
  }

  async pressBack() {
    await act(() => [...this.backListeners].at(-1)?.());
  }

  /** Before the app is rendered, this is the share that launches it. */
  async share(content: SharedContent) {
    if (this.shareListeners.size === 0) {
      this.pendingShares.push(content);
    }
    await act(() => this.shareListeners.forEach(listener => listener(content)));
  }

  private createAdapters(): Adapters {
    const MapView = (props: MapViewProps) => {
      this.mapProps = props;
      const reportLoad = this.isMapAvailable ? props.onLoad : props.onLoadError;
      // eslint-disable-next-line react-hooks/exhaustive-deps -- a map loads once
      useEffect(() => reportLoad(), []);
      return (
        <View>
          {props.markers.map(marker => (
            <Fragment key={marker.id}>{marker.element}</Fragment>
          ))}
        </View>
      );
    };

    const CameraView = ({ref}: CameraViewProps) => {
      useImperativeHandle(ref, () => ({
        capturePhoto: async () => 'file:///camera/photo.jpg',
      }));
      return null;
    };

    return {
      MapView,
      CameraView,
      SystemBars: () => null,
      secureStorage: this.secureStorage,
      openKeyValueStorage: () => this.storage,
      files: this.files,
      permissions: {
        check: async permission => this.permissions[permission],
        request: async permission => this.permissions[permission],
        openSettings: jest.fn(async () => {}),
      },
      location: {
        getPosition: async () => this.position,
        watchPosition: listener => {
          listener(this.position);
          return () => {};
        },
      },
      connectivity: {
        subscribe: listener => {
          listener(this.api.isReachable);
          return addListener(this.connectivityListeners, listener);
        },
      },
      appState: {
        subscribe: listener => addListener(this.appStateListeners, listener),
      },
      backButton: {
        subscribe: listener => addListener(this.backListeners, listener),
      },
      images: {
        pickFromGallery: async () => this.galleryImage,
        crop: async uri => createImage(`${uri}.cropped.jpg`),
      },
      textRecognition: {recognizeText: async () => this.recognizedText},
      shareReceiver: {
        subscribe: listener => {
          this.pendingShares.splice(0).forEach(listener);
          return addListener(this.shareListeners, listener);
        },
      },
      googleSignIn: {
        isConfigured: true,
        requestIdToken: async () => this.googleIdToken,
        signOut: async () => {},
      },
      externalLinks: {
        platform: 'android',
        canOpenUrl: async url =>
          this.installedSchemes.some(scheme => url.startsWith(`${scheme}:`)),
        openUrl: async url => {
          this.openedUrls.push(url);
        },
      },
    };
  }
}
