import * as z from 'zod';
import { says } from '../text';
import { epochMs, MINUTE_MS, type Moment } from '../time';
import { aboardStatuses, type ShipmentStatus } from './steps';

export const CODE_LENGTH = 6;
export const CODE_TRIES = 5;
export const CODE_LOCK_MS = 15 * MINUTE_MS;

export const codeKind = z.enum(['loading', 'delivery']);
export type CodeKind = z.output<typeof codeKind>;

/** Text, since a code may start with zeros. "004 217" gives "004217". */
export const handoverCode = z
  .string()
  .max(20)
  .overwrite((text) => text.replace(/[\s-]/g, ''))
  .refine(
    (text) => text.length === CODE_LENGTH && /^\d+$/.test(text),
    says({ tr: `Kod ${CODE_LENGTH} rakamdan oluşur.`, en: `The code has ${CODE_LENGTH} digits.` }),
  );

export interface CodeTries {
  triesLeft: number;
  lockedUntil: Moment | null;
}

/** The tries as they stand now: the end of a lock gives them all back. */
export function currentTries<Tries extends CodeTries>(
  tries: Tries,
  now: Moment,
): Tries | { triesLeft: number; lockedUntil: null } {
  const lockIsOver = tries.lockedUntil !== null && epochMs(tries.lockedUntil) <= epochMs(now);
  return lockIsOver ? { triesLeft: CODE_TRIES, lockedUntil: null } : tries;
}

/** The QR names its shipment, so that another shipment's is refused at no cost of a try. */
export const deliveryQrText = (shipmentId: string, code: string): string =>
  `freight-match:delivery:${shipmentId}:${code}`;

export function readDeliveryQr(text: string): { shipmentId: string; code: string } | null {
  const [, shipmentId, code] = /^freight-match:delivery:([\da-f-]{36}):(\d+)$/.exec(text) ?? [];
  return shipmentId && code?.length === CODE_LENGTH ? { shipmentId, code } : null;
}

/** The codes that a shipment in this state still needs. */
export function unusedCodes(status: ShipmentStatus): readonly CodeKind[] {
  if (status === 'assigned') return codeKind.options;
  return aboardStatuses.includes(status) ? ['delivery'] : [];
}
