import * as z from 'zod';
import { id, instant, pageOf, route } from '../api';
import { etdsReport, shownEnd } from './report';
import { driverIdNo } from './trip';

/** From the carrier's own reports, the latest first. */
export const rememberedEntries = z.object({
  drivers: z.array(z.object({ idNo: z.string(), name: z.string().nullable() })),
  /** `place` is where goods were last loaded or unloaded for them. */
  customers: z.array(z.object({ name: z.string(), taxOrIdNo: z.string(), place: shownEnd })),
});
export type RememberedEntries = z.output<typeof rememberedEntries>;

export const reportAdvice = z.object({
  check: z.enum(['licence', 'inspection', 'src']),
  /** `unknown`: the ministry did not answer this check, which says nothing about the vehicle. */
  verdict: z.enum(['ok', 'warning', 'unknown']),
  message: z.string(),
});
export type ReportAdvice = z.output<typeof reportAdvice>;

export const reportAssistanceRoutes = {
  remembered: route({
    method: 'GET',
    path: '/etds/remembered',
    summary: 'The drivers and customers of my recent reports',
    access: 'carrier',
    topics: ['etds'],
    response: rememberedEntries,
  }),
  duplicates: route({
    method: 'GET',
    path: '/etds/duplicates',
    summary: 'My reports that already cover this vehicle at this time',
    access: 'carrier',
    topics: ['etds'],
    query: z.object({ vehicleId: id, startsAt: instant, endsAt: instant, exceptId: id.optional() }),
    response: pageOf(etdsReport),
  }),
  // A POST, to keep the driver's number out of addresses and so out of logs.
  advice: route({
    method: 'POST',
    path: '/etds/advice',
    summary: "Ask the ministry about a vehicle's licence and inspection, and a driver's SRC",
    access: 'carrier',
    topics: [],
    body: z.object({ vehicleId: id.optional(), driverIdNo: driverIdNo.optional() }),
    response: pageOf(reportAdvice),
  }),
};
