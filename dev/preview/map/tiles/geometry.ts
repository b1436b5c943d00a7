import {MercatorCoordinate} from 'maplibre-gl';

import type {DistrictFeature, FeatureProperties} from '../district';

/** Metres east and south of `origin`, on the Mercator plane. */
export type Point = [x: number, y: number];

/** The square that a tile shows, in the units of `Point`. */
export interface TileArea {
  x: number;
  y: number;
  size: number;
}

export interface Shape extends FeatureProperties {
  points: Point[];
  bounds: [minX: number, minY: number, maxX: number, maxY: number];
  /** Makes the shape's random details equal on every tile that shows it. */
  seed: number;
}

// Canvas paths have 32-bit precision, so the origin is inside the district.
const origin = MercatorCoordinate.fromLngLat([8.807, 53.075]);
const worldSize = 1 / origin.meterInMercatorCoordinateUnits();

export function getTileArea(
  zoom: number,
  column: number,
  row: number,
): TileArea {
  const size = worldSize / 2 ** zoom;
  return {
    x: column * size - origin.x * worldSize,
    y: row * size - origin.y * worldSize,
    size,
  };
}

export function wrap(value: number, period: number): number {
  return ((value % period) + period) % period;
}

/** Moves `area` next to the origin, for a drawing that repeats every `period`. */
export function wrapTileArea({x, y, size}: TileArea, period: number): TileArea {
  return {x: wrap(x, period), y: wrap(y, period), size};
}

export function projectFeature(
  {geometry, properties}: DistrictFeature,
  index: number,
): Shape {
  const numbers = [geometry.coordinates].flat(3);
  const points: Point[] = [];
  for (let offset = 0; offset < numbers.length; offset += 2) {
    const {x, y} = MercatorCoordinate.fromLngLat([
      numbers[offset]!,
      numbers[offset + 1]!,
    ]);
    points.push([(x - origin.x) * worldSize, (y - origin.y) * worldSize]);
  }
  const xs = points.map(([x]) => x);
  const ys = points.map(([, y]) => y);
  return {
    ...properties,
    points,
    bounds: [
      Math.min(...xs),
      Math.min(...ys),
      Math.max(...xs),
      Math.max(...ys),
    ],
    seed: index,
  };
}

export function intersectsTile(
  {bounds}: Shape,
  area: TileArea,
  margin: number,
): boolean {
  const [minX, minY, maxX, maxY] = bounds;
  return (
    maxX + margin > area.x &&
    minX - margin < area.x + area.size &&
    maxY + margin > area.y &&
    minY - margin < area.y + area.size
  );
}

export function createPath(points: Point[]): Path2D {
  const path = new Path2D();
  points.forEach(([x, y]) => path.lineTo(x, y));
  return path;
}

export function getCenter({bounds: [minX, minY, maxX, maxY]}: Shape): Point {
  return [(minX + maxX) / 2, (minY + maxY) / 2];
}

/** Measures a roughly rectangular shape along its longest side. */
export function measureRectangle({points}: Shape) {
  const sides = points.slice(1).map(([x, y], index) => {
    const [previousX, previousY] = points[index]!;
    return {
      length: Math.hypot(x - previousX, y - previousY),
      angle: Math.atan2(y - previousY, x - previousX),
    };
  });
  const {angle} = sides.reduce((longestSide, side) =>
    side.length > longestSide.length ? side : longestSide,
  );
  const measureExtent = (direction: number) => {
    const offsets = points.map(
      ([x, y]) => x * Math.cos(direction) + y * Math.sin(direction),
    );
    return Math.max(...offsets) - Math.min(...offsets);
  };
  return {
    angle,
    length: measureExtent(angle),
    depth: measureExtent(angle + Math.PI / 2),
  };
}
