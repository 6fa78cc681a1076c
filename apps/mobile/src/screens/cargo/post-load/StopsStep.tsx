import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PlacePicker } from '../../../components/PlacePicker';
import { RoutePreview } from '../../../components/RoutePreview';
import { TextField } from '../../../forms';
import { Link } from '../../../ui';
import type { Draft } from './draft';
import type { StepProps } from './step-props';

const ends = ['origin', 'destination'] as const;

export function StopsStep({ form }: StepProps): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const { origin, destination } = useWatch({
    control,
    compute: (draft: Partial<Draft>) => ({ origin: draft.origin, destination: draft.destination }),
  });
  const [showsMore, setShowsMore] = useState(() => {
    const { originAddress, destinationAddress, recipient } = form.getValues();
    return [originAddress, destinationAddress, ...Object.values(recipient)].some(Boolean);
  });
  return (
    <>
      {ends.map((end) => (
        <Controller
          key={end}
          control={control}
          name={end}
          render={({ field: { value, onChange }, fieldState }) => (
            <PlacePicker
              label={t(`loads.facts.${end}`)}
              testID={`load-${end}`}
              error={fieldState.error?.message}
              value={value}
              onChange={onChange}
            />
          )}
        />
      ))}
      {origin && destination && <RoutePreview origin={origin} destination={destination} />}
      {showsMore ? (
        <>
          {ends.map((end) => (
            <TextField
              key={end}
              optional
              control={control}
              name={`${end}Address`}
              label={t(`loads.post.stops.${end}Address`)}
              testID={`load-${end}-address`}
            />
          ))}
          <TextField
            optional
            control={control}
            name="recipient.name"
            label={t('loads.post.stops.recipientName')}
            testID="recipient-name"
            autoCapitalize="words"
          />
          <TextField
            optional
            control={control}
            name="recipient.phone"
            label={t('loads.post.stops.recipientPhone')}
            testID="recipient-phone"
            keyboardType="phone-pad"
          />
          <TextField
            optional
            control={control}
            name="recipient.taxOrIdNo"
            label={t('loads.post.stops.recipientIdNo')}
            hint={t('loads.post.stops.recipientIdHint')}
            testID="recipient-id-no"
            keyboardType="number-pad"
          />
        </>
      ) : (
        <Link
          icon={Plus}
          label={t('loads.post.stops.more')}
          testID="add-addresses"
          onPress={() => setShowsMore(true)}
        />
      )}
    </>
  );
}
