import { createContext, useContext, type ReactNode, type Ref } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, size, space, stroke } from '../theme';
import { Stack } from './Stack';
import { useLayout } from './use-layout';
import { usePullToRefresh } from './use-pull-to-refresh';

const widths = { narrow: size.dialog, column: size.column, wide: size.content, full: undefined };

export interface PageProps {
  testID: string;
  /** How far the content may spread on a wide window. `full` has no gutters, for a map. */
  width?: keyof typeof widths;
  /** Turn off for a List, a Split or a map, which fill the page and scroll themselves. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Stays under the header while the content scrolls: a search, segments or a progress bar. */
  pinned?: ReactNode;
  /** Stays at the foot of the page, above the keyboard. */
  footer?: ReactNode;
  onRefresh?: () => unknown;
  children?: ReactNode;
}

/** The room under the last block that the home bar takes, unless tabs or a footer sit there. */
const BottomInset = createContext(0);
export const useBottomInset = (): number => useContext(BottomInset);

/** The frame that screens and full-screen modals share. */
export function Page(props: PageProps & { header: ReactNode; aboveTabs?: boolean }): ReactNode {
  const { testID, width = 'column', scroll = true, header, pinned, footer, children } = props;
  const insets = useSafeAreaInsets();
  const { gutter, roomy } = useLayout();
  const refresh = usePullToRefresh(props.onRefresh);
  const homeBar = props.aboveTabs ? 0 : insets.bottom;
  const bottom = footer ? 0 : homeBar;
  // A browser has no status bar to keep the title off the top edge.
  const headroom = roomy ? insets.top + space.lg : Math.max(insets.top, space.md);
  const maxWidth = widths[width];
  const column: ViewStyle = {
    width: '100%',
    maxWidth: maxWidth && maxWidth + 2 * gutter,
    alignSelf: 'center',
    paddingHorizontal: gutter,
  };

  return (
    <KeyboardAvoidingView
      behavior={Platform.OS === 'web' ? undefined : 'padding'}
      testID={testID}
      style={[styles.page, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <View style={[column, { paddingTop: header ? headroom : insets.top }]}>
        {header}
        {pinned ? <Stack style={styles.pinned}>{pinned}</Stack> : null}
      </View>
      {scroll ? (
        <ScrollView
          ref={props.scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          refreshControl={refresh && <RefreshControl {...refresh} />}
          contentContainerStyle={[column, styles.content, { paddingBottom: bottom + space.xxxl }]}
        >
          {children}
        </ScrollView>
      ) : (
        <BottomInset value={bottom}>
          <View style={[styles.fill, width !== 'full' && column]}>{children}</View>
        </BottomInset>
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: homeBar + space.md }]}>
          <Stack gap="sm" style={[column, width === 'wide' && { maxWidth: size.column }]}>
            {footer}
          </Stack>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  pinned: { paddingBottom: space.md },
  content: { flexGrow: 1, gap: space.lg, paddingTop: space.xs },
  footer: { paddingTop: space.md, borderTopWidth: stroke.thin, borderTopColor: colors.outline },
});
