import { useTranslation } from 'react-i18next';
import { signOut } from '../../store/session-tasks';
import { useAppDispatch } from '../../store/state';
import { useUser } from '../../store';
import { confirm } from '../../ui';

export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const { role } = useUser();
  const dispatch = useAppDispatch();
  return async () => {
    const agreed = await confirm({
      title: t('accounts.signOut.question'),
      message: t(`accounts.signOut.${role}`),
      confirmLabel: t('accounts.signOut.action'),
    });
    if (agreed) await dispatch(signOut());
  };
}
