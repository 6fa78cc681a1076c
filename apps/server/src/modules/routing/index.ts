import { MINUTE_MS, routingRoutes } from '@freight-match/core';
import { sql } from 'kysely';
import type { Limit, Module } from '../../services';
import { loadClosed, loadPosted, loadReopened } from '../loads';
import { isPartyTo } from '../shipments';
import { keepOpenLoads, noteChange } from './open-loads';
import { planSmartRoute } from './smart-route';

/** A ranking costs many times an ordinary call. */
const RANKINGS_PER_USER: Limit = { max: 120, windowMs: MINUTE_MS };

export const routingModule: Module = (services, host) => {
  const { db } = services;
  const openLoads = keepOpenLoads(services);

  host.handle(
    routingRoutes.smartRoute,
    (call) => planSmartRoute(services, openLoads, call, call.query),
    { limit: RANKINGS_PER_USER },
  );

  host.handle(routingRoutes.carbon, ({ caller }) =>
    db
      .selectFrom('shipments')
      .select(sql<number>`coalesce(sum(co2_saved_kg::numeric), 0)`.as('co2SavedKg'))
      .where(isPartyTo(caller))
      .where('status', '=', 'delivered')
      .executeTakeFirstOrThrow(),
  );

  for (const event of [loadPosted, loadReopened, loadClosed])
    host.on(event, ({ load }, tx) => noteChange(tx, load.id));

  host.every('keep-open-loads', MINUTE_MS, openLoads.upkeep);
};
