import { useState, type ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PickerRow, type LabelledProps, type Request } from '../../ui';
import { ListPicker, type ListEntry } from './ListPicker';
import { Reveal } from './Reveal';

interface ListFieldProps<Input extends FieldValues, Output> extends Omit<LabelledProps, 'error'> {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
  entries: readonly ListEntry[] | undefined;
  /** The request that brings the entries, if one does. */
  query?: Request;
  onChanged?: (id: string) => void;
}

/** Holds the id of one entry of a list that is long enough to need a search. */
export function ListField<Input extends FieldValues, Output>({
  control,
  name,
  entries,
  query,
  onChanged,
  ...row
}: ListFieldProps<Input, Output>): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setOpen] = useState(false);
  const chosen: string | undefined = field.value;

  function choose({ id }: ListEntry): void {
    if (id === chosen) return;
    field.onChange(id);
    onChanged?.(id);
  }

  return (
    <Reveal fieldRef={field.ref}>
      <PickerRow
        {...row}
        value={entries?.find(({ id }) => id === chosen)?.name ?? chosen}
        placeholder={t('ui.choose')}
        error={fieldState.error?.message}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <ListPicker
          title={row.label}
          entries={entries}
          query={query}
          onChoose={choose}
          onClose={() => setOpen(false)}
        />
      )}
    </Reveal>
  );
}
