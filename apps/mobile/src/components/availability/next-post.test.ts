import { addDays } from '@freight-match/core';
import { nextPost } from './next-post';
import { today } from './wording';

const drop = {
  vehicleId: 'truck',
  areaCenter: { lat: 39.92, lng: 32.85 },
  provinceCode: 6,
  district: 'Çankaya',
};
const openFrom = (days: number) => [
  { id: 'post', status: 'open' as const, date: addDays(today(), days) },
];

it('offers the return load unless an open post covers today', () => {
  expect(nextPost('truck', openFrom(7), drop).action).toBe('returnAction');
  expect(nextPost('truck', openFrom(0), drop).action).toBe('another');
  expect(nextPost('truck', openFrom(7), undefined).action).toBe('another');
});
