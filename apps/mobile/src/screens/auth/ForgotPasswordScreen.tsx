import { passwordRoutes } from '@freight-match/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../forms';
import { useAction } from '../../store';
import { Button, Notice, Screen, Text } from '../../ui';
import { EmailField, FailureNotice } from '../account/fields';

export function ForgotPasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const [sentTo, setSentTo] = useState<string>();
  const form = useForm(passwordRoutes.requestReset.body, { email: '' });
  const request = useAction(passwordRoutes.requestReset, { form, silent: true });
  const submit = form.handleSubmit(async (body) => {
    setSentTo((await request.run({ body })).ok ? body.email : undefined);
  });

  return (
    <Screen testID="forgot-password-screen" title={t('accounts.forgot.title')} width="narrow">
      <Text color="secondary">{t('accounts.forgot.line')}</Text>
      <EmailField control={form.control} name="email" onSubmitEditing={() => void submit()} />
      <FailureNotice error={request.error} />
      {sentTo !== undefined && (
        <Notice
          tone="success"
          testID="reset-link-sent"
          title={t('accounts.forgot.sentTitle')}
          text={t('accounts.forgot.sent', { email: sentTo })}
        />
      )}
      <Button
        label={t('accounts.forgot.action')}
        testID="submit"
        busy={request.isBusy}
        onPress={submit}
        needsConnection
      />
    </Screen>
  );
}
