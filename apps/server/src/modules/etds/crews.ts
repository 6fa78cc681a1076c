import type { Crew, ShownCrew, UsualCrew } from '@freight-match/core';
import type { Db } from '../../db';
import { notFound } from '../../http';
import type { Tx } from '../../services';
import { lockVehicle } from '../vehicles';

export const storedCrew = (crew: Crew): ShownCrew => ({
  driverIdNo: crew.driverIdNo,
  driverName: crew.driverName || null,
  secondDriverIdNo: crew.secondDriverIdNo ?? null,
  secondDriverName: crew.secondDriverName || null,
  trailerPlate: crew.trailerPlate ?? null,
});

export async function listCrews(db: Db, carrierId: string): Promise<UsualCrew[]> {
  const rows = await db
    .selectFrom('etdsCrews')
    .selectAll()
    .where('carrierId', '=', carrierId)
    .execute();
  return rows.map(({ vehicleId, crew }) => ({ vehicleId, ...crew }));
}

export async function findCrew(db: Db, vehicleId: string): Promise<ShownCrew | undefined> {
  const row = await db
    .selectFrom('etdsCrews')
    .select('crew')
    .where('vehicleId', '=', vehicleId)
    .executeTakeFirst();
  return row?.crew;
}

export async function saveCrew(
  tx: Tx,
  carrierId: string,
  vehicleId: string,
  given: Crew,
): Promise<UsualCrew> {
  if (!(await lockVehicle(tx, carrierId, vehicleId))) throw notFound();
  const usual = storedCrew(given);
  const crew = JSON.stringify(usual);
  await tx.db
    .insertInto('etdsCrews')
    .values({ vehicleId, carrierId, crew })
    .onConflict((conflict) => conflict.column('vehicleId').doUpdateSet({ crew }))
    .execute();
  tx.changed({ userId: carrierId }, 'etds');
  return { vehicleId, ...usual };
}

export async function removeCrew(tx: Tx, carrierId: string, vehicleId: string): Promise<void> {
  await tx.db
    .deleteFrom('etdsCrews')
    .where('carrierId', '=', carrierId)
    .where('vehicleId', '=', vehicleId)
    .execute();
  tx.changed({ userId: carrierId }, 'etds');
}
