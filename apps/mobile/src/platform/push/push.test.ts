import { profileRoutes, type InboxEntry } from '@freight-match/core';
import notifee, { AuthorizationStatus, EventType, type Event } from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { pushService } from '.';
import { client } from '../../api/client';
import { announce } from '../../components/inbox/announce';

jest.mock('@notifee/react-native', () => ({
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  __esModule: true,
  default: {
    requestPermission: jest.fn(),
    createChannel: jest.fn(({ id }) => id),
    displayNotification: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
}));
jest.mock('../../api/client', () => ({ client: { call: jest.fn() } }));

const device = jest.mocked(notifee);
const onBackgroundEvent = device.onBackgroundEvent.mock.calls[0]![0];
const onForegroundEvent = device.onForegroundEvent.mock.calls[0]![0];

const LOAD = '0195c000-0000-7000-8000-000000000001';
const reader = { id: 'carrier', mutedNotifications: [] };

const entry = (id: string, details: Partial<InboxEntry> = {}): InboxEntry => ({
  id,
  type: 'invite',
  loadId: LOAD,
  text: { tr: 'Kocaeli → Ankara', en: 'Kocaeli → Ankara' },
  createdAt: '2027-03-01T06:00:00.000Z',
  readAt: null,
  ...details,
});

const shown = () => device.displayNotification.mock.calls.map(([notification]) => notification);
const tapOnLast = (type = EventType.PRESS): Event => ({
  type,
  detail: { notification: shown().at(-1) },
});

function allow(authorizationStatus: AuthorizationStatus) {
  device.requestPermission.mockResolvedValueOnce({ authorizationStatus } as never);
}

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

test('registering stores one lasting token through PATCH /me, and none without permission', async () => {
  allow(AuthorizationStatus.DENIED);
  await pushService.register();
  expect(client.call).not.toHaveBeenCalled();

  for (const status of [AuthorizationStatus.AUTHORIZED, AuthorizationStatus.PROVISIONAL]) {
    allow(status);
    await pushService.register();
  }
  const [first, second] = jest.mocked(client.call).mock.calls;
  expect(first).toEqual([profileRoutes.update, { body: { pushToken: expect.any(String) } }]);
  expect(second).toEqual(first);
});

test('an unread entry is shown once, however often the inbox is read', async () => {
  const inbox = [entry('new'), entry('read', { readAt: '2027-03-01T06:01:00.000Z' })];
  await Promise.all([announce(reader, inbox), announce(reader, inbox)]);
  await announce(reader, [entry('newer'), ...inbox]);
  expect(shown()).toMatchObject([
    { id: 'new', title: 'Yük daveti', android: { pressAction: { id: 'default' } } },
    { id: 'newer' },
  ]);
});

test("an entry's own title replaces that of its type", async () => {
  const title = { tr: 'İptal edilemedi', en: 'Not cancelled' };
  await announce(reader, [entry('copy', { type: 'report_delayed', title })]);
  expect(shown()).toMatchObject([{ title: title.tr }]);
});

test('a muted group stays off the device', async () => {
  await announce({ ...reader, mutedNotifications: ['matches'] }, [
    entry('invite'),
    entry('lock', { type: 'code_locked' }),
  ]);
  expect(shown()).toMatchObject([{ id: 'lock' }]);
});

test('a backlog at launch is announced as one', async () => {
  await announce(
    reader,
    ['a', 'b', 'c', 'd'].map((id) => entry(id)),
  );
  expect(shown()).toMatchObject([{ title: '4 yeni bildirim' }]);
});

test('a tap brings back what the message is about, also when it started the app', async () => {
  await announce(reader, [entry('invite')]);
  await onBackgroundEvent(tapOnLast());

  const listener = jest.fn();
  const stop = pushService.onMessage(listener);
  const tapped = { id: 'invite', subject: { type: 'invite', loadId: LOAD } };
  expect(listener.mock.calls).toEqual([[tapped]]);

  onForegroundEvent(tapOnLast(EventType.DISMISSED));
  onForegroundEvent(tapOnLast());
  expect(listener.mock.calls).toEqual([[tapped], [tapped]]);
  stop();
});
