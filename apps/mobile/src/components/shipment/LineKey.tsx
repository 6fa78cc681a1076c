import type { ReactNode } from 'react';
import Svg, { Line } from 'react-native-svg';
import { iconSize, space } from '../../theme';
import { Row, Text } from '../../ui';

interface LineKeyProps {
  label: string;
  color: string;
  dashed?: boolean;
}

/** Says what one kind of line on a map means. */
export function LineKey({ label, color, dashed = false }: LineKeyProps): ReactNode {
  return (
    <Row gap="tight">
      <Svg aria-hidden width={iconSize.small} height={space.xs}>
        <Line
          x2="100%"
          y1="50%"
          y2="50%"
          stroke={color}
          strokeWidth={space.xs}
          strokeDasharray={dashed ? [space.xs, space.hair] : undefined}
        />
      </Svg>
      <Text variant="small">{label}</Text>
    </Row>
  );
}
