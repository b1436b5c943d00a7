import type {ComponentType, ReactElement, Ref} from 'react';

import type {Coordinates} from '../lib/coordinates';

type Unsubscribe = () => void;

export interface AppConfig {
  /** Base URL of the API, without a trailing slash. May have a path prefix. */
  apiUrl: string;
  version: string;
}

export interface MapMarker {
  id: string;
  position: Coordinates;
  /** Drawn centred on `position`. Later markers are drawn above earlier ones. */
  element: ReactElement;
}

export interface MapCamera {
  /** One point is centred at `maxZoom`; several are fitted, with room for their markers. */
  points: Coordinates[];
  maxZoom: number;
}

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** The map fills its parent. */
export interface MapViewProps {
  mapStyle: 'light' | 'dark' | 'satellite';
  /** The map moves when the identity of `camera` changes. */
  camera: MapCamera;
  /** Edges that other views cover. The camera and the attribution avoid them. */
  padding: MapPadding;
  markers: MapMarker[];
  isInteractive: boolean;
  /** Called with the centre of the padded area when the map stops moving. */
  onCenterChange?: (center: Coordinates) => void;
  onLoad: () => void;
  /** Called when the style fails to load or times out. `onLoad` may follow. */
  onLoadError: () => void;
}

export interface SecureStorage {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface KeyValueStorage {
  get(key: string): string | undefined;
  /** Throws when the value cannot be written. */
  set(key: string, value: string): void;
  remove(key: string): void;
  getKeys(): string[];
}

export interface StoredFile {
  /** Relative to the storage root, like every `path` of `FileStorage`. */
  path: string;
  byteCount: number;
}

/** Private, persistent files. Parent directories are created as needed. */
export interface FileStorage {
  /** Resolves with the HTTP status. Only status 200 creates the file, whole. */
  download(request: {
    url: string;
    headers: Record<string, string>;
    path: string;
  }): Promise<{status: number; contentType: string | null}>;
  copy(sourceUri: string, path: string): Promise<void>;
  /** Resolves with a URI for `Image`, or null when the file does not exist. */
  getUri(path: string): Promise<string | null>;
  /** Lists `directory` recursively. A missing directory is empty. */
  list(directory: string): Promise<StoredFile[]>;
  /** Removes a file or a directory tree. A missing path is not an error. */
  remove(path: string): Promise<void>;
  appendToFormData(
    formData: FormData,
    field: string,
    file: {uri: string; mimeType: string},
  ): Promise<void>;
}

export type Permission = 'location' | 'camera';

/** `denied` can be requested; `blocked` changes only in the system settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

export interface Permissions {
  check(permission: Permission): Promise<PermissionStatus>;
  request(permission: Permission): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

export interface Location {
  /** Rejects when no position is available within the adapter's timeout. */
  getPosition(): Promise<Coordinates>;
  watchPosition(listener: (position: Coordinates) => void): Unsubscribe;
}

export interface Connectivity {
  /** Calls `listener` with the current state, then on every change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppState {
  /** Calls `listener` on moves between foreground and background. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface BackButton {
  /** Gives Android's back button to the latest `listener`, until unsubscribed. */
  subscribe(listener: () => void): Unsubscribe;
}

export interface LocalImage {
  uri: string;
  mimeType: string;
  width: number;
  height: number;
  byteCount: number;
}

export interface CameraHandle {
  /** Resolves with the URI of a JPEG file. */
  capturePhoto(): Promise<string>;
}

/** The viewfinder fills its parent and needs the camera permission. */
export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  onUnavailable: () => void;
}

/** Each function resolves with null when the user cancels. */
export interface Images {
  /** With `maxSide`, the image is scaled down and a PNG keeps its transparency. */
  pickFromGallery(options?: {maxSide: number}): Promise<LocalImage | null>;
  /** Shows the cropper and returns a JPEG of at most `maxSide` pixels a side. */
  crop(uri: string, options: {maxSide: number}): Promise<LocalImage | null>;
}

export interface TextRecognition {
  /** Resolves with the lines of the image, or with '' when it has no text. */
  recognizeText(imageUri: string): Promise<string>;
}

export type SharedContent =
  {type: 'text'; text: string} | {type: 'image'; uri: string};

export interface ShareReceiver {
  /** Delivers each share once, including the one that launched the app. */
  subscribe(listener: (content: SharedContent) => void): Unsubscribe;
}

export interface GoogleSignIn {
  /** False when the build has no Google client id. */
  isConfigured: boolean;
  /** Resolves with null when the user cancels. */
  requestIdToken(): Promise<string | null>;
  signOut(): Promise<void>;
}

export interface ExternalLinks {
  platform: 'android' | 'ios';
  canOpenUrl(url: string): Promise<boolean>;
  openUrl(url: string): Promise<void>;
}

/** Everything that the app needs from the device. */
export interface Adapters {
  MapView: ComponentType<MapViewProps>;
  CameraView: ComponentType<CameraViewProps>;
  /** `style` is the colour of the status bar's content. The last mounted wins. */
  SystemBars: ComponentType<{style: 'light' | 'dark'}>;
  secureStorage: SecureStorage;
  /** `encryptionKey` has 32 ASCII characters. */
  openKeyValueStorage(encryptionKey: string): KeyValueStorage;
  files: FileStorage;
  permissions: Permissions;
  location: Location;
  connectivity: Connectivity;
  appState: AppState;
  backButton: BackButton;
  images: Images;
  textRecognition: TextRecognition;
  shareReceiver: ShareReceiver;
  googleSignIn: GoogleSignIn;
  externalLinks: ExternalLinks;
}
