import { daySpan, epochMs, overlaps, type InvitableLoad, type Place } from '@freight-match/core';

type End = Pick<Place, 'provinceCode'>;

interface Search {
  date: string;
  origin: End;
  destination?: End;
}

type Candidate = Pick<InvitableLoad, 'pickupFrom' | 'pickupTo' | 'availabilityIds'> &
  Record<'origin' | 'destination', End>;

/** Whether a load fits a chosen vehicle, and has the day and provinces that were searched for. */
export const isSought = (load: Candidate, { date, origin, destination }: Search): boolean =>
  load.availabilityIds.length > 0 &&
  overlaps({ from: epochMs(load.pickupFrom), until: epochMs(load.pickupTo) }, daySpan(date)) &&
  load.origin.provinceCode === origin.provinceCode &&
  (!destination || load.destination.provinceCode === destination.provinceCode);

export const soughtFirst = <Load extends Candidate>(loads: Load[], search: Search): Load[] =>
  [...loads].sort(
    (a, b) =>
      Number(isSought(b, search)) - Number(isSought(a, search)) ||
      b.availabilityIds.length - a.availabilityIds.length,
  );
