import * as core from '@freight-match/core';

const isRoute = (value: unknown): value is core.Route =>
  typeof value === 'object' && value !== null && 'path' in value && 'response' in value;

/** Every route that core exports, alone or in a group, by a name such as `GET /me`. */
export const contractRoutes = new Map(
  Object.entries(core as Record<string, unknown>)
    .filter(([name]) => /Routes?$/.test(name))
    .flatMap(([, exported]) => [exported, ...Object.values(exported as object)])
    .filter(isRoute)
    .map((route) => [`${route.method} ${route.path}`, route]),
);
