import type { LoadDetail } from '@freight-match/core';
import { sql, type SqlBool } from 'kysely';
import type { Db } from '../../db';
import { notFound } from '../../http';
import type { Caller } from '../../services';
import type { Reading } from '../vehicles';
import { loadColumns, takesOffers } from './rows';
import { ownerColumn, toLoad, type OwnedRow, type Reader, type Sight } from './views';

interface DetailRow extends OwnedRow {
  routePolyline: string;
  routeEstimated: boolean;
  shipmentId: string | null;
  carrierId: string | null;
  callerOffered: SqlBool;
}

function findDetail(db: Db, caller: Caller, id: string): Promise<DetailRow | undefined> {
  return db
    .selectFrom('loads')
    .leftJoin('shipments', (join) =>
      join
        .onRef('shipments.loadId', '=', 'loads.id')
        .on('shipments.status', '<>', sql.lit('cancelled' as const)),
    )
    .select([...loadColumns, ownerColumn, 'loads.routePolyline', 'loads.routeEstimated'])
    .select(['shipments.id as shipmentId', 'shipments.carrierId'])
    .select((eb) =>
      eb
        .exists(
          eb
            .selectFrom('offers')
            .select('offers.id')
            .whereRef('offers.loadId', '=', 'loads.id')
            .where('offers.carrierId', '=', caller.id),
        )
        .as('callerOffered'),
    )
    .where('loads.id', '=', id)
    .executeTakeFirst();
}

function sightOf(row: DetailRow, caller: Caller, now: Date): Sight | null {
  if (caller.role === 'cargo') return row.companyId === caller.companyId ? 'owner' : null;
  if (!row.owner) return null;
  if (row.carrierId === caller.id) return 'carrier';
  return takesOffers(row, now) || row.callerOffered ? 'stranger' : null;
}

/** How much of a load the caller may see: null when nothing. */
export async function sightOfLoad(
  { db, now }: Reading,
  caller: Caller,
  id: string,
): Promise<Sight | null> {
  const row = await findDetail(db, caller, id);
  return row ? sightOf(row, caller, now) : null;
}

export async function readLoad(
  { db, now }: Reading,
  { caller, language }: Reader,
  id: string,
): Promise<LoadDetail> {
  const row = await findDetail(db, caller, id);
  const sight = row && sightOf(row, caller, now);
  if (!sight) throw notFound();
  return {
    ...toLoad(row, sight, language, now),
    routePolyline: row.routePolyline,
    routeEstimated: row.routeEstimated,
    shipmentId: sight === 'stranger' ? null : row.shipmentId,
  };
}
