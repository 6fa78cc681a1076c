import { fixOf, thin, type DeviceLocation } from '@freight-match/core';
import { Mutex } from 'async-mutex';
import { i18n } from '../i18n/language';
import { locator } from '../platform/location';
import { tokenStore } from '../platform/token-store';
import { append, countWaiting } from './buffer';
import { showStatus } from './status';
import { inTurn } from './stored';
import { readDriver, readTrips, writeDriver, writeTrips } from './trips';
import { uploadWaiting } from './uploader';

const uploads = new Mutex();
let tripsBegun = 0;

async function startUpdates(): Promise<void> {
  const access = await locator.access();
  const notice = { title: i18n.t('tracking.notice.title'), body: i18n.t('tracking.notice.body') };
  // Android refuses a start from the background. The next return to the app tries again.
  const isOn =
    access === 'granted' &&
    (await locator.startUpdates(notice).then(
      () => true,
      () => false,
    ));
  showStatus({ aliveAt: isOn ? Date.now() : null });
}

async function stopUpdates(): Promise<void> {
  await locator.stopUpdates();
  showStatus({ aliveAt: null });
}

/** Stops whatever is no longer needed, and shows the driver what is stored. Call it in turn. */
async function takeStock(): Promise<void> {
  const userId = await readDriver();
  if (!userId) return;
  const [{ shipmentIds }, waiting] = await Promise.all([readTrips(userId), countWaiting(userId)]);
  if (shipmentIds.length === 0) await stopUpdates();
  showStatus({ userId, shipmentIds, waiting });
  await locator.keepWaking(shipmentIds.length > 0 || waiting > 0);
}

export const endTrips = (userId: string, over: string[]): Promise<void> =>
  inTurn(async () => {
    const trips = await readTrips(userId);
    const shipmentIds = trips.shipmentIds.filter((id) => !over.includes(id));
    await writeTrips(userId, { ...trips, shipmentIds });
    await takeStock();
  });

async function uploadForDriver(): Promise<void> {
  const userId = await readDriver();
  // A locked iPhone may refuse to give the token, which is not the same as having none.
  const token = await tokenStore.read().catch(() => undefined);
  if (token === null) await inTurn(stopUpdates);
  if (!userId || !token) return;
  const begunBefore = tripsBegun;
  const over = await uploadWaiting(userId, token);
  // A slow "no trip" may be from before a second Start trip. If it holds, the next upload says so.
  await endTrips(userId, tripsBegun === begunBefore ? over : []);
}

/** Uploads what waits, and stops the updates if nobody is signed in or every trip is over. */
export async function flush(): Promise<void> {
  // All the calls that arrive during one upload are served by the next.
  await uploads.waitForUnlock();
  await (uploads.isLocked() ? uploads.waitForUnlock() : uploads.runExclusive(uploadForDriver));
}

/** Stores the fixes worth keeping before anything is sent, so that no failure can lose them. */
export async function record(locations: DeviceLocation[]): Promise<void> {
  const hasNews = await inTurn(async () => {
    const userId = await readDriver();
    const trips = userId && (await readTrips(userId));
    if (!trips || trips.shipmentIds.length === 0) return stopUpdates().then(() => false);

    const kept = thin(locations.map(fixOf), trips.lastKept);
    if (kept.length === 0) return false;
    await append(userId, trips.shipmentIds, kept);
    await writeTrips(userId, { ...trips, lastKept: kept.at(-1) ?? null });
    showStatus({ aliveAt: Date.now() });
    await takeStock();
    return true;
  });
  if (hasNews) await flush();
}

/** Call at sign-in and on each return to the app, since the system may have ended the updates. */
export async function resumeSharing(userId: string): Promise<void> {
  await inTurn(async () => {
    await writeDriver(userId);
    if ((await readTrips(userId)).shipmentIds.length > 0) await startUpdates();
    await takeStock();
  });
  await flush();
}

/** Makes this phone report for a shipment in transit, beside any others aboard. */
export async function beginTrip(userId: string, shipmentId: string): Promise<void> {
  tripsBegun++;
  await inTurn(async () => {
    const { shipmentIds } = await readTrips(userId);
    // With no last fix the next one is kept, so the new shipment's marker appears at once.
    await writeTrips(userId, {
      shipmentIds: [...new Set([...shipmentIds, shipmentId])],
      lastKept: null,
    });
  });
  await resumeSharing(userId);
}
