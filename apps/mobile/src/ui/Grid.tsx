import { Children, type ReactNode } from 'react';
import type { Space } from '../theme';
import { Row, Stack } from './Stack';

interface GridProps {
  columns?: number;
  gap?: Space;
  /** Takes the free height of its parent. */
  fill?: boolean;
  children: ReactNode;
}

/** Equal columns, filled row by row. */
export function Grid({ columns = 2, gap = 'md', fill = false, children }: GridProps): ReactNode {
  const cells = Children.toArray(children);
  const height = fill && { flexGrow: 1 };
  return (
    <Stack gap={gap} style={height}>
      {Array.from({ length: Math.ceil(cells.length / columns) }, (_, row) => (
        <Row key={row} gap={gap} align="stretch" style={height}>
          {Array.from({ length: columns }, (_, column) => (
            <Stack key={column} grow>
              {cells[row * columns + column]}
            </Stack>
          ))}
        </Row>
      ))}
    </Stack>
  );
}
