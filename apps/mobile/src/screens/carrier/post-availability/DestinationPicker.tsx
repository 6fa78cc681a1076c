import { fold, provinceNames } from '@freight-match/core';
import Signpost from 'lucide-react-native/icons/signpost';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { destinationsName } from '../../../components/availability/wording';
import { Button, Chip, FullModal, MultiChips, PickerRow, Row, Search, Text } from '../../../ui';

const provinces = provinceNames
  .map((label, index) => ({ value: index + 1, label, folded: fold(label) }))
  .sort((a, b) => (a.folded < b.folded ? -1 : 1));

interface DestinationPickerProps {
  value: number[];
  onChange: (provinceCodes: number[]) => void;
}

export function DestinationPicker({ value, onChange }: DestinationPickerProps): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const [typed, setTyped] = useState('');
  const label = t('availability.post.destinations');
  const options = provinces.filter(({ folded }) => folded.includes(fold(typed.trim())));

  function close(): void {
    setOpen(false);
    setTyped('');
  }

  return (
    <>
      <PickerRow
        icon={Signpost}
        label={label}
        hint={t('availability.post.destinationsHint')}
        testID="post-destinations"
        value={destinationsName(value)}
        placeholder={t('availability.anywhere')}
        onPress={() => setOpen(true)}
      />
      <FullModal
        open={open}
        title={label}
        caption={destinationsName(value)}
        testID="destination-picker"
        onClose={close}
        pinned={
          <Search
            label={t('availability.post.searchProvince')}
            testID="province-search"
            value={typed}
            onChangeText={setTyped}
          />
        }
        footer={<Button label={t('ui.done')} testID="destinations-done" onPress={close} />}
      >
        <Row>
          <Chip
            label={t('availability.anywhere')}
            testID="province-any"
            selected={value.length === 0}
            onPress={() => onChange([])}
          />
        </Row>
        {options.length === 0 && <Text variant="caption">{t('availability.post.noProvince')}</Text>}
        <MultiChips
          label={label}
          testID="province"
          options={options}
          value={value}
          onChange={onChange}
        />
      </FullModal>
    </>
  );
}
