// Made-up filings that pass the stand-in's rules, for tests and checks.
import type { FiledLoad, FiledTrip } from './filing';

export const sampleCredentials = { username: '999001', password: 'gizli-şifre' };
export const sampleNow = new Date('2027-03-05T05:00:00Z');
export const sampleReason = { code: '1', note: 'Müşteri vazgeçti' };

export const sampleTrip: FiledTrip = {
  number: 'T-1',
  plate: '06ABC123',
  trailerPlate: '06DEF456',
  driverIdNo: '10000000146',
  secondDriverIdNo: '12345678950',
  startsAt: '2027-03-05T22:30:00Z',
  endsAt: '2027-03-06T14:00:00Z',
};

export const sampleLoad: FiledLoad = {
  number: 'Y-1',
  origin: { provinceCode: 34, districtCode: '2015', at: sampleTrip.startsAt },
  destination: { provinceCode: 6, districtCode: '1231', at: sampleTrip.endsAt },
  sender: { name: 'Örnek & Oğulları <A.Ş.>', taxOrIdNo: '0012345672' },
  receiver: { name: 'Deneme Ltd.', taxOrIdNo: '1234567890' },
  goodsKindId: '205',
  goodsNote: null,
  perishableKindId: null,
  dangerous: null,
  quantity: 1250.5,
  unitCode: 'KG',
};
