import {
  epochMs,
  historySlot,
  POSITION_POLL_MS,
  trackingRoutes,
  trailLegs,
  type LivePosition,
  type TrailLeg,
} from '@freight-match/core';
import { useEffect, useMemo, useState } from 'react';
import { skipToken, useQuery } from '../store';

/** The road driven so far, up to the live position. */
export function useTrail(shipmentId: string | null, position: LivePosition | null): TrailLeg[] {
  // A phone back from a dead spot fills its gap with old fixes, and those are never pushed.
  const [endsInGap, setEndsInGap] = useState(false);
  const { data, refetch } = useQuery(
    trackingRoutes.trail,
    shipmentId ? { params: { id: shipmentId } } : skipToken,
    { pollMs: endsInGap ? POSITION_POLL_MS : undefined },
  );

  const slot = position && historySlot(epochMs(position.at));
  useEffect(() => {
    if (slot !== null) refetch();
  }, [slot, refetch]);

  const legs = useMemo(() => {
    const stored = data?.points ?? [];
    const last = stored.at(-1);
    const isAhead = position && last && epochMs(position.at) > epochMs(last.at);
    return trailLegs(isAhead ? [...stored, position] : stored);
  }, [data, position]);

  const hasRecentGap = position !== null && legs.slice(-2).some(({ gap }) => gap);
  if (hasRecentGap !== endsInGap) setEndsInGap(hasRecentGap);

  return legs;
}
