import { formatClock, formatInIstanbul, type Moment } from '@freight-match/core';
import { transportCodes, type WireLoad, type WireTrip } from './operations';

export interface FiledTrip {
  /** Our own number for it. The ministry lists it, but does not refuse a repeat. */
  number: string;
  plate: string;
  trailerPlate: string | null;
  driverIdNo: string;
  secondDriverIdNo: string | null;
  startsAt: Moment;
  endsAt: Moment;
}

interface Stop {
  provinceCode: number;
  districtCode: string | null;
  at: Moment;
}

interface Party {
  name: string;
  taxOrIdNo: string;
}

export interface FiledLoad {
  number: string;
  origin: Stop;
  destination: Stop;
  sender: Party;
  receiver: Party;
  goodsKindId: string | null;
  goodsNote: string | null;
  perishableKindId: string | null;
  dangerous: { unId: string; carriageMode: string; exemption: string | null } | null;
  quantity: number;
  unitCode: string;
}

const COUNTRY = 'TR';

export const wireDay = (moment: Moment): string => formatInIstanbul(moment, 'DD/MM/YYYY');

// Never a decimal comma, a thousands separator or an exponent.
const quantityFormat = new Intl.NumberFormat('en', {
  useGrouping: false,
  maximumFractionDigits: 6,
});

export const wireTrip = (trip: FiledTrip): WireTrip => ({
  plaka1: trip.plate,
  plaka2: trip.trailerPlate ?? undefined,
  sofor1TCNo: trip.driverIdNo,
  sofor2TCNo: trip.secondDriverIdNo ?? undefined,
  baslangicTarihi: wireDay(trip.startsAt),
  baslangicSaati: formatClock(trip.startsAt),
  bitisTarihi: wireDay(trip.endsAt),
  bitisSaati: formatClock(trip.endsAt),
  firmaSeferNo: trip.number,
});

export const wireLoad = ({ origin, destination, dangerous, ...load }: FiledLoad): WireLoad => ({
  tasimaTuruKodu: dangerous ? transportCodes.dangerous : transportCodes.ordinary,
  yuklemeUlkeKodu: COUNTRY,
  yuklemeIlMernisKodu: String(origin.provinceCode),
  yuklemeIlceMernisKodu: origin.districtCode ?? undefined,
  bosaltmaUlkeKodu: COUNTRY,
  bosaltmaIlMernisKodu: String(destination.provinceCode),
  bosaltmaIlceMernisKodu: destination.districtCode ?? undefined,
  yuklemeTarihi: wireDay(origin.at),
  yuklemeSaati: formatClock(origin.at),
  bosaltmaTarihi: wireDay(destination.at),
  bosaltmaSaati: formatClock(destination.at),
  yukCinsId: load.goodsKindId ?? undefined,
  yukCinsDigerAciklama: load.goodsNote ?? undefined,
  tehlikeliMaddeTasimaSekli: dangerous?.carriageMode,
  muafiyetTuru: dangerous?.exemption ?? undefined,
  unId: dangerous?.unId,
  yukMiktari: quantityFormat.format(load.quantity),
  yukMiktariBirimi: load.unitCode,
  gonderenUnvan: load.sender.name,
  gonderenVergiNo: load.sender.taxOrIdNo,
  aliciUnvan: load.receiver.name,
  aliciVergiNo: load.receiver.taxOrIdNo,
  firmaYukNo: load.number,
  bozulabilirGidaYukCinsId: load.perishableKindId ?? undefined,
});

/** `YYYY-MM-DD`. The format of returned dates is not documented, so both likely ones are read. */
export function readDay(text: string | undefined = ''): string | null {
  const day = text.replace(/^(\d\d)[./](\d\d)[./](\d{4})/, '$3-$2-$1').slice(0, 10);
  return /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/.test(day) ? day : null;
}
