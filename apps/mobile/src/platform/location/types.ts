import type { DeviceLocation, Point } from '@freight-match/core';

/** What stands between the app and a trip's positions, in the order in which it is put right. */
export type LocationAccess =
  'denied' | 'approximate' | 'foregroundOnly' | 'switchedOff' | 'granted';

export interface LocationTasks {
  onLocations: (locations: DeviceLocation[]) => Promise<void>;
  /** The system has given the app a moment in the background. */
  onWake: () => Promise<void>;
}

export interface Locator {
  /** Never prompts. */
  access: () => Promise<LocationAccess>;
  askForeground: () => Promise<unknown>;
  askBackground: () => Promise<unknown>;
  /** Null where the app cannot open the settings itself. */
  openSettings: (() => Promise<void>) | null;
  /** One position, given the permission. Rejects when there is none to be had. */
  locate: () => Promise<Point>;
  /** Call once as the app loads, since the system may start it for a task alone. */
  defineTasks: (tasks: LocationTasks) => void;
  /** Android shows the notice for as long as the updates run. */
  startUpdates: (notice: { title: string; body: string }) => Promise<void>;
  stopUpdates: () => Promise<void>;
  keepWaking: (isWanted: boolean) => Promise<void>;
}
