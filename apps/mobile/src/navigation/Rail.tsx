import type { User } from '@freight-match/core';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Mark } from '../brand/Mark';
import { useSignOut } from '../screens/account/use-sign-out';
import { colors, radius, size, space } from '../theme';
import { Avatar, Icon, Row, Stack, Text, Touchable } from '../ui';
import type { TabChoice } from './TabBar';

/** The tabs of a wide window. It stays beside detail screens too. */
export function Rail({ user, tabs, current, onChoose }: TabChoice & { user: User }): ReactNode {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const signOut = useSignOut();
  return (
    <View style={[styles.rail, { paddingTop: top + space.xxl, paddingBottom: bottom + space.lg }]}>
      <Row gap="md" style={styles.brand}>
        <Mark side={size.tile} />
        <Stack gap="none" grow>
          <Text variant="cardTitle" color="onDark">
            {t('common.appName')}
          </Text>
          <Text variant="small" color="onDarkFaint">
            {t(`common.roles.${user.role}`)}
          </Text>
        </Stack>
      </Row>
      <ScrollView>
        <Stack role="tablist" gap="xs">
          {tabs.map(({ name, label, icon, testID }) => {
            const chosen = name === current;
            return (
              <Pressable
                key={name}
                role="tab"
                aria-selected={chosen}
                aria-label={t(`common.tabs.${label}`)}
                testID={testID}
                onPress={() => onChoose(name)}
                style={({ pressed, hovered }) => [
                  styles.item,
                  (pressed || hovered) && styles.pointed,
                  chosen && styles.chosen,
                ]}
              >
                <Icon icon={icon} color={chosen ? 'onDarkAction' : 'onDarkSecondary'} />
                <Text variant="value" color={chosen ? 'onDark' : 'onDarkSecondary'} grow>
                  {t(`common.tabs.${label}`)}
                </Text>
                {chosen && <View style={styles.dot} />}
              </Pressable>
            );
          })}
        </Stack>
      </ScrollView>
      <Row>
        <Avatar name={user.name} />
        <Stack gap="none" grow>
          <Text variant="label" color="onDark" lines={1}>
            {user.name}
          </Text>
          <Text variant="small" color="onDarkFaint" lines={1}>
            {user.companyName ?? user.email}
          </Text>
        </Stack>
        <Touchable
          label={t('accounts.signOut.action')}
          testID="rail-sign-out"
          onPress={() => void signOut()}
          style={styles.item}
          activeStyle={styles.pointed}
        >
          <Icon icon={LogOut} color="onDarkSecondary" />
        </Touchable>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: {
    width: size.rail,
    gap: space.xxl,
    paddingHorizontal: space.md,
    backgroundColor: colors.rail,
  },
  brand: { paddingHorizontal: space.xs },
  item: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
  },
  pointed: { backgroundColor: colors.onDarkFill },
  chosen: { backgroundColor: colors.railActive },
  dot: {
    width: size.dot,
    height: size.dot,
    borderRadius: radius.round,
    backgroundColor: colors.action,
  },
});
