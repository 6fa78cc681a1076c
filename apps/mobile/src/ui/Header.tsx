import type { ReactNode } from 'react';
import { size, space } from '../theme';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { useLayout } from './use-layout';

/** In letters. A longer title would take two lines of a phone at the large size. */
const longestLargeTitle = { narrow: 13, phone: 16 };

interface HeaderProps {
  title: string;
  caption?: string | undefined;
  /** The back or close button. A title beside one is smaller. */
  leading?: ReactNode;
  actions?: ReactNode;
}

export function Header({ title, caption, leading, actions }: HeaderProps): ReactNode {
  const { narrow, roomy } = useLayout();
  const longest = roomy ? Infinity : longestLargeTitle[narrow ? 'narrow' : 'phone'];
  return (
    <Row gap="md" style={{ paddingTop: space.sm, paddingBottom: space.md }}>
      {leading}
      <Stack gap="none" justify="center" grow style={{ minHeight: size.touch }}>
        <Text
          variant={leading || title.length > longest ? 'section' : 'title'}
          heading={1}
          lines={2}
          testID="screen-title"
        >
          {title}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" lines={2}>
            {caption}
          </Text>
        )}
      </Stack>
      {actions ? <Row>{actions}</Row> : null}
    </Row>
  );
}
