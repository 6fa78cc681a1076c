import type { ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';

/** What the phone's list and the browser's both take. */
export interface VirtualListProps<Item> extends Pick<
  ScrollViewProps,
  'testID' | 'keyboardShouldPersistTaps' | 'refreshControl'
> {
  data: readonly Item[];
  keyExtractor: (item: Item) => string;
  renderItem: (row: { item: Item; index: number }) => ReactElement;
  onEndReached: () => void;
  ListHeaderComponent: ReactElement | null;
  ListEmptyComponent: ReactElement;
  ListFooterComponent: ReactElement;
}
