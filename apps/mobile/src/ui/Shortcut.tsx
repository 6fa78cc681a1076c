import type { ReactNode } from 'react';
import type { Tint } from '../theme';
import { cardStyles } from './Card';
import type { Glyph } from './Icon';
import { IconTile } from './IconTile';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable, type Named } from './Touchable';
import { useLayout } from './use-layout';

interface ShortcutProps extends Named {
  icon: Glyph;
  tint?: Tint;
  caption: string;
  onPress: () => void;
}

/** A way into another screen. Put two in a Grid. */
export function Shortcut({ icon, tint, caption, ...control }: ShortcutProps): ReactNode {
  const { wide } = useLayout();
  return (
    <Touchable
      {...control}
      style={[cardStyles.outlined, { flexGrow: 1 }]}
      activeStyle={cardStyles.active}
    >
      <Stack padding="lg" justify={wide ? 'between' : 'start'} style={{ flexGrow: 1 }}>
        <IconTile icon={icon} tint={tint} />
        <Stack gap="hair">
          <Text variant="cardTitle">{control.label}</Text>
          <Text variant="caption">{caption}</Text>
        </Stack>
      </Stack>
    </Touchable>
  );
}
