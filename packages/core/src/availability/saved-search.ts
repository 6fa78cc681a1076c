import * as z from 'zod';
import { day, done, id, idParams, pageOf, route, timestamp, volumeM3, weightKg } from '../api';
import { place } from '../places';
import { vehicleBody, vehicleType } from '../vehicles';
import { loadChoice } from './post';
import { maxDistanceKm } from './search';

export const MAX_SAVED_SEARCHES = 20;

/** A search by day, with its places named so that the app can show it again. */
export const searchTerms = z.object({
  origin: place,
  destination: place.optional(),
  date: day,
  loadType: loadChoice.default('both'),
  weightKg: weightKg.optional(),
  volumeM3: volumeM3.optional(),
  vehicleType: vehicleType.optional(),
  bodies: z.array(vehicleBody).max(vehicleBody.options.length).default([]),
  maxDistanceKm: maxDistanceKm.optional(),
});
export type SearchTerms = z.output<typeof searchTerms>;

export const savedSearch = z.object({ id, terms: searchTerms, createdAt: timestamp });
export type SavedSearch = z.output<typeof savedSearch>;

const ownSearches = { access: 'cargo', topics: ['searches'] } as const;

export const savedSearchRoutes = {
  save: route({
    ...ownSearches,
    method: 'POST',
    path: '/searches',
    summary: 'Save a search, which alerts once for each new vehicle until its day has passed',
    body: searchTerms,
    response: savedSearch,
    creates: true,
  }),
  list: route({
    ...ownSearches,
    method: 'GET',
    path: '/searches',
    summary: `All of the caller's saved searches (at most ${MAX_SAVED_SEARCHES}), newest first`,
    response: pageOf(savedSearch),
  }),
  remove: route({
    ...ownSearches,
    method: 'DELETE',
    path: '/searches/:id',
    summary: 'Delete a saved search',
    params: idParams,
    response: done,
  }),
};
