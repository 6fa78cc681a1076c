import { companyRoutes } from '@freight-match/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField, useForm } from '../../../forms';
import { useAction } from '../../../store';
import { Button, confirm, Section } from '../../../ui';
import { FailureNotice } from '../fields';

export function JoinForm(): ReactNode {
  const { t } = useTranslation();
  const form = useForm(companyRoutes.join.body, { code: '' });
  const join = useAction(companyRoutes.join, { form, silent: true });
  const submit = form.handleSubmit(async (body) => {
    const agreed = await confirm({
      title: t('accounts.company.join.question'),
      message: t('accounts.company.join.message'),
      confirmLabel: t('accounts.company.join.action'),
    });
    if (agreed) await join.run({ body });
  });
  return (
    <Section title={t('accounts.company.join.title')}>
      <TextField
        control={form.control}
        name="code"
        label={t('accounts.company.invite.code')}
        hint={t('accounts.company.join.hint')}
        testID="company-code"
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={() => void submit()}
      />
      <FailureNotice error={join.error} />
      <Button
        variant="second"
        label={t('accounts.company.join.action')}
        testID="join-company"
        busy={join.isBusy}
        onPress={submit}
        needsConnection
      />
    </Section>
  );
}
