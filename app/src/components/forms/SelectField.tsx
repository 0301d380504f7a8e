import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { type Option, OptionSheet } from '../sheets/OptionSheet';
import { FieldFrame, PickerBox } from './FieldFrame';
import type { FieldProps } from './form';

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...frame
}: FieldProps<Values, Output> & { options: readonly Option<string>[] }) {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setOpen] = useState(false);
  const choose = (value: string | null): void => {
    field.onChange(value);
    field.onBlur();
  };

  return (
    <FieldFrame {...frame} error={fieldState.error?.message}>
      <PickerBox
        label={frame.label}
        shown={options.find(({ value }) => value === field.value)?.label}
        isInvalid={fieldState.invalid}
        onPress={() => setOpen(true)}
        onClear={frame.optional ? () => choose(null) : undefined}
      />
      {isOpen && (
        <OptionSheet<string>
          title={frame.label}
          options={options}
          value={field.value}
          onChoose={choose}
          onClose={() => setOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
