import type { ReactNode } from 'react';
import { Card } from './Card';
import { Divider } from './Divider';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { useLayout } from './use-layout';

/** In letters. On a phone a longer value, such as an address, reads better under its label. */
const LONGEST_BESIDE_LABEL = 48;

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
          <Row justify="between" align="baseline" wrap>
            <Text variant="caption">{total.label}</Text>
            <Text variant="section" align="right" testID={total.testID} selectable>
              {total.value}
            </Text>
          </Row>
        </>
      ) : null}
      {children}
    </Card>
  );
}

export function FactRow({ label, value, testID }: Fact): ReactNode {
  const { roomy } = useLayout();
  if (!roomy && value && value.length > LONGEST_BESIDE_LABEL)
    return (
      <Stack gap="hair">
        <Text variant="caption">{label}</Text>
        <Text variant="value" testID={testID} selectable>
          {value}
        </Text>
      </Stack>
    );
  return (
    <Row gap="lg" align="baseline">
      <Text variant="caption" style={{ maxWidth: '50%', flexShrink: 0 }}>
        {label}
      </Text>
      <Text variant="value" align="right" testID={testID} selectable grow>
        {value}
      </Text>
    </Row>
  );
}
