import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, View } from 'react-native';
import { useOnline } from '../store/connection';
import { space } from '../theme';
import { Link } from './Link';
import { Pending, type Request } from './Loaded';
import { Notice } from './Notice';
import { useBottomInset } from './Page';
import { Spinner } from './Spinner';
import { Stack } from './Stack';
import { usePullToRefresh } from './use-pull-to-refresh';
import { VirtualList } from './VirtualList';

export interface ListQuery<Item> extends Request {
  items: readonly Item[];
  isLoading: boolean;
  loadMore?: () => unknown;
  isLoadingMore?: boolean;
}

interface ListProps<Item> {
  query: ListQuery<Item>;
  renderItem: (item: Item, index: number) => ReactNode;
  /** An EmptyState, shown only when the server really has nothing. */
  empty: ReactNode;
  testID: string;
  /** Scrolls with the rows, above them. */
  header?: ReactNode;
  footer?: ReactNode;
}

/** A virtualised list with all its states. It scrolls itself: give its Screen `scroll={false}`. */
export function List<Item extends { id: string }>(props: ListProps<Item>): ReactNode {
  const { query, renderItem, empty, testID, header, footer } = props;
  const { t } = useTranslation();
  const online = useOnline();
  const bottom = useBottomInset();
  const refresh = usePullToRefresh(() => query.refetch());
  const stale = online && query.error && query.items.length > 0;
  return (
    <VirtualList
      testID={testID}
      data={query.items}
      keyExtractor={(item) => item.id}
      // The key keeps a recycled row from showing the state of the record that it held before.
      renderItem={({ item, index }) => (
        <View key={item.id} style={{ paddingBottom: space.md }}>
          {renderItem(item, index)}
        </View>
      )}
      onEndReached={() => void query.loadMore?.()}
      keyboardShouldPersistTaps="handled"
      refreshControl={refresh && <RefreshControl {...refresh} />}
      ListHeaderComponent={
        header ? <Stack style={{ paddingBottom: space.md }}>{header}</Stack> : null
      }
      ListEmptyComponent={
        <View>{query.isLoading || query.error ? <Pending query={query} /> : empty}</View>
      }
      ListFooterComponent={
        <Stack style={{ paddingBottom: bottom + space.xl }}>
          {query.isLoadingMore && <Spinner inline />}
          {stale && (
            <Notice tone="danger" title={t('ui.loadFailed')} text={query.error?.message}>
              <Link
                label={t('ui.retry')}
                color="error"
                testID="retry"
                onPress={() => query.refetch()}
              />
            </Notice>
          )}
          {footer}
        </Stack>
      }
    />
  );
}
