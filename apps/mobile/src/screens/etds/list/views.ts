import type { ReportFilter, ReportStatus } from '@freight-match/core';

/** The quick choices above the list. */
const views = {
  all: [],
  waiting: ['queued', 'sending'],
  needingAttention: ['rejected', 'failed'],
} as const satisfies Record<string, readonly ReportStatus[]>;
export type View = keyof typeof views;
export const viewNames = Object.keys(views) as View[];

/** The name may come from an address, so any that is not a view's shows everything. */
export const statusesOf = (name: string | undefined): ReportStatus[] => [
  ...views[viewNames.find((each) => each === name) ?? 'all'],
];

/** None while the filter sheet has chosen some other set of statuses. */
export const viewOf = ({ status = [] }: ReportFilter): View | undefined =>
  viewNames.find(
    (name) =>
      views[name].length === status.length && views[name].every((one) => status.includes(one)),
  );

/** The filters that only the sheet shows. */
export const hiddenFilterCount = (filter: ReportFilter): number =>
  [!viewOf(filter), filter.vehicleId, filter.from ?? filter.to].filter(Boolean).length;
