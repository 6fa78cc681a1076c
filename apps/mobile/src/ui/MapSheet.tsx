import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { space } from '../theme';
import { sheetLook } from './sheet-look';
import { Stack } from './Stack';

const stops = ['22%', '55%', '92%'];

/** Rests over the foot of a map, with no scrim, so that the map stays usable. */
export function MapSheet({ testID, children }: { testID: string; children: ReactNode }): ReactNode {
  return (
    <BottomSheet {...sheetLook} snapPoints={stops} enableDynamicSizing={false}>
      <BottomSheetScrollView>
        <Stack testID={testID} padding="lg" style={{ paddingTop: space.xs }}>
          {children}
        </Stack>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}
