import { CODE_LOCK_MS, codeKind, shipmentRoutes, type CodeKind } from '@freight-match/core';
import { describe, expect, test } from 'vitest';
import { book, pickupOn } from '../../../test/availability';
import { at, codeOf, startMarket, told, wrongCode } from '../../../test/market';

const { enterLoadingCode, enterDeliveryCode } = shipmentRoutes;

/** A shipment that waits for this code. */
async function awaiting(kind: CodeKind) {
  const market = await startMarket();
  const { carrier, truck } = market;
  const shipment = await book(market, truck.id, { loadType: 'full' });
  const entry = (code: string) => ({ ...at(shipment), body: { code } });
  if (kind === 'delivery') {
    await carrier.call(enterLoadingCode, entry(codeOf(shipment, 'loading')));
    await carrier.call(shipmentRoutes.start, at(shipment));
  }
  const route = kind === 'loading' ? enterLoadingCode : enterDeliveryCode;
  const fail = (code = wrongCode(shipment, kind)) => carrier.refused(route, entry(code));
  return {
    ...market,
    shipment,
    entry,
    right: codeOf(shipment, kind),
    fail,
    enter: async (code: string) => (await carrier.call(route, entry(code))).status,
    lock: async () => [await fail(), await fail(), await fail(), await fail(), await fail()],
  };
}

describe.each(codeKind.options)('the %s code', (kind) => {
  const done = kind === 'loading' ? 'loaded' : 'delivered';

  test('locks at the fifth wrong try, even for the right code, until the lock ends', async () => {
    const { server, owner, right, fail, enter, lock } = await awaiting(kind);
    expect(await lock()).toMatchObject([
      ...[4, 3, 2, 1].map((triesLeft) => ({ status: 422, code: 'wrong_code', triesLeft })),
      { status: 423, lockedUntil: server.clock.in(CODE_LOCK_MS) },
    ]);
    server.clock.advance(CODE_LOCK_MS - 1);
    expect(await fail(right)).toMatchObject({ code: 'code_locked' });
    expect(await told(owner, 'code_locked')).toBe(1);

    server.clock.advance(1);
    expect(await fail()).toMatchObject({ triesLeft: 4 });
    expect(await enter(right)).toBe(done);
  });

  test('is replaced by a new one, which lifts the lock', async () => {
    const { owner, shipment, right, fail, enter, lock } = await awaiting(kind);
    const renewal = { ...at(shipment), body: { kind } };
    await lock();
    const renewed = await owner.call(shipmentRoutes.renewCode, renewal);
    expect(await fail(right)).toMatchObject({ code: 'wrong_code', triesLeft: 4 });
    expect(await enter(codeOf(renewed, kind))).toBe(done);
    expect(await owner.refused(shipmentRoutes.renewCode, renewal)).toMatchObject({ status: 409 });
  });

  test('succeeds again after a lost reply, and tells the owner once', async () => {
    const { owner, right, enter } = await awaiting(kind);
    expect([await enter(right), await enter(right)]).toEqual([done, done]);
    expect(await told(owner, `shipment_${done}`)).toBe(1);
  });
});

test('no step can be skipped', async () => {
  const { owner, carrier, shipment, entry } = await awaiting('loading');
  for (const refusal of [
    await carrier.refused(shipmentRoutes.start, at(shipment)),
    await carrier.refused(enterDeliveryCode, entry(codeOf(shipment, 'delivery'))),
    await owner.refused(shipmentRoutes.confirmDelivery, at(shipment)),
  ])
    expect(refusal.code).toBe('shipment_moved_on');
});

test('loaded goods cannot be cancelled, but the owner can confirm their delivery', async () => {
  const { owner, carrier, shipment, right, enter } = await awaiting('loading');
  await enter(right);
  for (const side of [owner, carrier])
    expect(await side.refused(shipmentRoutes.cancel, at(shipment))).toMatchObject({ status: 409 });
  expect(await owner.call(shipmentRoutes.confirmDelivery, at(shipment))).toMatchObject({
    status: 'delivered',
    deliveredWithoutCode: true,
  });
});

test('a load that does not fit beside the goods aboard is refused at no cost of a try', async () => {
  const market = await awaiting('delivery');
  const { carrier, truck } = market;
  const next = await book(market, truck.id, pickupOn('2027-03-05'));
  const entry = { ...at(next), body: { code: wrongCode(next, 'loading') } };
  expect(await carrier.refused(enterLoadingCode, entry)).toMatchObject({ code: 'no_room_aboard' });
  await market.enter(market.right);
  expect(await carrier.refused(enterLoadingCode, entry)).toMatchObject({ triesLeft: 4 });
});
