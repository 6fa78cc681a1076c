import type { ReactNode } from 'react';
import { Card } from './Card';
import { Icon, type Glyph } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface FigureProps {
  label: string;
  value: string;
  icon?: Glyph;
  caption?: string;
  testID?: string;
}

/** One figure on an inset tile. Put several in a Grid. */
export function Figure({ label, value, icon, caption, testID }: FigureProps): ReactNode {
  return (
    <Card tone="inset" padding="md" gap="hair" style={{ flexGrow: 1 }}>
      <Row gap="xs">
        {icon && <Icon icon={icon} size="inline" color="secondary" />}
        <Text variant="small">{label}</Text>
      </Row>
      <Text variant="price" testID={testID}>
        {value}
      </Text>
      {caption !== undefined && <Text variant="small">{caption}</Text>}
    </Card>
  );
}
