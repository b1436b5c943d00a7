import type {MapCamera, MapPadding} from '@/shared/adapters/types';
import type {Coordinates} from '@/shared/lib/coordinates';
import {createProjection, type Size} from '@/shared/ui/map/createProjection';

/** The radius of the pin plus that of the largest marker, in points. */
const MIN_DISTANCE = 46;

/** Whether one of `markers` overlaps `pin` on a map fitted to `camera`. */
export function isPinCovered(
  pin: Coordinates,
  markers: Coordinates[],
  map: {camera: MapCamera; size: Size; padding: MapPadding},
): boolean {
  const project = createProjection(map.camera, map.size, map.padding);
  const center = project(pin);
  return markers
    .map(project)
    .some(({x, y}) => Math.hypot(x - center.x, y - center.y) < MIN_DISTANCE);
}
