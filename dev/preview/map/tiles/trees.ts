import {
  type Context,
  createContext,
  createRandom,
  fillCircle,
  getShade,
} from './canvas';
import type {Point} from './geometry';

const spriteSize = 128;
const variantCount = 4;
const crownsByKey = new Map<string, OffscreenCanvas>();

/** Draws clusters of leaves, lit from the south-west. */
function createCrown(color: string, variant: number): OffscreenCanvas {
  const context = createContext(spriteSize);
  const random = createRandom(variant);
  context.setTransform(
    spriteSize / 2,
    0,
    0,
    spriteSize / 2,
    spriteSize / 2,
    spriteSize / 2,
  );
  const getLeafPosition = (maxDistance: number): Point => {
    const angle = random(0, 2 * Math.PI);
    const distance = maxDistance * Math.sqrt(random());
    return [distance * Math.cos(angle), distance * Math.sin(angle)];
  };

  context.fillStyle = color;
  for (let index = 0; index < 90; index++) {
    fillCircle(context, ...getLeafPosition(0.82), random(0.08, 0.2));
  }
  context.globalCompositeOperation = 'source-atop';
  for (let index = 0; index < 520; index++) {
    const [x, y] = getLeafPosition(1);
    const light = (y - x) * 0.17 + random(-0.3, 0.2);
    context.fillStyle =
      light < 0 ? getShade(light) : `rgba(190,205,120,${light * 0.8})`;
    fillCircle(context, x, y, random(0.03, 0.11));
  }
  return context.canvas;
}

function createShadow(): OffscreenCanvas {
  const context = createContext(spriteSize);
  context.filter = 'brightness(0.15) blur(3px) opacity(0.5)';
  context.drawImage(
    createCrown('#3f5c70', 0),
    4,
    4,
    spriteSize - 8,
    spriteSize - 8,
  );
  return context.canvas;
}

const shadow = createShadow();

export function paintTree(
  context: Context,
  [x, y]: Point,
  radius: number,
  color: string,
  seed: number,
): void {
  const variant = seed % variantCount;
  const key = `${color}/${variant}`;
  const crown = crownsByKey.get(key) ?? createCrown(color, variant);
  crownsByKey.set(key, crown);

  context.drawImage(
    shadow,
    x - radius * 0.6,
    y - radius * 1.7,
    2.2 * radius,
    2.2 * radius,
  );
  context.drawImage(crown, x - radius, y - radius, 2 * radius, 2 * radius);
}
