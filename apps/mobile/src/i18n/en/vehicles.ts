import type { vehicles as tr } from '../tr/vehicles';

export const vehicles: typeof tr = {};
