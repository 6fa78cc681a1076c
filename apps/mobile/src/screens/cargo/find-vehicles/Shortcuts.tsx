import {
  dayOf,
  formatKg,
  laneLabel,
  loadRoutes,
  savedSearchRoutes,
  townLabel,
  type SavedSearch,
  type SearchTerms,
} from '@freight-match/core';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Package from 'lucide-react-native/icons/package';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { choiceName, dayName } from '../../../components/availability/wording';
import { useAction, useList, useQuery } from '../../../store';
import { space } from '../../../theme';
import { IconButton, Link, Loaded, Menu, MenuItem, Row, Stack } from '../../../ui';

export interface Starts {
  onLoad: (loadId: string) => void;
  onSearch: (terms: SearchTerms) => void;
}

type Asked = Pick<SearchTerms, 'date' | 'loadType' | 'weightKg'>;

export const askedName = ({ date, loadType, weightKg }: Asked): string =>
  [dayName(date), choiceName(loadType), weightKg && formatKg(weightKg)].filter(Boolean).join(' · ');

function SavedRow({
  search,
  onSearch,
}: Pick<Starts, 'onSearch'> & { search: SavedSearch }): ReactNode {
  const { t } = useTranslation();
  const remove = useAction(savedSearchRoutes.remove);
  const { id, terms } = search;
  const { origin, destination } = terms;
  const name = destination ? laneLabel(origin, destination) : townLabel(origin);
  return (
    <Row gap="none" style={{ paddingRight: space.sm }}>
      <Stack grow>
        <MenuItem
          icon={Bookmark}
          label={name}
          caption={askedName(terms)}
          testID={`saved-search-${id}`}
          onPress={() => onSearch(terms)}
        />
      </Stack>
      <IconButton
        icon={Trash}
        label={t('availability.saved.remove', { name })}
        testID={`remove-search-${id}`}
        busy={remove.isBusy}
        onPress={() => remove.run({ params: { id } })}
      />
    </Row>
  );
}

/** The company's open loads and the user's saved searches, each a search that is one tap away. */
export function Shortcuts({ onLoad, onSearch, empty }: Starts & { empty?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const loads = useList(loadRoutes.own, { query: { phase: 'current' } });
  const saved = useQuery(savedSearchRoutes.list, {});
  return (
    <Loaded query={saved}>
      {({ items: searches }) => (
        <Stack gap="lg">
          {loads.items.length + searches.length === 0 && !loads.isLoading && empty}
          {searches.length > 0 && (
            <Menu title={t('availability.saved.title')}>
              {searches.map((search) => (
                <SavedRow key={search.id} search={search} onSearch={onSearch} />
              ))}
            </Menu>
          )}
          {loads.items.length > 0 && (
            <Menu title={t('availability.find.fromLoad')}>
              {loads.items.map((load) => (
                <MenuItem
                  key={load.id}
                  icon={Package}
                  label={laneLabel(load.origin, load.destination)}
                  caption={askedName({ ...load, date: dayOf(load.pickupTo) })}
                  testID={`search-for-${load.id}`}
                  onPress={() => onLoad(load.id)}
                />
              ))}
            </Menu>
          )}
          {loads.hasMore && (
            <Link
              label={t('availability.invite.more')}
              testID="more-loads"
              onPress={loads.loadMore}
            />
          )}
        </Stack>
      )}
    </Loaded>
  );
}
