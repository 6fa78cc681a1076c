import { inLanguage } from '@freight-match/core';
import { zodResolver } from '@hookform/resolvers/zod';
import {
  useForm as useHookForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';
import { useLanguage } from '../i18n';

export type Form<Input extends FieldValues, Output = Input> = UseFormReturn<
  Input,
  unknown,
  Output
> & {
  /** Puts the server's messages under their fields, and says whether each one had a field. */
  showErrors: (fields: Record<string, string>) => boolean;
};

/** A form checked by a schema of core, with messages in the user's language. */
export function useForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): Form<Input, Output> {
  const form = useHookForm<Input, unknown, Output>({
    resolver: zodResolver(schema, inLanguage(useLanguage())),
    defaultValues,
  });

  /** The field that is, or that holds, a path: `origin` for `origin.lat`. */
  function fieldFor(path: string): Path<Input> | undefined {
    const names = [...form.control._names.mount];
    return names.find((name) => path === name || path.startsWith(`${name}.`)) as
      Path<Input> | undefined;
  }

  function showErrors(fields: Record<string, string>): boolean {
    const placed = Object.entries(fields).map(([path, message], at) => {
      const field = fieldFor(path);
      if (field) form.setError(field, { type: 'server', message }, { shouldFocus: at === 0 });
      return field !== undefined;
    });
    return placed.length > 0 && placed.every(Boolean);
  }

  return Object.assign(form, { showErrors });
}
