import {
  formatPlate,
  MAX_LOADS_PER_REPORT,
  reportRoutes,
  type EtdsReport,
  type Vehicle,
} from '@freight-match/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Controller, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NoVehicles } from '../../components/vehicles/NoVehicles';
import { useVehicles } from '../../components/vehicles/use-vehicles';
import { TextField, useForm, useLeaveGuard } from '../../forms';
import type { ScreenProps } from '../../navigation/types';
import { skipToken, useAction, useQuery } from '../../store';
import { Button, DateTimeField, Link, Notice, Pending, Screen, Section, toast } from '../../ui';
import { ConnectionNotice } from '../../components/etds/ConnectionNotice';
import { ListField } from './ListField';
import { LoadFields } from './LoadFields';
import {
  blankLoad,
  blankReport,
  reportToCopy,
  reportToEdit,
  typedReport,
  type ReportControl,
  type TypedReport,
} from './typed-report';

export function ReportLoadScreen({ route }: ScreenProps<'ReportLoad'>): ReactNode {
  const { t } = useTranslation();
  const { id, copyOf } = route.params ?? {};
  const sourceId = id ?? copyOf;
  const source = useQuery(reportRoutes.get, sourceId ? { params: { id: sourceId } } : skipToken);
  const vehicles = useVehicles();
  const title = t(id ? 'etds.form.edit' : 'etds.report');
  const instead = (content: ReactNode): ReactNode => (
    <Screen title={title} testID="report-load">
      {content}
    </Screen>
  );

  if (sourceId && !source.data) return instead(<Pending query={source} />);
  if (vehicles.items.length === 0)
    return instead(
      vehicles.isLoading || vehicles.error ? <Pending query={vehicles} /> : <NoVehicles />,
    );

  const onlyVehicle = vehicles.items.length === 1 ? vehicles.items[0] : undefined;
  const fromSource = id ? reportToEdit : reportToCopy;
  return (
    <Editor
      key={`${id}/${copyOf}`}
      title={title}
      vehicles={vehicles.items}
      edited={id ? source.data : undefined}
      initial={source.data ? fromSource(source.data.payload) : blankReport(onlyVehicle?.id)}
    />
  );
}

interface EditorProps {
  title: string;
  vehicles: readonly Vehicle[];
  edited: EtdsReport | undefined;
  initial: TypedReport;
}

function Editor({ title, vehicles, edited, initial }: EditorProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm(typedReport, initial);
  const { control, setValue } = form;
  const loads = useFieldArray({ control, name: 'loads', keyName: 'key' });
  const leave = useLeaveGuard(form.formState.isDirty);
  const add = useAction(reportRoutes.save, { form });
  const edit = useAction(reportRoutes.edit, { form });

  const send = form.handleSubmit(
    async (body) => {
      const saved = await (edited
        ? edit.run({ params: { id: edited.id }, body })
        : add.run({ body }));
      if (!saved.ok) return;
      const show = edited ? 'popTo' : 'replace';
      leave(() => navigation.dispatch(StackActions[show]('ReportDetail', { id: saved.data.id })));
    },
    () => toast.error(t('etds.form.incomplete')),
  );

  return (
    <Screen
      title={title}
      testID="report-load"
      footer={
        <Button
          needsConnection
          label={t('etds.form.send')}
          testID="send-report"
          busy={add.isBusy || edit.isBusy}
          onPress={send}
        />
      }
    >
      <ConnectionNotice />
      {edited?.status === 'rejected' && edited.error && (
        <Notice
          tone="danger"
          title={t('etds.status.rejected')}
          text={edited.error}
          testID="report-rejection"
        />
      )}
      <TripFields control={control} vehicles={vehicles} />
      {loads.fields.map(({ key, id }, at) => {
        const refusal = edited?.payload.loads.find((load) => load.id === id)?.error;
        return (
          <Section
            key={key}
            title={t('etds.form.load', { number: at + 1 })}
            action={
              loads.fields.length > 1 && (
                <Link
                  label={t('etds.form.removeLoad')}
                  testID={`load-${at}-remove`}
                  onPress={() => loads.remove(at)}
                />
              )
            }
          >
            {refusal && <Notice tone="danger" text={refusal} />}
            <LoadFields control={control} setValue={setValue} at={at} />
          </Section>
        );
      })}
      {loads.fields.length < MAX_LOADS_PER_REPORT && (
        <Button
          variant="soft"
          icon={Plus}
          label={t('etds.form.addLoad')}
          testID="add-load"
          onPress={() => loads.append(blankLoad())}
        />
      )}
    </Screen>
  );
}

function TripFields({
  control,
  vehicles,
}: {
  control: ReportControl;
  vehicles: readonly Vehicle[];
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('etds.form.trip')}>
      <ListField
        control={control}
        name="vehicleId"
        label={t('etds.form.vehicle')}
        testID="report-vehicle"
        entries={vehicles.map(({ id, plate }) => ({ id, name: formatPlate(plate) }))}
      />
      <TextField
        optional
        control={control}
        name="trailerPlate"
        label={t('etds.form.trailerPlate')}
        testID="report-trailer"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="driverIdNo"
        label={t('etds.form.driverIdNo')}
        testID="report-driver"
        keyboardType="number-pad"
      />
      <TextField
        optional
        control={control}
        name="driverName"
        label={t('etds.form.driverName')}
        testID="report-driver-name"
        autoCapitalize="words"
      />
      <TextField
        optional
        control={control}
        name="secondDriverIdNo"
        label={t('etds.form.secondDriverIdNo')}
        testID="report-second-driver"
        keyboardType="number-pad"
      />
      {(['startsAt', 'endsAt'] as const).map((name) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field: { value, onChange }, fieldState }) => (
            <DateTimeField
              label={t(`etds.form.${name}`)}
              testID={name === 'startsAt' ? 'report-start' : 'report-end'}
              value={value}
              onChange={onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      ))}
    </Section>
  );
}
