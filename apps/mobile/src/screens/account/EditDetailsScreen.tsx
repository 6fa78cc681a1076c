import { formatPhone, profileRoutes, userDetails } from '@freight-match/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useForm, useLeaveGuard } from '../../forms';
import type { ScreenProps } from '../../navigation/types';
import { useAction, useUser } from '../../store';
import { Button, Screen, toast } from '../../ui';
import { DetailFields } from './fields';

export function EditDetailsScreen({ navigation }: ScreenProps<'EditDetails'>): ReactNode {
  const { t } = useTranslation();
  const { name, phone, companyName, taxOrIdNo, email } = useUser();
  const form = useForm(userDetails, {
    name,
    phone: formatPhone(phone),
    companyName: companyName ?? '',
    taxOrIdNo,
  });
  const leave = useLeaveGuard(form.formState.isDirty);
  const update = useAction(profileRoutes.update, { form });
  const submit = form.handleSubmit(async (body) => {
    if (!(await update.run({ body })).ok) return;
    toast.success(t('accounts.details.saved'));
    leave(() => navigation.goBack());
  });

  return (
    <Screen
      testID="details-screen"
      title={t('accounts.details.title')}
      caption={email}
      footer={
        <Button
          label={t('common.save')}
          testID="submit"
          busy={update.isBusy}
          onPress={submit}
          needsConnection
        />
      }
    >
      <DetailFields form={form} onSubmit={submit} />
    </Screen>
  );
}
