import {
  addDays,
  datesFault,
  day,
  DEFAULT_AREA_KM,
  formatNumber,
  id,
  loadChoice,
  optionalTyped,
  place,
  postChange,
  says,
  townLabel,
  typedKg,
  typedM3,
  volumeM3,
  type Availability,
  type Place,
  type Vehicle,
} from '@freight-match/core';
import type { DefaultValues } from 'react-hook-form';
import * as z from 'zod';
import { today } from '../../../components/availability/wording';

const DEFAULT_DAYS = 3;

const { shape } = postChange;

export const postDraft = z
  .object({
    vehicleIds: z.array(id).min(1),
    areaCenter: place,
    radiusKm: shape.radiusKm,
    date: day,
    dateTo: day,
    loadType: loadChoice,
    /** Left empty, it is the vehicle's whole capacity. */
    freeCapacityKg: optionalTyped(typedKg.pipe(shape.freeCapacityKg)),
    freeVolumeM3: optionalTyped(typedM3.pipe(volumeM3)),
    destinationProvinceCodes: shape.destinationProvinceCodes.unwrap(),
  })
  .superRefine((draft, context) => {
    const fault = datesFault(draft, today());
    if (fault) context.addIssue({ code: 'custom', ...says(fault.text, fault.field) });
  });
export type Draft = z.input<typeof postDraft>;
export type Stated = z.output<typeof postDraft>;

export const areaOf = ({ areaCenter, provinceCode, district }: Availability): Place => ({
  ...areaCenter,
  provinceCode,
  district,
  label: townLabel({ provinceCode, district }),
});

/** The first days from today that no open post covers. */
function freeDays(posts: readonly Availability[]): Pick<Draft, 'date' | 'dateTo'> {
  const taken = (date: string): boolean =>
    posts.some((post) => post.status === 'open' && post.date <= date && date <= post.dateTo);
  let date = today();
  while (taken(date)) date = addDays(date, 1);
  let days = 1;
  while (days < DEFAULT_DAYS && !taken(addDays(date, days))) days += 1;
  return { date, dateTo: addDays(date, days - 1) };
}

export const typedRoom = (
  kg: number | undefined,
  m3: number | null | undefined,
): Pick<Draft, 'freeCapacityKg' | 'freeVolumeM3'> => ({
  freeCapacityKg: kg ? formatNumber(kg) : '',
  freeVolumeM3: m3 ? formatNumber(m3) : '',
});

export interface Start {
  vehicle: Vehicle | undefined;
  /** The vehicle's posts, newest first. */
  posts: readonly Availability[];
  /** The post that is edited, or posted again. */
  source: Availability | undefined;
  editing: boolean;
  area: Place | undefined;
}

/** What the carrier most likely means: their habits from the last post, on the next free days. */
export function draftOf({ vehicle, posts, source, editing, area }: Start): DefaultValues<Draft> {
  const habits = source ?? posts[0];
  return {
    vehicleIds: vehicle ? [vehicle.id] : [],
    areaCenter: area,
    radiusKm: habits?.radiusKm ?? DEFAULT_AREA_KM,
    loadType: habits?.loadType ?? 'both',
    destinationProvinceCodes: source?.destinationProvinceCodes ?? [],
    ...(editing && source
      ? { date: source.date < today() ? today() : source.date, dateTo: source.dateTo }
      : freeDays(posts)),
    ...(source
      ? typedRoom(source.freeCapacityKg, source.freeVolumeM3)
      : typedRoom(vehicle?.capacityKg, vehicle?.volumeM3)),
  };
}
