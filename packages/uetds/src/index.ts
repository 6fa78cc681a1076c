export * from './client';
export * from './code-lists';
export type { FiledLoad, FiledTrip } from './filing';
export type { Operation } from './operations';
export type { Outcome, Setback } from './outcome';
export { sampleLoad } from './samples';
export * from './service';
export * from './stand-in';
