import { DAY_MS, inLanguage, istanbulTime, newLoad, type Load } from '@freight-match/core';
import { draftOf, draftSchema, firstUnfinishedStep, newDraft, windowOn } from './draft';

const now = Date.now();
const gebze = {
  lat: 40.8,
  lng: 29.43,
  label: 'Gebze, Kocaeli',
  provinceCode: 41,
  district: 'Gebze',
};
const cankaya = {
  lat: 39.92,
  lng: 32.85,
  label: 'Çankaya, Ankara',
  provinceCode: 6,
  district: 'Çankaya',
};
const searched = newDraft(
  { origin: gebze, destination: cankaya, weightKg: 12000, vehicleType: 'truck' },
  now,
);
const filled = { ...searched, description: 'Seramik' };

const faults = (draft: object) =>
  draftSchema.safeParse(draft, inLanguage('en')).error?.issues.map(({ path }) => path.join('.'));

const posted: Load = {
  id: 'a',
  ownerId: 'b',
  owner: { name: 'Ayşe Yılmaz', companyName: null },
  status: 'cancelled',
  origin: { ...gebze, address: 'OSB 4. Cadde 12' },
  destination: { ...cankaya, address: null },
  pickupFrom: new Date(now + DAY_MS).toISOString(),
  pickupTo: new Date(now + 2 * DAY_MS).toISOString(),
  loadType: 'partial',
  weightKg: 1250.5,
  volumeM3: 12.5,
  description: 'Seramik',
  vehicleType: 'lorry',
  bodies: ['tenteli', 'kapali'],
  photoUrls: ['/photos/1'],
  targetPriceTry: 25000.5,
  recipient: { name: 'Işık Yapı', phone: '+905320000000', taxOrIdNo: '0012345672' },
  goodsKindId: '7',
  routeKm: 390,
  durationMin: 330,
  createdAt: new Date(now).toISOString(),
};

it('reads numbers as they are typed in Türkiye, into a load that the server takes', () => {
  const load = draftSchema.parse({ ...filled, weightKg: '12,5 ton', targetPriceTry: '25 bin' });
  expect(newLoad.parse(load)).toMatchObject({
    weightKg: 12500,
    targetPriceTry: 25000,
    recipient: null,
  });
});

it('loses nothing of a load that is posted again', () => {
  expect(posted).toMatchObject({ ...draftSchema.parse(draftOf(posted, now)) });
  expect(Object.keys(draftSchema.parse(draftOf(posted, now))).sort()).toEqual(
    Object.keys(newLoad.shape).sort(),
  );
});

it('opens a copy at the review, or at the dates once they have passed', () => {
  expect(firstUnfinishedStep(draftOf(posted, now))).toBe('review');
  expect(firstUnfinishedStep(draftOf(posted, now + 3 * DAY_MS))).toBe('size');
});

it('asks only for the description after a vehicle search', () => {
  expect(firstUnfinishedStep(searched)).toBe('cargo');
  expect(firstUnfinishedStep(filled)).toBe('review');
});

it('refuses the same place twice while later steps are still empty', () => {
  expect(faults(newDraft({ origin: gebze, destination: gebze }, now))).toContain('destination');
});

it('asks for the recipient’s name only once their phone is given', () => {
  expect(faults(filled)).toBeUndefined();
  const recipient = { name: '', phone: '0532 000 00 00', taxOrIdNo: '' };
  expect(faults({ ...filled, recipient })).toEqual(['recipient.name']);
});

it('refuses a pickup window that has passed or is back to front', () => {
  const at = (days: number) => new Date(now + days * DAY_MS).toISOString();
  expect(faults({ ...filled, pickupFrom: at(-2), pickupTo: at(-1) })).toEqual(['pickupTo']);
  expect(faults({ ...filled, pickupFrom: at(2), pickupTo: at(1) })).toEqual(['pickupTo']);
});

it('stretches today’s window to midnight in the evening', () => {
  const endAt = (time: string) =>
    windowOn('2027-01-07', istanbulTime('2027-01-07', time).getTime()).pickupTo;
  expect(endAt('09:00')).toBe('2027-01-07T15:00:00.000Z');
  expect(endAt('19:00')).toBe('2027-01-07T20:59:00.000Z');
});
