import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { App } from './App';
import * as paragraph from './screens/account/Paragraph';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('@rnmapbox/maps', () => ({}));
jest.mock('socket.io-client', () => ({
  io: () =>
    Object.assign(new (jest.requireActual('node:events'))(), {
      disconnect() {},
      off() {
        return this;
      },
    }),
}));

const keychain = jest.mocked(SecureStore);
const user = {
  id: 'ayse',
  role: 'cargo',
  name: 'Ayşe Yılmaz',
  email: 'ayse@example.com',
  companyName: null,
  mutedNotifications: [],
};
const replies: Record<string, object> = {
  '/health': { ok: true },
  '/me': user,
  '/auth/signin': { token: 'her-token', user },
};

const find = (testID: string) => screen.findByTestId(testID, {}, { timeout: 30_000 });
const press = async (testID: string) => fireEvent.press(await find(testID));

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  let token: string | null = null;
  keychain.getItemAsync.mockImplementation(async () => token);
  keychain.setItemAsync.mockImplementation(async (_, value) => void (token = value));
  keychain.deleteItemAsync.mockReset().mockImplementation(async () => void (token = null));
  // Any other read fails, as on a server that is in trouble.
  global.fetch = jest.fn(async (url) => {
    const reply = replies[new URL(String(url)).pathname];
    const body = reply ?? { error: { code: 'unavailable', message: 'Unavailable' } };
    return {
      ok: reply !== undefined,
      status: reply ? 200 : 503,
      json: async () => body,
    } as Response;
  });
});

test('signing in opens Home, and keeps the token where a locked phone can read it', async () => {
  render(<App />);
  fireEvent.changeText(await find('email'), user.email);
  fireEvent.changeText(await find('password'), 'uzun-yol-2027');
  await press('submit');

  expect(await find('tab-profile')).toBeOnTheScreen();
  expect(keychain.setItemAsync).toHaveBeenCalledWith('session-token', 'her-token', {
    keychainAccessible: 'after first unlock',
  });
});

test('a keychain that cannot be read signs nobody out', async () => {
  await keychain.setItemAsync('session-token', 'her-token');
  keychain.getItemAsync.mockRejectedValueOnce(new Error('locked'));
  render(<App />);
  await press('launch-retry');

  expect(await find('tab-profile')).toBeOnTheScreen();
  expect(keychain.deleteItemAsync).not.toHaveBeenCalled();
});

test('a screen that crashes offers a way back', async () => {
  await keychain.setItemAsync('session-token', 'her-token');
  render(<App />);
  await press('tab-profile');
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(paragraph, 'Paragraph').mockImplementation(() => {
    throw new Error('A fault in a screen');
  });
  await press('open-privacy');
  await press('crashed-back');

  expect(await find('tab-profile')).toBeOnTheScreen();
  expect(screen.queryByTestId('crashed-screen')).toBeNull();
});
