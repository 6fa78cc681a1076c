import {
  addDays,
  dayOf,
  FEW_MATCHES,
  id,
  matchOf,
  MAX_FIT_COUNT,
  MAX_NEAR_MISSES,
  NEAR_MISS_DAYS,
  NEAR_MISS_KM,
  nearMissOf,
  nearMissWeight,
  type Demand,
  type FitCount,
  type Match,
  type NearVehicle,
  type ResultsQuery,
  type VehicleResults,
} from '@freight-match/core';
import * as z from 'zod';
import { decodeCursor, mapPage, toPage } from '../../http';
import type { Reading } from '../vehicles';
import {
  nearestFirst,
  positionOf,
  streams,
  type Candidate,
  type Position,
  type Stream,
} from './candidates';
import { narrowingOf } from './narrowing';
import { openPostsOf, toFoundVehicle } from './supply';

/** A first batch has this many to spare, for the candidates that the rules turn down. */
const SPARE_SHARE = 0.3;
const LARGEST_BATCH = 400;
const NEAR_MISS_CANDIDATES = 25;

const cursor = z.tuple([z.number().min(0), id]);

interface Found {
  post: Candidate;
  match: Match;
  position: Position;
}

/** A window of several days can touch several posts of one vehicle. Its first that fits stands. */
async function oneEach(reading: Reading, demand: Demand, found: Found[]): Promise<Found[]> {
  const later = found.filter(({ post }) => post.date > demand.date);
  if (later.length === 0) return found;
  const siblings = await openPostsOf(
    reading,
    later.map(({ post }) => post.vehicleId),
  );
  return found.filter(
    ({ post }) =>
      !siblings.some(
        (other) =>
          other.vehicleId === post.vehicleId && other.date < post.date && matchOf(other, demand),
      ),
  );
}

/** Reads on until nothing unread could come before the last of the first `count` matches. */
async function firstMatches(
  reading: Reading,
  demand: Demand,
  stream: Stream,
  { after, count }: { after?: Position; count: number },
): Promise<Found[]> {
  const found: Found[] = [];
  let frontier: Position | undefined;
  for (
    let size = Math.ceil(count * (1 + SPARE_SHARE));
    ;
    size = Math.min(size * 2, LARGEST_BATCH)
  ) {
    const batch = await stream.read(frontier, size);
    const matches = batch.flatMap((post) => {
      const match = matchOf(post, demand);
      if (!match) return [];
      const position = stream.placeOf(post, match);
      return after && stream.compare(position, after) <= 0 ? [] : [{ post, match, position }];
    });
    found.push(...(await oneEach(reading, demand, matches)));
    found.sort((a, b) => stream.compare(a.position, b.position));

    const [lastRead, lastWanted] = [batch[size - 1], found[count - 1]];
    if (!lastRead) return found.slice(0, count);
    frontier = positionOf(lastRead);
    if (lastWanted && stream.compare(lastWanted.position, frontier) <= 0)
      return found.slice(0, count);
  }
}

async function nearMisses(reading: Reading, demand: Demand, fits: Found[]): Promise<NearVehicle[]> {
  const today = dayOf(reading.now);
  const earliest = addDays(demand.date, -NEAR_MISS_DAYS);
  const loosened: Demand = {
    ...demand,
    date: earliest < today ? today : earliest,
    dateTo: addDays(demand.dateTo, NEAR_MISS_DAYS),
    weightKg: demand.weightKg && nearMissWeight(demand.weightKg),
  };
  const stream = nearestFirst(reading, narrowingOf(loosened, NEAR_MISS_KM));

  const shown = new Set(fits.map(({ post }) => post.vehicleId));
  const misses: NearVehicle[] = [];
  for (const post of await stream.read(undefined, NEAR_MISS_CANDIDATES)) {
    const miss = !shown.has(post.vehicleId) && nearMissOf(post, demand, today);
    if (!miss) continue;
    shown.add(post.vehicleId);
    misses.push({ ...toFoundVehicle(post, miss), shortfall: miss.shortfall });
  }
  return misses.slice(0, MAX_NEAR_MISSES);
}

export async function searchVehicles(
  reading: Reading,
  demand: Demand,
  query: ResultsQuery,
): Promise<VehicleResults> {
  const after = decodeCursor(cursor, query.cursor);
  const stream = await streams[query.order](reading, narrowingOf(demand), after);
  const found = await firstMatches(reading, demand, stream, { after, count: query.limit + 1 });
  const page = toPage(found, query.limit, ({ position }) => position);
  const littleFits = !after && page.nextCursor === null && found.length < FEW_MATCHES;
  return {
    ...mapPage(page, ({ post, match }) => toFoundVehicle(post, match)),
    nearMisses: littleFits ? await nearMisses(reading, demand, found) : [],
  };
}

export async function countVehicles(reading: Reading, demand: Demand): Promise<FitCount> {
  const stream = nearestFirst(reading, narrowingOf(demand));
  const { length } = await firstMatches(reading, demand, stream, { count: MAX_FIT_COUNT + 1 });
  return { count: Math.min(length, MAX_FIT_COUNT), more: length > MAX_FIT_COUNT };
}
