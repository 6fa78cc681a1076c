import { laneLabel, type FoundLoad, type Point } from '@freight-match/core';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MapView, type MapCircle, type MapMarker } from '../../../platform/map';
import type { List } from '../../../store';
import { radius, size, space } from '../../../theme';
import { Chip, Row, Tag } from '../../../ui';

interface LoadMapProps {
  loads: List<FoundLoad>;
  area: { centre: Point; radiusKm: number } | undefined;
  /** Names the search, so that the camera moves for a new one and not for each new load. */
  searchKey: string;
  renderCard: (load: FoundLoad) => ReactNode;
}

/** The loads of the list, at their pickups. A pin brings up its card. */
export function LoadMap({ loads, area, searchKey, renderCard }: LoadMapProps): ReactNode {
  const { t } = useTranslation();
  const [openId, setOpenId] = useState<string>();
  const opened = loads.items.find(({ id }) => id === openId);
  const markers = useMemo(
    () =>
      loads.items.map(({ id, origin, destination }): MapMarker => ({
        id,
        kind: 'load',
        point: origin,
        label: laneLabel(origin, destination),
        selected: id === openId,
      })),
    [loads.items, openId],
  );
  const circles = useMemo((): MapCircle[] => (area ? [{ id: 'radius', ...area }] : []), [area]);
  return (
    <MapView
      label={t('loads.find.mapLabel')}
      testID="load-map"
      fallback={t('loads.find.mapFallback')}
      markers={markers}
      circles={circles}
      fitKey={`${searchKey} ${loads.isLoading}`}
      onMarkerPress={setOpenId}
      onPress={() => setOpenId(undefined)}
      style={styles.map}
    >
      <Row justify="center" style={styles.top}>
        {loads.hasMore && (
          <Chip label={t('loads.find.more')} testID="map-more-loads" onPress={loads.loadMore} />
        )}
        {loads.error && (
          <Chip label={t('common.retry')} testID="map-retry" onPress={loads.refetch} />
        )}
        {loads.firstPage?.items.length === 0 && <Tag label={t('loads.find.noneTitle')} />}
      </Row>
      {opened && (
        <View style={styles.preview} testID="load-preview">
          {renderCard(opened)}
        </View>
      )}
    </MapView>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, borderRadius: radius.panel, overflow: 'hidden' },
  top: {
    position: 'absolute',
    top: space.md,
    left: size.disc,
    right: size.disc,
    pointerEvents: 'box-none',
  },
  preview: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    bottom: space.xxxl,
    maxWidth: size.splitList,
  },
});
