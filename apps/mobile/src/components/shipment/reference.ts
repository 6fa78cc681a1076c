/** Short enough to read out. The end of an id is its random part. */
export const referenceOf = (id: string): string => id.slice(-8).toUpperCase();
