import type { notifications as tr } from '../tr/notifications';

export const notifications: typeof tr = {};
