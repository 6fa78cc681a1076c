import { useSyncExternalStore } from 'react';
import { useUser } from '../store';
import { notSharing, onStatus, sharingStatus, type Sharing } from '../tracking/status';

/** Whether this phone shares its location, for which shipments, and how many fixes wait. */
export function useSharing(): Sharing {
  const { id } = useUser();
  const status = useSyncExternalStore(onStatus, sharingStatus);
  return status.userId === id ? status : notSharing;
}
