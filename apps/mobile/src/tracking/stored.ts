import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';

const writes = new Mutex();

/** Two overlapping read-and-write steps would lose one's change, so they take turns. */
export const inTurn = <T>(step: () => Promise<T>): Promise<T> => writes.runExclusive(step);

export async function readStored<T>(key: string): Promise<T | null> {
  const text = await AsyncStorage.getItem(key);
  return text === null ? null : (JSON.parse(text) as T);
}

export const store = (key: string, value: unknown): Promise<void> =>
  value === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, JSON.stringify(value));
