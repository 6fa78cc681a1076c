// The slower work that a fix calls for now and then, kept off the upload's path: measuring the
// road to the drop, bringing the shipment's own ETA up to date, and telling the owner of arrival.
import { formatKm, nearDropKm, type Text } from '@freight-match/core';
import type { Geo } from '@freight-match/geo';
import { sql } from 'kysely';
import type { Tx } from '../../services';
import { tellOwners } from './alerts';
import { livePositionOf, windingOf, type Track } from './track';

/** Few, because uploads wait behind each batch on the embedded database. */
export const REVIEW_BATCH = 20;

interface Review {
  id: string;
  winding: number;
  etaAt: string | null;
  /** The road left, if the owner is now to be told that the truck is near. */
  nearKm: number | null;
}

function review(geo: Geo, track: Track): Review {
  const { shipmentId: id, plan, progress } = track;
  const { latest } = progress;
  // Off the map, the last measure stands.
  const roadKm = latest && geo.roadKm(latest, plan.drop, plan.vehicleType);
  const winding = latest && roadKm !== null ? windingOf(roadKm, latest, plan.drop) : track.winding;
  const live = track.endedAt ? null : livePositionOf({ ...track, winding });
  const isNear = live && !track.nearTold && live.kmLeft <= nearDropKm(plan.distanceKm);
  return { id, winding, etaAt: live?.etaAt ?? null, nearKm: isNear ? live.kmLeft : null };
}

const nearText = (plate: string, km: number): Text => ({
  tr: `${plate} plakalı araç teslim yerine yaklaşık ${formatKm(km)} uzakta.`,
  en: `${plate} is about ${formatKm(km)} from the drop.`,
});

export async function reviewTracks(tx: Tx, geo: Geo): Promise<number> {
  // Skipping locked rows shares the work between processes, and never waits on a delivery.
  const due = await tx.db
    .selectFrom('tracks')
    .innerJoin('shipments', 'shipments.id', 'tracks.shipmentId')
    .selectAll('tracks')
    .where(sql<boolean>`review_due`)
    .limit(REVIEW_BATCH)
    .forNoKeyUpdate()
    .skipLocked()
    .execute();
  if (due.length === 0) return 0;

  const reviews = due.map((track) => review(geo, track));
  await sql`
    with review as (
      select * from jsonb_to_recordset(${JSON.stringify(reviews)})
        as review (id uuid, winding float8, "etaAt" timestamptz, "nearKm" float8)
    ), measured as (
      update tracks
      set winding = review.winding, review_due = false, near_told = near_told or "nearKm" is not null
      from review where shipment_id = review.id
    )
    update shipments set eta_at = "etaAt" from review where shipments.id = review.id
  `.execute(tx.db);

  const alerts = reviews.flatMap(({ id, nearKm }) =>
    nearKm === null ? [] : { shipmentId: id, textOf: (plate: string) => nearText(plate, nearKm) },
  );
  await tellOwners(tx, 'truck_near', alerts);
  return due.length;
}
