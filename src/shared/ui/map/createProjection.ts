import type {MapCamera, MapPadding} from '../../adapters/types';
import {getOffsetMeters, type Coordinates} from '../../lib/coordinates';

/** At the equator and zoom 0, with 512-pixel tiles. */
const METERS_PER_PIXEL = 78_271;

/** Keeps whole markers inside the padded area, as the map adapter does. */
const MARKER_MARGIN = 32;

export interface Size {
  width: number;
  height: number;
}

/** Returns a function from coordinates to pixels, for a view fitted to `camera`. */
export function createProjection(
  camera: MapCamera,
  size: Size,
  padding: MapPadding,
): (position: Coordinates) => {x: number; y: number} {
  const lats = camera.points.map(point => point.lat);
  const lngs = camera.points.map(point => point.lng);
  const southWest = {lat: Math.min(...lats), lng: Math.min(...lngs)};
  const northEast = {lat: Math.max(...lats), lng: Math.max(...lngs)};
  const extent = getOffsetMeters(southWest, northEast);
  const width = size.width - padding.left - padding.right;
  const height = size.height - padding.top - padding.bottom;
  const metersPerPixel = Math.max(
    extent.east / Math.max(1, width - 2 * MARKER_MARGIN),
    extent.north / Math.max(1, height - 2 * MARKER_MARGIN),
    (METERS_PER_PIXEL * Math.cos((southWest.lat * Math.PI) / 180)) /
      2 ** camera.maxZoom,
  );

  return position => {
    const {east, north} = getOffsetMeters(southWest, position);
    return {
      x: padding.left + width / 2 + (east - extent.east / 2) / metersPerPixel,
      y: padding.top + height / 2 - (north - extent.north / 2) / metersPerPixel,
    };
  };
}
