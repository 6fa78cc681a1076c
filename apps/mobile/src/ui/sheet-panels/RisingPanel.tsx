import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureRoot } from '../../platform/gesture-root';
import { Scrim } from '../Dialog';
import { sheetLook } from './look';
import type { RisingPanelProps } from './types';

export function RisingPanel({
  topInset,
  bottomInset,
  onClose,
  children,
}: RisingPanelProps): ReactNode {
  return (
    <GestureRoot style={styles.fill}>
      <Scrim onPress={onClose} />
      <BottomSheet {...sheetLook} enablePanDownToClose topInset={topInset} onClose={onClose}>
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom: bottomInset }}
        >
          {children}
        </BottomSheetScrollView>
      </BottomSheet>
    </GestureRoot>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } });
