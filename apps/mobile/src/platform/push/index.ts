import { profileRoutes } from '@freight-match/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { nanoid } from '@reduxjs/toolkit';
import { client } from '../../api/client';
import type { PushMessage, TapListener } from './message';
import { notifier } from './notifier';

export type { PushMessage, TapListener } from './message';

export interface PushService {
  /** Asks for permission, and stores this device's token as the user's `pushToken`. */
  register: () => Promise<void>;
  /** Hears of each message that the user opens. Returns the function that stops listening. */
  onMessage: (listener: TapListener) => () => void;
  send: (message: PushMessage) => Promise<void>;
}

const TOKEN_KEY = 'push-token';

async function deviceToken(): Promise<string> {
  const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? `local:${nanoid()}`;
  await AsyncStorage.setItem(TOKEN_KEY, token);
  return token;
}

/** Has no vendor behind it: it shows on this device what the inbox brings while the app runs. */
export const pushService: PushService = {
  async register() {
    if (await notifier.prepare())
      await client.call(profileRoutes.update, { body: { pushToken: await deviceToken() } });
  },
  onMessage: notifier.onTap,
  send: notifier.show,
};
