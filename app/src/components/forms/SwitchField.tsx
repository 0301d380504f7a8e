import { type FieldValues, useController } from 'react-hook-form';
import { SwitchRow } from '../SwitchRow';
import type { FieldProps } from './form';

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <SwitchRow
      flush
      label={label}
      hint={fieldState.error?.message ?? hint}
      value={Boolean(field.value)}
      onChange={field.onChange}
    />
  );
}
