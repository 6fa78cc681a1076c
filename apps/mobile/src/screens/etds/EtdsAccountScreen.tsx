import {
  etdsAccountRoutes,
  etdsCredentials,
  formatMoment,
  type EtdsAccount,
} from '@freight-match/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField, useForm, useLeaveGuard } from '../../forms';
import { useLanguage } from '../../i18n';
import { useAction, useQuery } from '../../store';
import { Button, confirm, FactCard, Loaded, Notice, Screen, Text, toast } from '../../ui';

export function EtdsAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useQuery(etdsAccountRoutes.get, {});
  return (
    <Screen title={t('etds.account.title')} testID="etds-account">
      <Loaded query={query}>
        {(account) => (
          <>
            <Standing account={account} />
            <Credentials username={account.username ?? ''} />
            {account.status !== 'missing' && <SavedAccountActions />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function Standing({ account }: { account: EtdsAccount }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { blockedBy, connection, problem, status, checkedAt, outgoingIp } = account;
  return (
    <>
      {blockedBy && <Notice tone="warning" text={t(`etds.blocked.${blockedBy}`)} />}
      {problem && <Notice tone="danger" text={problem} testID="etds-account-problem" />}
      {connection === 'test' && <Notice tone="warning" text={t('etds.testService')} />}
      <FactCard
        facts={[
          {
            label: t('etds.account.state'),
            value: t(`etds.account.status.${status}`),
            testID: 'etds-account-status',
          },
          {
            label: t('etds.account.checkedAt'),
            value: checkedAt && formatMoment(checkedAt, language),
          },
          { label: t('etds.account.ip'), value: outgoingIp, testID: 'etds-outgoing-ip' },
        ]}
      >
        <Text variant="caption">
          {t(outgoingIp ? 'etds.account.ipHint' : 'etds.account.ipUnknown')}
        </Text>
      </FactCard>
    </>
  );
}

function Credentials({ username }: { username: string }): ReactNode {
  const { t } = useTranslation();
  const form = useForm(etdsCredentials, { username, password: '' });
  const save = useAction(etdsAccountRoutes.save, { form });
  useLeaveGuard(form.formState.isDirty);

  const submit = form.handleSubmit(async (body) => {
    if (!(await save.run({ body })).ok) return;
    form.reset({ username: body.username, password: '' });
    toast.success(t('etds.account.saved'));
  });

  return (
    <>
      <TextField
        control={form.control}
        name="username"
        label={t('etds.account.username')}
        testID="etds-username"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <TextField
        secureTextEntry
        control={form.control}
        name="password"
        label={t('etds.account.password')}
        testID="etds-password"
        autoCapitalize="none"
        autoComplete="off"
      />
      <Button
        needsConnection
        label={t('etds.account.save')}
        testID="save-etds-account"
        busy={save.isBusy}
        onPress={submit}
      />
    </>
  );
}

function SavedAccountActions(): ReactNode {
  const { t } = useTranslation();
  const check = useAction(etdsAccountRoutes.check);
  const removal = useAction(etdsAccountRoutes.remove);

  async function remove(): Promise<void> {
    const agreed = await confirm({
      title: t('etds.account.removeTitle'),
      message: t('etds.blocked.no_account'),
      confirmLabel: t('etds.account.remove'),
      danger: true,
    });
    if (agreed) await removal.run({});
  }

  return (
    <>
      <Button
        needsConnection
        variant="soft"
        label={t('etds.account.check')}
        testID="check-etds-account"
        busy={check.isBusy}
        onPress={() => check.run({})}
      />
      <Button
        needsConnection
        variant="danger"
        label={t('etds.account.remove')}
        testID="remove-etds-account"
        busy={removal.isBusy}
        onPress={remove}
      />
    </>
  );
}
