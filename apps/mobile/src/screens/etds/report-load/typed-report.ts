import {
  formatNumber,
  instant,
  isMaskedIdNo,
  optionalTyped,
  reportedEnd,
  reportedLoad,
  reportInput,
  typedKg,
  weightKg,
  type EtdsReport,
  type GoodsKind,
  type ReportedEnd,
  type ReportInput,
  type ShownCrew,
  type ShownLoad,
} from '@freight-match/core';
import * as z from 'zod';
import {
  askingOfKind,
  crewToType,
  goodsToType,
  typedCrew,
  typedGoods,
} from '../../../components/etds-fields/typed';
import type { Form } from '../../../forms';
import { soonAfter, startingAt } from './trip-times';

const chosen = z.string().min(1, { abort: true });
const typedEnd = z.preprocess((end: ReportedEnd | null) => end, reportedEnd);

const typedLoad = z.object({
  ...reportedLoad.shape,
  ...typedGoods.shape,
  origin: typedEnd,
  destination: typedEnd,
  weightKg: typedKg.pipe(weightKg),
  loadsAt: optionalTyped(instant),
  unloadsAt: optionalTyped(instant),
});

const typedTrip = typedCrew.extend({ vehicleId: chosen, startsAt: chosen, endsAt: chosen });

export type TypedLoad = z.input<typeof typedLoad>;
export type TypedReport = z.input<typeof typedTrip> & { loads: TypedLoad[] };
export type ReportForm = Form<TypedReport, ReportInput>;
type Trip = EtdsReport['payload'];

export const typedReport = (kinds: readonly GoodsKind[]): z.ZodType<ReportInput, TypedReport> =>
  typedTrip
    .extend({ loads: z.array(askingOfKind(typedLoad, kinds)) })
    .transform((body): z.input<typeof reportInput> => body)
    .pipe(reportInput);

export const blankLoad = (): TypedLoad => ({
  id: null,
  shipmentId: null,
  sender: { name: '', taxOrIdNo: '' },
  receiver: { name: '', taxOrIdNo: '' },
  origin: null,
  destination: null,
  ...goodsToType(),
  weightKg: '',
  loadsAt: '',
  unloadsAt: '',
});

export const blankReport = (now: number, vehicleId = '', crew?: ShownCrew): TypedReport => ({
  vehicleId,
  ...crewToType(crew),
  startsAt: soonAfter(now),
  endsAt: '',
  loads: [blankLoad()],
});

const loadToEdit = (load: ShownLoad): TypedLoad => ({
  id: load.id,
  shipmentId: load.shipmentId,
  sender: load.sender,
  receiver: load.receiver,
  origin: load.origin,
  destination: load.destination,
  ...goodsToType(load),
  weightKg: formatNumber(load.weightKg),
  loadsAt: load.loadsAt ?? '',
  unloadsAt: load.unloadsAt ?? '',
});

export const reportToEdit = (trip: Trip): TypedReport => ({
  vehicleId: trip.vehicleId,
  ...crewToType(trip),
  startsAt: trip.startsAt,
  endsAt: trip.endsAt,
  loads: trip.loads.map(loadToEdit),
});

export const withLoads = (report: TypedReport, added: TypedLoad[]): TypedReport => ({
  ...report,
  loads: [...report.loads, ...added],
});

const withoutMask = ({ name, taxOrIdNo }: ShownLoad['sender']): ShownLoad['sender'] => ({
  name,
  taxOrIdNo: isMaskedIdNo(taxOrIdNo) ? '' : taxOrIdNo,
});

/** A copy is another trip: it starts soon, takes as long, and belongs to no shipment. */
export const reportToCopy = (trip: Trip, now: number): TypedReport => ({
  ...reportToEdit(trip),
  ...startingAt(trip, soonAfter(now)),
  loads: trip.loads.map((load) => ({
    ...loadToEdit(load),
    id: null,
    shipmentId: null,
    loadsAt: '',
    unloadsAt: '',
    sender: withoutMask(load.sender),
    receiver: withoutMask(load.receiver),
  })),
});
