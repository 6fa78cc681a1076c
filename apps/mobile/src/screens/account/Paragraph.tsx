import type { ReactNode } from 'react';
import { Stack, Text } from '../../ui';

export function Paragraph({ title, text }: { title: string; text: string }): ReactNode {
  return (
    <Stack gap="xs">
      <Text variant="overline">{title}</Text>
      <Text>{text}</Text>
    </Stack>
  );
}
