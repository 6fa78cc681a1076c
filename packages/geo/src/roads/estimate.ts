import {
  encodePolyline,
  isHeavy,
  type Point,
  type RoadRoute,
  type VehicleType,
} from '@freight-match/core';
import roadsJson from '../../data/odbl/roads.json';
import { type BridgeName, roadsFile } from '../files';
import { lazy } from '../lazy';
import { turkishTerrain } from '../turkish-terrain';
import { Network } from './network';
import { Router } from './router';

interface Profile {
  router: () => Router;
  /** Averages with towns and slopes, so well under the speed limits. */
  trunkKmh: number;
  minorKmh: number;
}

const routerWithout = (...closedBridges: BridgeName[]): (() => Router) =>
  lazy(() => new Router(new Network(roadsFile.parse(roadsJson), closedBridges), turkishTerrain()));

const heavy: Profile = { router: routerWithout('city'), trunkKmh: 72, minorKmh: 55 };
const light: Profile = { router: routerWithout(), trunkKmh: 88, minorKmh: 62 };

const profileOf = (type: VehicleType): Profile => (isHeavy(type) ? heavy : light);

export const roadKm = (from: Point, to: Point, type: VehicleType): number | null =>
  profileOf(type).router().km(from, to);

export const roadKmAround = (hub: Point, type: VehicleType): ((other: Point) => number | null) =>
  profileOf(type).router().kmAround(hub);

export function estimateRoute(from: Point, to: Point, type: VehicleType): RoadRoute | null {
  const { router, trunkKmh, minorKmh } = profileOf(type);
  const trace = router().trace(from, to);
  if (!trace) return null;
  const hours = trace.trunkKm / trunkKmh + (trace.km - trace.trunkKm) / minorKmh;
  return {
    distanceKm: trace.km,
    durationMin: Math.ceil(hours * 60),
    polyline: encodePolyline(trace.line),
    estimated: true,
  };
}
