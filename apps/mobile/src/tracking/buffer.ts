// Fixes that the server has not yet answered, for each user, oldest first. Android allows about
// 2 MB a value and 6 MB in all, so they are packed into chunks, each of which is one upload.
import { MAX_FIXES_PER_UPLOAD, type Fix } from '@freight-match/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { inTurn, readStored, store } from './stored';

/** About five days of driving, in under 3 MB. Beyond it, the oldest chunk gives way. */
export const MAX_WAITING_FIXES = 50_000;

type Packed = [at: number, lat: number, lng: number, speed: number | null, heading: number | null];

interface StoredChunk {
  shipmentIds: string[];
  fixes: Packed[];
}

export interface Chunk {
  key: string;
  /** The shipments that were aboard, all of which each fix serves. */
  shipmentIds: string[];
  fixes: Fix[];
}

const toDecimetre = (degrees: number): number => Math.round(degrees * 1e6) / 1e6;

const pack = ({ at, lat, lng, speedKmh, heading }: Fix): Packed => [
  at,
  toDecimetre(lat),
  toDecimetre(lng),
  speedKmh,
  heading,
];

const unpack = ([at, lat, lng, speedKmh, heading]: Packed): Fix => ({
  at,
  lat,
  lng,
  speedKmh,
  heading,
});

const prefixOf = (userId: string): string => `tracking/fixes/${userId}/`;
const numberOf = (key: string): number => Number(key.split('/').at(-1));

async function chunkKeys(userId: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys
    .filter((key) => key.startsWith(prefixOf(userId)))
    .sort((a, b) => numberOf(a) - numberOf(b));
}

async function readChunk(key: string | undefined): Promise<Chunk | null> {
  const chunk = key && (await readStored<StoredChunk>(key));
  return chunk ? { key, shipmentIds: chunk.shipmentIds, fixes: chunk.fixes.map(unpack) } : null;
}

/** By key, so that counting a long queue after each fix need not read it all again. */
const lengths = new Map<string, number>();

async function writeChunk({ key, shipmentIds, fixes }: Chunk): Promise<void> {
  await store(key, fixes.length > 0 ? { shipmentIds, fixes: fixes.map(pack) } : null);
  lengths.set(key, fixes.length);
}

/** Must be called in turn. */
export async function countWaiting(userId: string): Promise<number> {
  let count = 0;
  for (const key of await chunkKeys(userId)) {
    const length = lengths.get(key) ?? (await readChunk(key))?.fixes.length ?? 0;
    lengths.set(key, length);
    count += length;
  }
  return count;
}

/** Must be called in turn. */
export async function append(userId: string, shipmentIds: string[], fixes: Fix[]): Promise<void> {
  const size = Math.floor(MAX_FIXES_PER_UPLOAD / shipmentIds.length);
  const keys = await chunkKeys(userId);
  const last = await readChunk(keys.at(-1));
  const unwritten = [...fixes];

  if (last?.shipmentIds.join() === shipmentIds.join() && last.fixes.length < size) {
    last.fixes.push(...unwritten.splice(0, size - last.fixes.length));
    await writeChunk(last);
  }
  for (let number = last ? numberOf(last.key) + 1 : 0; unwritten.length > 0; number++) {
    const key = prefixOf(userId) + number;
    keys.push(key);
    if (keys.length * size > MAX_WAITING_FIXES) await store(keys.shift() ?? key, null);
    await writeChunk({ key, shipmentIds, fixes: unwritten.splice(0, size) });
  }
}

export const oldestChunk = (userId: string): Promise<Chunk | null> =>
  inTurn(async () => readChunk((await chunkKeys(userId))[0]));

/** Drops the fixes that were sent, and keeps those that joined their chunk meanwhile. */
export const dropSent = (sent: Chunk): Promise<void> =>
  inTurn(async () => {
    const sentTimes = new Set(sent.fixes.map(({ at }) => at));
    const chunk = await readChunk(sent.key);
    if (!chunk) return;
    await writeChunk({ ...chunk, fixes: chunk.fixes.filter(({ at }) => !sentTimes.has(at)) });
  });
