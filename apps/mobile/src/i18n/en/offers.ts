import type { offers as tr } from '../tr/offers';

export const offers: typeof tr = {};
