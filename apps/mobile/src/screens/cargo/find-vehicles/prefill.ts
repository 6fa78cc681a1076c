import type { FoundVehicle, SearchTerms } from '@freight-match/core';
import type { LoadPrefill } from '../post-load/draft';

/** The load that a search describes, completed from the first of the vehicles chosen for it. */
export function prefillOf(terms: SearchTerms, [first]: FoundVehicle[] = []): LoadPrefill {
  const { maxDistanceKm, loadType, ...known } = terms;
  const canTake = loadType === 'both' ? first?.canTake : [loadType];
  const halfEmpty = first && terms.weightKg && terms.weightKg * 2 <= first.vehicle.capacityKg;
  return {
    ...known,
    vehicleType: terms.vehicleType ?? first?.vehicle.type,
    loadType: halfEmpty && canTake?.includes('partial') ? 'partial' : canTake?.[0],
  };
}
