import type {LocalImage} from '@/shared/adapters/types';

/** A region of an image, in percent of its width and height. */
export interface ImageRegion {
  x: number;
  y: number;
  width: number;
  height: number;
}

export const wholeImage: ImageRegion = {x: 0, y: 0, width: 100, height: 100};

/** Encodes `region` of the image at `uri`, at most `maxSide` pixels a side. */
export async function renderImage(
  uri: string,
  {
    region = wholeImage,
    maxSide = Infinity,
    mimeType = 'image/jpeg',
  }: {region?: ImageRegion; maxSide?: number; mimeType?: string} = {},
): Promise<LocalImage> {
  const image = new Image();
  image.src = uri;
  await image.decode();

  const regionWidth = (image.width * region.width) / 100;
  const regionHeight = (image.height * region.height) / 100;
  const scale = Math.min(1, maxSide / Math.max(regionWidth, regionHeight));
  const width = Math.round(regionWidth * scale);
  const height = Math.round(regionHeight * scale);
  const canvas = new OffscreenCanvas(width, height);
  canvas
    .getContext('2d')!
    .drawImage(
      image,
      (-image.width * region.x * scale) / 100,
      (-image.height * region.y * scale) / 100,
      image.width * scale,
      image.height * scale,
    );

  const blob = await canvas.convertToBlob({type: mimeType, quality: 0.85});
  return {
    uri: URL.createObjectURL(blob),
    mimeType,
    width,
    height,
    byteCount: blob.size,
  };
}
