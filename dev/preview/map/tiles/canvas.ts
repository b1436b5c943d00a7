import {type TileArea, wrapTileArea} from './geometry';

export type Context = OffscreenCanvasRenderingContext2D;

export const tilePixelSize = 512;

export function createContext(pixelSize: number): Context {
  // `willReadFrequently` selects the CPU rasterizer, which beats an emulated GPU.
  return new OffscreenCanvas(pixelSize, pixelSize).getContext('2d', {
    willReadFrequently: true,
  })!;
}

/** Makes the context's units metres, with `area` filling its canvas. */
export function setTileTransform(context: Context, area: TileArea): void {
  const scale = context.canvas.width / area.size;
  context.setTransform(scale, 0, 0, scale, -area.x * scale, -area.y * scale);
}

/** Returns a deterministic generator of numbers between `min` and `max`. */
export function createRandom(seed: number) {
  const modulus = 2 ** 31 - 1;
  let state =
    1 + Math.floor(Math.abs(Math.sin(seed + 0.5) * 1e12) % (modulus - 1));
  return (min = 0, max = 1) => {
    state = (state * 48271) % modulus;
    return min + ((max - min) * state) / modulus;
  };
}

export function fillCircle(
  context: Context,
  x: number,
  y: number,
  radius: number,
): void {
  context.beginPath();
  context.arc(x, y, radius, 0, 2 * Math.PI);
  context.fill();
}

/** Black for a negative `amount` and white for a positive one, as opacity. */
export function getShade(amount: number): string {
  return amount < 0
    ? `rgba(8,14,24,${-amount})`
    : `rgba(255,250,235,${amount})`;
}

function createNoise(): OffscreenCanvas {
  const context = createContext(128);
  const image = context.createImageData(128, 128);
  const random = createRandom(1);
  for (let offset = 0; offset < image.data.length; offset += 4) {
    const value = random(-1, 1);
    image.data.fill(value < 0 ? 0 : 255, offset, offset + 3);
    image.data[offset + 3] = Math.abs(value) * 255;
  }
  context.putImageData(image, 0, 0);
  return context.canvas;
}

const noise = createNoise();

/** Mottles the whole tile with light and dark patches of `patchSize` metres. */
export function paintNoise(
  context: Context,
  area: TileArea,
  patchSize: number,
  opacity: number,
): void {
  const pattern = context.createPattern(noise, 'repeat')!;
  pattern.setTransform(new DOMMatrix().scale(patchSize));
  const {x, y, size} = wrapTileArea(area, noise.width * patchSize);
  context.save();
  setTileTransform(context, {x, y, size});
  context.globalAlpha = opacity;
  context.fillStyle = pattern;
  context.fillRect(x, y, size, size);
  context.restore();
}
