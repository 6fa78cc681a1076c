import type { places as tr } from '../tr/places';

export const places: typeof tr = {};
