import type {ExternalLinks} from '@/shared/adapters/types';
import type {Schemas} from '@/shared/api/types';
import type {Coordinates} from '@/shared/lib/coordinates';

export type NavigationApp = Exclude<Schemas['User']['preferredNavApp'], 'ask'>;

/** Coordinates, or the text of an address that has none. */
export type Destination = Coordinates | string;

type Platform = ExternalLinks['platform'];

/** Each scheme here must be declared in AndroidManifest.xml or Info.plist. */
export const probeUrls: Record<
  Platform,
  Partial<Record<NavigationApp, string>>
> = {
  android: {google_maps: 'google.navigation:q=0,0', waze: 'waze://'},
  ios: {
    apple_maps: 'maps://',
    google_maps: 'comgooglemaps://',
    waze: 'waze://',
  },
};

function encodeDestination(destination: Destination): string {
  return typeof destination === 'string'
    ? encodeURIComponent(destination)
    : `${destination.lat.toFixed(6)},${destination.lng.toFixed(6)}`;
}

export function getNavigationUrl(
  app: NavigationApp,
  platform: Platform,
  destination: Destination,
): string {
  const target = encodeDestination(destination);
  switch (app) {
    case 'google_maps':
      return platform === 'android'
        ? `google.navigation:q=${target}`
        : `comgooglemaps://?daddr=${target}&directionsmode=driving`;
    case 'waze':
      return `waze://?${typeof destination === 'string' ? 'q' : 'll'}=${target}&navigate=yes`;
    case 'apple_maps':
      return `https://maps.apple.com/?daddr=${target}&dirflg=d`;
  }
}

export function getBrowserUrl(destination: Destination): string {
  return `https://www.google.com/maps/dir/?api=1&destination=${encodeDestination(destination)}&travelmode=driving`;
}

export async function findInstalledApps(
  links: ExternalLinks,
): Promise<NavigationApp[]> {
  const probes = Object.entries(probeUrls[links.platform]) as [
    NavigationApp,
    string,
  ][];
  const isInstalled = await Promise.all(
    probes.map(([, url]) => links.canOpenUrl(url)),
  );
  return probes.filter((_, index) => isInstalled[index]).map(([app]) => app);
}
