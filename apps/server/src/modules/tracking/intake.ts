// Judges reports against remembered tracks and saves them in groups. A track that another process
// or a delivery has changed fails to save, and its reports are judged again on a fresh copy.
import type { FixRefusal } from '@freight-match/core';
import { LRUCache } from 'lru-cache';
import { AGAIN, inGroups } from '../../db/grouping';
import type { Services } from '../../services';
import { draftOf, takeReport, type Draft, type Report } from './draft';
import { announce } from './rooms';
import { saveDrafts } from './saving';
import { readTracks, type Track } from './track';

const MAX_REMEMBERED_TRACKS = 50_000;

/** Resolves once the report is on disk, with each fix's refusal or null. */
export type Intake = (report: Report) => Promise<(FixRefusal | null)[]>;

export function createIntake({ db, realtime }: Services): Intake {
  const tracks = new LRUCache<string, Track>({ max: MAX_REMEMBERED_TRACKS });

  async function openDrafts(reports: Report[]): Promise<Map<string, Draft>> {
    const unknown = reports.map(({ shipmentId }) => shipmentId).filter((id) => !tracks.get(id));
    if (unknown.length > 0)
      for (const track of await readTracks(db, unknown)) tracks.set(track.shipmentId, track);

    const drafts = new Map<string, Draft>();
    for (const { shipmentId, carrierId } of reports) {
      const track = tracks.peek(shipmentId);
      if (track?.carrierId === carrierId) drafts.set(shipmentId, draftOf(track));
    }
    return drafts;
  }

  async function save(drafts: Map<string, Draft>): Promise<Map<string, Track>> {
    const saved = new Map<string, Track>();
    for (const row of await saveDrafts(db, [...drafts.values()])) {
      const draft = drafts.get(row.shipmentId);
      if (draft) saved.set(row.shipmentId, { ...draft.track, ...row, progress: draft.progress });
    }
    // Setting nothing forgets a track that turned out to be stale.
    for (const shipmentId of drafts.keys()) tracks.set(shipmentId, saved.get(shipmentId));
    return saved;
  }

  return inGroups(async (reports: Report[]) => {
    const drafts = await openDrafts(reports);
    const judged = reports.map((report) => {
      const draft = drafts.get(report.shipmentId);
      if (draft?.track.carrierId !== report.carrierId) return { report };
      const before = draft.progress.latest;
      const refusals = takeReport(draft, report);
      return { report, refusals, moved: draft.progress.latest !== before && draft.progress };
    });
    const saved = await save(drafts);

    return judged.map(({ report, refusals, moved }) => {
      if (!refusals) return report.fixes.map(() => 'no_trip' as const);
      const track = saved.get(report.shipmentId);
      if (!track) return AGAIN;
      if (moved) announce(realtime, { ...track, progress: moved });
      return refusals;
    });
  });
}
