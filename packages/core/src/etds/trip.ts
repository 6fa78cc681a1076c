import * as z from 'zod';
import { freeText, id, instant, MAX_NAME_LENGTH, properName, weightKg } from '../api';
import { isTckn, plate, taxOrIdNo, tckn } from '../identifiers';
import { provinceCode } from '../places';
import { says, type Text } from '../text';
import { DAY_MS, epochMs } from '../time';

export const MAX_LOADS_PER_REPORT = 50;
export const MAX_TRIP_DAYS = 60;
export const MAX_REPORT_NOTE_LENGTH = 200;

/** One of the ministry's numeric ids. They are 64 bits wide, so they stay text. */
export const ministryId = z
  .string()
  .trim()
  .regex(/^\d{1,18}$/);

/** A code from one of the ministry's lists. */
export const ministryCode = freeText(20).min(1);

/** The drivers of the ministry's test service are one digit repeated, which fails the checksum. */
export const isTestDriver = (idNo: string): boolean =>
  /^([1-9])\1{10}$/.test(idNo) && !isTckn(idNo);

function exceptWhen(
  isExempt: (text: string) => boolean,
  field: z.ZodType<string, string>,
): z.ZodType<string, string> {
  return z.string().transform((text, context) => {
    if (isExempt(text)) return text;
    const checked = field.safeParse(text, { reportInput: true });
    context.issues.push(...((checked.error?.issues ?? []).map(reworded) as typeof context.issues));
    return checked.data ?? text;
  });
}

// Without its message, an issue is worded again in the language of the outer parse.
const reworded = (issue: z.core.$ZodIssue): object => ({ ...issue, message: undefined });

/** A TCKN. The server takes a test driver only when it talks to the ministry's test service. */
export const driverIdNo = exceptWhen(isTestDriver, tckn);

export const isMaskedIdNo = (text: string): boolean => /^\d\d•{6,7}\d\d$/.test(text);

/** On a load that names a shipment, a number left out or sent back masked is filled in for you. */
export const reportedParty = z.object({
  name: properName,
  taxOrIdNo: exceptWhen(isMaskedIdNo, taxOrIdNo).nullish(),
});

export const isMernisCode = (district: string): boolean => /^\d{4}$/.test(district);

/** `district` is a name as `/places` gives it, or a MERNIS code. */
export const reportedEnd = z.object({
  provinceCode,
  district: z.preprocess(
    (value: string | number) => (typeof value === 'number' ? String(value) : value),
    properName,
  ),
});
export type ReportedEnd = z.output<typeof reportedEnd>;

export const dangerousGoods = z.object({
  /** The ministry's id for the substance, which is not the bare UN number. */
  unId: ministryId,
  /** One of the code lists' `carriageModes`. */
  carriageMode: ministryCode,
  /** One of the code lists' `exemptions`. */
  exemption: ministryCode.nullish(),
});

export const partyNumberNeeded: Text = {
  tr: 'Vergi ya da T.C. kimlik numarasını yazın.',
  en: 'Type the tax or ID number.',
};

export const reportedLoad = z
  .object({
    /** Send it back when editing, so that the ministry's copy of this load is the one changed. */
    id: id.nullish(),
    shipmentId: id.nullish(),
    sender: reportedParty,
    receiver: reportedParty,
    origin: reportedEnd,
    destination: reportedEnd,
    /** Required once the server has the ministry's list. */
    goodsKindId: ministryId.nullish(),
    goodsNote: freeText(MAX_REPORT_NOTE_LENGTH).nullish(),
    perishableKindId: ministryId.nullish(),
    dangerous: dangerousGoods.nullish(),
    weightKg,
    /** The trip's own start and end, unless given. */
    loadsAt: instant.nullish(),
    unloadsAt: instant.nullish(),
  })
  .check((context) => {
    for (const side of ['sender', 'receiver'] as const) {
      const number = context.value[side].taxOrIdNo;
      if (context.value.shipmentId || (number && !isMaskedIdNo(number))) continue;
      context.issues.push({
        code: 'custom',
        input: number,
        ...says(partyNumberNeeded, side, 'taxOrIdNo'),
      });
    }
  });
export type ReportedLoad = z.output<typeof reportedLoad>;

/** Who drives and what is towed. Names stay with us: the ministry takes only the numbers. */
export const crew = z.object({
  driverIdNo,
  driverName: freeText(MAX_NAME_LENGTH).nullish(),
  secondDriverIdNo: driverIdNo.nullish(),
  secondDriverName: freeText(MAX_NAME_LENGTH).nullish(),
  trailerPlate: plate.nullish(),
});
export type Crew = z.output<typeof crew>;

export const driversDiffer = z.refine<Crew>(
  ({ driverIdNo, secondDriverIdNo }) => secondDriverIdNo !== driverIdNo,
  says(
    { tr: 'İkinci şoför başka biri olmalı.', en: 'The second driver must be someone else.' },
    'secondDriverIdNo',
  ),
);

export const reportInput = crew
  .extend({
    vehicleId: id,
    startsAt: instant,
    endsAt: instant,
    loads: z.array(reportedLoad).min(1).max(MAX_LOADS_PER_REPORT),
  })
  .refine(
    ({ startsAt, endsAt }) => epochMs(endsAt) > epochMs(startsAt),
    says(
      { tr: 'Bitiş, başlangıçtan sonra olmalı.', en: 'The end must be after the start.' },
      'endsAt',
    ),
  )
  .refine(
    ({ startsAt, endsAt }) => !(epochMs(endsAt) - epochMs(startsAt) > MAX_TRIP_DAYS * DAY_MS),
    says(
      {
        tr: `Bir sefer en çok ${MAX_TRIP_DAYS} gün sürebilir.`,
        en: `A trip can last at most ${MAX_TRIP_DAYS} days.`,
      },
      'endsAt',
    ),
  )
  .check(driversDiffer);
export type ReportInput = z.output<typeof reportInput>;
