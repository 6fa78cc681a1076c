import { MINUTE_MS, SECOND_MS } from '@freight-match/core';
import * as BackgroundTask from 'expo-background-task';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Linking } from 'react-native';
import type { Locator } from './types';

const LOCATION_TASK = 'trip-location';
const WAKE_TASK = 'trip-flush';

const SHORTEST_WAKE_INTERVAL_MIN = 15;
const RECENT_ENOUGH_MS = 5 * MINUTE_MS;

// No option means "30 s or 200 m", so fixes come often and core thins them.
const updateOptions: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: 5 * SECOND_MS,
  // Left out, these two silence a parked truck: Android assumes 50 m, and iOS pauses.
  distanceInterval: 0,
  pausesUpdatesAutomatically: false,
  activityType: Location.ActivityType.AutomotiveNavigation,
  showsBackgroundLocationIndicator: true,
};

export const locator: Locator = {
  async access() {
    const { granted, android, ios } = await Location.getForegroundPermissionsAsync();
    if (!granted) return 'denied';
    if (android?.accuracy === 'coarse' || ios?.accuracy === 'reduced') return 'approximate';
    // Beside a foreground service, expo-location does not check this permission itself.
    if (!(await Location.getBackgroundPermissionsAsync()).granted) return 'foregroundOnly';
    return (await Location.hasServicesEnabledAsync()) ? 'granted' : 'switchedOff';
  },

  askForeground: () => Location.requestForegroundPermissionsAsync(),
  askBackground: () => Location.requestBackgroundPermissionsAsync(),
  openSettings: () => Linking.openSettings(),

  async locate() {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: RECENT_ENOUGH_MS })) ??
      (await Location.getCurrentPositionAsync({ mayShowUserSettingsDialog: false }));
    return { lat: coords.latitude, lng: coords.longitude };
  },

  defineTasks({ onLocations, onWake }) {
    TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
      LOCATION_TASK,
      async ({ data, error }) => {
        if (!error) await onLocations(data.locations);
      },
    );
    TaskManager.defineTask(WAKE_TASK, async () => {
      await onWake();
      return BackgroundTask.BackgroundTaskResult.Success;
    });
  },

  startUpdates: ({ title, body }) =>
    Location.startLocationUpdatesAsync(LOCATION_TASK, {
      ...updateOptions,
      foregroundService: {
        notificationTitle: title,
        notificationBody: body,
        killServiceOnDestroy: false,
      },
    }),

  async stopUpdates() {
    if (await TaskManager.isTaskRegisteredAsync(LOCATION_TASK))
      await Location.stopLocationUpdatesAsync(LOCATION_TASK);
  },

  keepWaking: (isWanted) =>
    isWanted
      ? BackgroundTask.registerTaskAsync(WAKE_TASK, { minimumInterval: SHORTEST_WAKE_INTERVAL_MIN })
      : BackgroundTask.unregisterTaskAsync(WAKE_TASK),
};
