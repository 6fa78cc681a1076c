import type { shipments as tr } from '../tr/shipments';

export const shipments: typeof tr = {};
