import type { FoundPlace, Place, Point, RoadRoute, VehicleType } from '@freight-match/core';

export interface GeoOptions {
  /** A self-hosted Valhalla. Without one, every route is the embedded estimate. */
  valhallaUrl?: string | undefined;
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
  provinceSeat: (provinceCode: number) => Place;
  /** Valhalla's route when there is one, else the estimate. Null where no road leads. */
  route: (from: Point, to: Point, vehicleType: VehicleType) => Promise<RoadRoute | null>;
  estimateRoute: (from: Point, to: Point, vehicleType: VehicleType) => RoadRoute | null;
  /** The distance of `estimateRoute`, at a fraction of its cost. Never under the great circle. */
  roadKm: (from: Point, to: Point, vehicleType: VehicleType) => number | null;
}
