import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { noticeTones, radius, space, stroke, type NoticeTone } from '../theme';
import { Icon, type Glyph } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';

const marks = {
  info: { icon: Info, color: 'info' },
  success: { icon: CircleCheck, color: 'success' },
  warning: { icon: TriangleAlert, color: 'warning' },
  danger: { icon: CircleAlert, color: 'error' },
} as const;

interface NoticeProps {
  tone?: NoticeTone;
  icon?: Glyph;
  title?: string;
  text?: string;
  testID?: string;
  /** A Link or Button that answers the notice. */
  children?: ReactNode;
}

export function Notice({
  tone = 'info',
  icon,
  title,
  text,
  testID,
  children,
}: NoticeProps): ReactNode {
  const { fill, outline, text: color } = noticeTones[tone];
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      testID={testID}
      align="start"
      padding="md"
      style={{
        borderRadius: radius.card,
        borderWidth: stroke.thin,
        borderColor: outline,
        backgroundColor: fill,
      }}
    >
      <Icon icon={icon ?? marks[tone].icon} size="notice" color={marks[tone].color} />
      <Stack gap="xs" grow>
        {title !== undefined && (
          <Text variant="strong" style={{ color }}>
            {title}
          </Text>
        )}
        {text !== undefined && (
          <Text variant="caption" style={{ color }}>
            {text}
          </Text>
        )}
        {children ? (
          <Stack gap="xs" style={{ paddingTop: space.xs }}>
            {children}
          </Stack>
        ) : null}
      </Stack>
    </Row>
  );
}
