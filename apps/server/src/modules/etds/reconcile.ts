// Brings the ministry's record to the wanted state. Every step first asks what is still needed, so
// a run that stops anywhere, for any reason, can be started again from the top.
import type {
  Entry,
  FiledLoad,
  FiledTrip,
  Outcome,
  Setback,
  UetdsClient,
} from '@freight-match/uetds';
import type { MinistryRecord, SentItem } from '../../db/tables/etds';
import { holds, idOf, withFiled, withId, withUnanswered } from './ministry-record';
import type { Wanted } from './wanted';

/**
 * `giveWay` cancels our copy of a trip that the carrier has filed by hand. A sweep only removes
 * copies that arrived late, after the report itself was finished.
 */
export type Errand = 'file' | 'cancel' | 'giveWay' | 'sweep';

export interface Run {
  errand: Errand;
  wanted: Wanted;
  client: UetdsClient;
  record: MinistryRecord;
  /** Saves the record before a call, and throws if another worker has taken the report over. */
  checkpoint: (record: MinistryRecord) => Promise<void>;
  /** A refused load does not stop the others. */
  refusedLoads: { loadId: string; setback: Setback }[];
}

type Step = (run: Run) => Promise<Setback | undefined>;

const setbackOf = (result: Outcome<unknown>): Setback | undefined =>
  result.outcome === 'accepted' ? undefined : result;

const tripIdOf = ({ record, wanted }: Run): string | null => idOf(record, wanted.trip.number);

/** `unanswered` is what becomes of the record if the call ends in doubt, or this process dies. */
async function call<Value>(
  run: Run,
  request: () => Promise<Outcome<Value>>,
  unanswered = run.record,
): Promise<Outcome<Value>> {
  await run.checkpoint(unanswered);
  const result = await request();
  if (result.outcome === 'unknown') run.record = unanswered;
  return result;
}

/** Keeps one of the ministry's entries under our number, ours if it is there, and cancels the rest. */
async function keepOne(
  run: Run,
  number: string,
  ids: string[],
  cancel: (id: string) => Promise<Outcome>,
): Promise<Setback | undefined> {
  const known = idOf(run.record, number);
  const kept = known && ids.includes(known) ? known : (ids[0] ?? null);
  run.record = withId(run.record, number, kept);
  for (const copy of new Set(ids)) {
    const setback = copy === kept ? undefined : setbackOf(await call(run, () => cancel(copy)));
    if (setback) return setback;
  }
  return undefined;
}

/** Looks under the plate and day as they were sent, whatever the carrier has changed since. */
const findUnansweredTrip: Step = async (run) => {
  const { client, record, wanted } = run;
  const known = tripIdOf(run);
  if (record.unansweredTrips.length === 0 || (known && run.errand === 'file')) return undefined;
  const ids = known ? [known] : [];
  for (const { plate, startsAt } of record.unansweredTrips) {
    const listed = await call(run, () => client.listTrips(plate, startsAt));
    if (listed.outcome !== 'accepted') return listed;
    ids.push(
      ...listed.value.filter(({ number }) => number === wanted.trip.number).map(({ id }) => id),
    );
  }
  return keepOne(run, wanted.trip.number, ids, (id) => client.cancelTrip(id, wanted.tripReason));
};

const isCopyOf = (item: SentItem, { id, number }: Entry): boolean =>
  id === item.id || number === item.number;

/** Loads that someone added on e-Devlet are left alone. */
async function matchLoads(run: Run, listed: Entry[]): Promise<Setback | undefined> {
  const { client, record, wanted } = run;
  for (const item of record.items.filter(({ number }) => number !== wanted.trip.number)) {
    const ids = listed.filter((entry) => isCopyOf(item, entry)).map(({ id }) => id);
    const setback = await keepOne(run, item.number, ids, (id) =>
      client.cancelLoad(id, wanted.loadReason),
    );
    if (setback) return setback;
  }
  return undefined;
}

/** Reads which loads the trip really has, and goes on with them unless it has been cancelled. */
const readTrip =
  (next: (run: Run, listed: Entry[]) => Promise<Setback | undefined>): Step =>
  async (run) => {
    const tripId = tripIdOf(run);
    if (!tripId) return undefined;
    const listed = await call(run, () => run.client.listLoads(tripId));
    if (listed.outcome !== 'accepted') return listed;
    if (listed.value) return next(run, listed.value);
    forgetTrip(run);
    return undefined;
  };

// Digests go too: a late copy that is found afterwards could be any version.
function forgetTrip(run: Run): void {
  run.record = {
    ...run.record,
    items: run.record.items.map((item) => ({ ...item, id: null, digest: null })),
  };
}

const createTrip: Step = async (run) => {
  if (tripIdOf(run)) return undefined;
  const { trip } = run.wanted;
  const place = { plate: trip.plate, startsAt: String(trip.startsAt) };
  const elsewhere = run.record.unansweredTrips.filter(
    ({ plate, startsAt }) => plate !== place.plate || startsAt !== place.startsAt,
  );
  const unanswered = {
    ...withUnanswered(run.record, trip),
    unansweredTrips: [...elsewhere, place],
  };
  const created = await call(run, () => run.client.addTrip(trip), unanswered);
  if (created.outcome === 'accepted') run.record = withFiled(run.record, trip, created.value);
  return setbackOf(created);
};

async function correct(
  run: Run,
  item: FiledTrip | FiledLoad,
  edit: (id: string) => Promise<Outcome>,
): Promise<Setback | undefined> {
  const id = idOf(run.record, item.number);
  if (!id || holds(run.record, item)) return undefined;
  const edited = await call(run, () => edit(id), withUnanswered(run.record, item));
  if (edited.outcome === 'accepted') run.record = withFiled(run.record, item, id);
  return setbackOf(edited);
}

const correctTrip: Step = (run) =>
  correct(run, run.wanted.trip, (id) => run.client.editTrip(id, run.wanted.trip));

const correctLoads: Step = async (run) => {
  for (const load of run.wanted.loads) {
    const setback = await correct(run, load, (id) => run.client.editLoad(id, load));
    if (setback?.outcome === 'rejected') run.refusedLoads.push({ loadId: load.number, setback });
    else if (setback) return setback;
  }
  return undefined;
};

const withUnansweredLoad = (record: MinistryRecord, load: FiledLoad): MinistryRecord => ({
  ...withUnanswered(record, load),
  unansweredLoads: true,
});

const addLoads: Step = async (run) => {
  const tripId = tripIdOf(run);
  const missing = run.wanted.loads.filter(({ number }) => !idOf(run.record, number));
  if (!tripId || missing.length === 0) return undefined;
  const unanswered = missing.reduce(withUnansweredLoad, run.record);
  const added = await call(run, () => run.client.addLoads(tripId, missing), unanswered);
  if (added.outcome !== 'accepted') return added;

  let doubt: Setback | undefined;
  for (const [index, load] of missing.entries()) {
    const own = added.value[index];
    if (own?.outcome === 'accepted') run.record = withFiled(run.record, load, own.value);
    else if (own?.outcome === 'rejected')
      run.refusedLoads.push({ loadId: load.number, setback: own });
    else [run.record, doubt] = [withUnansweredLoad(run.record, load), own];
  }
  return doubt;
};

const cancelRemovedLoads: Step = async (run) => {
  const { trip, loads, loadReason } = run.wanted;
  const kept = new Set([trip, ...loads].map(({ number }) => number));
  for (const { id, number } of run.record.items) {
    if (!id || kept.has(number)) continue;
    const setback = setbackOf(await call(run, () => run.client.cancelLoad(id, loadReason)));
    if (setback) return setback;
    run.record = withId(run.record, number, null);
  }
  return undefined;
};

const cancelTrip: Step = async (run) => {
  const tripId = tripIdOf(run);
  if (!tripId) return undefined;
  const cancelled = await call(run, () => run.client.cancelTrip(tripId, run.wanted.tripReason));
  if (cancelled.outcome === 'accepted') forgetTrip(run);
  return setbackOf(cancelled);
};

/** A trip of ours that the carrier completed on e-Devlet is their filing now, and must stand. */
async function cancelUnlessTakenOver(run: Run, listed: Entry[]): Promise<Setback | undefined> {
  const isOurs = (entry: Entry): boolean => run.record.items.some((item) => isCopyOf(item, entry));
  return listed.every(isOurs) ? cancelTrip(run) : matchLoads(run, listed);
}

const steps: Record<Errand, Step[]> = {
  file: [
    findUnansweredTrip,
    readTrip(matchLoads),
    createTrip,
    correctTrip,
    correctLoads,
    addLoads,
    cancelRemovedLoads,
  ],
  cancel: [findUnansweredTrip, readTrip(cancelTrip)],
  giveWay: [findUnansweredTrip, readTrip(cancelUnlessTakenOver)],
  sweep: [findUnansweredTrip, readTrip(matchLoads), cancelRemovedLoads],
};

/** What stopped it, or nothing when the ministry's record is now the wanted one. */
export async function reconcile(run: Run): Promise<Setback | undefined> {
  for (const step of steps[run.errand]) {
    const setback = await step(run);
    if (setback) return setback;
  }
  return run.refusedLoads[0]?.setback;
}
