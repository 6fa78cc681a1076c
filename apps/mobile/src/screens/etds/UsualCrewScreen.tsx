import {
  driversDiffer,
  etdsAccountRoutes,
  formatPlate,
  vehicleRoutes,
  type ShownCrew,
} from '@freight-match/core';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { CheckedField, crewToType, DriverFields, typedCrew } from '../../components/etds-fields';
import { useForm, useLeaveGuard } from '../../forms';
import type { ScreenProps } from '../../navigation/types';
import { useAction, useQuery } from '../../store';
import { Button, Link, Pending, Screen, Text, toast } from '../../ui';

const usualCrew = typedCrew.check(driversDiffer);

export function UsualCrewScreen({ route }: ScreenProps<'UsualCrew'>): ReactNode {
  const { id } = route.params;
  const { t } = useTranslation();
  const vehicle = useQuery(vehicleRoutes.get, { params: { id } });
  const crews = useQuery(etdsAccountRoutes.crews, {});
  if (!vehicle.data || !crews.data)
    return (
      <Screen title={t('etds.crew.title')} testID="usual-crew">
        <Pending query={vehicle.data ? crews : vehicle} />
      </Screen>
    );
  const saved = crews.data.items.find(({ vehicleId }) => vehicleId === id);
  return <Editor key={id} id={id} plate={vehicle.data.plate} saved={saved} />;
}

interface EditorProps {
  id: string;
  plate: string;
  saved: ShownCrew | undefined;
}

function Editor({ id, plate, saved }: EditorProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm(usualCrew, crewToType(saved));
  const { control } = form;
  const leave = useLeaveGuard(form.formState.isDirty);
  const saving = useAction(etdsAccountRoutes.saveCrew, { form });
  const [hasSecond, setHasSecond] = useState(Boolean(saved?.secondDriverIdNo));

  function finish(news: string): void {
    toast.success(news);
    leave(() => navigation.goBack());
  }

  const save = form.handleSubmit(async (body) => {
    if ((await saving.run({ params: { id }, body })).ok) finish(t('etds.crew.saved'));
  });

  return (
    <Screen
      title={t('etds.crew.title')}
      caption={formatPlate(plate)}
      testID="usual-crew"
      footer={
        <Button
          needsConnection
          label={t('common.save')}
          testID="save-crew"
          busy={saving.isBusy}
          onPress={save}
        />
      }
    >
      <Text color="secondary">{t('etds.crew.help')}</Text>
      <DriverFields
        control={control}
        names={{ name: 'driverName', number: 'driverIdNo' }}
        testID="crew-driver"
      />
      {hasSecond ? (
        <DriverFields
          second
          control={control}
          names={{ name: 'secondDriverName', number: 'secondDriverIdNo' }}
          testID="crew-second-driver"
        />
      ) : (
        <Link
          icon={Plus}
          label={t('reportForm.addSecondDriver')}
          testID="add-second-driver"
          onPress={() => setHasSecond(true)}
        />
      )}
      <CheckedField
        optional
        kind="plate"
        control={control}
        name="trailerPlate"
        label={t('reportForm.trailerPlate')}
        testID="crew-trailer"
      />
      {saved && (
        <ActionButton
          variant="danger"
          label={t('etds.crew.remove')}
          testID="remove-crew"
          route={etdsAccountRoutes.removeCrew}
          input={{ params: { id } }}
          question={{ title: t('etds.crew.removeTitle'), message: t('etds.crew.removeMessage') }}
          onDone={() => finish(t('etds.crew.removed'))}
        />
      )}
    </Screen>
  );
}
