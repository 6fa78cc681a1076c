import { MINUTE_MS, photoRoutes } from '@freight-match/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { pickPhotos, shrunkUpload, type PhotoOrigin } from '../../platform/photos/pick';
import { useAction } from '../../store';

export interface PhotoUpload {
  /** Lets the user pick as many as there is room for, and uploads them one by one. */
  add: (origin: PhotoOrigin, room: number) => Promise<void>;
  most: number;
  isBusy: boolean;
  denied: boolean;
  problem: string | undefined;
}

export function usePhotoUpload(most: number, onUploaded: (url: string) => void): PhotoUpload {
  const { t } = useTranslation();
  // A photo over a weak signal needs longer than an ordinary call.
  const upload = useAction(photoRoutes.upload, { silent: true, timeoutMs: MINUTE_MS });
  const [isBusy, setBusy] = useState(false);
  const [denied, setDenied] = useState(false);
  const [problem, setProblem] = useState<string>();
  const unreadable = (): undefined => void setProblem(t('photos.unreadable'));

  async function send(uri: string): Promise<void> {
    const body = await shrunkUpload(uri).catch(unreadable);
    if (!body) return;
    const outcome = await upload.run({ body });
    if (outcome.ok) onUploaded(outcome.data.url);
    else setProblem(outcome.error.message);
  }

  async function add(origin: PhotoOrigin, room: number): Promise<void> {
    setProblem(undefined);
    const picked = await pickPhotos(origin, room).catch(unreadable);
    setDenied(picked === null);
    if (!picked) return;
    if (picked.length > room) setProblem(t('photos.tooMany', { most }));
    setBusy(true);
    for (const uri of picked.slice(0, room)) await send(uri);
    setBusy(false);
  }

  return { add, most, isBusy, denied, problem };
}
