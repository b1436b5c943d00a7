import type {AddProtocolAction, RasterSourceSpecification} from 'maplibre-gl';

import type {MapViewProps} from '@/shared/adapters/types';

import {loadDistrict} from '../district';
import {streetPalettes} from '../streetPalettes';
import {paintAerialTile} from './aerial';
import {createContext, setTileTransform, tilePixelSize} from './canvas';
import {paintCountryside} from './countryside';
import {getTileArea, projectFeature, type Shape} from './geometry';

type MapStyle = MapViewProps['mapStyle'];

export const tileProtocol = 'painted';

let shapes: Shape[] | undefined;

export function createTileSource(
  mapStyle: MapStyle,
): RasterSourceSpecification {
  const pixelRatio = mapStyle === 'satellite' && devicePixelRatio > 1 ? 2 : 1;
  return {
    type: 'raster',
    tiles: [`${tileProtocol}://${mapStyle}/{z}/{x}/{y}`],
    tileSize: tilePixelSize / pixelRatio,
    minzoom: 11,
    maxzoom: 21,
  };
}

/** Paints a raster tile on demand: the aerial view, or a street map's ground. */
export const paintTile: AddProtocolAction = async ({url}) => {
  const [mapStyle, ...address] = url.split('/').slice(2) as [
    MapStyle,
    ...string[],
  ];
  const area = getTileArea(
    ...(address.map(Number) as [number, number, number]),
  );
  const context = createContext(tilePixelSize);
  setTileTransform(context, area);
  if (mapStyle === 'satellite') {
    shapes ??= (await loadDistrict()).features.map(projectFeature);
    paintAerialTile(context, area, shapes);
  } else {
    paintCountryside(context, area, streetPalettes[mapStyle].countryside);
  }
  return {data: context.canvas.transferToImageBitmap()};
};
