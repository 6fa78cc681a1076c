import type { photos as tr } from '../tr/photos';

export const photos: typeof tr = {};
