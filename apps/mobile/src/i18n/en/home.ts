import type { home as tr } from '../tr/home';

export const home: typeof tr = {};
