import type { ReactNode } from 'react';
import { size } from '../theme';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface SectionProps {
  title: string;
  /** Usually a Link, shown at the end of the heading's row. */
  action?: ReactNode;
  testID?: string;
  children?: ReactNode;
}

export function Section({ title, action, testID, children }: SectionProps): ReactNode {
  return (
    <Stack gap="xs" testID={testID}>
      <Row style={{ minHeight: size.touch }}>
        <Text variant="section" heading={2} grow>
          {title}
        </Text>
        {action}
      </Row>
      <Stack>{children}</Stack>
    </Stack>
  );
}
