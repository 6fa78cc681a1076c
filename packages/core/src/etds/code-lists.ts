import * as z from 'zod';
import { pageOf, route } from '../api';

export const codeEntry = z.object({ id: z.string(), name: z.string() });
export type CodeEntry = z.output<typeof codeEntry>;

export const goodsKind = codeEntry.extend({
  /** Ask for one of `perishableKinds` too. */
  perishable: z.boolean(),
  /** "Diğer": ask for a `goodsNote` too. */
  needsNote: z.boolean(),
  /** Ask for the dangerous-goods details too. */
  dangerous: z.boolean(),
});
export type GoodsKind = z.output<typeof goodsKind>;

/** Every list is empty until some carrier's account has let the server fetch them. */
export const codeLists = z.object({
  goodsKinds: z.array(goodsKind),
  perishableKinds: z.array(codeEntry),
  units: z.array(codeEntry),
  dangerousUnits: z.array(codeEntry),
  carriageModes: z.array(codeEntry),
  exemptions: z.array(codeEntry),
  cancelReasons: z.array(codeEntry),
  loadCancelReasons: z.array(codeEntry),
});
export type CodeLists = z.output<typeof codeLists>;

export const codeListRoutes = {
  goodsKinds: route({
    method: 'GET',
    path: '/etds/goods-kinds',
    summary: "The ministry's kinds of goods, whole",
    access: 'user',
    topics: ['etds'],
    response: pageOf(goodsKind),
  }),
  all: route({
    method: 'GET',
    path: '/etds/code-lists',
    summary: "All of the ministry's code lists",
    access: 'carrier',
    topics: ['etds'],
    response: codeLists,
  }),
};
