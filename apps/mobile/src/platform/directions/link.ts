import { pointText, type Point } from '@freight-match/core';

export type PhoneSystem = 'ios' | 'android';

export interface Destination extends Point {
  label: string;
}

/** `geo:` lets an Android driver choose the app, which for a lorry is often not the default one. */
export function directionsLink(to: Destination, system: PhoneSystem): string {
  const where = pointText(to);
  if (system === 'ios') return `maps://?daddr=${where}&dirflg=d`;
  // Brackets enclose the label, and `encodeURIComponent` leaves them as they are.
  return `geo:${where}?q=${where}(${encodeURIComponent(to.label.replace(/[()]/g, ''))})`;
}

/** The system under a browser, or null on a computer. */
export function phoneSystemOf(userAgent: string): PhoneSystem | null {
  if (/iPhone|iPad/.test(userAgent)) return 'ios';
  return userAgent.includes('Android') ? 'android' : null;
}
