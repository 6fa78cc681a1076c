import { inLanguage, type EtdsReport, type GoodsKind, type ShownLoad } from '@freight-match/core';
import { basisOf, copyOpening, editOpening, newOpening, withinFleet } from './opening';
import { blankReport, typedReport, type TypedReport } from './typed-report';

const uuid = (n: number) => `01900000-0000-7000-8000-00000000000${n}`;
const now = Date.parse('2027-03-05T09:07:00+03:00');
const fleet = { vehicleIds: [uuid(1)], crews: [] };
const plain = { perishable: false, needsNote: false, dangerous: false };
const kinds: GoodsKind[] = [
  { ...plain, id: '1', name: 'Tehlikeli Madde', dangerous: true },
  { ...plain, id: '2', name: 'Diğer', needsNote: true },
];

const load: ShownLoad = {
  id: uuid(2),
  shipmentId: uuid(3),
  sender: { name: 'Işık Tekstil', taxOrIdNo: '00••••••72' },
  receiver: { name: 'Başkent Depo', taxOrIdNo: '1234567890' },
  origin: { provinceCode: 41, district: 'Gebze' },
  destination: { provinceCode: 6, district: '1231' },
  goodsKindId: '1',
  goodsKindName: 'Tehlikeli Madde',
  goodsNote: 'Boya',
  perishableKindId: null,
  dangerous: { unId: '126300', carriageMode: '1', exemption: '34' },
  weightKg: 1250.5,
  loadsAt: '2027-03-01T06:00:00.000Z',
  unloadsAt: null,
  filed: true,
  error: null,
};
const trip: EtdsReport['payload'] = {
  vehicleId: uuid(1),
  plate: '34ABC123',
  trailerPlate: '06AB1234',
  driverIdNo: '12345678950',
  driverName: 'Hasan',
  secondDriverIdNo: '10000000146',
  secondDriverName: 'Ali',
  startsAt: '2027-03-01T05:00:00.000Z',
  endsAt: '2027-03-01T14:30:00.000Z',
  loads: [load],
};
const reportOf = (loads: ShownLoad[]) =>
  ({ id: uuid(4), payload: { ...trip, loads } }) as EtdsReport;
const report = reportOf([load]);
const draftOn = (basis: string) => ({ savedAt: now, content: { basis, values: blankReport(now) } });

const errorsOf = (values: TypedReport) =>
  typedReport(kinds)
    .safeParse(values, inLanguage('en'))
    .error?.issues.map(({ path }) => path.join('.'));

test('an edit that changes nothing sends the report back as it was', () => {
  const sent = typedReport(kinds).parse(editOpening(report).values);
  const unsent = { goodsKindName: load.goodsKindName, filed: true, error: null };
  const blanks = { perishableKindId: null, unloadsAt: null };
  const loads = sent.loads.map((each) => ({ ...each, ...unsent, ...blanks }));
  expect({ ...sent, plate: trip.plate, loads }).toEqual(trip);
});

test('a copy starts soon, takes as long, and asks for the number that was masked', () => {
  const { values } = copyOpening(report, now);
  expect(values).toMatchObject({
    startsAt: '2027-03-05T06:30:00.000Z',
    endsAt: '2027-03-05T16:00:00.000Z',
    loads: [{ id: null, shipmentId: null, loadsAt: '' }],
  });
  expect(new Set(errorsOf(values))).toEqual(new Set(['loads.0.sender.taxOrIdNo']));
});

test('a copy whose vehicle was sold asks for another', () => {
  const sold = withinFleet(copyOpening(report, now), { ...fleet, vehicleIds: [uuid(9)] });
  expect(errorsOf(sold.values)).toContain('vehicleId');
});

test('what the kind of goods demands is named beside everything else that is missing', () => {
  const withKind = (goodsKindId: string) => {
    const blank = blankReport(now);
    return errorsOf({ ...blank, loads: blank.loads.map((each) => ({ ...each, goodsKindId })) });
  };
  expect(withKind('')).toEqual(expect.arrayContaining(['driverIdNo', 'loads.0.goodsKindId']));
  expect(withKind('1')).toEqual(
    expect.arrayContaining(['loads.0.dangerous.unId', 'loads.0.dangerous.carriageMode']),
  );
  expect(withKind('2')).toContain('loads.0.goodsNote');
});

test('the draft of an edit is outdated by a load that joined the trip, but not by a status', () => {
  const draft = draftOn(basisOf(report));
  const joined = reportOf([load, { ...load, id: uuid(5) }]);
  const { from, basis } = editOpening(joined, { draft });
  expect(from).toBe('draft');
  expect(basis).not.toBe(basisOf(joined));
  expect(basis).toBe(basisOf(reportOf([{ ...load, filed: false }])));
});

test('adding a load opens one blank load, also when the screen is opened again', () => {
  const first = editOpening(report, { addLoad: true });
  const again = editOpening(report, { addLoad: true, draft: { savedAt: now, content: first } });
  expect(again.values.loads.map(({ id }) => id)).toEqual([load.id, null]);
});

test('a draft opens in place of a blank form or its own copy, but not of another copy', () => {
  const from = (basis: string, copied?: EtdsReport) =>
    newOpening({ draft: draftOn(basis), copied }, fleet, now).from;
  expect([from(report.id), from(report.id, report), from('', report)]).toEqual([
    'draft',
    'draft',
    'copy',
  ]);
});
