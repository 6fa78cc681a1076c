import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { colors, radius } from '../theme';
import { Stack } from '../ui';
import { MARK_GRID, MARK_PATH } from './drawing';

const looks = {
  tile: { fill: colors.action, ink: colors.page, corner: radius.card, share: 0.72 },
  disc: { fill: colors.page, ink: colors.action, corner: radius.round, share: 0.6 },
};

export function Mark({
  side,
  look = 'tile',
}: {
  side: number;
  look?: keyof typeof looks;
}): ReactNode {
  const { fill, ink, corner, share } = looks[look];
  return (
    <Stack
      aria-hidden
      align="center"
      justify="center"
      style={{ width: side, height: side, borderRadius: corner, backgroundColor: fill }}
    >
      <Svg width={side * share} height={side * share} viewBox={`0 0 ${MARK_GRID} ${MARK_GRID}`}>
        <Path d={MARK_PATH} fill={ink} fillRule="evenodd" />
      </Svg>
    </Stack>
  );
}
