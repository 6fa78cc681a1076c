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
import { comparePositions, orders, type Position } from './orders';
import type { Lookup } from './post-index';
import { openPosts, openPostsOf, toFoundVehicle, type OpenPost } from './supply';

/** A first batch has this many to spare, for the candidates that the rules turn down. */
const SPARE_SHARE = 0.2;
const LARGEST_BATCH = 400;
/** Near misses are looked for among the nearest candidates: at first a few, and at most these. */
const NEAR_MISS_CANDIDATES = { first: 25, most: 175 };

const cursor = z.tuple([z.number(), id]);

/** The index only names the posts that might match. What is shown is read from the database. */
export interface Searching extends Reading {
  index: { next: (lookup: Lookup) => Position[] | Promise<Position[]> };
}

interface Found {
  post: OpenPost;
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

interface Candidate {
  post: OpenPost;
  key: number;
}

/** The posts at these positions, in their order, without any that have just ended. */
async function postsAt(reading: Reading, positions: Position[]): Promise<Candidate[]> {
  const posts = await openPosts(
    reading,
    positions.map(([, id]) => id),
  );
  const byId = new Map(posts.map((post) => [post.id, post]));
  return positions.flatMap(([key, id]) => {
    const post = byId.get(id);
    return post ? [{ post, key }] : [];
  });
}

interface Batch {
  candidates: Candidate[];
  /** Where the next batch starts, if there may be one. */
  end: Position | undefined;
}

/** The posts that might match, in order, in ever larger batches. */
async function* batchesOf(searching: Searching, first: Lookup): AsyncGenerator<Batch> {
  for (let lookup = first; ;) {
    const positions = await searching.index.next(lookup);
    const end = positions[lookup.size - 1];
    yield { candidates: await postsAt(searching, positions), end };
    if (!end) return;
    lookup = { ...lookup, after: end, size: Math.min(lookup.size * 2, LARGEST_BATCH) };
  }
}

/** Reads on until nothing unread could come before the last of the first `count` matches. */
async function firstMatches(
  searching: Searching,
  demand: Demand,
  { order, pageEnd, count }: Pick<Lookup, 'order' | 'pageEnd'> & { count: number },
): Promise<Found[]> {
  const size = Math.ceil(count * (1 + SPARE_SHARE));
  const found: Found[] = [];
  for await (const { candidates, end } of batchesOf(searching, { demand, order, pageEnd, size })) {
    const matches = candidates.flatMap(({ post, key }) => {
      const match = matchOf(post, demand);
      if (!match) return [];
      const position: Position = [orders[order].keyOfMatch?.(match) ?? key, post.id];
      return pageEnd && comparePositions(position, pageEnd) <= 0 ? [] : [{ post, match, position }];
    });
    found.push(...(await oneEach(searching, demand, matches)));
    found.sort((a, b) => comparePositions(a.position, b.position));

    const lastWanted = found[count - 1];
    if (end && lastWanted && comparePositions(lastWanted.position, end) <= 0) break;
  }
  return found.slice(0, count);
}

async function nearMisses(
  searching: Searching,
  demand: Demand,
  fits: Found[],
): Promise<NearVehicle[]> {
  const today = dayOf(searching.now);
  const earliest = addDays(demand.date, -NEAR_MISS_DAYS);
  const loosened: Demand = {
    ...demand,
    date: earliest < today ? today : earliest,
    dateTo: addDays(demand.dateTo, NEAR_MISS_DAYS),
    weightKg: demand.weightKg && nearMissWeight(demand.weightKg),
  };
  const nearest = batchesOf(searching, {
    demand: loosened,
    slackKm: NEAR_MISS_KM,
    order: 'nearest',
    size: NEAR_MISS_CANDIDATES.first,
  });

  const shown = new Set(fits.map(({ post }) => post.vehicleId));
  const misses: NearVehicle[] = [];
  let read = 0;
  for await (const { candidates } of nearest) {
    for (const { post } of candidates) {
      const miss = !shown.has(post.vehicleId) && nearMissOf(post, demand, today);
      if (!miss) continue;
      shown.add(post.vehicleId);
      misses.push({ ...toFoundVehicle(post, miss), shortfall: miss.shortfall });
    }
    read += candidates.length;
    if (misses.length >= MAX_NEAR_MISSES || read >= NEAR_MISS_CANDIDATES.most) break;
  }
  return misses.slice(0, MAX_NEAR_MISSES);
}

export async function searchVehicles(
  searching: Searching,
  demand: Demand,
  { order, limit, ...query }: ResultsQuery,
): Promise<VehicleResults> {
  const pageEnd = decodeCursor(cursor, query.cursor);
  const found = await firstMatches(searching, demand, { order, pageEnd, count: limit + 1 });
  const page = toPage(found, limit, ({ position }) => position);
  const littleFits = !pageEnd && page.nextCursor === null && found.length < FEW_MATCHES;
  return {
    ...mapPage(page, ({ post, match }) => toFoundVehicle(post, match)),
    nearMisses: littleFits ? await nearMisses(searching, demand, found) : [],
  };
}

export async function countVehicles(searching: Searching, demand: Demand): Promise<FitCount> {
  const { length } = await firstMatches(searching, demand, {
    order: 'nearest',
    count: MAX_FIT_COUNT + 1,
  });
  return { count: Math.min(length, MAX_FIT_COUNT), more: length > MAX_FIT_COUNT };
}
