// A browser shares only while its tab is open. Expo's own web watch is not used, because it goes
// silent once anything else on the page watches the position.
import { KEEP_FIX_AFTER_MS, MINUTE_MS, SECOND_MS } from '@freight-match/core';
import type { LocationTasks, Locator } from './types';

const LOCATE_TIMEOUT_MS = 5 * SECOND_MS;

let tasks: LocationTasks | undefined;
let watch: { id: number; timer: number } | undefined;
let wakeTimer: number | undefined;
// Safari goes on answering "prompt" after the user has agreed.
let hasAgreed = false;

const locateOnce = (): Promise<GeolocationPosition> =>
  new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, {
      timeout: LOCATE_TIMEOUT_MS,
      maximumAge: LOCATE_TIMEOUT_MS,
    }),
  );

// Browsers differ in the clock and the epoch of a position's own timestamp.
const report = ({ coords }: GeolocationPosition): void =>
  void tasks?.onLocations([{ coords, timestamp: Date.now() }]);

async function ask(): Promise<void> {
  hasAgreed = await locateOnce().then(
    () => true,
    (error: GeolocationPositionError) => error.code !== error.PERMISSION_DENIED,
  );
}

export const locator: Locator = {
  async access() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'granted' || (state === 'prompt' && hasAgreed) ? 'granted' : 'denied';
  },

  askForeground: ask,
  askBackground: ask,
  openSettings: null,

  async locate() {
    const { coords } = await locateOnce();
    return { lat: coords.latitude, lng: coords.longitude };
  },

  defineTasks(defined) {
    tasks = defined;
  },

  startUpdates() {
    const { geolocation } = navigator;
    const poll = (): void => geolocation.getCurrentPosition(report);
    // A watch says nothing while the vehicle stands still, so it is also asked.
    if (watch) poll();
    watch ??= {
      id: geolocation.watchPosition(report, null, { enableHighAccuracy: true }),
      timer: window.setInterval(poll, KEEP_FIX_AFTER_MS / 2),
    };
    return Promise.resolve();
  },

  stopUpdates() {
    if (watch) navigator.geolocation.clearWatch(watch.id);
    window.clearInterval(watch?.timer);
    watch = undefined;
    return Promise.resolve();
  },

  keepWaking(isWanted) {
    window.clearInterval(wakeTimer);
    if (isWanted) wakeTimer = window.setInterval(() => void tasks?.onWake(), MINUTE_MS);
    return Promise.resolve();
  },
};
