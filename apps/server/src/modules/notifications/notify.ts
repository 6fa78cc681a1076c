import type { InboxEntry, NotificationSubject, NotificationType, Text } from '@freight-match/core';
import { sql } from 'kysely';
import { newId } from '../../db';
import { defineEvent, type Audience, type Tx } from '../../services';
import { membersOf } from '../accounts';

/** Its text outlives the people in it, so it holds no name, plate or code. */
export interface Message extends NotificationSubject {
  type: NotificationType;
  title?: Text;
  text: Text;
}

export interface Delivery {
  userId: string;
  entry: InboxEntry;
}

export const inboxFilled = defineEvent<Delivery[]>('inboxFilled');

/** Writes to the inboxes of many users at once, each with a message of their own. */
export async function notifyEach(
  tx: Tx,
  messages: readonly (Message & { userId: string })[],
): Promise<void> {
  if (messages.length === 0) return;
  const createdAt = tx.now.toISOString();
  const rows = messages.map(({ userId, type, text, ...subject }) => ({
    id: newId(),
    userId,
    type,
    text,
    subject,
  }));
  await tx.db
    .insertInto('notifications')
    .columns(['id', 'userId', 'type', 'text', 'subject', 'createdAt'])
    .expression(
      sql`select id, "userId", type, text, subject, ${tx.now}::timestamptz
          from jsonb_to_recordset(${JSON.stringify(rows)})
            as message (id uuid, "userId" uuid, type text, text jsonb, subject jsonb)`,
    )
    .execute();
  await tx.emit(
    inboxFilled,
    rows.map(({ userId, subject, ...entry }) => ({
      userId,
      entry: { ...entry, ...subject, createdAt, readAt: null },
    })),
  );
}

/** Writes to a user's inbox, or to that of every member of a company. */
export async function notify(tx: Tx, to: Audience, message: Message): Promise<void> {
  const userIds = 'userId' in to ? [to.userId] : await membersOf(tx.db, to.companyId);
  await notifyEach(
    tx,
    userIds.map((userId) => ({ ...message, userId })),
  );
}
