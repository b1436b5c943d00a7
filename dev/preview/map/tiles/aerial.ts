import {type Context, paintNoise} from './canvas';
import {paintCountryside} from './countryside';
import {
  createPath,
  getCenter,
  intersectsTile,
  type Shape,
  type TileArea,
} from './geometry';
import {paintBuilding, paintBuildingShadows, paintCar} from './objects';
import {paintTree} from './trees';

const countrysidePalette = {
  fields: ['#66784a', '#758352', '#8b8a5c', '#5d7145', '#9a8f68', '#7d7558'],
  wood: '#33472c',
  track: '#87836c',
  tree: '#3f5c34',
};

const groundColorsByKind: Record<string, string> = {
  block: '#a19d94',
  courtyard: '#5e7145',
  park: '#5c7443',
  pitch: '#57804a',
  water: '#2f4f57',
  plaza: '#b0a692',
  parking: '#757678',
  path: '#b0a68d',
  road: '#6c6e71',
  marking: '#d3d2cb',
};

// The longest shadow, in metres, that reaches a tile from outside.
const shadowMargin = 16;

function paintGround(context: Context, shape: Shape): void {
  const path = createPath(shape.points);
  context.fillStyle = context.strokeStyle = groundColorsByKind[shape.kind]!;
  if (shape.width) {
    context.lineWidth = shape.width;
    context.stroke(path);
  } else {
    context.fill(path);
  }
}

/** Paints what an aerial photograph of `area` would show. */
export function paintAerialTile(
  context: Context,
  area: TileArea,
  allShapes: Shape[],
): void {
  const shapes = allShapes.filter(shape =>
    intersectsTile(shape, area, shadowMargin),
  );
  const getShapes = (...kinds: string[]) =>
    shapes.filter(shape => kinds.includes(shape.kind));
  const paintKinds = (...kinds: string[]) =>
    getShapes(...kinds).forEach(shape => paintGround(context, shape));

  paintCountryside(context, area, countrysidePalette);
  paintKinds('block', 'courtyard', 'park', 'pitch', 'plaza', 'parking', 'path');
  paintNoise(context, area, 5, 0.07);
  paintNoise(context, area, 0.9, 0.06);
  paintKinds('water');
  for (const road of getShapes('road')) {
    paintGround(context, {...road, kind: 'block', width: road.width! + 3});
  }
  paintKinds('road');
  paintKinds('marking');
  paintNoise(context, area, 2.4, 0.03);
  getShapes('car').forEach(car => paintCar(context, car));
  for (const tree of getShapes('tree')) {
    const radius = (tree.bounds[2] - tree.bounds[0]) * 0.6;
    paintTree(context, getCenter(tree), radius, tree.color!, tree.seed);
  }
  paintBuildingShadows(context, area, getShapes('building'));
  getShapes('building').forEach(building => paintBuilding(context, building));
  // Film grain.
  paintNoise(context, area, area.size / context.canvas.width, 0.045);
}
