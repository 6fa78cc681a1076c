import { loadRoutes, offerRoutes, RefusedError, shipmentRoutes } from '@freight-match/core';
import { expect, test } from 'vitest';
import { addTruck, book, postCargo } from '../../../test/availability';
import { at, bid, codeOf, startMarket, told, wrongCode } from '../../../test/market';

/** How many of the calls succeeded, and how many got each status. */
async function tally(calls: Promise<unknown>[]): Promise<Record<string, number>> {
  const counts: Record<string, number> = {};
  for (const result of await Promise.allSettled(calls)) {
    if (result.status === 'rejected' && !(result.reason instanceof RefusedError))
      throw result.reason;
    const outcome = result.status === 'fulfilled' ? 'ok' : (result.reason as RefusedError).status;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

test('of 20 simultaneous accepts on one load exactly one wins', async () => {
  const { server, owner } = await startMarket();
  const load = await postCargo(owner);
  const offers = await Promise.all(
    Array.from({ length: 20 }, async () => bid(await server.signUp('carrier'), load)),
  );

  const accepts = offers.map((offer) => owner.call(offerRoutes.accept, at(offer)));
  expect(await tally(accepts)).toEqual({ ok: 1, 409: 19 });
  expect((await owner.call(shipmentRoutes.list)).total).toBe(1);
  const { items } = await owner.call(offerRoutes.ofLoad, { ...at(load), query: { limit: 20 } });
  expect(items.map(({ status }) => status).toSorted()).toEqual([
    'accepted',
    ...Array<string>(19).fill('rejected'),
  ]);
});

test('two full loads racing for one vehicle give one shipment', async () => {
  const { server, owner, carrier } = await startMarket();
  const owners = [owner, await server.signUp('cargo')];

  for (let round = 1; round <= 5; round++) {
    const truck = await addTruck(carrier);
    const deals = await Promise.all(
      owners.map(async (by) => ({
        by,
        offer: await bid(carrier, await postCargo(by, { loadType: 'full' }), truck),
      })),
    );
    const accepts = deals.map(({ by, offer }) => by.call(offerRoutes.accept, at(offer)));
    expect(await tally(accepts)).toEqual({ ok: 1, 409: 1 });
    expect((await carrier.call(shipmentRoutes.list)).total).toBe(round);
    expect((await carrier.call(loadRoutes.search)).items).toHaveLength(round);
  }
});

test('50 simultaneous wrong codes count as five tries and a lock', async () => {
  const market = await startMarket();
  const { owner, carrier, truck } = market;
  const shipment = await book(market, truck.id);
  const enter = (code: string) =>
    carrier.call(shipmentRoutes.enterLoadingCode, { ...at(shipment), body: { code } });

  const tries = Array.from({ length: 50 }, () => enter(wrongCode(shipment, 'loading')));
  expect(await tally(tries)).toEqual({ 422: 4, 423: 46 });
  expect(await tally([enter(codeOf(shipment, 'loading'))])).toEqual({ 423: 1 });
  expect((await owner.call(shipmentRoutes.get, at(shipment))).codeEntry.loading.triesLeft).toBe(0);
  expect(await told(owner, 'code_locked')).toBe(1);
});
