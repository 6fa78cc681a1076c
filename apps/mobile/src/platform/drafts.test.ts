import AsyncStorage from '@react-native-async-storage/async-storage';
import { DRAFT_LIFE_MS, drafts } from './drafts';

beforeEach(() => AsyncStorage.clear());
afterEach(() => jest.useRealTimers());

test('a draft opens only for the user who typed it', async () => {
  await drafts.write('ayşe', 'report', { driver: '12345678950' });
  expect((await drafts.read('ayşe', 'report'))?.content).toEqual({ driver: '12345678950' });
  expect(await drafts.read('hasan', 'report')).toBeNull();
});

test('an old draft is erased even if its own form is never opened again', async () => {
  jest.useFakeTimers();
  await drafts.write('ayşe', 'forgotten', 'old');
  jest.advanceTimersByTime(DRAFT_LIFE_MS);
  await drafts.read('ayşe', 'report');
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('clearing erases every draft and nothing else', async () => {
  await AsyncStorage.setItem('language', 'en');
  await Promise.all([drafts.write('ayşe', 'report', 1), drafts.write('hasan', 'report', 2)]);
  await drafts.clear();
  expect(await AsyncStorage.getAllKeys()).toEqual(['language']);
});

test('a full store is reported, and a damaged draft opens as none', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('full'));
  expect(await drafts.write('ayşe', 'report', 1)).toBe(false);
  await AsyncStorage.setItem('draft/ayşe/report', '{"savedAt"');
  expect(await drafts.read('ayşe', 'report')).toBeNull();
});
