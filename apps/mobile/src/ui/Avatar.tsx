import { turkishCapitals } from '@freight-match/core';
import type { ReactNode } from 'react';
import { colors, radius, size } from '../theme';
import { Stack } from './Stack';
import { Text } from './Text';

export function Avatar({ name, large = false }: { name: string; large?: boolean }): ReactNode {
  const side = large ? size.disc : size.tile;
  const [initial = ''] = name.trim();
  return (
    <Stack
      aria-hidden
      align="center"
      justify="center"
      style={{
        width: side,
        height: side,
        borderRadius: radius.round,
        backgroundColor: colors.action,
      }}
    >
      <Text variant={large ? 'question' : 'cardTitle'} color="onDark" allowFontScaling={false}>
        {turkishCapitals(initial)}
      </Text>
    </Stack>
  );
}
