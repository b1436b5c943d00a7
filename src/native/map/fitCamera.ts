import type {MapCamera, MapPadding} from '@/shared/adapters/types';
import type {Coordinates} from '@/shared/lib/coordinates';

/** The width of the world at zoom 0, in points. */
const TILE_SIZE = 512;

export interface Size {
  width: number;
  height: number;
}

export interface FittedCamera {
  center: Coordinates;
  zoom: number;
}

/** Web Mercator's y, in world widths from the equator. */
function projectLatitude(lat: number): number {
  return Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI);
}

function unprojectLatitude(y: number): number {
  return (Math.atan(Math.sinh(y * 2 * Math.PI)) * 180) / Math.PI;
}

/** Infinite when `span` is 0. */
function getZoomToFit(span: number, length: number): number {
  return Math.log2(Math.max(length, 1) / (span * TILE_SIZE));
}

/**
 * Returns the camera that shows all `points`, or null without any. The
 * library's own fitting to bounds has no maximum zoom.
 */
export function fitCamera(
  {points, maxZoom}: MapCamera,
  {width, height}: Size,
  padding: MapPadding,
): FittedCamera | null {
  if (points.length === 0) {
    return null;
  }
  const lngs = points.map(point => point.lng);
  const ys = points.map(point => projectLatitude(point.lat));
  const west = Math.min(...lngs);
  const east = Math.max(...lngs);
  const south = Math.min(...ys);
  const north = Math.max(...ys);

  const zoom = Math.min(
    maxZoom,
    getZoomToFit((east - west) / 360, width - padding.left - padding.right),
    getZoomToFit(north - south, height - padding.top - padding.bottom),
  );

  return {
    center: {
      lat: unprojectLatitude((south + north) / 2),
      lng: (west + east) / 2,
    },
    zoom: Math.max(zoom, 0),
  };
}
