import {
  formatNumber,
  formatPlate,
  newVehicle,
  optionalTyped,
  pointText,
  typedKg,
  typedM3,
  vehicleRoutes,
  volumeM3,
  type Vehicle,
} from '@freight-match/core';
import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { UsualCrewItem } from '../../../components/etds/UsualCrewItem';
import { PhotoField } from '../../../components/photos/PhotoField';
import { usePhotoUpload } from '../../../components/photos/use-photo-upload';
import { PlacePicker } from '../../../components/PlacePicker';
import { vehicleBodyOptions, vehicleTypeOptions } from '../../../components/vehicles/look';
import { AmountField, TextField, useForm, useLeaveGuard } from '../../../forms';
import { useLanguage } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/types';
import { skipToken, useAction, useQuery } from '../../../store';
import {
  Button,
  ChipGroup,
  ChoiceTiles,
  Labelled,
  Link,
  Menu,
  Pending,
  Screen,
  Stack,
  toast,
} from '../../../ui';

const typedVehicle = newVehicle.extend({
  capacityKg: typedKg.pipe(newVehicle.shape.capacityKg),
  volumeM3: optionalTyped(typedM3.pipe(volumeM3)),
});

export function VehicleForm({ route }: ScreenProps<'VehicleForm'>): ReactNode {
  const { t } = useTranslation();
  const id = route.params?.id;
  const saved = useQuery(vehicleRoutes.get, id ? { params: { id } } : skipToken);
  if (!id || saved.data) return <Editor key={id} vehicle={saved.data} />;
  return (
    <Screen title={t('vehicles.edit')} testID="vehicle-form">
      <Pending query={saved} />
    </Screen>
  );
}

function Editor({ vehicle }: { vehicle: Vehicle | undefined }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const form = useForm(typedVehicle, {
    plate: vehicle ? formatPlate(vehicle.plate) : '',
    type: vehicle?.type ?? 'truck',
    capacityKg: vehicle ? formatNumber(vehicle.capacityKg) : '',
    volumeM3: vehicle?.volumeM3 ? formatNumber(vehicle.volumeM3) : '',
    body: vehicle?.body ?? null,
    homeBase: vehicle?.homeBase ?? null,
    photoUrl: vehicle?.photoUrl ?? null,
  });
  const { control } = form;
  const leave = useLeaveGuard(form.formState.isDirty);
  const add = useAction(vehicleRoutes.add, { form });
  const edit = useAction(vehicleRoutes.edit, { form });
  const upload = usePhotoUpload(1, (url) => form.setValue('photoUrl', url, { shouldDirty: true }));

  function finish(news: string): void {
    toast.success(news);
    leave(() => navigation.goBack());
  }

  const save = form.handleSubmit(async (body) => {
    const saving = vehicle ? edit.run({ params: { id: vehicle.id }, body }) : add.run({ body });
    if ((await saving).ok) finish(t('vehicles.saved'));
  });

  return (
    <Screen
      title={t(vehicle ? 'vehicles.edit' : 'vehicles.add')}
      testID="vehicle-form"
      footer={
        <Button
          needsConnection
          label={t('common.save')}
          testID="save-vehicle"
          busy={add.isBusy || edit.isBusy}
          reason={upload.isBusy ? t('photos.uploading') : undefined}
          onPress={save}
        />
      }
    >
      <TextField
        control={control}
        name="plate"
        label={t('vehicles.plate')}
        testID="vehicle-plate"
        placeholder="34 ABC 123"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Controller
        control={control}
        name="type"
        render={({ field: { value, onChange }, fieldState }) => (
          <Labelled
            label={t('vehicles.type')}
            testID="vehicle-type"
            error={fieldState.error?.message}
          >
            <ChoiceTiles
              label={t('vehicles.type')}
              testID="vehicle-type"
              options={vehicleTypeOptions(language)}
              value={value}
              onChange={onChange}
            />
          </Labelled>
        )}
      />
      <AmountField
        kind="kg"
        control={control}
        name="capacityKg"
        label={t('vehicles.capacity')}
        testID="vehicle-capacity"
      />
      <AmountField
        optional
        kind="m3"
        control={control}
        name="volumeM3"
        label={t('vehicles.volume')}
        testID="vehicle-volume"
      />
      <Controller
        control={control}
        name="body"
        render={({ field: { value, onChange }, fieldState }) => (
          <Labelled
            optional
            label={t('vehicles.body')}
            testID="vehicle-body"
            error={fieldState.error?.message}
          >
            <ChipGroup
              label={t('vehicles.body')}
              testID="vehicle-body"
              options={vehicleBodyOptions(language)}
              value={value}
              onChange={(body) => onChange(body === value ? null : body)}
            />
          </Labelled>
        )}
      />
      <Controller
        control={control}
        name="homeBase"
        render={({ field: { value, onChange }, fieldState }) => (
          <Stack gap="none">
            <PlacePicker
              optional
              label={t('vehicles.homeBase')}
              hint={t('vehicles.homeBaseHint')}
              error={fieldState.error?.message}
              testID="vehicle-home-base"
              value={value && { ...value, label: value.label ?? pointText(value) }}
              onChange={onChange}
            />
            {value && (
              <Link
                label={t('vehicles.clearHomeBase')}
                testID="clear-home-base"
                onPress={() => onChange(null)}
              />
            )}
          </Stack>
        )}
      />
      <Controller
        control={control}
        name="photoUrl"
        render={({ field: { value, onChange }, fieldState }) => (
          <PhotoField
            urls={value ? [value] : []}
            upload={upload}
            error={fieldState.error?.message}
            onRemove={() => onChange(null)}
          />
        )}
      />
      {vehicle && (
        <Menu>
          <UsualCrewItem vehicleId={vehicle.id} label={t('etds.crew.title')} />
        </Menu>
      )}
      {vehicle && <Removal vehicle={vehicle} onRemoved={() => finish(t('vehicles.removed'))} />}
    </Screen>
  );
}

function Removal({ vehicle, onRemoved }: { vehicle: Vehicle; onRemoved: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <ActionButton
      variant="danger"
      icon={Trash}
      label={t('vehicles.remove')}
      testID="remove-vehicle"
      reason={vehicle.holds.length > 0 ? t('vehicles.removeBooked') : undefined}
      route={vehicleRoutes.remove}
      input={{ params: { id: vehicle.id } }}
      question={{
        title: t('vehicles.removeTitle', { plate: formatPlate(vehicle.plate) }),
        message: t('vehicles.removeMessage'),
      }}
      onDone={onRemoved}
    />
  );
}
