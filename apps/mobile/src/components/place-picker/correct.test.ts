import { inDistrict } from './correct';

const pin = { lat: 40.83, lng: 29.35 };
const tuzla = { lat: 40.82, lng: 29.3, label: 'Tuzla', provinceCode: 34, district: 'Tuzla' };
const ercis = { lat: 39.03, lng: 43.36, label: 'Erciş', provinceCode: 65, district: 'Erciş' };

test('correcting the district leaves the pin where it was put', () => {
  expect(inDistrict(pin, tuzla)).toEqual({ ...tuzla, ...pin, label: 'Tuzla, İstanbul' });
});

test('a district far from the pin, or chosen with no pin, brings its own point', () => {
  const expected = { ...ercis, label: 'Erciş, Van' };
  expect(inDistrict(pin, ercis)).toEqual(expected);
  expect(inDistrict(null, ercis)).toEqual(expected);
});
