import type { Fix, FixResult, Upload } from '@freight-match/core';
import type { Intake } from './intake';

/** A fix with its place in the upload. */
interface Numbered {
  index: number;
  fix: Fix;
}

const accepted: FixResult = { status: 'accepted' };
const invalid: FixResult = { status: 'refused', reason: 'invalid' };

function byShipment(positions: Upload['positions']): Map<string, Numbered[]> {
  const groups = new Map<string, Numbered[]>();
  positions.forEach((sent, index) => {
    if (!sent) return;
    const { shipmentId, lat, lng, speedKmh = null, heading = null } = sent;
    const group = groups.get(shipmentId) ?? [];
    group.push({ index, fix: { lat, lng, speedKmh, heading, at: Date.parse(sent.at) } });
    groups.set(shipmentId, group);
  });
  return groups;
}

/** Answers each position of an upload, in the order in which they were sent. */
export async function takeUpload(
  intake: Intake,
  carrierId: string,
  { positions, sentAt }: Upload,
  receivedAt: number,
): Promise<FixResult[]> {
  const skewMs = sentAt ? Date.parse(sentAt) - receivedAt : null;
  const results = positions.map(() => invalid);
  await Promise.all(
    Array.from(byShipment(positions), async ([shipmentId, numbered]) => {
      const fixes = numbered.sort((a, b) => a.fix.at - b.fix.at).map(({ fix }) => fix);
      const refusals = await intake({ shipmentId, carrierId, fixes, receivedAt, skewMs });
      numbered.forEach(({ index }, nth) => {
        const reason = refusals[nth];
        results[index] = reason ? { status: 'refused', reason } : accepted;
      });
    }),
  );
  return results;
}
