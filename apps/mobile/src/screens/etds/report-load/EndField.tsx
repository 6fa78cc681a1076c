import {
  placeRoutes,
  provinceName,
  reportAssistanceRoutes,
  type ReportedEnd,
} from '@freight-match/core';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { hasWords, Reveal } from '../../../components/etds-fields';
import { useSearchText } from '../../../components/use-search-text';
import { skipToken, useQuery } from '../../../store';
import {
  FullModal,
  Menu,
  MenuItem,
  Pending,
  PickerRow,
  Search,
  Text,
  type Named,
  type Request,
} from '../../../ui';
import { distinctBy, endLabel } from './summaries';
import { readPlace } from './typed-place';
import type { ReportForm } from './typed-report';

const MOST_RECENT_PLACES = 6;

interface EndFieldProps extends Named {
  form: ReportForm;
  name: `loads.${number}.${'origin' | 'destination'}`;
}

/** A district, picked by its name or typed as the ministry's codes. */
export function EndField({ form, name, ...row }: EndFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const [isOpen, setOpen] = useState(false);
  return (
    <Reveal fieldRef={field.ref}>
      <PickerRow
        {...row}
        icon={MapPin}
        iconColor="action"
        value={field.value ? endLabel(field.value) : undefined}
        placeholder={t('reportForm.place.placeholder')}
        error={fieldState.error?.message}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <EndPicker
          title={row.label}
          onClose={() => setOpen(false)}
          onChoose={({ provinceCode, district }) => {
            setOpen(false);
            field.onChange({ provinceCode, district });
          }}
        />
      )}
    </Reveal>
  );
}

interface Choice {
  label: string;
  caption?: string | undefined;
  end: ReportedEnd;
  /** The ministry wants a district, so choosing a province lists its districts. */
  isProvince?: boolean;
}

interface Choices {
  choices: Choice[] | undefined;
  query?: Request;
  /** False while the rows are still those of the text as it was a moment ago. */
  isCurrent: boolean;
}

const choiceOf = (end: ReportedEnd): Choice => ({ label: endLabel(end), end });

function useChoices(typed: string, sought: string): Choices {
  const { t } = useTranslation();
  const place = readPlace(typed);
  const customers = useQuery(reportAssistanceRoutes.remembered, {}).data?.customers ?? [];
  const districts = useQuery(
    placeRoutes.districts,
    place.is === 'province' ? { query: { provinceCode: place.provinceCode } } : skipToken,
  );
  const found = useQuery(
    placeRoutes.search,
    place.is === 'name' && place.name && sought ? { query: { q: sought } } : skipToken,
    { keepPrevious: true },
  );

  if (place.is === 'unfinished') return { choices: [], isCurrent: true };
  if (place.is === 'codes') return { choices: [choiceOf(place.end)], isCurrent: true };
  if (place.is === 'province') {
    const matches = districts.data?.items.filter((end) => hasWords(end.district, place.district));
    const choices = matches?.map((end) => ({
      end,
      label: `${end.district}, ${provinceName(end.provinceCode)}`,
    }));
    return { choices, query: districts, isCurrent: true };
  }
  if (!place.name) {
    const recent = distinctBy(
      customers.map(({ place }) => choiceOf(place)),
      ({ label }) => label,
    );
    return { choices: recent.slice(0, MOST_RECENT_PLACES), isCurrent: false };
  }
  return {
    query: found,
    isCurrent: !found.isFetching && sought === typed.trim(),
    choices: found.data?.items.map(({ label, kind, ...end }) => ({
      label,
      end,
      isProvince: kind === 'province',
      caption: t(`places.kinds.${kind}`),
    })),
  };
}

interface EndPickerProps {
  title: string;
  onChoose: (end: ReportedEnd) => void;
  onClose: () => void;
}

function EndPicker({ title, onChoose, onClose }: EndPickerProps): ReactNode {
  const { t } = useTranslation();
  const { typed, setTyped, sought } = useSearchText();
  const { choices, query, isCurrent } = useChoices(typed, sought);

  function choose(choice: Choice | undefined): void {
    if (choice?.isProvince) setTyped(`${String(choice.end.provinceCode).padStart(2, '0')} `);
    else if (choice) onChoose(choice.end);
  }

  return (
    <FullModal
      open
      title={title}
      testID="end-picker"
      onClose={onClose}
      pinned={
        <Search
          autoFocus
          label={t('reportForm.place.placeholder')}
          testID="end-search"
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={() => isCurrent && choose(choices?.[0])}
        />
      }
    >
      <Text variant="caption">{t('reportForm.place.how')}</Text>
      {!choices && query && <Pending query={query} />}
      {choices?.length === 0 && query && <Text color="secondary">{t('reportForm.noMatch')}</Text>}
      {choices && choices.length > 0 && (
        <Menu title={typed.trim() ? undefined : t('reportForm.place.recent')}>
          {choices.map((choice, at) => (
            <MenuItem
              key={at}
              icon={MapPin}
              iconColor="action"
              label={choice.label}
              caption={choice.caption}
              testID={`end-choice-${at}`}
              onPress={() => choose(choice)}
            />
          ))}
        </Menu>
      )}
    </FullModal>
  );
}
