import { type SearchTerms, type VehicleOrder } from '@freight-match/core';
import Bookmark from 'lucide-react-native/icons/bookmark';
import ListIcon from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Truck from 'lucide-react-native/icons/truck';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadChoiceControl } from '../../../components/availability/LoadChoiceControl';
import { size } from '../../../theme';
import {
  Button,
  Chip,
  EmptyState,
  IconButton,
  Row,
  Screen,
  Sheet,
  Split,
  Stack,
  useLayout,
} from '../../../ui';
import { FilterSheet } from './FilterSheet';
import { ForLoad } from './ForLoad';
import { InviteSheet } from './InviteSheet';
import { NothingFits, Results } from './Results';
import { ResultsMap } from './ResultsMap';
import { SaveSearch } from './SaveSearch';
import { draftOf, filterCount, termsOfLoad, useSearchForm } from './search-form';
import { SearchFields } from './SearchFields';
import { Shortcuts, type Starts } from './Shortcuts';
import { useInviting, type Inviting } from './use-inviting';
import { useResults } from './use-results';

function ChosenBar({ inviting }: { inviting: Inviting }): ReactNode {
  const { t } = useTranslation();
  const { wide } = useLayout();
  return (
    <Row align="start" style={wide && { width: size.splitList }}>
      <Stack grow>
        <Button
          needsConnection
          label={t('availability.invite.many', { count: inviting.chosen.length })}
          testID="invite-chosen"
          busy={inviting.isBusy}
          onPress={() => inviting.invite(inviting.chosen)}
        />
      </Stack>
      <IconButton
        icon={X}
        label={t('availability.invite.clear')}
        testID="clear-chosen"
        onPress={inviting.clear}
      />
    </Row>
  );
}

/** Find Vehicles. It searches for a load while it has one, and otherwise by what its form says. */
export function VehicleFinder(start: { loadId?: string; terms?: SearchTerms }): ReactNode {
  const { t } = useTranslation();
  const { wide } = useLayout();
  const [loadId, setLoadId] = useState(start.loadId);
  const [order, setOrder] = useState<VehicleOrder>('nearest');
  const [onMap, setOnMap] = useState(false);
  const [sheet, setSheet] = useState<'filters' | 'shortcuts'>();
  // A changed search starts a new list, at its top.
  const [adjustments, setAdjustments] = useState(0);
  const search = useSearchForm(start.terms);
  const terms = loadId ? undefined : search.terms;

  const { load, results, total } = useResults({ loadId, terms }, order);
  const inviting = useInviting(results.items, loadId);

  const closeSheet = (): void => setSheet(undefined);
  const starts: Starts = {
    onLoad(id) {
      closeSheet();
      setLoadId(id);
    },
    onSearch(saved) {
      closeSheet();
      setLoadId(undefined);
      search.change(draftOf(saved));
    },
  };
  function leaveLoad(change?: Partial<SearchTerms>): void {
    if (load) starts.onSearch({ ...termsOfLoad(load), ...change });
    else setLoadId(undefined);
  }

  function adjust(change: Partial<SearchTerms>): void {
    setAdjustments(adjustments + 1);
    if (terms) starts.onSearch({ ...terms, ...change });
    else leaveLoad(change);
  }

  const count = filterCount(search.draft);
  const question = loadId ? (
    <ForLoad load={load} onLeave={() => leaveLoad()} />
  ) : (
    <SearchFields search={search} />
  );
  const tools = !loadId && (
    <Row wrap style={{ rowGap: 0 }}>
      <Chip
        icon={SlidersHorizontal}
        label={t(count > 0 ? 'availability.filters.withCount' : 'availability.filters.title', {
          count,
        })}
        testID="open-filters"
        onPress={() => setSheet('filters')}
      />
      {terms && <SaveSearch terms={terms} isTyping={search.isTyping} />}
    </Row>
  );
  const choice = (
    <LoadChoiceControl
      value={load?.loadType ?? search.draft.loadType}
      onChange={(loadType) => {
        if (!loadId) search.change({ loadType });
        else if (loadType !== load?.loadType) leaveLoad({ loadType });
      }}
    />
  );
  const beginning = !search.draft.origin && (
    <Shortcuts
      {...starts}
      empty={
        <EmptyState
          filled
          icon={Truck}
          title={t('availability.find.start')}
          caption={t('availability.find.startCaption')}
        />
      }
    />
  );

  return (
    <Screen
      testID="find-vehicles"
      title={t('availability.find.title')}
      width="wide"
      scroll={false}
      actions={
        <>
          <IconButton
            icon={Bookmark}
            label={t('availability.find.shortcuts')}
            testID="open-shortcuts"
            onPress={() => setSheet('shortcuts')}
          />
          {!wide && (
            <IconButton
              icon={onMap ? ListIcon : MapIcon}
              label={t(onMap ? 'availability.find.showList' : 'availability.find.showMap')}
              testID="toggle-map"
              onPress={() => setOnMap(!onMap)}
            />
          )}
        </>
      }
      pinned={
        wide ? (
          <>
            {question}
            <Row gap="xxl">
              <Stack style={{ width: size.splitList }}>{choice}</Stack>
              {tools}
            </Row>
          </>
        ) : (
          choice
        )
      }
      footer={inviting.chosen.length > 0 && <ChosenBar inviting={inviting} />}
    >
      <Split
        show={onMap ? 'detail' : 'list'}
        list={
          <Results
            key={adjustments}
            results={results}
            total={total}
            onAdjust={adjust}
            order={order}
            onOrder={setOrder}
            inviting={inviting}
            header={
              !wide && (
                <Stack gap="xs">
                  {question}
                  {tools}
                </Stack>
              )
            }
            empty={loadId || terms ? <NothingFits terms={terms} /> : beginning}
          />
        }
        detail={
          <ResultsMap
            pickup={loadId ? load?.origin : terms?.origin}
            results={results.items}
            inviting={inviting}
          />
        }
      />
      {sheet === 'filters' && <FilterSheet search={search} onClose={closeSheet} />}
      <Sheet
        open={sheet === 'shortcuts'}
        title={t('availability.find.shortcuts')}
        testID="shortcuts"
        onClose={closeSheet}
      >
        <Shortcuts
          {...starts}
          empty={
            <EmptyState
              icon={Bookmark}
              title={t('availability.find.noShortcuts')}
              caption={t('availability.find.noShortcutsCaption')}
            />
          }
        />
      </Sheet>
      {inviting.asking && terms && (
        <InviteSheet
          vehicles={inviting.asking}
          terms={terms}
          inviting={inviting}
          onInvited={setLoadId}
        />
      )}
    </Screen>
  );
}
