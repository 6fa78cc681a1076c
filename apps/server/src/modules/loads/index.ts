import { loadRoutes, SECOND_MS } from '@freight-match/core';
import type { Module } from '../../services';
import { accountClosed, accountPurged, memberRemoved, roleChanging } from '../accounts';
import { eraseLoads, handOverLoads } from './departures';
import { readLoad } from './detail';
import { mirrorOpenLoads } from './open-loads';
import { listOwnLoads } from './own-list';
import { postLoad, routeLoad } from './posting';
import { searchLoads } from './search';
import { cancelLoad, closeLoads, expireLoads, EXPIRY_BATCH } from './status';

export { successorOf, type Leaver } from './departures';
export { sightOfLoad } from './detail';
export * from './events';
export type { LoadSet, OpenLoad } from './load-set';
export { mirrorOpenLoads, type OpenLoads, type ReadOpenLoads } from './open-loads';
export { countOf, hasWords, loadWords, type CountedPage } from './own-list';
export * from './rows';
export { closeLoads, loadNotOpen, releaseLoad } from './status';
export * from './views';

export const loadsModule: Module = (services, host) => {
  const { db, clock, geo, transact } = services;
  const openLoads = mirrorOpenLoads(services, host);

  host.handle(loadRoutes.post, async (call) => {
    const routed = await routeLoad(geo, call.body);
    return transact(async (tx) => readLoad(tx, call, await postLoad(tx, call.caller, routed)));
  });

  host.handle(loadRoutes.search, async ({ query, language }) =>
    searchLoads({ db, now: clock() }, await openLoads(), query, language),
  );

  host.handle(loadRoutes.own, (call) => listOwnLoads({ db, now: clock() }, call, call.query));

  host.handle(loadRoutes.get, (call) => readLoad({ db, now: clock() }, call, call.params.id));

  host.handle(loadRoutes.cancel, (call) =>
    transact(async (tx) => {
      await cancelLoad(tx, call.caller, call.params.id);
      return readLoad(tx, call, call.params.id);
    }),
  );

  host.on(roleChanging, async (leaver, tx) => {
    await closeLoads(tx, 'cancelled', (eb) => eb('ownerId', '=', leaver.userId));
    await handOverLoads(tx, leaver);
  });
  host.on(memberRemoved, (leaver, tx) => handOverLoads(tx, leaver));
  host.on(accountClosed, (leaver, tx) => handOverLoads(tx, leaver));
  host.on(accountPurged, (leaver, tx) => eraseLoads(tx, leaver));

  host.every('expire-loads', 15 * SECOND_MS, async () => {
    while ((await transact(expireLoads)) === EXPIRY_BATCH);
  });
};
