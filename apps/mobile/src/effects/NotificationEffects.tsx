import { notificationRoutes, type InboxEntry } from '@freight-match/core';
import { useEffect } from 'react';
import { announce } from '../components/inbox/announce';
import { useOpenNotification } from '../components/inbox/use-open-notification';
import { pushService } from '../platform/push';
import { useOnline, useQuery, useRefresh, useSocketEvent, useUser } from '../store';

/** Mounted once while a user is signed in, inside the navigation container. */
export function NotificationEffects(): null {
  const { id, mutedNotifications } = useUser();
  const online = useOnline();
  const refresh = useRefresh();
  const open = useOpenNotification();
  // Live news and the catch-up at launch take one path: the inbox is read, and compared.
  const newest = useQuery(notificationRoutes.list, {}).data?.items;

  useSocketEvent('notification', ({ type }: InboxEntry) => {
    if (type === 'vehicle_match') refresh('availability');
    refresh('notifications');
  });
  useEffect(() => pushService.onMessage(open), [open]);

  useEffect(() => {
    // A failure costs only the token, and it is tried again at the next connection.
    if (online) pushService.register().catch(() => undefined);
  }, [id, online]);

  useEffect(() => {
    if (newest && online) void announce({ id, mutedNotifications }, newest);
  }, [id, mutedNotifications, newest, online]);

  return null;
}
