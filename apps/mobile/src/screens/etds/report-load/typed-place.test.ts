import { readPlace } from './typed-place';

test.each(['06 1231', '6 1231', '061231', '61231', 'TR-06-1231', ' tr 6/1231 '])(
  '"%s" is a province and a district code',
  (text) => {
    expect(readPlace(text)).toEqual({ is: 'codes', end: { provinceCode: 6, district: '1231' } });
  },
);

test.each([
  ['41', { is: 'province', provinceCode: 41, district: '' }],
  ['41 geb', { is: 'province', provinceCode: 41, district: 'geb' }],
  ['55 19 Mayıs', { is: 'province', provinceCode: 55, district: '19 Mayıs' }],
  ['Trabzon', { is: 'name', name: 'Trabzon' }],
])('"%s" narrows the choice', (text, place) => {
  expect(readPlace(text)).toEqual(place);
});

test.each(['1338', '41 13', '41 13380', '82 1338', '0'])('"%s" names no place', (text) => {
  expect(readPlace(text)).toEqual({ is: 'unfinished' });
});
