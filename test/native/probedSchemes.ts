import {probeUrls} from '@/entities/building/model/navigationApps';

/** Returns the sorted URL schemes that the app passes to `canOpenURL`. */
export function getProbedSchemes(platform: 'android' | 'ios'): string[] {
  return Object.values(probeUrls[platform])
    .map(url => url.slice(0, url.indexOf(':')))
    .sort();
}
