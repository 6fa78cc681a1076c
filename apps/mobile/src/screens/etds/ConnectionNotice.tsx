import { etdsAccountRoutes, type QueueBlock } from '@freight-match/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useQuery } from '../../store';
import { Link, Notice } from '../../ui';

/** Says so whenever a report saved now would not become a legal filing. */
export function ConnectionNotice(): ReactNode {
  const { t } = useTranslation();
  const account = useQuery(etdsAccountRoutes.get, {}).data;
  if (account?.blockedBy) return <BlockNotice block={account.blockedBy} />;
  return account?.connection === 'test' && <Notice tone="warning" text={t('etds.testService')} />;
}

export function BlockNotice({ block }: { block: QueueBlock }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice tone="warning" text={t(`etds.blocked.${block}`)} testID="queue-blocked">
      {block !== 'not_connected' && (
        <Link
          label={t('etds.account.open')}
          testID="fix-etds-account"
          onPress={() => navigation.navigate('EtdsAccount')}
        />
      )}
    </Notice>
  );
}
