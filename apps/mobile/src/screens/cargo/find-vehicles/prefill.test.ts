import type { LoadType, VehicleType } from '@freight-match/core';
import { kindForMost } from './prefill';

const found = (type: VehicleType, capacityKg: number, ...canTake: LoadType[]) => ({
  vehicle: { type, capacityKg, body: null, plate: '41 A•• •••' },
  canTake,
});
const truck = found('truck', 24_000, 'full', 'partial');

it('posts the load for most of the chosen vehicles, not for the nearest', () => {
  const chosen = [found('lorry', 12_000, 'full'), truck, found('truck', 24_000, 'partial')];
  expect(kindForMost(chosen, 20_000)).toEqual({
    vehicleType: 'truck',
    loadType: 'partial',
    takers: 2,
  });
});

it('takes a load that leaves half of the vehicle empty for a partial one', () => {
  expect(kindForMost([truck], 12_000)?.loadType).toBe('partial');
  expect(kindForMost([truck], 13_000)?.loadType).toBe('full');
  expect(kindForMost([truck])?.loadType).toBe('full');
});
