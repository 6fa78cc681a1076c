import type { FoundVehicle, LoadType, SearchTerms, VehicleType } from '@freight-match/core';
import type { LoadPrefill } from '../post-load/draft';

/** A load names one vehicle type and one load type, so it may suit only some of those chosen. */
export interface LoadKind {
  vehicleType: VehicleType;
  loadType: LoadType;
  takers: number;
}

type Chosen = Pick<FoundVehicle, 'vehicle' | 'canTake'>;

/** The kind that most of the vehicles can take. A tie goes to the first vehicle's likelier kind. */
export function kindForMost(vehicles: Chosen[], weightKg = Infinity): LoadKind | undefined {
  const kinds = vehicles.flatMap(({ vehicle: { type, capacityKg }, canTake }) => {
    const isHalfEmpty = weightKg * 2 <= capacityKg;
    const likelierFirst: LoadType[] = isHalfEmpty ? ['partial', 'full'] : ['full', 'partial'];
    return likelierFirst
      .filter((loadType) => canTake.includes(loadType))
      .map((loadType) => ({
        vehicleType: type,
        loadType,
        takers: vehicles.filter(
          (other) => other.vehicle.type === type && other.canTake.includes(loadType),
        ).length,
      }));
  });
  const most = Math.max(...kinds.map(({ takers }) => takers));
  return kinds.find(({ takers }) => takers === most);
}

/** The load that a search describes, of the given kind where the search leaves that open. */
export function prefillOf(terms: SearchTerms, kind?: LoadKind): LoadPrefill {
  const { maxDistanceKm, loadType, ...known } = terms;
  return {
    ...known,
    vehicleType: terms.vehicleType ?? kind?.vehicleType,
    loadType: loadType === 'both' ? kind?.loadType : loadType,
  };
}
