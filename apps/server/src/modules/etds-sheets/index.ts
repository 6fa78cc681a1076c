import {
  MAX_SHEET_BYTES,
  MINUTE_MS,
  reportSheetRoutes,
  type SheetFormat,
} from '@freight-match/core';
import type { Call } from '../../http';
import type { Module } from '../../services';
import { codeListsFor } from '../etds';
import { exportReports, writeTemplate, type Writer } from './exporting';
import { openSheetFiles } from './files';
import { importTrips, previewImport } from './importing';
import { findTripSheet, type TripSheet } from './table';
import type { Importer } from './verdicts';

type Upload = Pick<
  Call<typeof reportSheetRoutes.preview>,
  'caller' | 'language' | 'query' | 'body'
>;
type CarrierCall = Pick<Upload, 'caller' | 'language'>;

const options = { limit: { max: 30, windowMs: MINUTE_MS }, maxBytes: MAX_SHEET_BYTES };

export const etdsSheetsModule: Module = (services, host) => {
  const files = openSheetFiles();
  host.onClose(files.close);

  const importer = ({ caller, language }: CarrierCall): Importer => ({
    services,
    language,
    carrierId: caller.id,
  });

  const sheetOf = async ({ body, query }: Upload): Promise<TripSheet> =>
    findTripSheet(await files.read(body.bytes), query.sheet);

  const writer = async (
    { caller, language }: CarrierCall,
    format: SheetFormat,
  ): Promise<Writer> => ({
    files,
    format,
    language,
    lists: await codeListsFor(services, caller.id),
  });

  host.handle(
    reportSheetRoutes.template,
    async (call) => writeTemplate(await writer(call, call.query.format)),
    options,
  );

  host.handle(
    reportSheetRoutes.preview,
    async (call) => previewImport(importer(call), await sheetOf(call)),
    options,
  );

  host.handle(
    reportSheetRoutes.import,
    async (call) => ({
      counts: await importTrips(importer(call), await sheetOf(call), call.query.invalid),
    }),
    options,
  );

  host.handle(
    reportSheetRoutes.export,
    async (call) => {
      const { db, config } = services;
      const reader = { db, config, carrierId: call.caller.id, language: call.language };
      return exportReports(await writer(call, call.query.format), reader, call.query);
    },
    options,
  );
};
