import {
  addDays,
  dayOf,
  formatNumber,
  optionalTyped,
  pointText,
  searchTerms,
  typedKg,
  typedM3,
  volumeM3,
  weightKg,
  type Load,
  type RouteInput,
  type SearchTerms,
  type vehicleSearchRoutes,
} from '@freight-match/core';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useDebounce } from 'use-debounce';
import * as z from 'zod';
import { today } from '../../../components/availability/wording';
import { useForm, type Form } from '../../../forms';

const TYPING_PAUSE_MS = 400;

const { shape } = searchTerms;

// A form cannot set a field back to undefined, so "not chosen" is null in it.
const clearable = <Value, Input>(
  field: z.ZodType<Value, Input>,
): z.ZodType<Value | undefined, Input | null> =>
  field.nullable().transform((value) => value ?? undefined);

const searchDraft = z.object({
  origin: clearable(shape.origin),
  destination: clearable(shape.origin),
  date: shape.date,
  loadType: shape.loadType.unwrap(),
  weightKg: optionalTyped(typedKg.pipe(weightKg)),
  volumeM3: optionalTyped(typedM3.pipe(volumeM3)),
  vehicleType: clearable(shape.vehicleType.unwrap()),
  bodies: shape.bodies.unwrap(),
  maxDistanceKm: clearable(shape.maxDistanceKm.unwrap()),
});
export type Draft = z.input<typeof searchDraft>;

export interface SearchForm {
  /** An amount was typed that `terms` does not hold yet. */
  isTyping: boolean;
  form: Form<Draft, z.output<typeof searchDraft>>;
  draft: Draft;
  change: (part: Partial<Draft>) => void;
  /** Undefined until there is a pickup place, and while a field is at fault. */
  terms: SearchTerms | undefined;
}

export const noFilters = {
  volumeM3: '',
  vehicleType: null,
  bodies: [],
  maxDistanceKm: null,
} satisfies Partial<Draft>;

export const filterCount = ({ volumeM3, vehicleType, bodies, maxDistanceKm }: Draft): number =>
  [volumeM3, vehicleType, bodies.length, maxDistanceKm].filter(Boolean).length;

const typed = (amount: number | null | undefined): string => (amount ? formatNumber(amount) : '');

export const draftOf = (terms?: SearchTerms): Draft => ({
  origin: terms?.origin ?? null,
  destination: terms?.destination ?? null,
  date: terms?.date ?? addDays(today(), 1),
  loadType: terms?.loadType ?? 'both',
  weightKg: typed(terms?.weightKg),
  volumeM3: typed(terms?.volumeM3),
  vehicleType: terms?.vehicleType ?? null,
  bodies: terms?.bodies ?? [],
  maxDistanceKm: terms?.maxDistanceKm ?? null,
});

export const termsOfLoad = (load: Load): SearchTerms =>
  searchTerms.parse({ ...load, date: dayOf(load.pickupTo), volumeM3: load.volumeM3 ?? undefined });

export function queryOf({
  origin,
  destination,
  ...filters
}: SearchTerms): RouteInput<typeof vehicleSearchRoutes.byDay>['query'] {
  return {
    ...filters,
    lat: origin.lat,
    lng: origin.lng,
    to: destination && pointText(destination),
    toProvinceCode: destination?.provinceCode,
  };
}

/** A search has no button: choices count at once, and typed amounts after a pause. */
export function useSearchForm(start?: SearchTerms): SearchForm {
  const form = useForm(searchDraft, draftOf(start));
  const draft = useWatch({ control: form.control }) as Draft;
  const [weight] = useDebounce(draft.weightKg, TYPING_PAUSE_MS);
  const [volume] = useDebounce(draft.volumeM3, TYPING_PAUSE_MS);

  const { trigger } = form;
  useEffect(() => void trigger(['weightKg', 'volumeM3']), [trigger, weight, volume]);

  const read = searchDraft.safeParse({ ...draft, weightKg: weight, volumeM3: volume }).data;
  return {
    form,
    draft,
    change: (part) => form.reset({ ...form.getValues(), ...part }, { keepErrors: true }),
    isTyping: weight !== draft.weightKg || volume !== draft.volumeM3,
    terms: read?.origin && { ...read, origin: read.origin },
  };
}
