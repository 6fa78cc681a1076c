import History from 'lucide-react-native/icons/history';
import { useState, type ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { TextField } from '../../forms';
import { Chip, Grid, Row, Stack, useLayout } from '../../ui';
import { CheckedField } from './CheckedField';
import { ListPicker } from './ListPicker';
import { suggestions, type Known } from './matching';

export interface KnownProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  names: Record<keyof Known, Path<Input>>;
  testID: string;
  /** A number that is in use elsewhere in the form, and so is not suggested. */
  except?: string | null | undefined;
}

interface KnownFieldsProps<Input extends FieldValues, Output, Entry> extends KnownProps<
  Input,
  Output
> {
  kind: 'driver' | 'party';
  labels: Record<keyof Known | 'list', string>;
  known: readonly Entry[];
  onChosen?: ((entry: Entry) => void) | undefined;
}

/** A name and a number, which one tap fills for someone from an earlier report. */
export function KnownFields<Input extends FieldValues, Output, Entry extends Known>(
  props: KnownFieldsProps<Input, Output, Entry>,
): ReactNode {
  const { control, names, testID, except, kind, labels, known, onChosen } = props;
  const { roomy } = useLayout();
  const name = useController({ control, name: names.name }).field;
  const number = useController({ control, name: names.number }).field;
  const [isListOpen, setListOpen] = useState(false);
  const others = known.filter((entry) => entry.number !== except);
  const suggested = suggestions(others, { name: name.value ?? '', number: number.value ?? '' });
  const hasMore = others.some(
    (entry) => entry.number !== number.value && !suggested.includes(entry),
  );

  function choose(entry: Entry): void {
    name.onChange(entry.name);
    number.onChange(entry.number);
    onChosen?.(entry);
  }

  const isDriver = kind === 'driver';
  const fields = [
    <TextField
      key="name"
      optional={isDriver}
      control={control}
      name={names.name}
      label={labels.name}
      testID={`${testID}-name`}
      autoCapitalize="words"
      autoCorrect={false}
      autoComplete="off"
    />,
    <CheckedField
      key="number"
      kind={kind}
      control={control}
      name={names.number}
      label={labels.number}
      testID={isDriver ? testID : `${testID}-number`}
    />,
  ];

  return (
    <Stack gap="xs">
      <Grid columns={roomy ? 2 : 1}>{isDriver ? fields.reverse() : fields}</Grid>
      {(suggested.length > 0 || hasMore) && (
        <Row wrap role="group" aria-label={labels.list} style={{ rowGap: 0 }}>
          {suggested.map((entry, at) => (
            <Chip
              key={entry.number}
              icon={History}
              label={entry.name || entry.number}
              testID={`${testID}-known-${at}`}
              onPress={() => choose(entry)}
            />
          ))}
          {hasMore && (
            <Chip label={labels.list} testID={`${testID}-list`} onPress={() => setListOpen(true)} />
          )}
        </Row>
      )}
      {isListOpen && (
        <ListPicker
          title={labels.list}
          entries={others.map((entry) => ({
            id: entry.number,
            name: entry.name || entry.number,
            caption: entry.name ? entry.number : undefined,
            entry,
          }))}
          onChoose={({ entry }) => choose(entry)}
          onClose={() => setListOpen(false)}
        />
      )}
    </Stack>
  );
}
