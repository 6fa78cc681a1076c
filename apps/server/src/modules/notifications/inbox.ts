import type { InboxEntry, Page, PageQuery } from '@freight-match/core';
import type { Db } from '../../db';
import { mapPage, newestFirst } from '../../http';
import type { Tx } from '../../services';

export async function readInbox(
  db: Db,
  userId: string,
  query: PageQuery,
): Promise<Page<InboxEntry> & { unread: number }> {
  const own = db.selectFrom('notifications').where('userId', '=', userId);
  const page = await newestFirst(own.selectAll(), 'notifications.id', query);
  const { unread } = await own
    .where('readAt', 'is', null)
    .select((eb) => eb.fn.countAll<number>().as('unread'))
    .executeTakeFirstOrThrow();
  return {
    ...mapPage(page, ({ id, type, text, subject, createdAt, readAt }) => ({
      ...subject,
      id,
      type,
      text,
      createdAt: createdAt.toISOString(),
      readAt: readAt?.toISOString() ?? null,
    })),
    unread,
  };
}

export async function markRead(tx: Tx, userId: string, ids: string[] | undefined): Promise<void> {
  const unread = tx.db
    .updateTable('notifications')
    .set({ readAt: tx.now })
    .where('userId', '=', userId)
    .where('readAt', 'is', null);
  await (ids ? unread.where('id', 'in', ids) : unread).execute();
  tx.changed({ userId }, 'notifications');
}

export async function emptyInbox(tx: Tx, userId: string): Promise<void> {
  await tx.db.deleteFrom('notifications').where('userId', '=', userId).execute();
  tx.changed({ userId }, 'notifications');
}
