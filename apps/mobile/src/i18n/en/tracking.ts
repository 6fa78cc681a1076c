import type { tracking as tr } from '../tr/tracking';

export const tracking: typeof tr = {};
