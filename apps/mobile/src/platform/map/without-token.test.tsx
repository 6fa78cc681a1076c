import { render, screen } from '@testing-library/react-native';
import '../../i18n';
import { MapView } from '.';

jest.mock('@rnmapbox/maps', () => {
  delete process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
  return { MapView: 'MapboxMap' };
});

test('without a token Mapbox is never mounted, and the facts are shown in words', () => {
  render(<MapView label="Harita" testID="map" fallback="Gebze → Ankara" />);
  expect(screen.queryByTestId('mapbox-map')).toBeNull();
  expect(screen.getByTestId('map-failed')).toHaveTextContent(/Gebze → Ankara/);
  expect(screen.queryByTestId('map-retry')).toBeNull();
});
