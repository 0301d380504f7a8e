import { type FieldValues, useController } from 'react-hook-form';
import { DateInput } from './DateInput';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './form';

/** Holds a calendar day as `YYYY-MM-DD`, or null. `min` and `max` are days too. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  min,
  max,
  ...frame
}: FieldProps<Values, Output> & { min?: string; max?: string }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame {...frame} error={fieldState.error?.message}>
      <DateInput
        label={frame.label}
        value={field.value || null}
        onChange={field.onChange}
        min={min}
        max={max}
        clearable={frame.optional}
        isInvalid={fieldState.invalid}
      />
    </FieldFrame>
  );
}
