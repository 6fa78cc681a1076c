import type { ReactNode } from 'react';
import { space } from '../theme';
import { MapPanel } from './sheet-panels/MapPanel';
import { Stack } from './Stack';

/** Rests over the foot of a map, with no scrim, so that the map stays usable. */
export function MapSheet({ testID, children }: { testID: string; children: ReactNode }): ReactNode {
  return (
    <MapPanel>
      <Stack testID={testID} padding="lg" style={{ paddingTop: space.xs }}>
        {children}
      </Stack>
    </MapPanel>
  );
}
