import {
  placeRoutes,
  pointText,
  type Point,
  type RoadRoute,
  type VehicleType,
} from '@freight-match/core';
import { useMemo } from 'react';
import { skipToken, useQuery, type Failure, type Query } from '../../store';

export interface Leg extends RoadRoute {
  isLoaded: boolean;
}

export interface Way {
  from: Point;
  home: Point;
  vehicleType: VehicleType;
  /** Without one, the vehicle drives straight home. */
  load?: { origin: Point; destination: Point };
}

interface Legs {
  /** Undefined until every leg is known. */
  data: Leg[] | undefined;
  error: Failure | undefined;
  refetch: () => void;
}

function useRoad(
  from: Point | undefined,
  to: Point | undefined,
  vehicleType: VehicleType,
): Query<RoadRoute> {
  const query = from && to && { from: pointText(from), to: pointText(to), vehicleType };
  return useQuery(placeRoutes.route, query ? { query } : skipToken);
}

/** The roads of a way home: empty to the pickup, loaded to the drop, and empty from there. */
export function useLegs({ from, home, vehicleType, load }: Way): Legs {
  const toPickup = useRoad(from, load?.origin, vehicleType);
  const loaded = useRoad(load?.origin, load?.destination, vehicleType);
  const toHome = useRoad(load?.destination ?? from, home, vehicleType);
  const hasLoad = load !== undefined;

  const data = useMemo(() => {
    const roads = hasLoad ? [toPickup.data, loaded.data, toHome.data] : [toHome.data];
    if (!roads.every((road) => road !== undefined)) return undefined;
    return roads.map((road, index) => ({ ...road, isLoaded: index === 1 }));
  }, [hasLoad, toPickup.data, loaded.data, toHome.data]);

  const failed = [toPickup, loaded, toHome].filter(({ error }) => error);
  return { data, error: failed[0]?.error, refetch: () => failed.forEach((road) => road.refetch()) };
}
