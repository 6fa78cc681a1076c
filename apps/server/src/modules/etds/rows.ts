import {
  fold,
  formatPlate,
  maskIdNo,
  townLabel,
  type EtdsReport,
  type Language,
  type QueueBlock,
} from '@freight-match/core';
import { sql, type Selectable } from 'kysely';
import type { Database } from '../../db';
import type { StoredParty, StoredTrip } from '../../db/tables/etds';
import { idOf } from './ministry-record';

export type ReportRow = Selectable<Database['etdsReports']>;

/** A trip that was filed by hand counts too: reporting it here would file it twice. */
export const isNotWithdrawn = sql<boolean>`coalesce((cancellation ->> 'filedByHand')::boolean, true)`;

/** A filing or a change is still to be sent. A cancellation leaves no trip unreported. */
export const isWaiting = sql<boolean>`(status in ('queued', 'sending') and cancellation is null)`;

type TripColumns = Pick<ReportRow, 'vehicleId' | 'startsAt' | 'endsAt' | 'searchText'> & {
  payload: string;
};

/** The payload with the columns that repeat parts of it. No ID number is searchable. */
export function tripColumns(trip: StoredTrip): TripColumns {
  const plates = [trip.plate, trip.trailerPlate ?? ''].flatMap((plate) => [
    plate,
    formatPlate(plate),
  ]);
  const loads = trip.loads.flatMap((load) => [
    load.sender.name,
    load.receiver.name,
    townLabel(load.origin),
    townLabel(load.destination),
    load.goodsKindName,
  ]);
  return {
    payload: JSON.stringify(trip),
    vehicleId: trip.vehicleId,
    startsAt: new Date(trip.startsAt),
    endsAt: new Date(trip.endsAt),
    searchText: fold([...plates, trip.driverName, trip.secondDriverName, ...loads].join(' ')),
  };
}

const typedNumbers = ({ driverIdNo, secondDriverIdNo, loads }: StoredTrip): (string | null)[] => [
  driverIdNo,
  secondDriverIdNo,
  ...loads
    .flatMap(({ sender, receiver }) => [sender, receiver])
    .flatMap((party) => (party.suppliedBy ? [] : party.taxOrIdNo)),
];

/** The ministry may quote numbers. Any that the carrier did not type could be another party's. */
export function maskForeignNumbers(words: string, trip?: StoredTrip): string {
  const own = new Set(trip && typedNumbers(trip));
  return words.replace(/(?<!\d)\d{10,11}(?!\d)/g, (number) =>
    own.has(number) ? number : maskIdNo(number),
  );
}

const shownParty = ({
  name,
  taxOrIdNo,
  suppliedBy,
}: StoredParty): Omit<StoredParty, 'suppliedBy'> => ({
  name,
  taxOrIdNo: suppliedBy ? maskIdNo(taxOrIdNo) : taxOrIdNo,
});

export interface Viewing {
  language: Language;
  block: QueueBlock | null;
}

export function showReport(row: ReportRow, { language, block }: Viewing): EtdsReport {
  const { payload, ministry, status, cancellation } = row;
  const isQueued = status === 'queued';
  return {
    id: row.id,
    carrierId: row.carrierId,
    shipmentId: payload.loads.find(({ shipmentId }) => shipmentId)?.shipmentId ?? null,
    payload: {
      ...payload,
      loads: payload.loads.map((load) => ({
        ...load,
        sender: shownParty(load.sender),
        receiver: shownParty(load.receiver),
        filed: idOf(ministry, load.id) !== null,
        error: row.loadErrors.find(({ loadId }) => loadId === load.id)?.message ?? null,
      })),
    },
    revision: row.revision,
    source: row.source,
    status,
    reference: row.reference,
    test: row.test,
    error: row.error?.[language] ?? null,
    attempts: row.attempts,
    timeline: row.timeline,
    nextTryAt: isQueued && !block ? (row.dueAt?.toISOString() ?? null) : null,
    blockedBy: isQueued ? block : null,
    cancellation: cancellation && {
      reason: cancellation.reason,
      filedByHand: cancellation.filedByHand,
    },
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  };
}
