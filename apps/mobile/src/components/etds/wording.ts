import { laneLabel, type EtdsReport, type ShownLoad } from '@freight-match/core';

/** "Gebze → Çankaya", once for each different lane of a trip. */
export const lanesOf = ({ payload }: EtdsReport): string =>
  [...new Set(payload.loads.map((load) => laneLabel(load.origin, load.destination)))].join(', ');

/** The number goes on a line of its own, where it never breaks. */
export const partyLabel = ({ name, taxOrIdNo }: ShownLoad['sender']): string =>
  `${name}\n${taxOrIdNo}`;
