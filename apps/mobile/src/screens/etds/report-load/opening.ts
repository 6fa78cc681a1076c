// Decides what the form shows when it opens: a draft, a report to edit, a copy or a blank.
import type { EtdsReport, UsualCrew } from '@freight-match/core';
import type { Draft } from '../../../platform/drafts';
import {
  blankLoad,
  blankReport,
  reportToCopy,
  reportToEdit,
  withLoads,
  type TypedReport,
} from './typed-report';

export interface KeptReport {
  values: TypedReport;
  /** What the typing began from: the content of the edited report, or the id of the copied one. */
  basis: string;
}

export type Opening = KeptReport &
  ({ from: 'blank' | 'copy' | 'report' } | { from: 'draft'; savedAt: number });

export interface Fleet {
  vehicleIds: readonly string[];
  crews: readonly UsualCrew[];
}

/** Raise the number when `TypedReport` changes shape, so that no older draft is opened. */
export const draftName = (editedId = 'new'): string => `report-1/${editedId}`;

export const basisOf = ({ payload }: EtdsReport): string => JSON.stringify(reportToEdit(payload));

export const draftOpening = ({ content, savedAt }: Draft<KeptReport>): Opening => ({
  ...content,
  from: 'draft',
  savedAt,
});

export function blankOpening({ vehicleIds, crews }: Fleet, now: number): Opening {
  const only = vehicleIds.length === 1 ? vehicleIds[0] : undefined;
  const crew = crews.find(({ vehicleId }) => vehicleId === only);
  return { from: 'blank', basis: '', values: blankReport(now, only, crew) };
}

export const copyOpening = ({ id, payload }: EtdsReport, now: number): Opening => ({
  from: 'copy',
  basis: id,
  values: reportToCopy(payload, now),
});

/** A draft of an older version opens too, so that it is not lost unseen. Its basis bars sending it. */
export function editOpening(
  report: EtdsReport,
  { draft, addLoad }: { draft?: Draft<KeptReport> | null; addLoad?: boolean | undefined } = {},
): Opening {
  const opening: Opening = draft
    ? draftOpening(draft)
    : { from: 'report', basis: basisOf(report), values: reportToEdit(report.payload) };
  const needsLoad = addLoad && opening.values.loads.every(({ id }) => id);
  return needsLoad ? { ...opening, values: withLoads(opening.values, [blankLoad()]) } : opening;
}

export function newOpening(
  { draft, copied }: { draft: Draft<KeptReport> | null; copied: EtdsReport | undefined },
  fleet: Fleet,
  now: number,
): Opening {
  if (draft && (!copied || draft.content.basis === copied.id)) return draftOpening(draft);
  return copied ? copyOpening(copied, now) : blankOpening(fleet, now);
}

/** A copy or a draft may name a vehicle that has been sold since. */
export const withinFleet = (opening: Opening, { vehicleIds }: Fleet): Opening =>
  vehicleIds.includes(opening.values.vehicleId)
    ? opening
    : { ...opening, values: { ...opening.values, vehicleId: '' } };

/** Whether the user came for the loads: a copy's weights, a load to add or a refused one. */
export function opensOnLoads({ from, values }: Opening, edited: EtdsReport | undefined): boolean {
  if (!edited) return from === 'copy';
  return values.loads.some(({ id }) => !id) || edited.payload.loads.some(({ error }) => error);
}
