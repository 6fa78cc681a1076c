import { MINUTE_MS, routingRoutes } from '@freight-match/core';
import { sql } from 'kysely';
import type { Limit, Module } from '../../services';
import { mirrorOpenLoads } from '../loads';
import { isPartyTo } from '../shipments';
import { planSmartRoute } from './smart-route';

/** A ranking costs many times an ordinary call. */
const RANKINGS_PER_USER: Limit = { max: 120, windowMs: MINUTE_MS };

export const routingModule: Module = (services, host) => {
  const { db } = services;
  const openLoads = mirrorOpenLoads(services, host);

  host.handle(
    routingRoutes.smartRoute,
    async (call) => planSmartRoute(services, await openLoads(), call, call.query),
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
};
