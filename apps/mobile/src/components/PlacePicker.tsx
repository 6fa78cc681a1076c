import type { Place, Point } from '@freight-match/core';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FullModal, PickerRow, type LabelledProps } from '../ui';
import { MapPick, type Pin } from './place-picker/MapPick';
import { PlaceSearch } from './place-picker/PlaceSearch';

interface PlacePickerProps extends LabelledProps {
  value: (Point & { label: string }) | null | undefined;
  /** Only ever given a place with a point, a province and a district, and nothing more. */
  onChange: (place: Place) => void;
  placeholder?: string;
}

type Step = 'closed' | 'search' | { mapFrom: Pin | null };

export function PlacePicker({ value, onChange, placeholder, ...row }: PlacePickerProps): ReactNode {
  const { t } = useTranslation();
  const [step, setStep] = useState<Step>('closed');

  function choose({ lat, lng, label, provinceCode, district }: Place): void {
    setStep('closed');
    onChange({ lat, lng, label, provinceCode, district });
  }

  return (
    <>
      <PickerRow
        {...row}
        icon={MapPin}
        iconColor="action"
        value={value?.label}
        placeholder={placeholder ?? t('places.picker.placeholder')}
        onPress={() => setStep('search')}
      />
      <FullModal
        open={step !== 'closed'}
        title={row.label}
        testID="place-picker"
        scroll={false}
        onClose={() => setStep(step === 'search' ? 'closed' : 'search')}
      >
        {typeof step === 'object' ? (
          <MapPick from={step.mapFrom} onChoose={choose} />
        ) : (
          <PlaceSearch
            onChoose={(found) => (found.approximate ? setStep({ mapFrom: found }) : choose(found))}
            onMap={(point) => setStep({ mapFrom: point ?? value ?? null })}
          />
        )}
      </FullModal>
    </>
  );
}
