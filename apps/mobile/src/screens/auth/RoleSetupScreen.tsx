import { newUser, role, sessionRoutes } from '@freight-match/core';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { confirmDiscard, useForm } from '../../forms';
import { useAction } from '../../store';
import { resumeSession, signOut } from '../../store/session-tasks';
import { useAppDispatch } from '../../store/state';
import { Button, Link, Segmented, Stack, Text } from '../../ui';
import { DetailFields, FailureNotice } from '../account/fields';
import { AuthPage } from './AuthPage';

export function RoleSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useForm(newUser, {
    role: 'cargo',
    name: '',
    phone: '',
    companyName: '',
    taxOrIdNo: '',
  });
  const { field: chosen } = useController({ control: form.control, name: 'role' });
  const setUp = useAction(sessionRoutes.setUpRole, { form, silent: true });
  const submit = form.handleSubmit(async (body) => {
    const outcome = await setUp.run({ body });
    // It was finished on another device.
    if (!outcome.ok && outcome.error.status === 409) await dispatch(resumeSession());
  });

  const { isDirty } = form.formState;
  async function leave(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) await dispatch(signOut());
  }

  return (
    <AuthPage
      testID="role-setup-screen"
      title={t('accounts.roleSetup.title')}
      line={t('accounts.roleSetup.line')}
    >
      <Stack gap="sm">
        <Segmented
          label={t('accounts.fields.role')}
          testID="role"
          options={role.options.map((value) => ({ value, label: t(`common.roles.${value}`) }))}
          value={chosen.value}
          onChange={chosen.onChange}
        />
        <Text variant="caption" align="center">
          {t(`accounts.roleSetup.${chosen.value}`)}
        </Text>
      </Stack>
      <DetailFields form={form} onSubmit={submit} />
      <FailureNotice error={setUp.error} />
      <Button
        label={t('accounts.roleSetup.action')}
        testID="submit"
        busy={setUp.isBusy}
        onPress={submit}
      />
      <Link
        align="center"
        color="secondary"
        label={t('accounts.roleSetup.otherAccount')}
        testID="sign-out"
        onPress={leave}
      />
    </AuthPage>
  );
}
