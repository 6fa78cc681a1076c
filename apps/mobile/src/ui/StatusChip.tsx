import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size, space, statusTones, type StatusTone } from '../theme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface StatusChipProps {
  tone: StatusTone;
  label: string;
  testID?: string;
}

export function StatusChip({ tone, label, testID }: StatusChipProps): ReactNode {
  const { fill, text } = statusTones[tone];
  return (
    <Row gap="tight" testID={testID} style={[styles.chip, { backgroundColor: fill }]}>
      {tone === 'needsFixing' ? (
        <Icon icon={CircleAlert} size="inline" color="error" />
      ) : (
        <View style={[styles.dot, { backgroundColor: text }]} />
      )}
      <Text variant="chip" lines={1} style={{ color: text }}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: { paddingHorizontal: space.md, paddingVertical: space.xs, borderRadius: radius.round },
  dot: { width: size.dot, height: size.dot, borderRadius: radius.round },
});
