import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeaveGuard } from '../../../forms';
import { drafts, type Draft } from '../../../platform/drafts';
import { useUser } from '../../../store';
import { toast } from '../../../ui';
import type { KeptReport, Opening } from './opening';
import type { ReportForm } from './typed-report';

/** The draft as it was when the screen opened; undefined until it has been read. */
export function useStoredDraft(name: string): Draft<KeptReport> | null | undefined {
  const { id: userId } = useUser();
  const [draft, setDraft] = useState<Draft<KeptReport> | null>();
  useEffect(() => void drafts.read<KeptReport>(userId, name).then(setDraft), [userId, name]);
  return draft;
}

interface KeptDraft {
  /** The form holds something that the user typed, now or in an earlier visit. */
  hasTyping: boolean;
  /** Erases this form's draft and keeps no more. */
  erase: () => void;
  /** Erases the draft and goes, without a question. */
  finish: (navigate: () => void) => void;
}

/** Stores the form on every change. Leaving asks first only if the device could not store it. */
export function useKeptDraft(name: string, form: ReportForm, opening: Opening): KeptDraft {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: userId } = useUser();
  const [state, setState] = useState<'untouched' | 'kept' | 'unkept'>(
    opening.from === 'draft' ? 'kept' : 'untouched',
  );
  const isErased = useRef(false);
  const leave = useLeaveGuard(state === 'unkept');
  const { subscribe } = form;

  useEffect(() => {
    let last = JSON.stringify(opening.values);
    return subscribe({
      formState: { values: true },
      callback({ values }) {
        const text = JSON.stringify(values);
        if (text === last || isErased.current) return;
        last = text;
        const content: KeptReport = { values, basis: opening.basis };
        void drafts.write(userId, name, content).then((ok) => setState(ok ? 'kept' : 'unkept'));
      },
    });
  }, [subscribe, userId, name, opening]);

  useEffect(() => {
    if (state !== 'kept') return;
    return navigation.addListener('beforeRemove', () => {
      if (!isErased.current) toast.info(t('reportForm.draft.left'));
    });
  }, [navigation, state, t]);

  function erase(): void {
    isErased.current = true;
    // While this form is untouched, what is stored is another unfinished report.
    if (state !== 'untouched') void drafts.remove(userId, name);
  }

  return {
    hasTyping: state !== 'untouched',
    erase,
    finish(navigate) {
      erase();
      leave(navigate);
    },
  };
}
