import { profileRoutes } from '@freight-match/core';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Bell from 'lucide-react-native/icons/bell';
import Database from 'lucide-react-native/icons/database';
import IdCard from 'lucide-react-native/icons/id-card';
import KeyRound from 'lucide-react-native/icons/key-round';
import Languages from 'lucide-react-native/icons/languages';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePressAction } from '../../components/use-press-action';
import { chooseLanguage, useLanguage } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { useUser } from '../../store';
import { Avatar, Card, Menu, MenuItem, Row, Screen, Stack, Text, toast, useLayout } from '../../ui';
import { languageNames } from './language-names';
import { useSignOut } from './use-sign-out';

function useRoleChange(): ReturnType<typeof usePressAction> {
  const { t } = useTranslation();
  const role = useUser().role === 'cargo' ? 'carrier' : 'cargo';
  return usePressAction({
    route: profileRoutes.update,
    input: { body: { role } },
    question: {
      title: t(`accounts.role.to.${role}.question`),
      message: t(`accounts.role.to.${role}.message`),
      confirmLabel: t(`accounts.role.to.${role}.action`),
    },
    onDone: () => toast.success(t('accounts.role.changed')),
  });
}

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const language = useLanguage();
  const { narrow } = useLayout();
  const signOut = useSignOut();
  const roleChange = useRoleChange();
  const roleName = t(`common.roles.${user.role}`);

  return (
    <Screen testID="profile-screen" title={t('accounts.profile.title')}>
      <Card>
        <Row gap={narrow ? 'md' : 'lg'}>
          <Avatar name={user.name} large={!narrow} />
          <Stack gap="hair" grow>
            <Text variant={narrow ? 'cardTitle' : 'section'} testID="profile-name">
              {user.name}
            </Text>
            <Text variant="value" testID="profile-role">
              {[roleName, user.companyName].filter(Boolean).join(' · ')}
            </Text>
            <Text variant="caption" lines={1}>
              {user.email}
            </Text>
          </Stack>
        </Row>
      </Card>

      <Menu title={t('accounts.profile.account')}>
        <MenuItem
          icon={IdCard}
          label={t('accounts.details.title')}
          testID="open-details"
          onPress={() => navigation.navigate('EditDetails')}
        />
        {user.role === 'cargo' && (
          <MenuItem
            icon={Users}
            label={t('accounts.company.title')}
            testID="open-company"
            onPress={() => navigation.navigate('Company')}
          />
        )}
        <MenuItem
          icon={KeyRound}
          label={t('accounts.password.title')}
          testID="open-password"
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <MenuItem
          icon={ArrowLeftRight}
          label={t('accounts.role.title')}
          testID="change-role"
          disabled={roleChange.isBusy}
          onPress={roleChange.press}
        />
      </Menu>

      <Menu title={t('accounts.profile.preferences')}>
        <MenuItem
          icon={Bell}
          label={t('accounts.notifications.title')}
          testID="open-notification-settings"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <MenuItem
          icon={Languages}
          label={t('accounts.profile.language')}
          value={languageNames[language]}
          testID="switch-language"
          onPress={() => chooseLanguage(language === 'tr' ? 'en' : 'tr')}
        />
      </Menu>

      <Menu title={t('accounts.profile.data')}>
        <MenuItem
          icon={ShieldCheck}
          label={t('accounts.privacy.title')}
          testID="open-privacy"
          onPress={() => navigation.navigate('Privacy')}
        />
        <MenuItem
          icon={Database}
          label={t('accounts.credits.title')}
          testID="open-credits"
          onPress={() => navigation.navigate('Credits')}
        />
        <MenuItem
          icon={Trash}
          label={t('accounts.deletion.title')}
          testID="open-deletion"
          danger
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Menu>

      <Menu>
        <MenuItem
          icon={LogOut}
          label={t('accounts.signOut.action')}
          testID="sign-out"
          onPress={signOut}
        />
      </Menu>
    </Screen>
  );
}
