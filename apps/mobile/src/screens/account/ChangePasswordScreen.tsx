import { passwordRoutes } from '@freight-match/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useForm, useLeaveGuard } from '../../forms';
import type { ScreenProps } from '../../navigation/types';
import { useAction } from '../../store';
import { Button, Screen, Text, toast } from '../../ui';
import { goesOnTo, PasswordField } from './fields';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactNode {
  const { t } = useTranslation();
  const form = useForm(passwordRoutes.change.body, { currentPassword: '', newPassword: '' });
  const leave = useLeaveGuard(form.formState.isDirty);
  const change = useAction(passwordRoutes.change, { form });
  const submit = form.handleSubmit(async (body) => {
    if (!(await change.run({ body })).ok) return;
    toast.success(t('accounts.password.changed'));
    leave(() => navigation.goBack());
  });

  return (
    <Screen
      testID="password-screen"
      title={t('accounts.password.title')}
      footer={
        <Button
          label={t('common.save')}
          testID="submit"
          busy={change.isBusy}
          onPress={submit}
          needsConnection
        />
      }
    >
      <Text color="secondary">{t('accounts.password.line')}</Text>
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('accounts.fields.currentPassword')}
        testID="current-password"
        {...goesOnTo(() => form.setFocus('newPassword'))}
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label={t('accounts.fields.newPassword')}
        testID="new-password"
        isNew
        onSubmitEditing={() => void submit()}
      />
    </Screen>
  );
}
