import {
  etdsAccountRoutes,
  etdsCredentials,
  formatMoment,
  formatPlate,
  type EtdsAccount,
} from '@freight-match/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { AutomaticSwitch } from '../../components/etds/AutomaticSwitch';
import { UsualCrewItem } from '../../components/etds/UsualCrewItem';
import { useVehicles } from '../../components/vehicles/use-vehicles';
import { TextField, useForm, useLeaveGuard } from '../../forms';
import { useLanguage } from '../../i18n';
import { useAction, useQuery } from '../../store';
import { Button, FactCard, Loaded, Menu, Notice, Screen, Stack, Text, toast } from '../../ui';

export function EtdsAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useQuery(etdsAccountRoutes.get, {});
  return (
    <Screen title={t('etds.settings')} testID="etds-account">
      <Loaded query={query}>
        {(account) => (
          <>
            <Standing account={account} />
            <Credentials account={account} />
            <Marketplace automatic={account.automatic} />
            {account.status !== 'missing' && (
              <ActionButton
                variant="danger"
                label={t('etds.account.remove')}
                testID="remove-etds-account"
                route={etdsAccountRoutes.remove}
                input={{}}
                question={{
                  title: t('etds.account.removeTitle'),
                  message: t('etds.blocked.no_account'),
                }}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function Standing({ account }: { account: EtdsAccount }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { blockedBy, connection, problem, status, checkedAt, outgoingIp, username } = account;
  return (
    <>
      {connection === 'test' && <Notice tone="warning" text={t('etds.testService')} />}
      {blockedBy && (
        <Notice
          tone={status === 'held' ? 'danger' : 'warning'}
          text={t(`etds.blocked.${blockedBy}`)}
        />
      )}
      <FactCard
        title={t('etds.account.title')}
        facts={[
          {
            label: t('etds.account.state'),
            value: t(`etds.account.status.${status}`),
            testID: 'etds-account-status',
          },
          { label: t('etds.account.problem'), value: problem, testID: 'etds-account-problem' },
          { label: t('etds.account.username'), value: username },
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
        {status !== 'missing' && connection !== 'none' && (
          <ActionButton
            compact
            variant="soft"
            label={t('etds.account.check')}
            testID="check-etds-account"
            route={etdsAccountRoutes.check}
            input={{}}
          />
        )}
      </FactCard>
    </>
  );
}

/** The form stays out of the way for as long as the saved account works. */
function Credentials({ account: { status, username } }: { account: EtdsAccount }): ReactNode {
  const { t } = useTranslation();
  const [isChanging, setChanging] = useState(false);
  if (isChanging || status === 'missing' || status === 'held')
    return <CredentialsForm username={username ?? ''} onSaved={() => setChanging(false)} />;
  return (
    <Button
      variant="second"
      label={t('etds.account.change')}
      testID="change-etds-account"
      onPress={() => setChanging(true)}
    />
  );
}

function CredentialsForm(props: { username: string; onSaved: () => void }): ReactNode {
  const { t } = useTranslation();
  const form = useForm(etdsCredentials, { username: props.username, password: '' });
  const save = useAction(etdsAccountRoutes.save, { form });
  useLeaveGuard(form.formState.isDirty);

  const submit = form.handleSubmit(async (body) => {
    const saved = await save.run({ body });
    if (!saved.ok) return;
    form.reset({ username: body.username, password: '' });
    if (saved.data.status === 'ready') toast.success(t('etds.account.saved'));
    else toast.info(t('etds.account.savedUntested'));
    props.onSaved();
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
        hint={t('etds.account.passwordHint')}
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

function Marketplace({ automatic }: { automatic: boolean }): ReactNode {
  const { t } = useTranslation();
  const vehicles = useVehicles().items;
  return (
    <Stack gap="lg">
      <Menu title={t('etds.automatic.title')}>
        <AutomaticSwitch inMenu value={automatic} />
      </Menu>
      {vehicles.length > 0 && (
        <Menu title={t('etds.crew.list')}>
          {vehicles.map(({ id, plate }) => (
            <UsualCrewItem key={id} vehicleId={id} label={formatPlate(plate)} />
          ))}
        </Menu>
      )}
    </Stack>
  );
}
