import { notificationGroup, profileRoutes, type NotificationGroup } from '@freight-match/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction, useOnline, useUser } from '../../store';
import { Menu, Screen, Switch, Text } from '../../ui';

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const online = useOnline();
  const update = useAction(profileRoutes.update);
  const [saving, setSaving] = useState<NotificationGroup[]>();
  const muted = saving ?? user.mutedNotifications;
  const groups = notificationGroup.options.filter(
    (group) => group !== 'reports' || user.role === 'carrier',
  );

  async function turn(group: NotificationGroup, on: boolean): Promise<void> {
    const mutedNotifications = on ? muted.filter((other) => other !== group) : [...muted, group];
    setSaving(mutedNotifications);
    await update.run({ body: { mutedNotifications } });
    setSaving((latest) => (latest === mutedNotifications ? undefined : latest));
  }

  return (
    <Screen testID="notification-settings-screen" title={t('accounts.notifications.title')}>
      <Text color="secondary">{t('accounts.notifications.line')}</Text>
      <Menu>
        {groups.map((group) => (
          <Switch
            key={group}
            inMenu
            label={t(`accounts.notifications.${group}.name`)}
            caption={t(`accounts.notifications.${group}.caption`)}
            testID={`notify-${group}`}
            value={!muted.includes(group)}
            disabled={!online}
            onChange={(on) => void turn(group, on)}
          />
        ))}
      </Menu>
      <Text variant="caption">{t('accounts.notifications.closedApp')}</Text>
    </Screen>
  );
}
