import type { User } from '@freight-match/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SavedAnswers } from './saved';

/** What the device keeps for a start with no connection. It belongs to one user. */
export interface DeviceCopy {
  user: User;
  answers: SavedAnswers;
}

const KEY = 'offline-copy';

// Android reads back about 2 MB a value, and a Turkish letter takes two bytes.
export const MAX_COPY_LENGTH = 900_000;

function newestThatFit(answers: SavedAnswers): SavedAnswers {
  let room = MAX_COPY_LENGTH;
  const kept = Object.entries(answers)
    .reverse()
    .filter((entry) => {
      const { length } = JSON.stringify(entry);
      if (length > room) return false;
      room -= length;
      return true;
    });
  return Object.fromEntries(kept.reverse());
}

// The copy is a convenience: a full or unreadable store costs the offline lists and nothing else.
export const deviceCopy = {
  read: (): Promise<DeviceCopy | null> =>
    AsyncStorage.getItem(KEY)
      .then((text) => JSON.parse(text ?? 'null') as DeviceCopy | null)
      .catch(() => null),
  write: ({ user, answers }: DeviceCopy): Promise<void> =>
    AsyncStorage.setItem(KEY, JSON.stringify({ user, answers: newestThatFit(answers) })).catch(
      () => undefined,
    ),
  clear: (): Promise<void> => AsyncStorage.removeItem(KEY).catch(() => undefined),
};
