import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import type { VirtualListProps } from './virtual-list-props';

export function VirtualList<Item>(props: VirtualListProps<Item>): ReactNode {
  return <FlashList {...props} maintainVisibleContentPosition={{ disabled: true }} />;
}
