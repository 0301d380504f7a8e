import { zodResolver } from '@hookform/resolvers/zod';
import has from 'lodash/has';
import {
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { isRefusal, messageOf } from '@/api/refusal';
import { haptics } from '@/lib/haptics';

export type Form<Values extends FieldValues, Output = Values> = UseFormReturn<Values, unknown, Output>;

/** What every field takes. */
export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  /** Says so in the label, and lets a choice be cleared to null. */
  optional?: boolean;
}

/** Checks a field against the schema when it is first left, and on every change from then on. */
export const useSchemaForm = <Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
): Form<Values, Output> =>
  useForm<Values, unknown, Output>({ resolver: zodResolver(schema), defaultValues, mode: 'onTouched' });

/** Puts the server's messages at the fields of the same name, and any other in `errors.root`. */
export function showRefusal<Values extends FieldValues, Output>(
  form: Form<Values, Output>,
  error: unknown,
): void {
  const problems = Object.entries(isRefusal(error) ? error.fields : {});
  const placed = problems.filter(([name]) => has(form.getValues(), name));
  placed.forEach(([name, message], index) =>
    form.setError(name as FieldPath<Values>, { message }, { shouldFocus: index === 0 }),
  );
  if (placed.length === 0 || placed.length < problems.length)
    form.setError('root', { message: messageOf(error) });
  haptics.failure();
}
