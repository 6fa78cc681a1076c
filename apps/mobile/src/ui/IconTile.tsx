import type { ReactNode } from 'react';
import { colors, radius, size, tints, type Tint } from '../theme';
import { Icon, type Glyph } from './Icon';
import { Stack } from './Stack';

const scales = {
  small: { side: size.smallTile, corner: radius.thumbnail, icon: 'small' },
  regular: { side: size.tile, corner: radius.tile, icon: 'control' },
  disc: { side: size.disc, corner: radius.round, icon: 'large' },
} as const;

interface IconTileProps {
  icon: Glyph;
  tint?: Tint;
  scale?: keyof typeof scales;
}

export function IconTile({ icon, tint = 'action', scale = 'regular' }: IconTileProps): ReactNode {
  const { side, corner, icon: iconSize } = scales[scale];
  const backgroundColor = colors[tints[tint].fill];
  return (
    <Stack
      align="center"
      justify="center"
      style={{ width: side, height: side, borderRadius: corner, backgroundColor }}
    >
      <Icon icon={icon} size={iconSize} color={tints[tint].icon} />
    </Stack>
  );
}
