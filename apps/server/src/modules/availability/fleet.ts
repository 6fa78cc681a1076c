// What a carrier's next posts start from.
import {
  DAY_MS,
  dayOf,
  RETURN_LOAD_DAYS,
  type FleetOutlook,
  type LastDrop,
  type PostedDays,
} from '@freight-match/core';
import type { Reading } from '../vehicles';
import { isOpenPost } from './supply';

const postedDaysOf = ({ db, now }: Reading, carrierId: string): Promise<PostedDays[]> =>
  db
    .selectFrom('availability')
    .select(['vehicleId', 'date', 'dateTo'])
    .where('ownerId', '=', carrierId)
    .where(isOpenPost)
    .where('dateTo', '>=', dayOf(now))
    .execute();

async function lastDropsOf({ db, now }: Reading, carrierId: string): Promise<LastDrop[]> {
  const deliveries = await db
    .selectFrom('shipments')
    .innerJoin('loads', 'loads.id', 'shipments.loadId')
    .distinctOn('shipments.vehicleId')
    .select(['shipments.vehicleId', 'loads.destination'])
    .where('shipments.carrierId', '=', carrierId)
    .where('deliveredAt', '>', new Date(now.getTime() - RETURN_LOAD_DAYS * DAY_MS))
    .where((eb) =>
      eb.not(
        eb.exists(
          eb
            .selectFrom('availability')
            .select('availability.id')
            .whereRef('availability.vehicleId', '=', 'shipments.vehicleId')
            .whereRef('postedAt', '>', 'deliveredAt'),
        ),
      ),
    )
    .orderBy('shipments.vehicleId')
    .orderBy('deliveredAt', 'desc')
    .execute();
  return deliveries.map(({ vehicleId, destination: { lat, lng, provinceCode, district } }) => ({
    vehicleId,
    areaCenter: { lat, lng },
    provinceCode,
    district,
  }));
}

export const outlookOf = async (reading: Reading, carrierId: string): Promise<FleetOutlook> => ({
  posted: await postedDaysOf(reading, carrierId),
  lastDrops: await lastDropsOf(reading, carrierId),
});
