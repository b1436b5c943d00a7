import {
  mockSetCamera,
  setAccessToken,
  setTelemetryEnabled,
} from '@rnmapbox/maps';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';

import {createMapView} from '@/native/map/createMapView';
import {CENTER_DEBOUNCE_MS, STYLE_TIMEOUT_MS} from '@/native/map/MapboxMap';

jest.mock('@rnmapbox/maps', () => {
  const {useImperativeHandle} = require('react');
  const {View} = require('react-native');
  const setCamera = jest.fn();
  return {
    mockSetCamera: setCamera,
    setAccessToken: jest.fn(async token => token),
    setTelemetryEnabled: jest.fn(),
    MapView: props => <View testID="mapbox" {...props} />,
    MarkerView: props => <View testID="marker" {...props} />,
    Camera: function Camera({ref}) {
      useImperativeHandle(ref, () => ({setCamera}));
      return null;
    },
  };
});

const POINT = {lat: 0, lng: 24.94};
const PADDING = {top: 0, right: 0, bottom: 200, left: 0};

async function renderMap(overrides = {}) {
  const MapView = createMapView('pk.token');
  const props = {
    mapStyle: 'light',
    camera: {points: [POINT], maxZoom: 17},
    padding: PADDING,
    markers: [],
    isInteractive: true,
    onCenterChange: jest.fn(),
    onLoad: jest.fn(),
    onLoadError: jest.fn(),
    ...overrides,
  };
  await render(<MapView {...props} />);
  await fireEvent(screen.getByTestId('map'), 'layout', {
    nativeEvent: {layout: {width: 390, height: 844}},
  });
  return {
    ...props,
    updateProps: changes =>
      screen.rerender(<MapView {...props} {...changes} />),
  };
}

function emitMapEvent(name, event) {
  return fireEvent(screen.getByTestId('mapbox'), name, event);
}

function panTo(center) {
  return emitMapEvent('cameraChanged', {
    properties: {center},
    gestures: {isGestureActive: true},
  });
}

function advanceTime(milliseconds) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('sets the token and turns telemetry off', async () => {
  await renderMap();

  expect(setAccessToken).toHaveBeenCalledWith('pk.token');
  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test('reports an error and creates no map without a token', async () => {
  const MapView = createMapView('');
  const onLoadError = jest.fn();

  await render(<MapView onLoadError={onLoadError} />);

  expect(onLoadError).toHaveBeenCalled();
  expect(screen.toJSON()).toBeNull();
});

test('reports a style that loads in time', async () => {
  const {onLoad, onLoadError} = await renderMap();

  await emitMapEvent('didFinishLoadingStyle');
  await advanceTime(STYLE_TIMEOUT_MS);

  expect(onLoad).toHaveBeenCalledTimes(1);
  expect(onLoadError).not.toHaveBeenCalled();
});

test('reports a style that times out', async () => {
  const {onLoadError} = await renderMap();

  await advanceTime(STYLE_TIMEOUT_MS);

  expect(onLoadError).toHaveBeenCalledTimes(1);
});

test('positions a marker with the longitude first', async () => {
  const element = <Text>Door</Text>;

  await renderMap({markers: [{id: 'door', position: POINT, element}]});

  expect(screen.getByTestId('marker')).toHaveProp('coordinate', [24.94, 0]);
});

test('reports the centre once the map has stopped', async () => {
  const {onCenterChange} = await renderMap();

  await panTo([25, 60]);
  await panTo([26, 61]);
  await advanceTime(CENTER_DEBOUNCE_MS);

  expect(onCenterChange.mock.calls).toEqual([[{lat: 61, lng: 26}]]);
});

test('returns to an equal camera with a new identity', async () => {
  const {updateProps} = await renderMap();
  await panTo([25, 60]);

  await updateProps({camera: {points: [POINT], maxZoom: 17}});

  expect(mockSetCamera).toHaveBeenCalledTimes(2);
  expect(mockSetCamera.mock.lastCall[0]).toMatchObject({
    centerCoordinate: [24.94, 0],
    zoomLevel: 17,
  });
});

test('does not move for an equal padding', async () => {
  const {updateProps} = await renderMap();

  await updateProps({padding: {...PADDING}});

  expect(mockSetCamera).toHaveBeenCalledTimes(1);
});

test("keeps the user's centre when the padding changes", async () => {
  const {updateProps} = await renderMap();
  await panTo([25, 60]);

  await updateProps({padding: {...PADDING, bottom: 300}});

  const [stop] = mockSetCamera.mock.lastCall;
  expect(stop.padding.paddingBottom).toBe(300);
  expect(stop).not.toHaveProperty('centerCoordinate');
});
