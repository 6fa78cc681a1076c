import { Linking, Platform } from 'react-native';
import { openDirections } from '.';
import { directionsLink, phoneSystemOf } from './link';

const depot = { lat: 40.8, lng: 29.43, label: 'Gebze (OSB) & Liman' };

test('an iPhone gets driving directions in Maps', () => {
  expect(directionsLink(depot, 'ios')).toBe('maps://?daddr=40.800000,29.430000&dirflg=d');
});

test("a stop's name cannot break out of Android's link", () => {
  expect(directionsLink(depot, 'android')).toBe(
    'geo:40.800000,29.430000?q=40.800000,29.430000(Gebze%20OSB%20%26%20Liman)',
  );
});

test("a phone's browser is told from a computer's", () => {
  expect(phoneSystemOf('Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X)')).toBe('ios');
  expect(phoneSystemOf('Mozilla/5.0 (Linux; Android 15; K)')).toBe('android');
  expect(phoneSystemOf('Mozilla/5.0 (Windows NT 10.0; Win64; x64)')).toBeNull();
});

test("the phone opens its own system's link, and says when no app takes it", async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(true);
  expect(await openDirections(depot)).toBe(true);
  expect(openURL).toHaveBeenCalledWith(
    expect.stringMatching(Platform.OS === 'ios' ? /^maps:/ : /^geo:/),
  );

  openURL.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));
  expect(await openDirections(depot)).toBe(false);
});
