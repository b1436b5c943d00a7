export interface Coordinates {
  lat: number;
  lng: number;
}

const METERS_PER_DEGREE = 111_195;
const COORDINATE_PAIR = /^(-?\d{1,2}(?:\.\d+)?), ?(-?\d{1,3}(?:\.\d+)?)$/;

/** Returns null for a record that has no coordinates. */
export function getCoordinates(record: {
  lat?: number | null;
  lng?: number | null;
}): Coordinates | null {
  const {lat, lng} = record;
  return typeof lat === 'number' && typeof lng === 'number' ? {lat, lng} : null;
}

/** Offset of `to` from `from` on a flat projection, accurate at city scale. */
export function getOffsetMeters(
  from: Coordinates,
  to: Coordinates,
): {east: number; north: number} {
  const meanLatRadians = ((from.lat + to.lat) / 2) * (Math.PI / 180);
  return {
    east: (to.lng - from.lng) * METERS_PER_DEGREE * Math.cos(meanLatRadians),
    north: (to.lat - from.lat) * METERS_PER_DEGREE,
  };
}

export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const {east, north} = getOffsetMeters(from, to);
  return Math.hypot(east, north);
}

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
