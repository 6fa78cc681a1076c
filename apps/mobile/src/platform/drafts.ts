// Half-filled forms. They hold ID numbers, so like the offline copy they stay in the app's private
// storage, which no backup takes, and go at sign-out. The keychain would outlive an uninstall.
import { DAY_MS } from '@freight-match/core';
import AsyncStorage from '@react-native-async-storage/async-storage';

const PREFIX = 'draft/';
export const DRAFT_LIFE_MS = 7 * DAY_MS;

export interface Draft<Content> {
  savedAt: number;
  content: Content;
}

const keyOf = (userId: string, form: string): string => `${PREFIX}${userId}/${form}`;

const storedKeys = async (): Promise<string[]> =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));

async function readOrErase<Content>(key: string): Promise<Draft<Content> | null> {
  const draft = JSON.parse((await AsyncStorage.getItem(key)) ?? 'null') as Draft<Content> | null;
  if (draft && Date.now() - draft.savedAt < DRAFT_LIFE_MS) return draft;
  await AsyncStorage.removeItem(key);
  return null;
}

export const drafts = {
  /** Also erases every draft that is too old, since its form may never be opened again. */
  async read<Content>(userId: string, form: string): Promise<Draft<Content> | null> {
    const keys = await storedKeys().catch((): string[] => []);
    const all = await Promise.all(keys.map((key) => readOrErase<Content>(key).catch(() => null)));
    return all[keys.indexOf(keyOf(userId, form))] ?? null;
  },
  /** Says whether the device took it. */
  write: (userId: string, form: string, content: unknown): Promise<boolean> =>
    AsyncStorage.setItem(
      keyOf(userId, form),
      JSON.stringify({ savedAt: Date.now(), content }),
    ).then(
      () => true,
      () => false,
    ),
  remove: (userId: string, form: string): Promise<void> =>
    AsyncStorage.removeItem(keyOf(userId, form)).catch(() => undefined),
  clear: (): Promise<void> =>
    storedKeys()
      .then((keys) => AsyncStorage.multiRemove(keys))
      .catch(() => undefined),
};
