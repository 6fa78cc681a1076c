import type { routing as tr } from '../tr/routing';

export const routing: typeof tr = {};
