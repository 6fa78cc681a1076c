import {
  formatNumber,
  MAX_SHEET_BYTES,
  reportSheetRoutes,
  SHEET_CALL_TIMEOUT_MS,
  sheetMediaTypes,
  sheetTooLarge,
  type SheetPreview,
} from '@freight-match/core';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isFinal } from '../../../api/failure';
import { useLanguage } from '../../../i18n';
import { pickFile, type PickedFile } from '../../../platform/files';
import { useAction } from '../../../store';
import { confirm, toast } from '../../../ui';

// Android and Windows know a CSV file by any of the last three.
const MEDIA_TYPES = [
  ...Object.values(sheetMediaTypes),
  'text/comma-separated-values',
  'text/plain',
  'application/vnd.ms-excel',
];

/** While the file is being read, it has neither a preview nor a problem. */
interface Chosen {
  file: PickedFile;
  preview?: SheetPreview;
  problem?: { message: string; retry?: () => Promise<void> };
}

export interface Importing extends Partial<Chosen> {
  isSending: boolean;
  choose: () => Promise<void>;
  chooseWorksheet: (name: string) => void;
  send: () => Promise<void>;
}

/** A count for a text that has a singular, written as the app writes numbers. */
export const counted = (count: number): { count: number; number: string } => ({
  count,
  number: formatNumber(count),
});

export function useImport(onQueued: () => void): Importing {
  const { t } = useTranslation();
  const language = useLanguage();
  const [chosen, setChosen] = useState<Chosen>();
  const timeoutMs = SHEET_CALL_TIMEOUT_MS;
  const previewing = useAction(reportSheetRoutes.preview, { silent: true, timeoutMs });
  const sending = useAction(reportSheetRoutes.import, { timeoutMs });
  const latest = useRef(0);

  async function read(file: PickedFile, sheet?: string): Promise<void> {
    const turn = ++latest.current;
    if (file.sizeBytes > MAX_SHEET_BYTES)
      return setChosen({ file, problem: { message: sheetTooLarge[language] } });
    setChosen({ file });
    const reply = await previewing.run({ query: { sheet }, body: file.upload });
    if (turn !== latest.current) return;
    if (reply.ok) return setChosen({ file, preview: reply.data });
    const isFilesFault = isFinal(reply.error) && reply.error.fields;
    const retry = isFilesFault ? undefined : () => read(file, sheet);
    setChosen({ file, problem: { message: reply.error.message, retry } });
  }

  async function choose(): Promise<void> {
    const file = await pickFile(MEDIA_TYPES).catch(() => toast.error(t('sheets.notPicked')));
    if (file) await read(file);
  }

  async function send(): Promise<void> {
    if (!chosen?.preview) return;
    const { counts, sheet } = chosen.preview;
    const leftOut = counts.invalid + counts.changed;
    const question = {
      title: t('sheets.partly.title'),
      message: t('sheets.partly.message', counted(leftOut)),
      confirmLabel: t('sheets.send', counted(counts.new)),
    };
    if (leftOut > 0 && !(await confirm(question))) return;
    const reply = await sending.run({
      query: { sheet: sheet ?? undefined, invalid: counts.invalid > 0 ? 'skip' : 'refuse' },
      body: chosen.file.upload,
    });
    if (!reply.ok) return;
    toast.success(t('sheets.queued', counted(reply.data.counts.new)), {
      text: t('sheets.queuedText'),
    });
    // What was left out stays in sight, to be put right.
    if (leftOut > 0) await read(chosen.file, sheet ?? undefined);
    else onQueued();
  }

  return {
    ...chosen,
    isSending: sending.isBusy,
    choose,
    chooseWorksheet: (name) => void (chosen && read(chosen.file, name)),
    send,
  };
}
