import { Children, type ReactNode } from 'react';
import type { Space } from '../theme';
import { Row, Stack } from './Stack';

interface GridProps {
  columns?: number;
  gap?: Space;
  children: ReactNode;
}

/** Equal columns, filled row by row. */
export function Grid({ columns = 2, gap = 'md', children }: GridProps): ReactNode {
  const cells = Children.toArray(children);
  return (
    <Stack gap={gap}>
      {Array.from({ length: Math.ceil(cells.length / columns) }, (_, row) => (
        <Row key={row} gap={gap} align="stretch">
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
