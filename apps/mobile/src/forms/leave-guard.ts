import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { i18n } from '../i18n';
import { confirm } from '../ui';

/** For a form in a modal, which closes without navigating. */
export const confirmDiscard = (): Promise<boolean> =>
  confirm({
    title: i18n.t('common.leave.title'),
    message: i18n.t('common.leave.message'),
    confirmLabel: i18n.t('common.leave.confirm'),
    cancelLabel: i18n.t('common.leave.stay'),
    danger: true,
  });

/**
 * Asks before a screen with unsaved text is left. After saving, navigate inside the returned
 * function to go without the question: `leave(() => navigation.goBack())`.
 */
export function useLeaveGuard(isDirty: boolean): (navigate: () => void) => void {
  const navigation = useNavigation();
  const isFree = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isFree.current) navigation.dispatch(data.action);
    else void confirmDiscard().then((agreed) => agreed && navigation.dispatch(data.action));
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !isDirty) return;
    const ask = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [isDirty]);

  return useCallback((navigate) => {
    isFree.current = true;
    navigate();
  }, []);
}
