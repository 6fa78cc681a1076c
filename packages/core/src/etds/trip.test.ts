import { describe, expect, it } from 'vitest';
import { inLanguage } from '../text';
import { referenceLabel, reportAllows } from './report';
import { reportInput } from './trip';

const id = '019b9000-0000-7000-8000-000000000001';
const load = {
  sender: { name: 'Örnek A.Ş.', taxOrIdNo: '0012345672' },
  receiver: { name: 'Deneme Ltd.', taxOrIdNo: '123 456 789 50' },
  origin: { provinceCode: 41, district: 'Gebze' },
  destination: { provinceCode: 6, district: 1231 },
  goodsKindId: '205',
  weightKg: 12_000,
};
const trip = {
  vehicleId: id,
  driverIdNo: '10000000146',
  trailerPlate: '34 abc 123',
  startsAt: '2027-03-05T08:30:00+03:00',
  endsAt: '2027-03-05T17:00:00+03:00',
  loads: [load],
};

function problems(input: object): Record<string, string> {
  const issues = reportInput.safeParse(input, inLanguage('en')).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path.join('.'), message]));
}

describe('a report as typed', () => {
  it('has its plates, numbers and district codes normalised', () => {
    expect(reportInput.parse(trip)).toMatchObject({
      trailerPlate: '34ABC123',
      loads: [{ receiver: { taxOrIdNo: '12345678950' }, destination: { district: '1231' } }],
    });
  });

  it('names each wrong number in the language asked for', () => {
    const sender = { name: 'Örnek A.Ş.', taxOrIdNo: '1234567891' };
    expect(problems({ ...trip, driverIdNo: '', loads: [{ ...load, sender }] })).toEqual({
      driverIdNo: 'Fill in this field.',
      'loads.0.sender.taxOrIdNo': expect.stringContaining('10-digit tax number'),
    });
  });

  it('must end after it starts', () => {
    expect(Object.keys(problems({ ...trip, endsAt: trip.startsAt }))).toEqual(['endsAt']);
  });

  it('may leave a number out, or masked, only on a load that names a shipment', () => {
    const masked = {
      ...load,
      sender: { name: 'A', taxOrIdNo: '12••••••90' },
      receiver: { name: 'B' },
    };
    expect(Object.keys(problems({ ...trip, loads: [masked] }))).toEqual([
      'loads.0.sender.taxOrIdNo',
      'loads.0.receiver.taxOrIdNo',
    ]);
    expect(problems({ ...trip, loads: [{ ...masked, shipmentId: id }] })).toEqual({});
  });
});

describe('a saved report', () => {
  it('shows a test reference as a test', () => {
    expect(referenceLabel({ reference: '27', test: true }, 'en')).toContain('TEST');
    expect(referenceLabel({ reference: '27', test: false }, 'en')).toBe('27');
  });

  it('can only be sent again once its cancellation is asked for', () => {
    const cancelling = { status: 'failed', cancellation: {} } as const;
    expect(reportAllows(cancelling, 'edit')).toBe(false);
    expect(reportAllows(cancelling, 'resend')).toBe(true);
  });
});
