// Tab and screen readers follow the document's order, which FlashList's recycled rows do not keep.
import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import type { VirtualListProps } from './virtual-list-props';

/** The screen in view, and two on either side of it. */
const SCREENS_DRAWN = 5;

export function VirtualList<Item>(props: VirtualListProps<Item>): ReactNode {
  return (
    <FlatList {...props} windowSize={SCREENS_DRAWN} onEndReachedThreshold={1} style={{ flex: 1 }} />
  );
}
