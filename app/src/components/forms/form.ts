import { zodResolver } from '@hookform/resolvers/zod';
import has from 'lodash/has';
import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';
import { useEffect } from 'react';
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
import { mergeEdits } from '@/lib/merge-edits';

export type Form<Values extends FieldValues, Output = Values> = UseFormReturn<Values, unknown, Output> & {
  /** What it would start from if it opened now. */
  latestDefaults: DefaultValues<Values>;
};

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
export function useSchemaForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
): Form<Values, Output> {
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
    mode: 'onTouched',
  });
  useEffect(() => recheckErrorsOnChange(form), [form]);
  return { ...form, latestDefaults: defaultValues };
}

/** An error may be mended in another field than its own, as the order of two dates can. */
function recheckErrorsOnChange<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
): () => void {
  return form.watch((values, { type }) => {
    const inError = (Object.keys(values) as FieldPath<Values>[]).filter(
      (name) => form.getFieldState(name).invalid,
    );
    if (type === 'change' && inError.length > 0) void form.trigger(inError);
  }).unsubscribe;
}

/** The submitted fields that say something other than the record that was seen, or than the form showed of it. */
export function touchedFields<Values extends FieldValues, Output extends object>(
  form: Form<Values, Output>,
  submitted: Output,
  seen: object | null,
): Partial<Output> {
  const untouched: (FieldValues | null | undefined)[] = [seen, form.formState.defaultValues];
  return pickBy(submitted, (value, field) => !untouched.some((fields) => isEqual(value, fields?.[field])));
}

/** Takes someone else's changes into the fields that have not been touched. */
export function takeLatestDefaults<Values extends FieldValues, Output>(form: Form<Values, Output>): void {
  const merged = mergeEdits(form.formState.defaultValues, form.getValues(), form.latestDefaults);
  form.reset(form.latestDefaults);
  form.reset(merged as Values, { keepDefaultValues: true });
}

/** Puts the server's messages at the fields of the same name, and returns any other. */
export function showRefusal<Values extends FieldValues, Output>(
  form: Form<Values, Output>,
  error: unknown,
): string | undefined {
  const problems = Object.entries(isRefusal(error) ? error.fields : {});
  const placed = problems.filter(([name]) => has(form.getValues(), name));
  placed.forEach(([name, message], index) =>
    form.setError(name as FieldPath<Values>, { message }, { shouldFocus: index === 0 }),
  );
  haptics.failure();
  return placed.length === 0 || placed.length < problems.length ? messageOf(error) : undefined;
}
