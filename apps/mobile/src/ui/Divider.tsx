import type { ReactNode } from 'react';
import { View } from 'react-native';
import { colors, stroke } from '../theme';

export function Divider(): ReactNode {
  return <View style={{ height: stroke.thin, backgroundColor: colors.divider }} />;
}
