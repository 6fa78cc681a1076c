import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../theme';
import { useBottomInset } from './Page';
import { Row } from './Stack';
import { useLayout } from './use-layout';

interface SplitProps {
  list: ReactNode;
  /** A map or the chosen record. */
  detail: ReactNode;
  /** Which of the two a window shows when it has room for only one. */
  show?: 'list' | 'detail';
}

/** A list beside its map or detail. For a Screen with `scroll={false}` and `width="wide"`. */
export function Split({ list, detail, show = 'list' }: SplitProps): ReactNode {
  const { wide } = useLayout();
  const paddingBottom = useBottomInset() + (wide ? space.xxl : space.md);
  return (
    <Row gap="xxl" align="stretch" grow>
      {(wide || show === 'list') && <View style={wide ? styles.list : styles.fill}>{list}</View>}
      {(wide || show === 'detail') && (
        <View style={[styles.fill, { paddingBottom }]}>{detail}</View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ list: { width: size.splitList }, fill: { flex: 1 } });
