import * as z from 'zod';
import {
  day,
  fileDownload,
  freeText,
  id,
  idParams,
  MAX_NAME_LENGTH,
  pageOf,
  pageQuery,
  queryList,
  route,
} from '../api';
import { etdsReport, reportStatus } from './report';
import { MAX_REPORT_NOTE_LENGTH, ministryCode, reportInput } from './trip';

export const reportFilter = z.object({
  /** Words to find among the plates, names, places and reference. */
  q: freeText(MAX_NAME_LENGTH).optional(),
  status: queryList(reportStatus).optional(),
  vehicleId: id.optional(),
  /** The first and last day on which the trip starts. */
  from: day.optional(),
  to: day.optional(),
});
export type ReportFilter = z.output<typeof reportFilter>;

export const reportCancellation = z.object({
  /** One of the code lists' `cancelReasons`; the first unless given. */
  reasonCode: ministryCode.optional(),
  reason: freeText(MAX_REPORT_NOTE_LENGTH).optional(),
});

export const reportEdit = reportInput.safeExtend({
  /** Of the report that was edited. Without it, an edit cannot remove a shipment's load. */
  revision: z.int().nonnegative().optional(),
});
export type ReportEdit = z.output<typeof reportEdit>;

const reports = { access: 'carrier', topics: ['etds'] } as const;
const oneReport = { ...reports, params: idParams, response: etdsReport } as const;

export const reportRoutes = {
  save: route({
    ...reports,
    method: 'POST',
    path: '/etdsreports',
    summary: 'Save a report and queue it for U-ETDS',
    body: reportInput,
    response: etdsReport,
    creates: true,
  }),
  list: route({
    ...reports,
    method: 'GET',
    path: '/etdsreports',
    summary: 'My reports, newest first',
    query: pageQuery.extend(reportFilter.shape),
    response: pageOf(etdsReport),
  }),
  get: route({ ...oneReport, method: 'GET', path: '/etdsreports/:id', summary: 'One report' }),
  edit: route({
    ...oneReport,
    method: 'PUT',
    path: '/etdsreports/:id',
    summary: "Correct a report; the ministry's record follows",
    body: reportEdit,
  }),
  resend: route({
    ...oneReport,
    method: 'POST',
    path: '/etdsreports/:id/resend',
    summary: 'Send a waiting, rejected or failed report now',
  }),
  cancel: route({
    ...oneReport,
    method: 'POST',
    path: '/etdsreports/:id/cancel',
    summary: 'Cancel a report, at the ministry too',
    body: reportCancellation.nullish(),
  }),
  fileByHand: route({
    ...oneReport,
    method: 'POST',
    path: '/etdsreports/:id/filed-by-hand',
    summary: 'Say that the trip was filed on e-Devlet: stops the retries and cancels our copy',
  }),
  pdf: route({
    ...oneReport,
    method: 'GET',
    path: '/etdsreports/:id/pdf',
    summary: "The ministry's PDF of a report that has a reference",
    response: fileDownload,
  }),
};
