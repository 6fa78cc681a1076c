import { etdsAccountRoutes } from '@freight-match/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction, useOnline } from '../../store';
import { Switch } from '../../ui';

export function AutomaticSwitch(props: { value: boolean; inMenu?: boolean }): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const setting = useAction(etdsAccountRoutes.setAutomatic);
  return (
    <Switch
      {...props}
      label={t('etds.automatic.label')}
      caption={t('etds.automatic.caption')}
      testID="automatic-reporting"
      disabled={!online}
      onChange={(automatic) => void setting.run({ body: { automatic } })}
    />
  );
}
