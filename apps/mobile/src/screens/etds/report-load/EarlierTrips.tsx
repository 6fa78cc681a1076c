import { reportRoutes, type EtdsReport, type Page } from '@freight-match/core';
import Repeat from 'lucide-react-native/icons/repeat';
import Magnifier from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { lanesOf } from '../../../components/etds/wording';
import { useSearchText } from '../../../components/use-search-text';
import { useQuery, type Query } from '../../../store';
import { FullModal, Loaded, Menu, MenuItem, Search, Text } from '../../../ui';
import { distinctTrips, partiesOf } from './summaries';

const REPORTS_READ = 20;
const TRIPS_IN_FORM = 2;

type Choose = (report: EtdsReport) => unknown;

export const useRecentReports = (search = ''): Query<Page<EtdsReport>> =>
  useQuery(
    reportRoutes.list,
    { query: { limit: REPORTS_READ, q: search || undefined } },
    { keepPrevious: true },
  );

const rowsOf = (trips: EtdsReport[], testID: string, onChoose: Choose): ReactNode[] =>
  trips.map((report, at) => (
    <MenuItem
      key={report.id}
      icon={Repeat}
      label={lanesOf(report)}
      caption={partiesOf(report)}
      testID={`${testID}-${at}`}
      onPress={() => onChoose(report)}
    />
  ));

/** The latest trips, each of which fills the whole form in one tap. */
export function EarlierTrips({ onChoose }: { onChoose: Choose }): ReactNode {
  const { t } = useTranslation();
  const [isSearching, setSearching] = useState(false);
  const reports = useRecentReports().data?.items ?? [];
  if (reports.length === 0) return null;
  const shown = distinctTrips(reports).slice(0, TRIPS_IN_FORM);
  return (
    <>
      <Menu title={t('reportForm.repeat.title')}>
        {rowsOf(shown, 'repeat-trip', onChoose)}
        {reports.length > shown.length && (
          <MenuItem
            icon={Magnifier}
            label={t('reportForm.repeat.more')}
            testID="find-trip"
            onPress={() => setSearching(true)}
          />
        )}
      </Menu>
      {isSearching && <TripSearch onChoose={onChoose} onClose={() => setSearching(false)} />}
    </>
  );
}

function TripSearch({ onChoose, onClose }: { onChoose: Choose; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { typed, setTyped, sought } = useSearchText();
  return (
    <FullModal
      open
      title={t('reportForm.repeat.title')}
      testID="trip-picker"
      onClose={onClose}
      pinned={
        <Search
          label={t('reportForm.repeat.search')}
          testID="trip-search"
          value={typed}
          onChangeText={setTyped}
        />
      }
    >
      <Loaded query={useRecentReports(sought)}>
        {({ items }) =>
          items.length === 0 ? (
            <Text color="secondary">{t('reportForm.noMatch')}</Text>
          ) : (
            <Menu>{rowsOf(distinctTrips(items), 'found-trip', onChoose)}</Menu>
          )
        }
      </Loaded>
    </FullModal>
  );
}
