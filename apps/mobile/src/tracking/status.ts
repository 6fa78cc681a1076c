export interface Sharing {
  /** Whose status this is. Null until the stored trips have been read. */
  userId: string | null;
  /** The shipments that this phone reports for. */
  shipmentIds: string[];
  /** When the updates started or last gave a fix. Null while they are stopped. */
  aliveAt: number | null;
  /** Fixes that the server has not yet answered. */
  waiting: number;
}

export const notSharing: Sharing = {
  userId: null,
  shipmentIds: [],
  aliveAt: null,
  waiting: 0,
};

let status = notSharing;
const listeners = new Set<() => void>();

export const sharingStatus = (): Sharing => status;

export function showStatus(change: Partial<Sharing>): void {
  status = { ...status, ...change };
  for (const listener of listeners) listener();
}

export function onStatus(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
