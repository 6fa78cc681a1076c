import type { availability as tr } from '../tr/availability';

export const availability: typeof tr = {};
