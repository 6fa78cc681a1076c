import { offerRoutes } from '@freight-match/core';
import type { Module } from '../../services';
import { accountClosed, accountPurged, roleChanging } from '../accounts';
import { loadClosed } from '../loads';
import { readShipment } from '../shipments';
import { vehicleRemoved, vehicleSaved } from '../vehicles';
import { acceptOffer, prepareAcceptance } from './accepting';
import { offerNotPending, rejectOffersOn, withdrawMisfits, withdrawOffers } from './closing';
import { makeOffer } from './making';
import { listOffersOfLoad, listOwnOffers, readOwnOffer } from './views';

export * from './events';

export const offersModule: Module = (services, host) => {
  const { db, clock, geo, transact } = services;

  host.handle(offerRoutes.make, (call) =>
    transact(async (tx) =>
      readOwnOffer(tx, call, await makeOffer(tx, call.caller.id, call.params.id, call.body)),
    ),
  );

  host.handle(offerRoutes.ofLoad, (call) =>
    listOffersOfLoad({ db, now: clock() }, call, call.params.id, call.query),
  );

  host.handle(offerRoutes.own, (call) => listOwnOffers({ db, now: clock() }, call, call.query));

  host.handle(offerRoutes.withdraw, (call) =>
    transact(async (tx) => {
      const offer = await readOwnOffer(tx, call, call.params.id);
      const count = await withdrawOffers(tx, (eb) => eb('id', '=', offer.id), 'carrier');
      if (count === 0) throw offerNotPending();
      return { ...offer, status: 'withdrawn' as const };
    }),
  );

  host.handle(offerRoutes.accept, async (call) => {
    const acceptance = await prepareAcceptance(services, call.caller, call.params.id);
    return transact(async (tx) => readShipment(tx, call, await acceptOffer(tx, geo, acceptance)));
  });

  host.on(loadClosed, ({ load }, tx) => rejectOffersOn(tx, load));
  host.on(vehicleSaved, ({ vehicle, previous }, tx) =>
    previous ? withdrawMisfits(tx, vehicle) : undefined,
  );
  host.on(vehicleRemoved, ({ vehicle }, tx) =>
    withdrawOffers(tx, (eb) => eb('vehicleId', '=', vehicle.id), 'carrier'),
  );
  for (const event of [roleChanging, accountClosed])
    host.on(event, ({ userId }, tx) =>
      withdrawOffers(tx, (eb) => eb('carrierId', '=', userId), 'carrier'),
    );
  host.on(accountPurged, ({ userId }, tx) =>
    tx.db
      .updateTable('offers')
      .set({ note: null, startsFrom: null })
      .where('carrierId', '=', userId)
      .execute(),
  );
};
