import { sessionRoutes } from '@freight-match/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../forms';
import type { ScreenProps } from '../../navigation/types';
import { useAction } from '../../store';
import { Button, Link, Stack } from '../../ui';
import { EmailField, FailureNotice, goesOnTo, PasswordField } from '../account/fields';
import { AuthPage } from './AuthPage';

/** Signs in or creates an account. One form serves both, so that switching keeps what was typed. */
export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const [mode, setMode] = useState<'signIn' | 'signUp'>('signIn');
  const isNew = mode === 'signUp';
  const form = useForm(sessionRoutes[mode].body, { email: '', password: '' });
  const signIn = useAction(sessionRoutes.signIn, { form, silent: true });
  const signUp = useAction(sessionRoutes.signUp, { form, silent: true });
  const action = isNew ? signUp : signIn;
  const submit = form.handleSubmit((body) => action.run({ body }));

  return (
    <AuthPage
      testID="sign-in-screen"
      title={t(`accounts.${mode}.title`)}
      line={t(`accounts.${mode}.line`)}
    >
      <EmailField
        control={form.control}
        name="email"
        {...goesOnTo(() => form.setFocus('password'))}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('accounts.fields.password')}
        testID="password"
        isNew={isNew}
        onSubmitEditing={() => void submit()}
      />
      <FailureNotice error={action.error} />
      <Button
        label={t(`accounts.${mode}.action`)}
        testID="submit"
        busy={action.isBusy}
        onPress={submit}
      />
      <Stack gap="none">
        <Link
          align="center"
          label={t(`accounts.${mode}.other`)}
          testID="switch-mode"
          onPress={() => {
            form.clearErrors();
            setMode(isNew ? 'signIn' : 'signUp');
          }}
        />
        {isNew ? (
          <Link
            align="center"
            color="secondary"
            label={t('accounts.privacy.title')}
            testID="open-privacy"
            onPress={() => navigation.navigate('Privacy')}
          />
        ) : (
          <Link
            align="center"
            color="secondary"
            label={t('accounts.signIn.forgot')}
            testID="forgot-password"
            onPress={() => navigation.navigate('ForgotPassword')}
          />
        )}
      </Stack>
    </AuthPage>
  );
}
