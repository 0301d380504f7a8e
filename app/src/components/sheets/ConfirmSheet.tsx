import { z } from 'zod';
import { useSchemaForm } from '../forms/form';
import { Text } from '../Text';
import { FormSheet, type FormSheetProps } from './FormSheet';

const NO_FIELDS = z.object({});

/** What a sheet that brings its own form passes on to `FormSheet`. */
export type ActionSheetProps = Omit<
  FormSheetProps<object, object>,
  'form' | 'warn' | 'onSubmit' | 'submitLabel'
> & {
  /** What will happen. */
  message?: string;
  confirmLabel: string;
};

export function ConfirmSheet({
  message,
  confirmLabel,
  onConfirm,
  children,
  ...sheet
}: ActionSheetProps & { onConfirm(): Promise<unknown> }) {
  const form = useSchemaForm(NO_FIELDS, {});
  return (
    <FormSheet form={form} submitLabel={confirmLabel} onSubmit={() => onConfirm()} {...sheet}>
      {message ? <Text color="neutral">{message}</Text> : null}
      {children}
    </FormSheet>
  );
}
