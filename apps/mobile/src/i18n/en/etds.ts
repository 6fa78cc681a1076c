import type { etds as tr } from '../tr/etds';

export const etds: typeof tr = {};
