import { HOUR_MS, INBOX_KEPT_MS, notificationRoutes } from '@freight-match/core';
import type { Module } from '../../services';
import { accountPurged, memberRemoved, roleChanging } from '../accounts';
import { emptyInbox, markRead, readInbox } from './inbox';
import { inboxFilled } from './notify';

export { notify, notifyEach, type Message } from './notify';

export const notificationsModule: Module = ({ db, clock, realtime, transact }, host) => {
  host.handle(notificationRoutes.list, ({ caller, query }) => readInbox(db, caller.id, query));

  host.handle(notificationRoutes.markRead, async ({ caller, body }) => {
    await transact((tx) => markRead(tx, caller.id, body.ids));
    return { ok: true as const };
  });

  host.on(inboxFilled, (deliveries, tx) => {
    for (const { userId, entry } of deliveries) {
      tx.afterCommit(() => realtime.send({ userId }, 'notification', entry));
      tx.changed({ userId }, 'notifications');
    }
    return undefined;
  });

  // What is in the inbox belongs to the role and company that the user had.
  for (const event of [memberRemoved, roleChanging, accountPurged])
    host.on<{ userId: string }>(event, ({ userId }, tx) => emptyInbox(tx, userId));

  host.every('forget-old-notifications', HOUR_MS, () =>
    db
      .deleteFrom('notifications')
      .where('createdAt', '<', new Date(clock().getTime() - INBOX_KEPT_MS))
      .execute(),
  );
};
