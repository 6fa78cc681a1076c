import { companyRoutes, formatCompanyCode, formatMoment, type Company } from '@freight-match/core';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n';
import { useAction } from '../../../store';
import { Button, Card, Link, Text, toast } from '../../../ui';

export function Invitation({ invitation }: Pick<Company, 'invitation'>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const invite = useAction(companyRoutes.invite);
  const revoke = useAction(companyRoutes.revokeInvitation);
  if (!invitation)
    return (
      <Button
        icon={UserPlus}
        label={t('accounts.company.invite.action')}
        testID="invite-colleague"
        busy={invite.isBusy}
        onPress={() => invite.run({})}
        needsConnection
      />
    );

  const code = formatCompanyCode(invitation.code);
  async function copy(): Promise<void> {
    if (await setStringAsync(code)) toast.success(t('accounts.company.invite.copied'));
  }
  return (
    <Card tone="dark" padding="xl">
      <Text variant="overline" color="onDarkSecondary">
        {t('accounts.company.invite.code')}
      </Text>
      <Text variant="title" color="onDark" testID="invitation-code" selectable>
        {code}
      </Text>
      <Text variant="caption" color="onDarkSecondary">
        {t('accounts.company.invite.terms', {
          until: formatMoment(invitation.expiresAt, language),
        })}
      </Text>
      <Button
        icon={Copy}
        label={t('accounts.company.invite.copy')}
        testID="copy-invitation"
        onPress={copy}
      />
      <Link
        align="center"
        color="onDarkSecondary"
        label={t('accounts.company.invite.revoke')}
        testID="revoke-invitation"
        disabled={revoke.isBusy}
        onPress={() => revoke.run({})}
      />
    </Card>
  );
}
