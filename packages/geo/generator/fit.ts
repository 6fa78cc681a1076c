// Imports none of the data packages, so that `checks/road-distances.ts` can fit without them.
import type { Point } from '@freight-match/core';
import { type BridgeName, itemAt, type RoadKind, type RoadsFile } from '../src/files';
import { indexByPosition } from '../src/nearest';
import { Network, type Road, UNITS_PER_KM } from '../src/roads/network';

/** KGM's figures go round the Gulf of İzmit: İstanbul to Bursa is 244 km. */
export const closedInKgmTable: BridgeName[] = ['osmangazi'];

const ROUNDS = 40;
const DAMPING = 0.7;
/** The weight of a road's starting factor, against the journeys that use the road. */
const PULL_TO_START = 0.3;
const MIN_FACTOR = 1;
const MAX_FACTOR = 2.2;

export const startingFactor = (kind: RoadKind): number => (kind === 'minor' ? 1.4 : 1.12);

/** Between the seats of two provinces, by plate code. */
export interface KnownDistance {
  from: number;
  to: number;
  km: number;
}

/**
 * Finds each road's km for a km of its line. A round routes every known journey, then moves each
 * road by the mean error of the journeys on it, weighted by its share of them. The factors in
 * `file` are ignored, so nothing is carried over from an earlier fit.
 */
export function fitRoads(file: RoadsFile, seats: Point[], known: KnownDistance[]): RoadsFile {
  const network = new Network(file, closedInKgmTable);
  const nearest = indexByPosition(network.junctions);
  const seatJunctions = seats.flatMap((seat) => nearest(seat, 1));
  const factors = new Map<Road, number>();
  const factorOf = (road: Road): number => factors.get(road) ?? startingFactor(road.kind);

  for (let round = 0; round < ROUNDS; round++) {
    network.stretch(factorOf);
    const reaches = seatJunctions.map((junction) => network.reachFrom(junction));

    const votes = new Map<Road, { error: number; weight: number }>();
    for (const { from, to, km } of known) {
      const [reach, start] = [itemAt(reaches, to - 1), itemAt(seatJunctions, from - 1)];
      const units = reach.unitsTo(start);
      const error = (km * UNITS_PER_KM) / units - 1;
      for (const { road } of reach.wayFrom(start)) {
        const vote = votes.get(road) ?? { error: 0, weight: 0 };
        const share = road.units / units;
        votes.set(road, { error: vote.error + error * share, weight: vote.weight + share });
      }
    }

    for (const [road, { error, weight }] of votes) {
      const factor = factorOf(road);
      const pull = PULL_TO_START * (startingFactor(road.kind) / factor - 1);
      const moved = factor * (1 + (DAMPING * (error + pull)) / (weight + PULL_TO_START));
      factors.set(road, Math.min(MAX_FACTOR, Math.max(MIN_FACTOR, moved)));
    }
  }

  return {
    junctions: file.junctions,
    roads: file.roads.map(([from, to, kind, , ...bends], at) => {
      const factor = factorOf(itemAt(network.roads, at));
      return [from, to, kind, Number(factor.toFixed(3)), ...bends];
    }),
  };
}
