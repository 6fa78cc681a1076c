// Each process keeps the open loads in memory, since a ranking weighs thousands of them and
// fetching those would take longer than all the rest. Every read first catches up with the changes.
import { HOUR_MS, type VehicleType } from '@freight-match/core';
import { Mutex } from 'async-mutex';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database, Db } from '../../db';
import type { Services, Tx } from '../../services';
import { isOpenLoad } from '../loads';
import { LoadSet, type OpenLoad } from './load-set';

const CHANGES_KEPT_MS = HOUR_MS;
const PAGE = 1000;

export interface OpenLoads {
  /** As of the call, for any process's commits. It may hold loads whose window has just ended. */
  needing: (type: VehicleType) => Promise<LoadSet>;
  /** Keeps both the copy and the table of changes small and recent. */
  upkeep: () => Promise<void>;
}

export async function noteChange(tx: Tx, loadId: string): Promise<void> {
  const change = {
    transactionId: sql<number>`pg_current_xact_id()::text::int8`,
    changedAt: tx.now,
  };
  await tx.db
    .insertInto('loadChanges')
    .values({ loadId, ...change })
    .onConflict((conflict) => conflict.column('loadId').doUpdateSet(change))
    .execute();
}

/** Every transaction with a lower id has ended, whatever order they committed in. */
async function readHorizon(db: Db): Promise<number> {
  const horizon = sql<number>`pg_snapshot_xmin(pg_current_snapshot())::text::int8`;
  return (await db.selectNoFrom(horizon.as('id')).executeTakeFirstOrThrow()).id;
}

async function readLoads(
  loads: SelectQueryBuilder<Database, 'loads', object>,
): Promise<{ isOpen: boolean; load: OpenLoad }[]> {
  const rows = await loads
    .select([
      'id',
      'status',
      'originLat',
      'originLng',
      'destinationLat',
      'destinationLng',
      'routeKm',
    ])
    .select([
      'vehicleType',
      'loadType',
      'weightKg',
      'volumeM3',
      'bodies',
      'pickupTo',
      'durationMin',
    ])
    .execute();
  // Written out, because a spread object takes three times the memory and is slower to read.
  return rows.map((row) => ({
    isOpen: row.status === 'open',
    load: {
      id: row.id,
      origin: { lat: row.originLat, lng: row.originLng },
      destination: { lat: row.destinationLat, lng: row.destinationLng },
      routeKm: row.routeKm,
      vehicleType: row.vehicleType,
      loadType: row.loadType,
      weightKg: row.weightKg,
      volumeM3: row.volumeM3,
      bodies: row.bodies,
      pickupTo: row.pickupTo.getTime(),
      durationMin: row.durationMin,
    },
  }));
}

export function keepOpenLoads({ db, clock }: Pick<Services, 'db' | 'clock'>): OpenLoads {
  let byType = new Map<VehicleType, LoadSet>();
  const turns = new Mutex();
  let caughtUp = { horizon: 0, at: -Infinity };

  function setOf(type: VehicleType): LoadSet {
    const set = byType.get(type) ?? new LoadSet();
    byType.set(type, set);
    return set;
  }

  async function take(loads: Parameters<typeof readLoads>[0]): Promise<string | undefined> {
    const rows = await readLoads(loads);
    for (const { isOpen, load } of rows) {
      if (isOpen) setOf(load.vehicleType).add(load);
      else setOf(load.vehicleType).remove(load.id);
    }
    return rows.at(-1)?.load.id;
  }

  async function takeAll(): Promise<void> {
    byType = new Map();
    const page = db.selectFrom('loads').where(isOpenLoad).orderBy('id').limit(PAGE);
    for (let last = await take(page); last;) last = await take(page.where('id', '>', last));
  }

  async function catchUp(): Promise<void> {
    const now = { horizon: await readHorizon(db), at: clock().getTime() };
    const changed = db
      .selectFrom('loadChanges')
      .select('loadId')
      .where('transactionId', '>=', caughtUp.horizon);
    if (now.at - caughtUp.at > CHANGES_KEPT_MS / 2) await takeAll();
    else await take(db.selectFrom('loads').where(sql<boolean>`id = any(array${changed})`));
    caughtUp = now;
  }

  return {
    needing: (type) => turns.runExclusive(catchUp).then(() => setOf(type)),
    upkeep: async () => {
      await turns.runExclusive(catchUp);
      const old = new Date(clock().getTime() - CHANGES_KEPT_MS);
      await db.deleteFrom('loadChanges').where('changedAt', '<', old).execute();
    },
  };
}
