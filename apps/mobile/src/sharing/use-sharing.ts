import { freshnessOf } from '@freight-match/core';
import { useSyncExternalStore } from 'react';
import { AGEING_TICK_MS } from '../components/shipment/freshness';
import { useNow, useUser } from '../store';
import { notSharing, onStatus, sharingStatus, type Sharing } from '../tracking/status';

/** Whether this phone shares its location, for which shipments, and how many fixes wait. */
export function useSharing(): Sharing & { isOn: boolean } {
  const { id } = useUser();
  const now = useNow(AGEING_TICK_MS);
  const anyones = useSyncExternalStore(onStatus, sharingStatus);
  const status = anyones.userId === id ? anyones : notSharing;
  // Nothing tells the app when location is switched off under it: the fixes just stop.
  const isOn = status.aliveAt !== null && freshnessOf(status.aliveAt, now) === 'fresh';
  return { ...status, isOn };
}
