import type {Coordinates} from '@/shared/lib/coordinates';

const COORDINATE_PAIR = /^(-?\d{1,2}(?:\.\d+)?), ?(-?\d{1,3}(?:\.\d+)?)$/;

/** Parses "lat, lng" in decimal degrees. Returns null for any other text. */
export function parseCoordinates(text: string): Coordinates | null {
  const match = COORDINATE_PAIR.exec(text.trim());
  if (!match) {
    return null;
  }
  const lat = Number(match[1]);
  const lng = Number(match[2]);
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? {lat, lng} : null;
}
