import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { GoodsFields, PartyFields } from '../../../components/etds-fields';
import { Divider, Grid, Link, useLayout } from '../../../ui';
import { EndField } from './EndField';
import { MomentField } from './MomentField';
import type { ReportForm } from './typed-report';

interface LoadProps {
  form: ReportForm;
  at: number;
}

export function LoadFields({ form, at }: LoadProps): ReactNode {
  return (
    <>
      <StopFields form={form} at={at} side="sender" />
      <Divider />
      <StopFields form={form} at={at} side="receiver" />
      <Divider />
      <GoodsFields control={form.control} prefix={`loads.${at}.`} testID={`load-${at}`} />
    </>
  );
}

const stops = {
  sender: { end: 'origin', opposite: 'receiver' },
  receiver: { end: 'destination', opposite: 'sender' },
} as const;

function StopFields({ form, at, side }: LoadProps & { side: keyof typeof stops }): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const { end, opposite } = stops[side];
  return (
    <>
      <PartyFields
        side={side}
        control={control}
        names={{ name: `loads.${at}.${side}.name`, number: `loads.${at}.${side}.taxOrIdNo` }}
        testID={`load-${at}-${side}`}
        except={useWatch({ control, name: `loads.${at}.${opposite}.taxOrIdNo` })}
        onChosen={({ place }) =>
          form.setValue(`loads.${at}.${end}`, place, { shouldValidate: true })
        }
      />
      <EndField
        form={form}
        name={`loads.${at}.${end}`}
        label={t(`reportForm.${end}`)}
        testID={`load-${at}-${end}`}
      />
    </>
  );
}

const ownTimes = { loadsAt: 'loads-at', unloadsAt: 'unloads-at' } as const;
const ownTimeNames = ['loadsAt', 'unloadsAt'] as const;

export function OwnTimes({ form, at }: LoadProps): ReactNode {
  const { t } = useTranslation();
  const { roomy } = useLayout();
  const [min, max] = useWatch({ control: form.control, name: ['startsAt', 'endsAt'] });
  const [isShown, setShown] = useState(() =>
    ownTimeNames.some((name) => form.getValues(`loads.${at}.${name}`)),
  );

  function toggle(): void {
    for (const name of ownTimeNames)
      form.setValue(`loads.${at}.${name}`, '', { shouldValidate: isShown });
    setShown(!isShown);
  }

  return (
    <>
      {isShown && (
        <Grid columns={roomy ? 2 : 1}>
          {ownTimeNames.map((name) => (
            <MomentField
              key={name}
              optional
              form={form}
              name={`loads.${at}.${name}`}
              label={t(`reportForm.${name}`)}
              testID={`load-${at}-${ownTimes[name]}`}
              min={min}
              max={max}
            />
          ))}
        </Grid>
      )}
      <Link
        icon={Clock}
        label={t(isShown ? 'reportForm.tripTimes' : 'reportForm.ownTimes')}
        testID={`load-${at}-own-times`}
        onPress={toggle}
      />
    </>
  );
}
