import {
  codeListRoutes,
  formatKg,
  formatM3,
  formatWindow,
  loadTypeNames,
  typedKg,
  typedM3,
} from '@freight-match/core';
import MapPin from 'lucide-react-native/icons/map-pin';
import Package from 'lucide-react-native/icons/package';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { vehicleIcons, vehicleKind } from '../../../components/vehicles/look';
import { AmountField } from '../../../forms';
import { useLanguage } from '../../../i18n';
import { useQuery } from '../../../store';
import { Menu, MenuItem } from '../../../ui';
import type { StepProps } from './step-props';

const listed = (...parts: (string | null | undefined | false)[]): string =>
  parts.filter(Boolean).join(' · ');

export function ReviewStep({ form, change }: StepProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const draft = form.getValues();
  const volume = typedM3.safeParse(draft.volumeM3).data;
  const photos = draft.photoUrls?.length ?? 0;
  const kinds = useQuery(codeListRoutes.goodsKinds, {}).data?.items;
  const answers = [
    {
      step: 'cargo',
      icon: Package,
      label: draft.description,
      caption: listed(
        loadTypeNames[draft.loadType][language],
        kinds?.find(({ id }) => id === draft.goodsKindId)?.name,
        photos > 0 && t('photos.count', { count: photos }),
      ),
    },
    {
      step: 'stops',
      icon: MapPin,
      label: `${draft.origin.label} → ${draft.destination.label}`,
      caption: listed(draft.originAddress, draft.destinationAddress, draft.recipient.name),
    },
    {
      step: 'size',
      icon: Weight,
      label: listed(
        formatKg(typedKg.parse(draft.weightKg)),
        volume !== undefined && formatM3(volume),
      ),
      caption: formatWindow(draft.pickupFrom, draft.pickupTo, language),
    },
    {
      step: 'vehicle',
      icon: vehicleIcons[draft.vehicleType],
      label: vehicleKind(draft.vehicleType, draft.bodies ?? [], language),
      caption: '',
    },
  ] as const;

  return (
    <>
      <AmountField
        optional
        kind="try"
        control={form.control}
        name="targetPriceTry"
        label={t('loads.targetPrice')}
        testID="load-target-price"
      />
      <Menu title={t('loads.post.review.summary')}>
        {answers.map(({ step, caption, ...answer }) => (
          <MenuItem
            key={step}
            {...answer}
            caption={caption || undefined}
            testID={`review-${step}`}
            onPress={() => change(step)}
          />
        ))}
      </Menu>
    </>
  );
}
