import type { FiledLoad, FiledTrip } from '@freight-match/uetds';
import { createHash } from 'node:crypto';
import type { MinistryRecord, SentItem } from '../../db/tables/etds';

type Item = FiledTrip | FiledLoad;

export const blankRecord = (test: boolean): MinistryRecord => ({
  test,
  items: [],
  unansweredTrips: [],
  unansweredLoads: false,
});

const digestOf = (item: Item): string =>
  createHash('sha256').update(JSON.stringify(item)).digest('base64url').slice(0, 22);

const sent = (record: MinistryRecord, number: string): SentItem | undefined =>
  record.items.find((item) => item.number === number);

export const idOf = (record: MinistryRecord, number: string): string | null =>
  sent(record, number)?.id ?? null;

/** Whether the ministry is known to hold exactly this version. */
export const holds = (record: MinistryRecord, item: Item): boolean =>
  idOf(record, item.number) !== null && sent(record, item.number)?.digest === digestOf(item);

/** An unanswered request may still be carried out after we have looked for it and sent it again. */
export const mayGainCopies = (record: MinistryRecord): boolean =>
  record.unansweredTrips.length > 0 || record.unansweredLoads;

export const isUntouched = (record: MinistryRecord): boolean =>
  !mayGainCopies(record) && record.items.every(({ id }) => id === null);

function put(record: MinistryRecord, item: SentItem): MinistryRecord {
  return {
    ...record,
    items: [...record.items.filter(({ number }) => number !== item.number), item],
  };
}

export const withId = (record: MinistryRecord, number: string, id: string | null): MinistryRecord =>
  put(record, { number, id, digest: sent(record, number)?.digest ?? null });

export const withFiled = (record: MinistryRecord, item: Item, id: string): MinistryRecord =>
  put(record, { number: item.number, id, digest: digestOf(item) });

/** The record if this version is sent and no answer comes. */
export function withUnanswered(record: MinistryRecord, item: Item): MinistryRecord {
  const earlier = sent(record, item.number);
  const digest = digestOf(item);
  const isOnlyVersion = !earlier || earlier.digest === digest;
  return put(record, {
    number: item.number,
    id: earlier?.id ?? null,
    digest: isOnlyVersion ? digest : null,
  });
}
