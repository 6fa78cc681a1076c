import type { notifications as tr } from '../tr/notifications';

export const notifications: typeof tr = {
  title: 'Notifications',
  open_one: 'Notifications, {{count}} unread',
  open_other: 'Notifications, {{count}} unread',
  unread_one: '{{count}} unread',
  unread_other: '{{count}} unread',
  new: 'New',
  readAll: 'Mark all as read',
  empty: 'No notifications yet',
  emptyCaption: 'Offers, invitations and news of your shipments appear here.',
  many_one: '{{count}} new notification',
  many_other: '{{count}} new notifications',
  manyText: 'Tap to see them all.',
};
