import {
  epochMs,
  fold,
  type CodeEntry,
  type CodeLists,
  type ReportedEnd,
} from '@freight-match/core';
import type { CancelReason, FiledLoad, FiledTrip } from '@freight-match/uetds';
import type { StoredLoad, StoredParty } from '../../db/tables/etds';
import type { Services } from '../../services';
import { districtCodeOf } from './districts';
import type { ReportRow } from './rows';

/** A report in the ministry's own terms. */
export interface Wanted {
  trip: FiledTrip;
  loads: FiledLoad[];
  /** Why the trip is cancelled, should it be. */
  tripReason: CancelReason;
  loadReason: CancelReason;
}

// A list that the ministry would not give must not hold up a report. These are what other clients send.
const USUAL_KILOGRAM_CODE = 'KG';
const USUAL_CANCEL_CODE = '1';

const kilogramCode = (units: CodeEntry[]): string =>
  units.find(({ id, name }) => fold(id) === 'kg' || /^(kg|kilogram)\b/.test(fold(name)))?.id ??
  USUAL_KILOGRAM_CODE;

const party = ({ name, taxOrIdNo }: StoredParty): FiledLoad['sender'] => ({ name, taxOrIdNo });

export function wantedOf(services: Services, report: ReportRow, lists: CodeLists): Wanted {
  const { id, payload, cancellation } = report;
  const { plate, trailerPlate, driverIdNo, secondDriverIdNo, startsAt, endsAt } = payload;

  const stop = (end: ReportedEnd, at: number): FiledLoad['origin'] => ({
    provinceCode: end.provinceCode,
    districtCode: districtCodeOf(services, end),
    at,
  });

  function filedLoad(load: StoredLoad): FiledLoad {
    // A load's own times give way when the trip has been moved away from under them.
    const within = (moment: string | null, from: number): number | undefined =>
      moment && epochMs(moment) > from && epochMs(moment) < epochMs(endsAt)
        ? epochMs(moment)
        : undefined;
    const loadsAt = within(load.loadsAt, epochMs(startsAt)) ?? epochMs(startsAt);
    const unloadsAt = within(load.unloadsAt, loadsAt) ?? epochMs(endsAt);
    return {
      number: load.id,
      origin: stop(load.origin, loadsAt),
      destination: stop(load.destination, unloadsAt),
      sender: party(load.sender),
      receiver: party(load.receiver),
      goodsKindId: load.goodsKindId,
      goodsNote: load.goodsNote,
      perishableKindId: load.perishableKindId,
      dangerous: load.dangerous,
      quantity: load.weightKg,
      unitCode: kilogramCode(load.dangerous ? lists.dangerousUnits : lists.units),
    };
  }

  return {
    trip: { number: id, plate, trailerPlate, driverIdNo, secondDriverIdNo, startsAt, endsAt },
    loads: payload.loads.map(filedLoad),
    tripReason: {
      code: cancellation?.reasonCode ?? lists.cancelReasons[0]?.id ?? USUAL_CANCEL_CODE,
      note: cancellation?.reason ?? 'Mükerrer kayıt',
    },
    loadReason: {
      code: lists.loadCancelReasons[0]?.id ?? USUAL_CANCEL_CODE,
      note: 'Bildirim düzeltildi',
    },
  };
}
