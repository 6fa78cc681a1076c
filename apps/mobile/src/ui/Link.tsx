import type { ReactNode } from 'react';
import { size, type Color } from '../theme';
import { Icon, type Glyph } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable, type Named } from './Touchable';

interface LinkProps extends Named {
  onPress: () => unknown;
  icon?: Glyph;
  color?: Color;
  align?: 'start' | 'center';
  disabled?: boolean;
}

/** A quiet action, in words alone. */
export function Link({ onPress, icon, color = 'action', align, ...rest }: LinkProps): ReactNode {
  return (
    <Touchable {...rest} onPress={() => void onPress()} style={{ flexShrink: 1 }}>
      <Row gap="tight" justify={align} style={{ minHeight: size.touch, minWidth: size.touch }}>
        {icon && <Icon icon={icon} size="small" color={color} />}
        <Text variant="strong" color={color}>
          {rest.label}
        </Text>
      </Row>
    </Touchable>
  );
}
