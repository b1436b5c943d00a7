import type {
  Feature,
  FeatureCollection,
  LineString,
  Point,
  Polygon,
} from 'geojson';

import {requestDevApi} from '../devApi';

export interface FeatureProperties {
  kind: string;
  /** Of a line, in metres. */
  width?: number;
  /** Of a building, in metres. */
  height?: number;
  roof?: 'tile' | 'slate' | 'flat' | 'green';
  roofColor?: string;
  /** Of a car or a tree. */
  color?: string;
}

export type DistrictFeature = Feature<
  Polygon | LineString | Point,
  FeatureProperties
>;

export type District = FeatureCollection<
  DistrictFeature['geometry'],
  FeatureProperties
>;

let district: District | undefined;

/** Keeps the first successful response, as a phone keeps its map tiles. */
export async function loadDistrict(): Promise<District> {
  district ??= await requestDevApi<District>('district.geojson');
  return district;
}

export function filterDistrict(
  {features}: District,
  kinds: string[],
): District {
  return {
    type: 'FeatureCollection',
    features: features.filter(({properties}) =>
      kinds.includes(properties.kind),
    ),
  };
}
