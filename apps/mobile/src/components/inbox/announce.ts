import {
  notificationKinds,
  notificationSubject,
  notificationTitle,
  type InboxEntry,
  type User,
} from '@freight-match/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { currentLanguage, i18n } from '../../i18n/language';
import { pushService, type PushMessage } from '../../platform/push';

/** More than this at once, as after a night offline, are announced as one. */
const MAX_SEPARATE_MESSAGES = 3;

function messageOf(entry: InboxEntry): PushMessage {
  const language = currentLanguage();
  return {
    id: entry.id,
    title: notificationTitle(entry)[language],
    body: entry.text[language],
    subject: { ...notificationSubject.parse(entry), type: entry.type },
  };
}

const summaryOf = (count: number): PushMessage => ({
  id: 'summary',
  title: i18n.t('notifications.many', { count }),
  body: i18n.t('notifications.manyText'),
  subject: {},
});

type Reader = Pick<User, 'id' | 'mutedNotifications'>;

async function announceFresh(reader: Reader, newest: readonly InboxEntry[]): Promise<void> {
  const key = `announced:${reader.id}`;
  const announced = (await AsyncStorage.getItem(key))?.split(',') ?? [];
  await AsyncStorage.setItem(key, newest.map((entry) => entry.id).join());

  const fresh = newest.filter(
    ({ id, type, readAt }) =>
      readAt === null &&
      !announced.includes(id) &&
      !reader.mutedNotifications.includes(notificationKinds[type].group),
  );
  const messages =
    fresh.length > MAX_SEPARATE_MESSAGES
      ? [summaryOf(fresh.length)]
      : fresh.map(messageOf).reverse();
  for (const message of messages) await pushService.send(message);
}

let queue = Promise.resolve();

/** Shows, once on this device, each unread entry of the inbox's first page that is not muted. */
export function announce(reader: Reader, newest: readonly InboxEntry[]): Promise<void> {
  // A message that the device fails to show is still in the inbox.
  queue = queue.then(() => announceFresh(reader, newest)).catch(() => undefined);
  return queue;
}
