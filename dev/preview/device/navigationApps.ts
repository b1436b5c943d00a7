import type {NavigationApp} from './types';

export const navigationApps: {
  id: NavigationApp;
  name: string;
  schemes: string[];
}[] = [
  {
    id: 'google_maps',
    name: 'Google Maps',
    schemes: ['google.navigation:', 'comgooglemaps:'],
  },
  {id: 'waze', name: 'Waze', schemes: ['waze:']},
  {id: 'apple_maps', name: 'Apple Maps', schemes: ['maps:']},
];

export function findNavigationApp(url: string) {
  return navigationApps.find(app =>
    app.schemes.some(scheme => url.startsWith(scheme)),
  );
}
