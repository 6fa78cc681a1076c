import {
  createClient,
  RefusedError,
  SECOND_MS,
  sessionRoutes,
  trackingRoutes,
  type Client,
} from '@freight-match/core';
import { serverUrl } from '../api/address';
import { failureOf, isFinal } from '../api/failure';
import { dropSent, oldestChunk, type Chunk } from './buffer';

/** A full chunk is 75 KB, which a weak signal does not carry within the usual limit. */
const UPLOAD_TIMEOUT_MS = 40 * SECOND_MS;

let known: { token: string; userId: string } | undefined;

async function ownerOf(token: string, client: Client): Promise<string> {
  if (known?.token !== token)
    known = { token, userId: (await client.call(sessionRoutes.me, {})).id };
  return known.userId;
}

/** Only no reply, 401, 429 and 5xx are worth another try. Any other answer would only repeat. */
const isWorthRetrying = (error: unknown): boolean =>
  !isFinal(failureOf(error)) ||
  (error instanceof RefusedError && [401, 429].includes(error.status));

/** Gives the shipments whose trips the server says are over. */
async function send(client: Client, { shipmentIds, fixes }: Chunk): Promise<string[]> {
  const positions = fixes.flatMap((fix) =>
    shipmentIds.map((shipmentId) => ({ ...fix, shipmentId, at: new Date(fix.at).toISOString() })),
  );
  try {
    const { results } = await client.call(
      trackingRoutes.upload,
      { body: { positions, sentAt: new Date().toISOString() } },
      { timeoutMs: UPLOAD_TIMEOUT_MS },
    );
    return positions
      .filter((_, index) => ['after_trip', 'no_trip'].includes(results[index]?.reason ?? ''))
      .map(({ shipmentId }) => shipmentId);
  } catch (error) {
    if (isWorthRetrying(error)) throw error;
    return [];
  }
}

/**
 * Sends a user's waiting fixes in order, until none is left or the server cannot take them, and
 * gives the shipments whose trips turned out to be over. Another user's token sends nothing.
 */
export async function uploadWaiting(userId: string, token: string): Promise<string[]> {
  // The token is fixed for the whole run, so a change of user midway cannot carry on with it.
  const client = createClient({ baseUrl: serverUrl, token: () => token });
  const over: string[] = [];
  for (let chunk = await oldestChunk(userId); chunk; chunk = await oldestChunk(userId)) {
    try {
      if ((await ownerOf(token, client)) !== userId) break;
      over.push(...(await send(client, chunk)));
    } catch {
      break;
    }
    await dropSent(chunk);
  }
  return over;
}
