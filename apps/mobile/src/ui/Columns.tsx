import type { ReactNode } from 'react';
import { Row, Stack } from './Stack';
import { useLayout } from './use-layout';

/** Two runs of blocks: side by side on a wide window, and one after the other elsewhere. */
export function Columns({ first, second }: { first: ReactNode; second: ReactNode }): ReactNode {
  const { wide } = useLayout();
  return (
    <Row gap={wide ? 'xxl' : 'lg'} align="stretch" style={!wide && { flexDirection: 'column' }}>
      <Stack gap="lg" grow={wide}>
        {first}
      </Stack>
      <Stack gap="lg" grow={wide}>
        {second}
      </Stack>
    </Row>
  );
}
