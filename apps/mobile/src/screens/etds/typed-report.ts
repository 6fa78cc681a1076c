import {
  driverIdNo,
  formatNumber,
  formatPlate,
  isMaskedIdNo,
  ministryId,
  optionalTyped,
  plate,
  reportedEnd,
  reportedLoad,
  reportInput,
  typedKg,
  weightKg,
  type EtdsReport,
  type ShownLoad,
} from '@freight-match/core';
import type { Control } from 'react-hook-form';
import * as z from 'zod';

const chosen = z.string().min(1, { abort: true });
const typedEnd = reportedEnd.extend({ provinceCode: chosen.transform(Number), district: chosen });

const typedLoad = z.object({
  ...reportedLoad.shape,
  origin: typedEnd,
  destination: typedEnd,
  goodsKindId: optionalTyped(ministryId),
  perishableKindId: optionalTyped(ministryId),
  weightKg: typedKg.pipe(weightKg),
});

export const typedReport = z
  .object({
    ...reportInput.shape,
    vehicleId: chosen,
    startsAt: chosen,
    endsAt: chosen,
    secondDriverIdNo: optionalTyped(driverIdNo),
    trailerPlate: optionalTyped(plate),
    loads: z.array(typedLoad),
  })
  .transform((body): z.input<typeof reportInput> => body)
  .pipe(reportInput);

export type TypedReport = z.input<typeof typedReport>;
export type ReportControl = Control<TypedReport, unknown, z.output<typeof typedReport>>;
type TypedLoad = z.input<typeof typedLoad>;
type Trip = EtdsReport['payload'];

export const blankLoad = (): TypedLoad => ({
  sender: { name: '', taxOrIdNo: '' },
  receiver: { name: '', taxOrIdNo: '' },
  origin: { provinceCode: '', district: '' },
  destination: { provinceCode: '', district: '' },
  goodsKindId: '',
  perishableKindId: '',
  goodsNote: '',
  weightKg: '',
});

export const blankReport = (vehicleId = ''): TypedReport => ({
  vehicleId,
  trailerPlate: '',
  driverIdNo: '',
  driverName: '',
  secondDriverIdNo: '',
  startsAt: '',
  endsAt: '',
  loads: [blankLoad()],
});

const loadToEdit = (load: ShownLoad): TypedLoad => ({
  ...load,
  origin: { ...load.origin, provinceCode: String(load.origin.provinceCode) },
  destination: { ...load.destination, provinceCode: String(load.destination.provinceCode) },
  goodsKindId: load.goodsKindId ?? '',
  perishableKindId: load.perishableKindId ?? '',
  weightKg: formatNumber(load.weightKg),
});

/** An edit replaces the whole report, so what the form does not show is carried along. */
export const reportToEdit = (trip: Trip): TypedReport => ({
  ...trip,
  secondDriverIdNo: trip.secondDriverIdNo ?? '',
  trailerPlate: trip.trailerPlate ? formatPlate(trip.trailerPlate) : '',
  loads: trip.loads.map(loadToEdit),
});

const withoutMask = ({ name, taxOrIdNo }: ShownLoad['sender']): ShownLoad['sender'] => ({
  name,
  taxOrIdNo: isMaskedIdNo(taxOrIdNo) ? '' : taxOrIdNo,
});

/** A copy is another trip: it has times of its own and belongs to no shipment. */
export const reportToCopy = (trip: Trip): TypedReport => ({
  ...reportToEdit(trip),
  startsAt: '',
  endsAt: '',
  loads: trip.loads.map((load) => ({
    ...loadToEdit(load),
    id: null,
    shipmentId: null,
    loadsAt: null,
    unloadsAt: null,
    sender: withoutMask(load.sender),
    receiver: withoutMask(load.receiver),
  })),
});
