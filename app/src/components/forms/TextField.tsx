import { currencySign } from '@payments-admin/contract';
import { type FieldValues, useController } from 'react-hook-form';
import { Input, type InputProps } from '../Input';
import { Text } from '../Text';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './form';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

const KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  email: { ...VERBATIM, inputMode: 'email' },
  url: { ...VERBATIM, inputMode: 'url' },
  phone: { inputMode: 'tel' },
  integer: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
  password: VERBATIM,
} satisfies Record<string, InputProps>;

type TextFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  Omit<InputProps, 'value' | 'onChangeText' | 'onBlur'> & {
    /** Chooses the keypad and the corrections. The value is text whatever the kind. */
    kind?: keyof typeof KINDS;
  };

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  optional,
  kind = 'text',
  ...input
}: TextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} optional={optional} error={error?.message}>
      <Input
        ref={ref}
        aria-label={label}
        accessibilityHint={error?.message ?? hint}
        value={value ?? ''}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={Boolean(error)}
        {...KINDS[kind]}
        {...input}
      />
    </FieldFrame>
  );
}

/** Holds the amount as typed. Give it `typedAmount(currency)` in the schema, and `formatDecimal` to start from. */
export function AmountField<Values extends FieldValues, Output>({
  currency,
  ...field
}: TextFieldProps<Values, Output> & { currency: string }) {
  return (
    <TextField
      kind="decimal"
      selectTextOnFocus
      leading={
        <Text variant="strong" color="muted">
          {currencySign(currency)}
        </Text>
      }
      {...field}
    />
  );
}
