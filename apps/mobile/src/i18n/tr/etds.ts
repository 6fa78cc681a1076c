export const etds = {};
