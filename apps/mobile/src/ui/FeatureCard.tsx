import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors, size, space } from '../theme';
import { cardStyles } from './Card';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable, type Named } from './Touchable';

interface FeatureCardProps extends Named {
  overline: string;
  title: string;
  onPress: () => void;
  children?: ReactNode;
}

/** The one dark card of a screen. Its label is shown as the link at its foot. */
export function FeatureCard({
  overline,
  title,
  children,
  ...control
}: FeatureCardProps): ReactNode {
  return (
    <Touchable
      {...control}
      label={`${control.label}: ${title}`}
      style={[cardStyles.dark, styles.card]}
      activeStyle={{ backgroundColor: colors.inkPressed }}
    >
      <Road />
      <Stack gap="sm" padding="xxl">
        <Text variant="overline" color="onDarkSecondary">
          {overline}
        </Text>
        <Text variant="feature" color="onDark">
          {title}
        </Text>
        {children}
        <Row gap="tight" style={{ marginTop: space.xs }}>
          <Text variant="button" color="onDarkAction">
            {control.label}
          </Text>
          <Icon icon={ArrowRight} size="notice" color="onDarkAction" />
        </Row>
      </Stack>
    </Touchable>
  );
}

const road = 'M8 22H84c30 0 30 34 58 34h22';

function Road(): ReactNode {
  return (
    <View aria-hidden style={styles.road}>
      <Svg width={184} height={76} viewBox="-8 0 192 76" fill="none" strokeLinecap="round">
        <Path d={road} stroke={colors.onDarkFill} strokeWidth={18} />
        <Path d={road} stroke={colors.onDarkFaint} strokeWidth={1.5} strokeDasharray="5 8" />
        <Circle cx={8} cy={22} r={5} fill={colors.onDark} />
        <Circle
          cx={164}
          cy={56}
          r={7}
          fill={colors.action}
          stroke={colors.onDark}
          strokeWidth={2.5}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: size.featureCard, justifyContent: 'flex-end', paddingTop: space.xxxl },
  road: { position: 'absolute', top: space.xs, right: space.md },
});
