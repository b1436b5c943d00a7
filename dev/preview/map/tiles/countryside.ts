import {type Context, createRandom, setTileTransform} from './canvas';
import {
  createPath,
  type Point,
  type TileArea,
  wrap,
  wrapTileArea,
} from './geometry';
import {paintTree} from './trees';

export interface CountrysidePalette {
  fields: string[];
  wood: string;
  track: string;
  /** Without it, no single trees are drawn. */
  tree?: string;
}

const parcelSize = 160;
// The landscape repeats, which keeps canvas coordinates small anywhere on Earth.
const parcelsPerPeriod = 64;

function getSeed(column: number, row: number): number {
  return (
    wrap(column, parcelsPerPeriod) * parcelsPerPeriod +
    wrap(row, parcelsPerPeriod)
  );
}

function getCorner(column: number, row: number): Point {
  const random = createRandom(getSeed(column, row));
  return [
    (column + random(-0.3, 0.3)) * parcelSize,
    (row + random(-0.3, 0.3)) * parcelSize,
  ];
}

function interpolate(
  [x1, y1]: Point,
  [x2, y2]: Point,
  fraction: number,
): Point {
  return [x1 + (x2 - x1) * fraction, y1 + (y2 - y1) * fraction];
}

function listParcels(area: TileArea) {
  const getIndexes = (start: number) =>
    Array.from(
      {length: Math.ceil(area.size / parcelSize) + 3},
      (_, offset) => Math.floor(start / parcelSize) + offset - 1,
    );
  return getIndexes(area.x).flatMap(column =>
    getIndexes(area.y).map(row => {
      const random = createRandom(getSeed(column, row) + 0.25);
      return {
        random,
        isWood: random() < 0.14,
        northWest: getCorner(column, row),
        northEast: getCorner(column + 1, row),
        southEast: getCorner(column + 1, row + 1),
        southWest: getCorner(column, row + 1),
      };
    }),
  );
}

/** Paints fields, woods and tracks: the ground wherever the district is not. */
export function paintCountryside(
  context: Context,
  tileArea: TileArea,
  palette: CountrysidePalette,
): void {
  const area = wrapTileArea(tileArea, parcelSize * parcelsPerPeriod);
  const parcels = listParcels(area);
  context.save();
  setTileTransform(context, area);
  context.strokeStyle = palette.track;
  context.lineWidth = 3;

  for (const {
    random,
    isWood,
    northWest,
    northEast,
    southEast,
    southWest,
  } of parcels) {
    const path = createPath([northWest, northEast, southEast, southWest]);
    context.fillStyle = isWood
      ? palette.wood
      : palette.fields[Math.floor(random(0, palette.fields.length))]!;
    context.fill(path);
    context.stroke(path);
  }

  if (palette.tree && area.size < 1600) {
    for (const {
      random,
      isWood,
      northWest,
      northEast,
      southEast,
      southWest,
    } of parcels) {
      const treeCount = isWood ? 420 : Math.floor(random(0, 24));
      for (let index = 0; index < treeCount; index++) {
        const fraction = random();
        // Outside woods, trees form a hedgerow along the northern edge.
        const position = interpolate(
          interpolate(northWest, northEast, fraction),
          interpolate(southWest, southEast, fraction),
          isWood ? random() : random(0.02, 0.05),
        );
        paintTree(context, position, random(3.5, 7), palette.tree, index);
      }
    }
  }
  context.restore();
}
