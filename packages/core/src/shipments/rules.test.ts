import { expect, it } from 'vitest';
import { deliveryQrText, handoverCode, readDeliveryQr } from './codes';
import { avoidedEmptyKm, detourKm, shareSaving } from './savings';

it('keeps the leading zeros of a code', () => {
  expect(handoverCode.parse('004 217')).toBe('004217');
  expect(handoverCode.safeParse('4217').success).toBe(false);
});

it('reads its own QR and no other', () => {
  const shipmentId = '0194a1b2-0000-7000-8000-000000000001';
  expect(readDeliveryQr(deliveryQrText(shipmentId, '004217'))).toEqual({
    shipmentId,
    code: '004217',
  });
  expect(readDeliveryQr('004217')).toBeNull();
});

it('counts the detour and the empty km that a return load avoids', () => {
  const legs = { toPickupKm: 30, loadedKm: 400, toHomeKm: 40, directKm: 450 };
  expect(detourKm(legs)).toBe(20);
  expect(avoidedEmptyKm(legs)).toBe(380);
  expect(avoidedEmptyKm({ ...legs, directKm: 10 })).toBe(0);
});

it('shares one saving between the loads of a run, by weight', () => {
  const shares = shareSaving([
    { avoidedEmptyKm: 400, weightKg: 3000 },
    { avoidedEmptyKm: 300, weightKg: 1000 },
  ]);
  expect(shares.map(({ co2SavedKg }) => co2SavedKg)).toEqual([270, 90]);
});
