import { Platform } from 'react-native';

/** Where the server puts the browser app. */
export const WEB_BASE_PATH = '/app';

function findServer(): string {
  const setting: unknown = process.env.EXPO_PUBLIC_SERVER_URL;
  // The development server of `expo start` is not the API, so there the setting holds too.
  if (Platform.OS === 'web' && !(__DEV__ && setting)) return window.location.origin;
  if (typeof setting !== 'string' || !/^https?:\/\/./.test(setting))
    throw new Error('Set EXPO_PUBLIC_SERVER_URL in apps/mobile/.env to the address of the server.');
  return setting.replace(/\/+$/, '');
}

export const serverUrl = findServer();

/** A link that opens a screen's path in anyone's browser. */
export const appLink = (path: string): string => `${serverUrl}${WEB_BASE_PATH}/${path}`;
