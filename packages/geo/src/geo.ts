import type { FoundPlace, Place, Point, RoadRoute, VehicleType } from '@freight-match/core';
import { districtsOf, findDistrict, findProvince, provinceSeat } from './places/gazetteer';
import { placeAt } from './places/place-at';
import { searchPlaces } from './places/search';
import { estimateRoute, roadKm, roadKmAround } from './roads/estimate';
import { valhallaRoute } from './roads/valhalla';

export interface GeoOptions {
  /** A self-hosted Valhalla. Without one, every route is the embedded estimate. */
  valhallaUrl?: string | undefined;
  valhallaTimeoutMs?: number;
  /** Told why Valhalla gave no route, each time that the estimate stands in for it. */
  onFallback?: (error: unknown) => void;
}

export interface Geo {
  searchPlaces: (query: string, limit: number) => FoundPlace[];
  /** The point with its likeliest district, or null outside Türkiye. */
  placeAt: (point: Point) => Place | null;
  districtsOf: (provinceCode: number) => Place[];
  /** Ignores case, accents and spaces, and knows former names. */
  findDistrict: (provinceCode: number, name: string) => Place | null;
  /** The plate code of a province, by its name or a short form such as "Urfa". */
  findProvince: (name: string) => number | null;
  provinceSeat: (provinceCode: number) => Place;
  /** Valhalla's route when there is one, else the estimate. Null where no road leads. */
  route: (from: Point, to: Point, vehicleType: VehicleType) => Promise<RoadRoute | null>;
  estimateRoute: (from: Point, to: Point, vehicleType: VehicleType) => RoadRoute | null;
  /** The distance of `estimateRoute`, at a fraction of its cost. Never under the great circle. */
  roadKm: (from: Point, to: Point, vehicleType: VehicleType) => number | null;
  /** `roadKm` between one point and many others, in either direction, and faster still. */
  roadKmAround: (hub: Point, vehicleType: VehicleType) => (other: Point) => number | null;
}

/** Costs nothing: the indexes are built on first use, and shared by the whole process. */
export function createGeo({ valhallaUrl, valhallaTimeoutMs, onFallback }: GeoOptions = {}): Geo {
  async function route(from: Point, to: Point, type: VehicleType): Promise<RoadRoute | null> {
    try {
      if (valhallaUrl) return await valhallaRoute(valhallaUrl, from, to, type, valhallaTimeoutMs);
    } catch (error) {
      onFallback?.(error);
    }
    return estimateRoute(from, to, type);
  }

  return {
    searchPlaces,
    placeAt,
    districtsOf,
    findDistrict,
    findProvince,
    provinceSeat,
    route,
    estimateRoute,
    roadKm,
    roadKmAround,
  };
}
