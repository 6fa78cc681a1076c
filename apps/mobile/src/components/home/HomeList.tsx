import { useNavigation } from '@react-navigation/native';
import { Children, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TabParams } from '../../navigation/types';
import { Grid, Link, Section, useLayout } from '../../ui';

/** How many records of a kind a Home shows before its link to the full list. */
const HOME_LIST_LENGTH = 5;

interface HomeListProps {
  title: string;
  testID: string;
  /** The tab that has them all. */
  tab: keyof TabParams;
  children: ReactNode;
}

/** The newest few cards of a kind, or nothing when there are none. */
export function HomeList({ title, testID, tab, children }: HomeListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { wide } = useLayout();
  const cards = Children.toArray(children).slice(0, HOME_LIST_LENGTH);
  if (cards.length === 0) return null;
  return (
    <Section
      title={title}
      testID={testID}
      action={
        <Link
          label={t('home.seeAll')}
          testID={`${testID}-all`}
          onPress={() => navigation.navigate('Tabs', { screen: tab })}
        />
      }
    >
      <Grid columns={wide ? 2 : 1}>{cards}</Grid>
    </Section>
  );
}
