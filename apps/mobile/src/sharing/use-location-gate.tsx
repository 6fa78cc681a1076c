import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { locator, type LocationAccess } from '../platform/location';
import { askToShare } from '../tracking/permission';
import { confirm } from '../ui';
import { LocationGuidance } from './LocationGuidance';

export interface LocationGate {
  /** Asks for whatever is missing, and says whether a trip could now be shared. */
  ask: () => Promise<boolean>;
  /** How to enable location, after a refusal. */
  guidance: ReactNode;
}

export function useLocationGate(): LocationGate {
  const { t } = useTranslation();
  const [access, setAccess] = useState<LocationAccess>('granted');
  const isRefused = access !== 'granted';

  useEffect(() => {
    if (!isRefused) return;
    const returns = AppState.addEventListener('change', (state) => {
      if (state === 'active') void locator.access().then(setAccess);
    });
    return () => returns.remove();
  }, [isRefused]);

  async function ask(): Promise<boolean> {
    const answer = await askToShare(() =>
      confirm({
        title: t('tracking.reason.title'),
        message: t('tracking.reason.text'),
        confirmLabel: t('tracking.reason.go'),
      }),
    ).catch((): LocationAccess => 'denied');
    setAccess(answer);
    return answer === 'granted';
  }

  return { ask, guidance: isRefused && <LocationGuidance obstacle={access} /> };
}
