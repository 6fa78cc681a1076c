import { MINUTE_MS, type fileDownload, type Route, type RouteInput } from '@freight-match/core';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../store';
import { toast } from '../../ui';
import { saveFile } from './save';

export interface Download<R extends Route> {
  /** Whether the file reached the user. Never rejects: a failure is shown in a toast. */
  run: (input: RouteInput<R>, fileName: string) => Promise<boolean>;
  isBusy: boolean;
}

/** Fetches a route's file, which a browser then downloads and a phone offers to share. */
export function useDownload<R extends Route & { response: typeof fileDownload }>(
  route: R,
): Download<R> {
  const { t } = useTranslation();
  const fetching = useAction(route, { timeoutMs: MINUTE_MS });

  async function run(input: RouteInput<R>, fileName: string): Promise<boolean> {
    const reply = await fetching.run(input);
    try {
      if (reply.ok) await saveFile(reply.data, fileName);
      return reply.ok;
    } catch {
      toast.error(t('sheets.notSaved'));
      return false;
    }
  }

  return { run, isBusy: fetching.isBusy };
}
