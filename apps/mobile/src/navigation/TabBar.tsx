import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, opacity, shadow, size, space, stroke } from '../theme';
import { Icon, Text } from '../ui';
import type { Tab } from './tabs';

export interface TabChoice {
  tabs: Tab[];
  current: string | undefined;
  onChoose: (name: Tab['name']) => void;
}

export function TabBar({ tabs, current, onChoose }: TabChoice): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map(({ name, label, icon, testID }) => {
        const color = name === current ? 'action' : 'secondary';
        return (
          <Pressable
            key={name}
            role="tab"
            aria-selected={name === current}
            aria-label={t(`common.tabs.${label}`)}
            testID={testID}
            onPress={() => onChoose(name)}
            style={({ pressed }) => [styles.tab, pressed && { opacity: opacity.pressed }]}
          >
            <Icon icon={icon} size="tab" color={color} />
            <Text variant="tab" color={color} align="center" allowFontScaling={false}>
              {t(`common.tabs.${label}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.page,
    borderTopWidth: stroke.thin,
    borderTopColor: colors.outline,
    boxShadow: shadow.tabBar,
  },
  tab: {
    flex: 1,
    minHeight: size.logo,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
  },
});
