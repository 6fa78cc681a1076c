import type { ui as tr } from '../tr/ui';

export const ui: typeof tr = {};
