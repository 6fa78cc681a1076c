import { standingOf } from './standing';

const fresh = {
  status: 'queued',
  reference: null,
  test: false,
  error: null,
  blockedBy: null,
  cancellation: null,
} as const;
const accepted = { status: 'accepted', reference: '27030500000001' } as const;
const cancellation = { reason: 'Arıza', filedByHand: false };
const byHand = { ...cancellation, filedByHand: true };

it.each([
  ['filed', accepted],
  ['filedAsTest', { ...accepted, test: true }],
  ['onItsWay', { status: 'sending' }],
  ['delayed', { error: 'HTTP 503' }],
  ['delayed', { blockedBy: 'not_connected' }],
  ['rejected', { status: 'rejected', error: 'Plaka hatalı' }],
  ['failed', { status: 'failed', error: 'HTTP 503' }],
  ['changeOnItsWay', { ...accepted, status: 'queued' }],
  ['changeRejected', { ...accepted, status: 'rejected', error: 'Plaka hatalı' }],
  ['cancelling', { ...accepted, status: 'queued', cancellation }],
  ['cancelFailed', { ...accepted, status: 'failed', cancellation }],
  ['cancelRefused', { ...accepted, error: 'Süre geçti' }],
  ['cancelled', { ...accepted, status: 'cancelled', cancellation }],
  ['filedByHand', { status: 'cancelled', cancellation: byHand }],
  ['recordStands', { status: 'rejected', error: 'Süre geçti', cancellation }],
  ['copyCancelling', { error: 'HTTP 503', cancellation: byHand }],
  ['copyStands', { status: 'rejected', error: 'Süre geçti', cancellation: byHand }],
] as const)('a report stands as %s with %j', (standing, facts) => {
  expect(standingOf({ ...fresh, ...facts })).toBe(standing);
});
