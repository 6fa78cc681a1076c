import type { NotificationSubject, NotificationType, Text } from '@freight-match/core';
import type { JSONColumnType } from 'kysely';

export interface NotificationsTables {
  notifications: {
    id: string;
    userId: string;
    type: NotificationType;
    text: JSONColumnType<Text>;
    subject: JSONColumnType<NotificationSubject & { title?: Text }>;
    createdAt: Date;
    readAt: Date | null;
  };
}
