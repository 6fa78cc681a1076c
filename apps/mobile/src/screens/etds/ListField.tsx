import { fold, type CodeEntry } from '@freight-match/core';
import { useState, type ReactNode } from 'react';
import { useController, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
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
} from '../../ui';
import type { ReportControl, TypedReport } from './typed-report';

interface ListFieldProps extends Named {
  control: ReportControl;
  name: Path<TypedReport>;
  entries: readonly CodeEntry[] | undefined;
  /** The request that brings the entries, if one does. */
  query?: Request;
  disabled?: boolean;
  onChanged?: () => void;
}

/** Holds the id of one entry of a list that is long enough to need a search. */
export function ListField({
  control,
  name,
  entries,
  query,
  onChanged,
  ...row
}: ListFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [search, setSearch] = useState<string | null>(null);
  const id = typeof field.value === 'string' && field.value ? field.value : undefined;
  const matches = entries?.filter((entry) => fold(entry.name).includes(fold(search ?? '')));

  function choose(entry: CodeEntry): void {
    setSearch(null);
    if (entry.id === id) return;
    field.onChange(entry.id);
    onChanged?.();
  }

  return (
    <>
      <PickerRow
        {...row}
        value={entries?.find((entry) => entry.id === id)?.name ?? id}
        placeholder={t('etds.form.choose')}
        error={fieldState.error?.message}
        onPress={() => setSearch('')}
      />
      <FullModal
        open={search !== null}
        title={row.label}
        testID="list-picker"
        onClose={() => setSearch(null)}
      >
        <Search
          label={t('etds.form.search')}
          testID="list-search"
          value={search ?? ''}
          onChangeText={setSearch}
        />
        {!matches && query && <Pending query={query} />}
        {matches?.length === 0 && <Text color="secondary">{t('etds.form.noMatch')}</Text>}
        {matches && matches.length > 0 && (
          <Menu>
            {matches.map((entry, at) => (
              <MenuItem
                key={entry.id}
                label={entry.name}
                testID={`list-entry-${at}`}
                onPress={() => choose(entry)}
              />
            ))}
          </Menu>
        )}
      </FullModal>
    </>
  );
}
