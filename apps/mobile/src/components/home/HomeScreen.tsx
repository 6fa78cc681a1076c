import type { Topic } from '@freight-match/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefresh, useUser } from '../../store';
import { Screen } from '../../ui';
import { InboxButton } from '../inbox/InboxButton';
import { CarbonCard } from '../routing/CarbonCard';

const shownTopics: Topic[] = ['shipments', 'loads', 'offers', 'vehicles', 'notifications'];

/** The frame of both Homes: a greeting by first name, the inbox and the CO₂ saved. */
export function HomeScreen({
  testID,
  children,
}: {
  testID: string;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { name, companyName } = useUser();
  const refresh = useRefresh();
  return (
    <Screen
      title={t('home.greeting', { name: name.split(' ')[0] })}
      caption={companyName ?? undefined}
      testID={testID}
      width="wide"
      actions={<InboxButton />}
      onRefresh={() => refresh(...shownTopics)}
    >
      {children}
      <CarbonCard />
    </Screen>
  );
}
