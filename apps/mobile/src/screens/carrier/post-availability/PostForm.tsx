import {
  availabilityRoutes,
  fleetRoutes,
  formatKg,
  formatKm,
  MAX_AREA_KM,
  MIN_AREA_KM,
  type Balance,
  type Place,
  type Vehicle,
} from '@freight-match/core';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useController, useWatch, type DefaultValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LoadChoiceControl } from '../../../components/availability/LoadChoiceControl';
import { roomName } from '../../../components/availability/wording';
import { PlacePicker } from '../../../components/PlacePicker';
import { AmountField, useForm, useLeaveGuard } from '../../../forms';
import { MapView } from '../../../platform/map';
import { useAction, useQuery } from '../../../store';
import { mapSizes, radius } from '../../../theme';
import {
  Button,
  ChipGroup,
  Columns,
  Grid,
  Labelled,
  Notice,
  Screen,
  toast,
  useLayout,
} from '../../../ui';
import { DaysField } from './DaysField';
import { DestinationPicker } from './DestinationPicker';
import { postDraft, typedRoom, type Draft, type Stated } from './draft';
import { VehicleChoice } from './VehicleChoice';

const RADII_KM = [MIN_AREA_KM, 25, 50, 100, 200, MAX_AREA_KM];

function AreaMap({ area, radiusKm }: { area: Place; radiusKm: number }): ReactNode {
  const { t } = useTranslation();
  const { lat, lng } = area;
  const drawn = useMemo(
    () => ({
      markers: [{ id: 'vehicle', point: { lat, lng }, kind: 'vehicle' as const }],
      circles: [{ id: 'area', centre: { lat, lng }, radiusKm }],
    }),
    [lat, lng, radiusKm],
  );
  const words = t('availability.area', { town: area.label, radius: formatKm(radiusKm) });
  return (
    <MapView
      {...drawn}
      still
      inPage
      label={words}
      fallback={words}
      testID="area-map"
      fitKey={[lat, lng, radiusKm].join()}
      style={{ height: mapSizes.live, borderRadius: radius.card }}
    />
  );
}

interface PostFormProps {
  title: string;
  editedId: string | undefined;
  /** Of the post that is edited. */
  balance: Balance | undefined;
  fleet: Vehicle[];
  start: DefaultValues<Draft>;
  /** May arrive after the form is shown, and fills the area if it is still empty. */
  likelyArea: Place | undefined;
}

export function PostForm(props: PostFormProps): ReactNode {
  const { title, editedId, balance, fleet, start, likelyArea } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { wide } = useLayout();
  const form = useForm(postDraft, start);
  const { control, setValue, setValues } = form;
  const post = useAction(availabilityRoutes.postFleet, { form });
  const edit = useAction(availabilityRoutes.edit, { form });
  const leave = useLeaveGuard(Object.keys(form.formState.dirtyFields).length > 0);

  const { field: vehicleIds } = useController({ control, name: 'vehicleIds' });
  const { field: area, fieldState: areaState } = useController({ control, name: 'areaCenter' });
  const { field: radiusKm } = useController({ control, name: 'radiusKm' });
  const { field: loadType } = useController({ control, name: 'loadType' });
  const { field: destinations } = useController({ control, name: 'destinationProvinceCodes' });
  const place = area.value as Place | undefined;
  const count = vehicleIds.value.length;
  const [date, dateTo] = useWatch({ control, name: ['date', 'dateTo'] });
  const posted = (useQuery(fleetRoutes.outlook, {}).data?.posted ?? [])
    .filter((days) => days.date <= dateTo && date <= days.dateTo)
    .map(({ vehicleId }) => vehicleId);

  useEffect(() => {
    if (likelyArea && !place) setValue('areaCenter', likelyArea);
  }, [likelyArea, place, setValue]);

  const among = (ids: string[]): Vehicle[] => fleet.filter(({ id }) => ids.includes(id));

  function choose(ids: string[]): void {
    const only = ids.length === 1 ? among(ids)[0] : undefined;
    setValues(typedRoom(only?.capacityKg, only?.volumeM3));
    vehicleIds.onChange(ids);
  }

  async function save(stated: Stated): Promise<void> {
    const { vehicleIds: ids, freeCapacityKg, freeVolumeM3, ...terms } = stated;
    const vehicles = among(ids).map(({ id, capacityKg }) => ({
      vehicleId: id,
      freeCapacityKg: freeCapacityKg ?? capacityKg,
      freeVolumeM3,
    }));
    const [only] = vehicles;
    const saved =
      editedId && only
        ? await edit.run({ params: { id: editedId }, body: { ...terms, ...only } })
        : await post.run({ body: { ...terms, vehicles } });
    if (!saved.ok) return;
    toast.success(t('availability.post.published'), { text: t('availability.post.publishedText') });
    leave(() => navigation.navigate('Tabs', { screen: 'Vehicles' }));
  }

  const publish =
    count > 1 ? t('availability.post.publishMany', { count }) : t('availability.post.publish');
  return (
    <Screen
      testID="post-availability"
      title={title}
      width="wide"
      footer={
        <Button
          needsConnection
          label={editedId ? t('common.save') : publish}
          testID="publish-availability"
          reason={count === 0 ? t('availability.post.chooseVehicle') : undefined}
          busy={post.isBusy || edit.isBusy}
          onPress={form.handleSubmit(save)}
        />
      }
    >
      <Columns
        first={
          <>
            <VehicleChoice
              fleet={fleet}
              posted={posted}
              value={vehicleIds.value}
              onChange={editedId ? undefined : choose}
            />
            <PlacePicker
              label={t('availability.post.where')}
              testID="post-area"
              value={place}
              error={areaState.error?.message}
              onChange={area.onChange}
            />
            <Labelled label={t('availability.post.radius')} testID="post-radius-field">
              <ChipGroup
                label={t('availability.post.radius')}
                testID="post-radius"
                options={[...new Set([...RADII_KM, radiusKm.value])]
                  .sort((a, b) => a - b)
                  .map((value) => ({ value, label: formatKm(value) }))}
                value={radiusKm.value}
                onChange={radiusKm.onChange}
              />
            </Labelled>
            {wide && place && <AreaMap area={place} radiusKm={radiusKm.value} />}
          </>
        }
        second={
          <>
            <DaysField control={control} />
            <Labelled label={t('availability.loadType')} testID="post-load-type">
              <LoadChoiceControl value={loadType.value} onChange={loadType.onChange} />
            </Labelled>
            {count > 1 && <Notice tone="info" text={t('availability.post.fleetRoom')} />}
            {balance && balance.bookedKg > 0 && (
              <Notice
                tone="info"
                testID="post-balance"
                title={t('availability.post.balance', {
                  booked: formatKg(balance.bookedKg),
                  left: roomName(balance.freeKg, balance.freeM3),
                })}
                text={t('availability.post.balanceText')}
              />
            )}
            {count === 1 && (
              <Grid columns={2} gap="sm">
                <AmountField
                  kind="kg"
                  control={control}
                  name="freeCapacityKg"
                  label={t('availability.post.freeKg')}
                  testID="post-free-kg"
                />
                <AmountField
                  kind="m3"
                  control={control}
                  name="freeVolumeM3"
                  label={t('availability.post.freeM3')}
                  testID="post-free-m3"
                />
              </Grid>
            )}
            <DestinationPicker value={destinations.value} onChange={destinations.onChange} />
          </>
        }
      />
    </Screen>
  );
}
