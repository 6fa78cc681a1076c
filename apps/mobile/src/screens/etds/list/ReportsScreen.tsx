import { etdsAccountRoutes, reportRoutes, type ReportFilter } from '@freight-match/core';
import FileText from 'lucide-react-native/icons/file-text';
import SearchX from 'lucide-react-native/icons/search-x';
import Settings from 'lucide-react-native/icons/settings';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionNotice } from '../../../components/etds/ConnectionNotice';
import { useStatusPoll } from '../../../components/etds/use-status-poll';
import { useSearchText } from '../../../components/use-search-text';
import type { ScreenProps } from '../../../navigation/types';
import { useList, useQuery } from '../../../store';
import {
  Button,
  ChipGroup,
  EmptyState,
  IconButton,
  List,
  Row,
  Screen,
  Search,
  Stack,
} from '../../../ui';
import { SheetsButton } from '../sheets';
import { FilterSheet } from './FilterSheet';
import { ReportCard } from './ReportCard';
import { hiddenFilterCount, statusesOf, viewNames, viewOf, type View } from './views';

export function ReportsScreen({ navigation, route }: ScreenProps<'Reports'>): ReactNode {
  const { t } = useTranslation();
  const { typed, setTyped, sought } = useSearchText();
  const [chosen, setChosen] = useState<ReportFilter>({ status: statusesOf(route.params?.view) });
  const [isFiltering, setFiltering] = useState(false);
  const filter = { ...chosen, q: sought || undefined };
  const poll = useStatusPoll();
  const reports = useList(reportRoutes.list, { query: filter }, { ...poll, keepPrevious: true });
  const account = useQuery(etdsAccountRoutes.get, {}, poll).data;
  const hidden = hiddenFilterCount(filter);
  const view = viewOf(filter);

  function labelOf(name: View): string {
    const count = name !== 'all' && account?.[name];
    return count ? `${t(`etds.list.view.${name}`)} (${count})` : t(`etds.list.view.${name}`);
  }

  function showAll(): void {
    setTyped('');
    setChosen({});
  }

  return (
    <Screen
      title={t('etds.title')}
      testID="reports-screen"
      scroll={false}
      actions={
        <>
          <SheetsButton filter={filter} />
          <IconButton
            icon={Settings}
            label={t('etds.settings')}
            testID="open-etds-account"
            onPress={() => navigation.navigate('EtdsAccount')}
          />
        </>
      }
      pinned={
        <Row>
          <Stack grow>
            <Search
              label={t('etds.list.search')}
              testID="report-search"
              value={typed}
              onChangeText={setTyped}
            />
          </Stack>
          <IconButton
            icon={SlidersHorizontal}
            variant={hidden > 0 ? 'main' : 'soft'}
            count={hidden}
            label={t('etds.list.filters')}
            testID="open-filters"
            onPress={() => setFiltering(true)}
          />
        </Row>
      }
      footer={
        <Button
          label={t('etds.report')}
          testID="new-report"
          onPress={() => navigation.navigate('ReportLoad')}
        />
      }
    >
      <List
        query={reports}
        testID="report-list"
        header={
          <Stack gap="xs">
            <ConnectionNotice />
            <ChipGroup
              label={t('etds.account.state')}
              testID="report-view"
              options={viewNames.map((name) => ({ value: name, label: labelOf(name) }))}
              value={view}
              onChange={(name) => setChosen({ ...chosen, status: statusesOf(name) })}
            />
          </Stack>
        }
        empty={
          view === 'all' && hidden === 0 && !sought ? (
            <EmptyState icon={FileText} title={t('etds.empty')} caption={t('etds.emptyCaption')} />
          ) : (
            <EmptyState icon={SearchX} title={t('etds.list.noMatch')}>
              <Button
                variant="second"
                label={t('etds.list.showAll')}
                testID="show-all-reports"
                onPress={showAll}
              />
            </EmptyState>
          )
        }
        renderItem={(report) => <ReportCard report={report} />}
      />
      {isFiltering && (
        <FilterSheet filter={chosen} onChange={setChosen} onClose={() => setFiltering(false)} />
      )}
    </Screen>
  );
}
