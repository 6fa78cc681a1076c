import type { loads as tr } from '../tr/loads';

export const loads: typeof tr = {};
