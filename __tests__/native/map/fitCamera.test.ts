import {fitCamera} from '@/native/map/fitCamera';

const SIZE = {width: 512, height: 512};
const NO_PADDING = {top: 0, right: 0, bottom: 0, left: 0};
const QUARTER_OF_EQUATOR = [
  {lat: 0, lng: 0},
  {lat: 0, lng: 90},
];

test('centres one point at maxZoom', () => {
  const points = [{lat: 60.17, lng: 24.94}];

  expect(fitCamera({points, maxZoom: 18}, SIZE, NO_PADDING)).toEqual({
    center: {lat: expect.closeTo(60.17, 9), lng: 24.94},
    zoom: 18,
  });
});

test('fits a quarter of the equator into one tile at zoom 2', () => {
  const camera = {points: QUARTER_OF_EQUATOR, maxZoom: 18};

  expect(fitCamera(camera, SIZE, NO_PADDING)).toEqual({
    center: {lat: 0, lng: 45},
    zoom: 2,
  });
});

test('zooms out by one level when padding covers half the width', () => {
  const camera = {points: QUARTER_OF_EQUATOR, maxZoom: 18};

  expect(fitCamera(camera, SIZE, {...NO_PADDING, left: 256}).zoom).toBe(1);
});

test('fits the northern half of the Mercator square at zoom 1', () => {
  const points = [
    {lat: 0, lng: 0},
    {lat: 85.051129, lng: 0},
  ];

  expect(fitCamera({points, maxZoom: 18}, SIZE, NO_PADDING)).toEqual({
    center: {lat: expect.closeTo(66.51326, 4), lng: 0},
    zoom: expect.closeTo(1, 5),
  });
});

test('returns null without points', () => {
  expect(fitCamera({points: [], maxZoom: 18}, SIZE, NO_PADDING)).toBeNull();
});
