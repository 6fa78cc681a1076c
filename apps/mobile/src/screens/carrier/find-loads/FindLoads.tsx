import {
  formatKm,
  loadRoutes,
  misfits,
  townName,
  type FoundLoad,
  type Place,
} from '@freight-match/core';
import Check from 'lucide-react-native/icons/check';
import ListIcon from 'lucide-react-native/icons/list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import Navigation from 'lucide-react-native/icons/navigation';
import PackageSearch from 'lucide-react-native/icons/package-search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadCard } from '../../../components/LoadCard';
import { useDevicePlace } from '../../../components/loads/use-device-place';
import { PlacePicker } from '../../../components/PlacePicker';
import { NoVehicles } from '../../../components/vehicles/NoVehicles';
import { useVehicles } from '../../../components/vehicles/use-vehicles';
import { skipToken, useList } from '../../../store';
import { space } from '../../../theme';
import {
  Button,
  EmptyState,
  IconButton,
  List,
  Row,
  Screen,
  Segmented,
  Split,
  Stack,
  Tag,
  Text,
  toast,
  useLayout,
} from '../../../ui';
import { filterCount, noFilters, WHOLE_COUNTRY, widerThan } from './filters';
import { FilterSheet } from './FilterSheet';
import { LoadMap } from './LoadMap';

// The map shows what the list has fetched, so a page is larger than a list alone would need.
const PAGE_SIZE = 50;

export function FindLoads(): ReactNode {
  const { t } = useTranslation();
  const { wide } = useLayout();
  const device = useDevicePlace();
  const vehicles = useVehicles();
  const [chosen, setChosen] = useState<Place>();
  const [filters, setFilters] = useState(noFilters);
  const [isFiltering, setFiltering] = useState(false);
  const [view, setView] = useState<'list' | 'map'>('list');

  const centre = chosen ?? device.point;
  const { lat, lng } = centre ?? {};
  const query = { ...filters, lat, lng, limit: PAGE_SIZE };
  const isLocating = centre === undefined;
  const loads = useList(loadRoutes.search, isLocating ? skipToken : { query });
  const area = useMemo(
    () =>
      lat === undefined || lng === undefined || filters.radius === WHOLE_COUNTRY
        ? undefined
        : { centre: { lat, lng }, radiusKm: filters.radius },
    [lat, lng, filters.radius],
  );

  const place = chosen ?? device.place;
  const words = {
    place: place ? townName(place) : t('loads.find.here'),
    radius: formatKm(filters.radius),
  };
  const scope = area ? 'within' : centre ? 'nearest' : 'everywhere';
  const applied = filterCount(filters);
  const wider = area && widerThan(area.radiusKm);

  async function searchAroundMe(): Promise<void> {
    if (await device.locate()) setChosen(undefined);
    else toast.info(t('loads.find.noLocation'));
  }

  const card = (load: FoundLoad): ReactNode => (
    <LoadCard load={load}>
      {load.distanceKm !== null && (
        <Tag icon={Navigation} label={t('loads.away', { distance: formatKm(load.distanceKm) })} />
      )}
      {vehicles.items.some((vehicle) => misfits(vehicle, load).length === 0) && (
        <Tag tint="success" icon={Check} label={t('loads.fitsYou')} />
      )}
    </LoadCard>
  );

  const widen = wider !== undefined && (
    <Button
      variant="second"
      label={
        wider === WHOLE_COUNTRY
          ? t('loads.find.widenAll')
          : t('loads.find.widen', { radius: formatKm(wider) })
      }
      testID="widen-radius"
      onPress={() => setFilters({ ...filters, radius: wider })}
    />
  );

  const centreRow = (
    <Row align="end">
      <Stack grow>
        <PlacePicker
          label={t('loads.find.centre')}
          placeholder={t('loads.find.choosePlace')}
          testID="search-centre"
          value={place}
          onChange={setChosen}
        />
      </Stack>
      <Stack style={{ paddingBottom: space.hair }}>
        <IconButton
          icon={LocateFixed}
          label={t('loads.find.useLocation')}
          testID="use-my-location"
          onPress={searchAroundMe}
        />
      </Stack>
    </Row>
  );

  return (
    <Screen
      title={t('loads.find.title')}
      caption={isLocating ? t('ui.loading') : t(`loads.find.${scope}`, words)}
      testID="find-loads"
      width="wide"
      scroll={false}
      actions={
        <IconButton
          icon={SlidersHorizontal}
          variant={applied > 0 ? 'main' : 'soft'}
          count={applied}
          label={t('loads.find.filters')}
          testID="open-filters"
          onPress={() => setFiltering(true)}
        />
      }
      pinned={
        !wide && (
          <Segmented
            label={t('loads.find.view')}
            testID="loads-view"
            options={[
              { value: 'list', label: t('loads.find.list'), icon: ListIcon },
              { value: 'map', label: t('loads.find.map'), icon: MapIcon },
            ]}
            value={view}
            onChange={setView}
          />
        )
      }
    >
      <Split
        show={view === 'map' ? 'detail' : 'list'}
        detail={
          <LoadMap loads={loads} area={area} searchKey={JSON.stringify(query)} renderCard={card} />
        }
        list={
          <List
            query={{ ...loads, isLoading: loads.isLoading || isLocating }}
            testID="load-list"
            renderItem={card}
            header={
              <>
                {centreRow}
                {vehicles.firstPage?.items.length === 0 && <NoVehicles filled />}
              </>
            }
            empty={
              <EmptyState
                icon={PackageSearch}
                title={t('loads.find.noneTitle')}
                caption={t(area ? 'loads.find.noneWithin' : 'loads.find.none', words)}
                testID="no-loads-found"
              >
                {widen}
                {applied > 0 && (
                  <Button
                    variant="soft"
                    label={t('loads.find.reset')}
                    testID="clear-filters"
                    onPress={() => setFilters({ radius: filters.radius })}
                  />
                )}
              </EmptyState>
            }
            footer={
              widen &&
              loads.items.length > 0 &&
              !loads.hasMore && (
                <>
                  <Text variant="caption" align="center">
                    {t('loads.find.endOfRadius', words)}
                  </Text>
                  {widen}
                </>
              )
            }
          />
        }
      />
      {isFiltering && (
        <FilterSheet
          filters={filters}
          hasCentre={Boolean(centre)}
          onChange={setFilters}
          onClose={() => setFiltering(false)}
        />
      )}
    </Screen>
  );
}
