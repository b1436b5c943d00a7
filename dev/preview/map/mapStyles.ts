import type {
  ExpressionSpecification,
  LayerSpecification,
  StyleSpecification,
} from 'maplibre-gl';

import type {MapViewProps} from '@/shared/adapters/types';

import {type District, filterDistrict} from './district';
import {streetPalettes} from './streetPalettes';
import {createTileSource} from './tiles/tileProtocol';

type StreetPalette = typeof streetPalettes.light;

const labelKinds = ['road', 'label', 'houseNumber'];
const areaKinds = [
  'block',
  'courtyard',
  'park',
  'pitch',
  'water',
  'plaza',
  'parking',
];
const labelFont = 'Roboto';

const satelliteLabelColors = {
  road: '#ffffff',
  place: '#ffffff',
  water: '#d5ebf7',
  houseNumber: '#ffffff',
  halo: '#141a20bb',
};

function selectKinds(...kinds: string[]) {
  const filter: ExpressionSpecification = [
    'in',
    ['get', 'kind'],
    ['literal', kinds],
  ];
  return {source: 'district', filter};
}

/** Scales a line's `width` in metres to pixels, plus `extraPixels`. */
function getLineWidth(extraPixels: number): ExpressionSpecification {
  const pixelsPerMetreAtZoom22 = 89;
  return [
    'interpolate',
    ['exponential', 2],
    ['zoom'],
    0,
    extraPixels,
    22,
    ['+', ['*', ['get', 'width'], pixelsPerMetreAtZoom22], extraPixels],
  ];
}

function createStreetLayers(palette: StreetPalette): LayerSpecification[] {
  return [
    {
      id: 'areas',
      type: 'fill',
      ...selectKinds(...areaKinds),
      paint: {
        'fill-color': [
          'match',
          ['get', 'kind'],
          'courtyard',
          palette.courtyard,
          ['park', 'pitch'],
          palette.park,
          'water',
          palette.water,
          ['plaza', 'parking'],
          palette.plaza,
          palette.land,
        ],
      },
    },
    {
      id: 'road-casings',
      type: 'line',
      ...selectKinds('road'),
      paint: {
        'line-color': palette.roadCasing,
        'line-width': getLineWidth(2.5),
      },
    },
    {
      id: 'roads',
      type: 'line',
      ...selectKinds('road', 'path'),
      layout: {'line-sort-key': ['get', 'width']},
      paint: {
        'line-color': [
          'match',
          ['get', 'class'],
          'primary',
          palette.primaryRoad,
          palette.road,
        ],
        'line-width': getLineWidth(0.5),
      },
    },
    {
      id: 'buildings',
      type: 'fill',
      ...selectKinds('building'),
      paint: {
        'fill-color': palette.building,
        'fill-outline-color': palette.buildingOutline,
      },
    },
  ];
}

function createLabelLayers(
  colors: StreetPalette['labels'],
): LayerSpecification[] {
  const font = {'text-font': [labelFont]};
  const halo = {'text-halo-color': colors.halo, 'text-halo-width': 1.2};
  return [
    {
      id: 'house-numbers',
      type: 'symbol',
      minzoom: 16,
      ...selectKinds('houseNumber'),
      layout: {
        ...font,
        'text-field': ['get', 'houseNumber'],
        'text-size': ['interpolate', ['linear'], ['zoom'], 16, 10, 19, 14],
      },
      paint: {...halo, 'text-color': colors.houseNumber},
    },
    {
      id: 'road-names',
      type: 'symbol',
      minzoom: 14,
      ...selectKinds('road'),
      layout: {
        ...font,
        'symbol-placement': 'line',
        'symbol-spacing': 280,
        'text-field': ['get', 'name'],
        'text-size': ['interpolate', ['linear'], ['zoom'], 14, 10, 18, 14],
        'text-letter-spacing': 0.03,
      },
      paint: {...halo, 'text-color': colors.road},
    },
    {
      id: 'place-names',
      type: 'symbol',
      minzoom: 14,
      ...selectKinds('label'),
      layout: {
        ...font,
        'text-field': ['get', 'name'],
        'text-size': 12,
        'text-max-width': 6,
      },
      paint: {
        ...halo,
        'text-color': [
          'match',
          ['get', 'class'],
          'water',
          colors.water,
          'park',
          colors.place,
          colors.road,
        ],
      },
    },
  ];
}

export async function createMapStyle(
  mapStyle: MapViewProps['mapStyle'],
  district: District,
): Promise<StyleSpecification> {
  // Without a glyph server, MapLibre draws labels with the page's fonts.
  await document.fonts.load(`12px ${labelFont}`);
  const palette = mapStyle === 'satellite' ? null : streetPalettes[mapStyle];
  const kinds = palette
    ? [...labelKinds, ...areaKinds, 'path', 'building']
    : labelKinds;
  return {
    version: 8,
    transition: {duration: 0},
    sources: {
      ground: createTileSource(mapStyle),
      district: {type: 'geojson', data: filterDistrict(district, kinds)},
    },
    layers: [
      {
        id: 'land',
        type: 'background',
        paint: {'background-color': palette?.land ?? '#66734c'},
      },
      {
        id: 'ground',
        type: 'raster',
        source: 'ground',
        paint: {'raster-fade-duration': 0},
      },
      ...(palette ? createStreetLayers(palette) : []),
      ...createLabelLayers(palette?.labels ?? satelliteLabelColors),
    ],
  };
}
