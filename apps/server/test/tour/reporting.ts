// These need a server that is connected to the ministry's stand-in.
import {
  addDays,
  codeListRoutes,
  dayOf,
  etdsAccountRoutes,
  HOUR_MS,
  isReportUnderWay,
  reportAssistanceRoutes,
  reportRoutes,
  reportSheetRoutes,
  shipmentReportRoutes,
} from '@freight-match/core';
import { addTruck } from '../availability';
import { underWay } from '../journey';
import { at } from '../market';
import { csvOf, gridOf, uploadOf, xlsxOf } from '../sheets';
import type { Cast, Chapter } from './cast';

const crew = { driverIdNo: '12345678950', driverName: 'Hasan Öz' };
const receiver = { name: 'Başkent Depo Ltd.', taxOrIdNo: '1234567890' };
const login = { username: '999100', password: 'bakanlık-şifresi' };

/** Connects the carrier's account, and gives a kind of goods that the ministry knows. */
async function connect({ carrier }: Cast): Promise<string> {
  await carrier.call(etdsAccountRoutes.save, { body: login });
  return (await carrier.call(codeListRoutes.goodsKinds)).items[0]!.id;
}

async function draftTrip(cast: Cast) {
  const { shipment } = await underWay(cast);
  const load = {
    shipmentId: shipment.id,
    sender: { name: 'Işık Tekstil A.Ş.', taxOrIdNo: '0012345672' },
    receiver,
    origin: { provinceCode: 41, district: 'Gebze' },
    destination: { provinceCode: 6, district: 'Çankaya' },
    goodsKindId: await connect(cast),
    weightKg: 12_000,
  };
  const inHours = (hours: number) => new Date(cast.now().getTime() + hours * HOUR_MS).toISOString();
  const { vehicleId } = shipment;
  return { ...crew, vehicleId, startsAt: inHours(1), endsAt: inHours(9), loads: [load] };
}

export const connecting: Chapter = async (cast) => {
  const { carrier } = cast;
  await connect(cast);
  await carrier.call(etdsAccountRoutes.check);
  await carrier.call(etdsAccountRoutes.setAutomatic, { body: { automatic: true } });
  await carrier.call(etdsAccountRoutes.get);
  await carrier.call(codeListRoutes.all);
  const vehicle = await addTruck(carrier);
  await carrier.call(etdsAccountRoutes.saveCrew, { ...at(vehicle), body: crew });
  await carrier.call(etdsAccountRoutes.crews);
  await carrier.call(etdsAccountRoutes.removeCrew, at(vehicle));
  await carrier.call(etdsAccountRoutes.remove);
};

export const reporting: Chapter = async (cast) => {
  const { carrier } = cast;
  const trip = await draftTrip(cast);
  const { vehicleId, driverIdNo, startsAt, endsAt } = trip;
  await carrier.call(reportAssistanceRoutes.advice, { body: { vehicleId, driverIdNo } });
  const report = await carrier.call(reportRoutes.save, { body: trip });
  await carrier.call(reportAssistanceRoutes.duplicates, { query: { vehicleId, startsAt, endsAt } });
  await carrier.call(reportAssistanceRoutes.remembered);
  await carrier.call(reportRoutes.list);
  while (isReportUnderWay(await carrier.call(reportRoutes.get, at(report)))) await cast.pause();
  await carrier.call(reportRoutes.pdf, at(report));
  await carrier.call(reportRoutes.edit, { ...at(report), body: { ...trip, driverName: 'Ali Öz' } });
  await carrier.call(reportRoutes.cancel, {
    ...at(report),
    body: { reason: 'Sefer iptal edildi' },
  });
};

export const reportingWithNoAccount: Chapter = async (cast) => {
  const { carrier } = cast;
  const trip = await draftTrip(cast);
  await carrier.call(etdsAccountRoutes.remove);
  const report = await carrier.call(reportRoutes.save, { body: trip });
  await carrier.call(reportRoutes.resend, at(report));
  await carrier.call(reportRoutes.fileByHand, at(report));
};

export const reportingAShipment: Chapter = async (cast) => {
  const goodsKindId = await connect(cast);
  const { shipment } = await underWay(cast);
  await cast.carrier.call(shipmentReportRoutes.get, at(shipment));
  await cast.carrier.call(shipmentReportRoutes.file, {
    ...at(shipment),
    body: {
      ...crew,
      goodsKindId,
      receiverName: receiver.name,
      receiverTaxOrIdNo: receiver.taxOrIdNo,
      rememberCrew: true,
    },
  });
};

export const usingSheets: Chapter = async (cast) => {
  const { carrier } = cast;
  await connect(cast);
  const { plate } = await addTruck(carrier);
  const day = addDays(dayOf(cast.now()), 1);
  const grid = gridOf({ Plaka: plate, 'Başlangıç tarihi': day, 'Bitiş tarihi': day });
  await carrier.call(reportSheetRoutes.template);
  await carrier.call(reportSheetRoutes.preview, { body: uploadOf(await xlsxOf(grid)) });
  await carrier.call(reportSheetRoutes.import, { body: uploadOf(csvOf(grid)) });
  await carrier.call(reportSheetRoutes.export);
};
