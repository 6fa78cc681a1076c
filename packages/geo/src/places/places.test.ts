import { foundPlace, provinceNames, townLabel } from '@freight-match/core';
import { expect, test } from 'vitest';
import { createGeo } from '../geo';

const geo = createGeo();
const districts = provinceNames.flatMap((_, at) => geo.districtsOf(at + 1));
const labels = (query: string, limit = 5): string[] =>
  geo.searchPlaces(query, limit).map(({ label }) => label);

test.each([
  ['istanbul', 'İstanbul'],
  ['ISTANBUL', 'İstanbul'],
  ['ıstanbul', 'İstanbul'],
  ['ist', 'İstanbul'],
  ['gebze', 'Gebze, Kocaeli'],
  ['KOCAELİ/GEBZE', 'Gebze, Kocaeli'],
  ['Antep', 'Gaziantep'],
  ['Urfa', 'Şanlıurfa'],
  ['K.Maraş', 'Kahramanmaraş'],
  ['İzmit', 'İzmit, Kocaeli'],
  ['Rize', 'Rize'],
  ['Vize', 'Vize, Kırklareli'],
  ['bolu merkez', 'Bolu'],
  ['mustafa kemal pasa', 'Mustafakemalpaşa, Bursa'],
  ['ankra', 'Ankara'],
  ['kapıkule', 'Kapıkule Sınır Kapısı, Edirne'],
  ['mersin liman', 'Mersin Limanı, Akdeniz, Mersin'],
  ['ostim', 'Ostim OSB, Yenimahalle, Ankara'],
  ['gebze barış mah', 'Barış, Gebze, Kocaeli'],
])('"%s" finds %s first', (query, label) => {
  expect(labels(query, 1)).toEqual([label]);
});

test('districts that share a name are told apart by their provinces, the larger one first', () => {
  expect(labels('Kemalpaşa', 2)).toEqual(['Kemalpaşa, İzmir', 'Kemalpaşa, Artvin']);
  expect(labels('ereğli', 2)).toEqual(['Ereğli, Konya', 'Ereğli, Zonguldak']);
  expect(labels('golbasi', 2)).toEqual(['Gölbaşı, Ankara', 'Gölbaşı, Adıyaman']);
});

test('every province and district is the first result for its own label', () => {
  expect(districts).toHaveLength(973);
  const wanted = [...provinceNames, ...districts.map(townLabel)];
  expect(wanted.filter((label) => labels(label, 1)[0] !== label)).toEqual([]);
}, 60_000);

test('a neighbourhood has the point of its district, and says so', () => {
  const found = foundPlace.parse(geo.searchPlaces('gebze barış', 1)[0]);
  const { lat, lng } = geo.findDistrict(41, 'Gebze')!;
  expect(found).toMatchObject({ lat, lng, kind: 'neighbourhood', approximate: true });
});

test.each(['', ' - ', '北京', 'zzzzzz', 'constructor'])('"%s" finds nothing', (query) => {
  expect(labels(query)).toEqual([]);
});

test.each([
  [41, 'GEBZE', 'Gebze'],
  [34, 'eyup', 'Eyüpsultan'],
  [55, 'Ondokuzmayıs', '19 Mayıs'],
  [14, 'Bolu', 'Merkez'],
  [3, 'Afyon Merkez', 'Merkez'],
  [34, 'Gebze', undefined],
  [34, 'Merkez', undefined],
])('in province %i, the district "%s" is %s', (provinceCode, name, district) => {
  expect(geo.findDistrict(provinceCode, name)?.district).toBe(district);
});

test('a seat lies in its own district, even where the names differ', () => {
  expect(geo.provinceSeat(41)).toMatchObject({ label: 'Kocaeli', district: 'İzmit' });
  expect(geo.provinceSeat(81)).toMatchObject({ label: 'Düzce', district: 'Merkez' });
});

test('a pick on the point of any district names that district', () => {
  expect(districts.map(geo.placeAt)).toEqual(districts);
});

test.each([
  ['the Black Sea', 42, 31],
  ['Lesbos', 39.2, 26.3],
  ['Aleppo', 36.2, 37.15],
  ['the South Pole', -90, 0],
])('%s is no place', (_, lat, lng) => {
  expect(geo.placeAt({ lat, lng })).toBeNull();
});
