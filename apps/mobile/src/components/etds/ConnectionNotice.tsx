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

export function BlockNotice({ block, title }: { block: QueueBlock; title?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice tone="warning" title={title} text={t(`etds.blocked.${block}`)} testID="queue-blocked">
      <AccountLink block={block} />
    </Notice>
  );
}

/** The way to lift a block, for those that a carrier can lift. */
export function AccountLink({ block }: { block: QueueBlock }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (block === 'not_connected') return null;
  return (
    <Link
      label={t(`etds.unblock.${block}`)}
      testID="fix-etds-account"
      onPress={() => navigation.navigate('EtdsAccount')}
    />
  );
}
