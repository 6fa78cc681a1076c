import * as z from 'zod';
import { freeText, MAX_NAME_LENGTH, queryNumber } from './fields';

export const DEFAULT_PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 100;

export const pageQuery = z.object({
  cursor: z.string().max(500).optional(),
  limit: queryNumber(z.int().min(1).max(MAX_PAGE_SIZE)).default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** A page of the caller's own records, with how many match in all. */
export function countedPageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<ReturnType<typeof pageOf<Item>>['shape'] & { total: z.ZodInt }> {
  return pageOf(item).extend({ total: z.int() });
}

/** Filters for the lists of one's own loads, offers and shipments. */
export const ownListQuery = pageQuery.extend({
  phase: z.enum(['current', 'past']).optional(),
  /** For the cargo side: only the loads that the caller posted, or all of the company's. */
  scope: z.enum(['mine', 'company']).default('company'),
  q: freeText(MAX_NAME_LENGTH).optional(),
});
export type OwnListQuery = z.output<typeof ownListQuery>;
