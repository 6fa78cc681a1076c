// The libraries that drag it are large, so a browser fetches them along with the map.
import { lazy, Suspense, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../theme';
import { panelLook } from './look';

/** For when they cannot be fetched, as with no connection. */
function StillPanel({ children }: { children: ReactNode }): ReactNode {
  return <ScrollView style={styles.still}>{children}</ScrollView>;
}

const Panel = lazy(() =>
  import('./DraggedPanel').then(
    ({ DraggedPanel }) => ({ default: DraggedPanel }),
    () => ({ default: StillPanel }),
  ),
);

export function MapPanel({ children }: { children: ReactNode }): ReactNode {
  return (
    <Suspense>
      <Panel>{children}</Panel>
    </Suspense>
  );
}

const styles = StyleSheet.create({
  still: {
    ...panelLook,
    position: 'absolute',
    insetInline: 0,
    bottom: 0,
    maxHeight: '55%',
    paddingTop: space.md,
  },
});
