import { isSought, soughtFirst } from './likely-load';

const search = {
  date: '2027-03-02',
  origin: { provinceCode: 41 },
  destination: { provinceCode: 6 },
};
const exact = {
  ...search,
  pickupFrom: '2027-03-01T05:00:00Z',
  pickupTo: '2027-03-02T09:00:00Z',
  availabilityIds: ['one'],
};
const toAntalya = { ...exact, destination: { provinceCode: 7 }, availabilityIds: ['one', 'two'] };

it('puts the load that was searched for above one that more vehicles fit', () => {
  expect(soughtFirst([toAntalya, exact], search)).toEqual([exact, toAntalya]);
});

it.each([
  ['another drop', toAntalya],
  ['another pickup', { ...exact, origin: { provinceCode: 34 } }],
  ['a window that ends as the day begins', { ...exact, pickupTo: '2027-03-01T21:00:00Z' }],
  ['no vehicle that fits', { ...exact, availabilityIds: [] }],
])('does not take a load with %s for the one searched for', (_, load) => {
  expect(isSought(load, search)).toBe(false);
});

it('takes any drop when the search names none', () => {
  expect(isSought(toAntalya, { ...search, destination: undefined })).toBe(true);
});
