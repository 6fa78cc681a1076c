import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { sheetLook } from './look';

const stops = ['22%', '55%', '92%'];

export function DraggedPanel({ children }: { children: ReactNode }): ReactNode {
  return (
    <BottomSheet {...sheetLook} snapPoints={stops} enableDynamicSizing={false}>
      <BottomSheetScrollView>{children}</BottomSheetScrollView>
    </BottomSheet>
  );
}
