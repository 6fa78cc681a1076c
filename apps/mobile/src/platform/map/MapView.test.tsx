import Mapbox from '@rnmapbox/maps';
import { fireEvent, render, screen } from '@testing-library/react-native';
import '../../i18n';
import { MapView, type MapMarker, type MapViewProps } from '.';

const mockSetCamera = jest.fn();

jest.mock('@rnmapbox/maps', () => {
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'pk.test';
  const { Component } = jest.requireActual<typeof import('react')>('react');
  class Camera extends Component {
    setCamera = mockSetCamera;
    override render = () => null;
  }
  const parts = { MapView: 'MapboxMap', ShapeSource: 'ShapeSource', Style: 'Style', Camera };
  return { ...parts, StyleURL: { Light: 'light' }, setAccessToken: jest.fn() };
});

const truckAt = (id: string, lng: number): MapMarker => ({
  id,
  kind: 'vehicle',
  point: { lat: 40.8, lng },
});

const map = (props: Partial<MapViewProps>) => (
  <MapView label="Harita" testID="map" fallback="Gebze → Ankara" {...props} />
);

const source = (id: string) => screen.UNSAFE_getByProps({ id });

beforeEach(() => mockSetCamera.mockClear());

test('Mapbox gets its token, and all markers as one source with longitude first', () => {
  render(map({ markers: [truckAt('a', 29.4), truckAt('b', 30)] }));
  expect(Mapbox.setAccessToken).toHaveBeenCalledWith('pk.test');
  expect(source('markers').props.shape.features).toMatchObject([
    { properties: { id: 'a' }, geometry: { coordinates: [29.4, 40.8] } },
    { properties: { id: 'b' }, geometry: { coordinates: [30, 40.8] } },
  ]);
});

test('a line of one point is left out', () => {
  render(map({ lines: [{ id: 'trail', kind: 'trail', points: [{ lat: 40.8, lng: 29.4 }] }] }));
  expect(source('lines').props.shape.features).toEqual([]);
});

test('a moving marker leaves the camera alone until the user recentres', () => {
  render(map({ markers: [truckAt('a', 29), truckAt('b', 30)] }));
  mockSetCamera.mockClear();
  screen.rerender(map({ markers: [truckAt('a', 29), truckAt('b', 32)] }));
  expect(mockSetCamera).not.toHaveBeenCalled();

  fireEvent.press(screen.getByTestId('map-recentre'));
  expect(mockSetCamera.mock.calls).toMatchObject([
    [{ bounds: { sw: [29, expect.any(Number)], ne: [32, expect.any(Number)] } }],
  ]);
});

test('a press between two markers picks the nearer', () => {
  const onMarkerPress = jest.fn();
  render(map({ markers: [truckAt('a', 29.4), truckAt('b', 29.5)], onMarkerPress }));
  const { features } = source('markers').props.shape;
  fireEvent.press(source('markers'), {
    features,
    coordinates: { latitude: 40.8, longitude: 29.48 },
  });
  expect(onMarkerPress.mock.calls).toEqual([['b']]);
});

test('a style that does not load gives way to the facts in words, and can be tried again', () => {
  render(map({}));
  fireEvent(screen.getByTestId('mapbox-map'), 'mapLoadingError');
  expect(screen.getByTestId('map-failed')).toHaveTextContent(/Gebze → Ankara/);
  fireEvent.press(screen.getByTestId('map-retry'));
  expect(screen.getByTestId('mapbox-map')).toBeOnTheScreen();
});

test('a missing tile does not take a working map away', () => {
  render(map({}));
  fireEvent(screen.getByTestId('mapbox-map'), 'didFinishLoadingStyle');
  fireEvent(screen.getByTestId('mapbox-map'), 'mapLoadingError');
  expect(screen.queryByTestId('map-failed')).toBeNull();
});
