import {
  type Context,
  createContext,
  createRandom,
  getShade,
  setTileTransform,
} from './canvas';
import {
  createPath,
  getCenter,
  measureRectangle,
  type Point,
  type Shape,
  type TileArea,
} from './geometry';

type Random = ReturnType<typeof createRandom>;

interface Size {
  length: number;
  depth: number;
}

/** The shadow of one metre of height. The sun stands in the south-west. */
const shadowVector: Point = [0.26, -0.32];

/** Calls `paint` with the origin at the shape's centre and x along its length. */
function paintInShape(
  context: Context,
  shape: Shape,
  paint: (size: Size, angle: number) => void,
): void {
  const {angle, ...size} = measureRectangle(shape);
  context.save();
  context.translate(...getCenter(shape));
  context.rotate(angle);
  paint(size, angle);
  context.restore();
}

function paintBox(
  context: Context,
  x: number,
  y: number,
  length: number,
  depth: number,
  color: string,
): void {
  context.fillStyle = getShade(-0.3);
  context.fillRect(x - 0.12, y - 0.12, length + 0.4, depth + 0.4);
  context.fillStyle = color;
  context.fillRect(x, y, length, depth);
}

function paintPitchedRoof(
  context: Context,
  {length, depth}: Size,
  angle: number,
  random: Random,
): void {
  const left = -length / 2;
  // Positive when the slope with y > 0 faces the sun.
  const exposure = Math.sin(angle) * 0.63 + Math.cos(angle) * 0.78;
  for (const side of [-1, 1]) {
    const gradient = context.createLinearGradient(0, 0, 0, (side * depth) / 2);
    const shade = side * exposure > 0 ? 0.14 : -0.24;
    gradient.addColorStop(0, getShade(shade + 0.04));
    gradient.addColorStop(1, getShade(shade - 0.08));
    context.fillStyle = gradient;
    context.fillRect(left, 0, length, (side * depth) / 2);

    for (let x = left; x < -left; x += 0.45) {
      context.fillStyle = getShade(random(-0.1, 0.03));
      context.fillRect(x, 0, 0.25, (side * depth) / 2);
    }
    const spacing = random(3.2, 5.5);
    const hasDormers = random() < 0.4;
    for (let x = left + 2; x < -left - 3; x += spacing) {
      const y = side * depth * 0.28;
      if (hasDormers) {
        paintBox(context, x, y - 1, 1.6, 2, '#77797a');
      } else if (random() < 0.7) {
        paintBox(context, x, y - 0.6, 0.75, 1.1, '#8fa3b0');
      }
    }
  }
  context.fillStyle = getShade(0.22);
  context.fillRect(left, -0.15, length, 0.3);
  for (let x = left + random(1, 4); x < -left - 2; x += random(6, 12)) {
    paintBox(context, x, random(-1.4, 0.6), 1.1, 0.7, '#b9ab9c');
  }
}

function paintFlatRoof(
  context: Context,
  {length, depth}: Size,
  random: Random,
): void {
  const getX = () => random(-length / 2 + 1.5, length / 2 - 4);
  const getY = () => random(-depth / 2 + 1.5, depth / 2 - 3.5);
  for (let x = -length / 2; x < length / 2; x += 1.6) {
    context.fillStyle = getShade(random(-0.12, 0));
    context.fillRect(x, -depth / 2, 1.5, depth);
  }
  if (random() < 0.35) {
    for (let x = -length / 2 + 1.5; x < -1; x += 1.25) {
      for (let y = -depth / 2 + 1.6; y < depth / 2 - 3; y += 2.5) {
        paintBox(context, x, y, 1.05, 1.7, '#34445e');
      }
    }
  }
  for (let index = 0; index < (length * depth) / 70; index++) {
    paintBox(
      context,
      getX(),
      getY(),
      random(0.6, 2.6),
      random(0.6, 2),
      random() < 0.6 ? '#cfd0cc' : '#85898c',
    );
  }
}

export function paintBuilding(context: Context, building: Shape): void {
  const path = createPath(building.points);
  const random = createRandom(building.seed);
  const isPitched = building.roof === 'tile' || building.roof === 'slate';
  context.save();
  context.clip(path);
  context.fillStyle = building.roofColor!;
  context.fill(path);
  // Weathering.
  context.fillStyle = `rgba(105,96,88,${random(0.12, 0.42)})`;
  context.fill(path);
  paintInShape(context, building, (size, angle) =>
    isPitched
      ? paintPitchedRoof(context, size, angle, random)
      : paintFlatRoof(context, size, random),
  );
  context.strokeStyle = getShade(-0.3);
  context.lineWidth = isPitched ? 0.45 : 1.5;
  context.stroke(path);
  context.strokeStyle = '#c8c5bd';
  context.lineWidth = isPitched ? 0.15 : 0.9;
  context.stroke(path);
  context.restore();
}

export function paintBuildingShadows(
  context: Context,
  area: TileArea,
  buildings: Shape[],
): void {
  // One low-resolution layer softens the edges and keeps overlaps uniform.
  const layer = createContext(context.canvas.width / 2);
  setTileTransform(layer, area);
  layer.fillStyle = layer.strokeStyle = '#0a1424';
  layer.lineWidth = 0.3;
  for (const {points, height} of buildings) {
    const castPoint = ([x, y]: Point): Point => [
      x + shadowVector[0] * height!,
      y + shadowVector[1] * height!,
    ];
    points.slice(1).forEach((end, index) => {
      const start = points[index]!;
      const path = createPath([
        start,
        end,
        castPoint(end),
        castPoint(start),
        start,
      ]);
      layer.fill(path);
      layer.stroke(path);
    });
  }
  context.globalAlpha = 0.4;
  context.drawImage(layer.canvas, area.x, area.y, area.size, area.size);
  context.globalAlpha = 1;
}

export function paintCar(context: Context, car: Shape): void {
  paintInShape(context, car, ({length, depth}) => {
    const fillPart = (
      color: string,
      x: number,
      partLength: number,
      partDepth: number,
    ) => {
      context.fillStyle = color;
      context.beginPath();
      context.roundRect(
        x,
        -partDepth / 2,
        partLength,
        partDepth,
        partDepth / 3.5,
      );
      context.fill();
    };
    fillPart(getShade(-0.4), -length / 2 - 0.2, length + 0.4, depth + 0.45);
    fillPart(car.color!, -length / 2, length, depth);
    fillPart('#1d2630', -length * 0.38, length * 0.62, depth * 0.82);
    fillPart(car.color!, -length * 0.28, length * 0.37, depth * 0.76);
  });
}
