import {
  isMernisCode,
  provinceName,
  provinceNames,
  type ReportedEnd,
  type Text,
} from '@freight-match/core';
import type { Geo } from '@freight-match/geo';
import { parse } from 'csv-parse/sync';
import { readFileSync } from 'node:fs';
import * as z from 'zod';
import { OperatorError } from '../../config';
import type { Services } from '../../services';

/** The operator's copy of the ministry's list, matched to our places by name. */
export interface Districts {
  /** The province of every code in the list. */
  provinces: Map<string, number>;
  matched: (ReportedEnd & { code: string })[];
  /** Rows that match no place of ours, and places of ours that the list lacks. */
  leftOver: string[];
}

const listRows = z
  .array(
    z.object({
      province_code: z.coerce.number().int().min(1).max(provinceNames.length),
      district_code: z.string().refine(isMernisCode),
      district: z.string(),
    }),
  )
  .min(1);

function readRows(file: string): z.output<typeof listRows> {
  try {
    const rows = parse(new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(file)), {
      columns: (headings: string[]) => headings.map((heading) => heading.toLowerCase()),
      delimiter: [',', ';', '\t'],
      record_delimiter: ['\r\n', '\n', '\r'],
      trim: true,
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
    });
    return listRows.parse(rows);
  } catch (error) {
    const reason =
      error instanceof z.ZodError
        ? 'each row needs a province_code, a four-digit district_code and a district'
        : String(error);
    throw new OperatorError(`Cannot read the district list ${file}: ${reason}`);
  }
}

const sameEnd = (a: ReportedEnd, b: ReportedEnd): boolean =>
  a.provinceCode === b.provinceCode && a.district === b.district;

export function readDistricts(file: string, geo: Geo): Districts {
  const districts: Districts = { provinces: new Map(), matched: [], leftOver: [] };
  const leave = ({ provinceCode, district }: ReportedEnd): number =>
    districts.leftOver.push(`${district}, ${provinceName(provinceCode)}`);

  for (const { province_code: provinceCode, district_code: code, district } of readRows(file)) {
    districts.provinces.set(code, provinceCode);
    const place = geo.findDistrict(provinceCode, district);
    if (place) districts.matched.push({ provinceCode, district: place.district, code });
    else leave({ provinceCode, district });
  }
  for (const place of provinceNames.flatMap((_, index) => geo.districtsOf(index + 1)))
    if (!districts.matched.some((each) => sameEnd(each, place))) leave(place);
  return districts;
}

const lists = new WeakMap<Services, Districts>();

/** Null without a list, as in the demo. */
export function districtsOf(services: Services): Districts | null {
  const file = services.config.uetdsDistrictsFile;
  if (file && !lists.has(services)) lists.set(services, readDistricts(file, services.geo));
  return lists.get(services) ?? null;
}

/** The end as it is stored: by our own name for the district wherever we know one. */
export function resolveEnd(services: Services, end: ReportedEnd): ReportedEnd | Text {
  const { provinceCode, district } = end;
  const list = districtsOf(services);
  const province = provinceName(provinceCode);
  if (!isMernisCode(district)) {
    const place = services.geo.findDistrict(provinceCode, district);
    if (place) return { provinceCode, district: place.district };
  } else if (!list || list.provinces.get(district) === provinceCode) {
    const known = list?.matched.find(({ code }) => code === district);
    return { provinceCode, district: known?.district ?? district };
  }
  return {
    tr: `${province} ilinde böyle bir ilçe yok.`,
    en: `${province} has no such district.`,
  };
}

export function districtCodeOf(services: Services, end: ReportedEnd): string | null {
  if (isMernisCode(end.district)) return end.district;
  return districtsOf(services)?.matched.find((each) => sameEnd(each, end))?.code ?? null;
}
