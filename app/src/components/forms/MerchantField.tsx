import type { MerchantOption } from '@payments-admin/contract';
import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { MerchantPickerSheet } from '../sheets/MerchantPickerSheet';
import { FieldFrame, PickerBox } from './FieldFrame';
import type { FieldProps } from './form';

/** Holds a merchant's id. `initialName` names the one that the form starts with. */
export function MerchantField<Values extends FieldValues, Output>({
  control,
  name,
  initialName,
  ...frame
}: FieldProps<Values, Output> & { initialName?: string }) {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setOpen] = useState(false);
  const [picked, setPicked] = useState<MerchantOption>();
  const merchantName = picked?.id === field.value ? picked?.name : initialName;

  return (
    <FieldFrame {...frame} error={fieldState.error?.message}>
      <PickerBox
        label={frame.label}
        shown={field.value ? (merchantName ?? field.value) : undefined}
        icon="search-outline"
        isInvalid={fieldState.invalid}
        onPress={() => setOpen(true)}
        onClear={frame.optional ? () => field.onChange(null) : undefined}
      />
      {isOpen && (
        <MerchantPickerSheet
          onChoose={(merchant) => {
            setPicked(merchant);
            field.onChange(merchant.id);
            field.onBlur();
          }}
          onClose={() => setOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
