import { sql, type RawBuilder } from 'kysely';
import { unseen, type Db } from '../../db';
import type { Draft } from './draft';
import type { Track } from './track';

type Saved = Pick<Track, 'shipmentId' | 'version' | 'winding'>;

function historyRows(drafts: Draft[]): object[] {
  return drafts.flatMap(({ track, history }) =>
    [...history].map(([slot, fix]) => ({ ...fix, id: track.shipmentId, slot })),
  );
}

/** Rows are locked in the order of their ids, so that two processes cannot deadlock. */
function updateTracks(drafts: Draft[]): RawBuilder<Saved> {
  const sorted = drafts.toSorted((a, b) => (a.track.shipmentId < b.track.shipmentId ? -1 : 1));
  const column = (type: string, valueOf: (draft: Draft) => unknown): RawBuilder<unknown> =>
    unseen(sorted.map(valueOf), `${type}[]`);
  // One text with a line for each draft needs no escaping, and costs least to take apart.
  const progress = sorted.map((draft) => JSON.stringify(draft.progress)).join('\n');
  return sql`
    update tracks
    set progress = draft.progress::json,
        last_seen_at = coalesce(to_timestamp(draft.seen_ms / 1000), tracks.last_seen_at),
        version = tracks.version + 1,
        review_due = tracks.review_due or draft.review_due
    from unnest(
        ${column('uuid', ({ track }) => track.shipmentId)},
        ${column('integer', ({ track }) => track.version)},
        ${column('boolean', ({ reviewDue }) => reviewDue)},
        ${column('float8', ({ seenAt }) => seenAt)},
        string_to_array(${unseen(progress, 'text')}, chr(10))
      ) as draft (id, version, review_due, seen_ms, progress),
      lateral (select shipment_id from tracks where shipment_id = draft.id for no key update) as locked
    where tracks.shipment_id = locked.shipment_id and tracks.version = draft.version
    returning tracks.shipment_id, tracks.version, tracks.winding`;
}

const insertHistory = (rows: object[]) => sql`
  insert into positions (shipment_id, slot, at, lat, lng, speed_kmh, heading)
  select id, slot, to_timestamp(0) + at * interval '1 ms', lat, lng, "speedKmh", heading
  from jsonb_to_recordset(${JSON.stringify(rows)})
    as fix (id uuid, slot integer, at int8, lat float8, lng float8, "speedKmh" float8, heading float8)
  where id in (select shipment_id from saved)
  on conflict (shipment_id, slot) do update
  set (at, lat, lng, speed_kmh, heading) =
      (excluded.at, excluded.lat, excluded.lng, excluded.speed_kmh, excluded.heading)
  where excluded.at < positions.at`;

/** One statement, and so one commit and one flush to disk for the whole group. */
async function saveAtOnce(db: Db, drafts: Draft[]): Promise<Saved[]> {
  const history = historyRows(drafts);
  const statement =
    history.length === 0
      ? updateTracks(drafts)
      : sql<Saved>`with saved as (${updateTracks(drafts)}), kept as (${insertHistory(history)})
                   select * from saved`;
  return (await statement.execute(db)).rows;
}

/** The row is held first, so that history goes only if the draft is then saved too. */
function saveOverruling(db: Db, draft: Draft, since: number): Promise<Saved[]> {
  const { shipmentId, version } = draft.track;
  return db.transaction().execute(async (tx) => {
    const unchanged = tx
      .selectFrom('tracks')
      .select('shipmentId')
      .where('shipmentId', '=', shipmentId)
      .where('version', '=', version)
      .forNoKeyUpdate();
    await tx
      .deleteFrom('positions')
      .where('shipmentId', '=', unchanged)
      .where('at', '>=', new Date(since))
      .execute();
    return saveAtOnce(tx, [draft]);
  });
}

/** Saves each draft whose track has not changed since it was read, and gives those tracks. */
export async function saveDrafts(db: Db, drafts: Draft[]): Promise<Saved[]> {
  const usual = drafts.filter(({ overruledSince }) => overruledSince === null);
  const saved = usual.length > 0 ? await saveAtOnce(db, usual) : [];
  for (const draft of drafts)
    if (draft.overruledSince !== null)
      saved.push(...(await saveOverruling(db, draft, draft.overruledSince)));
  return saved;
}
