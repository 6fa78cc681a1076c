import type { ReactNode } from 'react';
import { Card } from './Card';
import { Divider } from './Divider';
import { Row } from './Stack';
import { Text } from './Text';

export interface Fact {
  label: string;
  /** A fact without a value is left out. */
  value: string | null | undefined;
  testID?: string;
}

interface FactCardProps {
  title?: string;
  facts: readonly Fact[];
  total?: Fact;
  testID?: string;
  children?: ReactNode;
}

export function FactCard({ title, facts, total, testID, children }: FactCardProps): ReactNode {
  return (
    <Card testID={testID}>
      {title !== undefined && (
        <Text variant="overline" heading={2}>
          {title}
        </Text>
      )}
      {facts
        .filter((fact) => fact.value)
        .map((fact) => (
          <FactRow key={fact.label} {...fact} />
        ))}
      {total?.value ? (
        <>
          <Divider />
          <FactRow {...total} variant="section" />
        </>
      ) : null}
      {children}
    </Card>
  );
}

export function FactRow({
  label,
  value,
  testID,
  variant = 'value',
}: Fact & { variant?: 'value' | 'section' }): ReactNode {
  return (
    <Row gap="lg" align="baseline">
      <Text variant="caption" style={{ maxWidth: '50%' }}>
        {label}
      </Text>
      <Text variant={variant} align="right" testID={testID} selectable grow>
        {value}
      </Text>
    </Row>
  );
}
