import type { User } from '@freight-match/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { deviceCopy, MAX_COPY_LENGTH } from './device-copy';

const user = { id: 'ayse' } as User;

test('the copy keeps the newest answers that fit', async () => {
  const large = 'x'.repeat(MAX_COPY_LENGTH * 0.4);
  const huge = 'x'.repeat(MAX_COPY_LENGTH);
  await deviceCopy.write({ user, answers: { oldest: large, older: large, huge, newest: large } });
  expect(Object.keys((await deviceCopy.read())!.answers)).toEqual(['older', 'newest']);
});

test('a damaged copy counts as none', async () => {
  await AsyncStorage.setItem('offline-copy', '{"user":');
  expect(await deviceCopy.read()).toBeNull();
});
