import { passwordRoutes } from '@freight-match/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../forms';
import type { ScreenProps } from '../../navigation/types';
import { useAction } from '../../store';
import { Button, Link, toast } from '../../ui';
import { FailureNotice, PasswordField } from '../account/fields';
import { AuthPage } from './AuthPage';

const schema = passwordRoutes.reset.body.omit({ token: true });

export function ResetPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ResetPassword'>): ReactNode {
  const { t } = useTranslation();
  const form = useForm(schema, { newPassword: '' });
  const reset = useAction(passwordRoutes.reset, { form, silent: true });
  const submit = form.handleSubmit(async ({ newPassword }) => {
    const outcome = await reset.run({ body: { token: route.params.token, newPassword } });
    if (!outcome.ok) return;
    toast.success(t('accounts.password.changed'));
    // Someone who was signed in already stays on this screen, so it leaves by itself.
    if (navigation.canGoBack()) navigation.goBack();
  });

  return (
    <AuthPage
      testID="reset-password-screen"
      title={t('accounts.reset.title')}
      line={t('accounts.reset.line')}
    >
      <PasswordField
        control={form.control}
        name="newPassword"
        label={t('accounts.fields.newPassword')}
        testID="new-password"
        isNew
        onSubmitEditing={() => void submit()}
      />
      <FailureNotice error={reset.error} />
      <Button
        label={t('accounts.reset.action')}
        testID="submit"
        busy={reset.isBusy}
        onPress={submit}
      />
      {reset.error?.code === 'reset_link_dead' && (
        <Link
          align="center"
          label={t('accounts.reset.again')}
          testID="ask-again"
          onPress={() => navigation.navigate('ForgotPassword')}
        />
      )}
    </AuthPage>
  );
}
