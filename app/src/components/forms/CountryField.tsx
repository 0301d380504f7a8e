import type { FieldValues } from 'react-hook-form';
import { useCountryOptions } from '@/hooks/useCountryOptions';
import type { FieldProps } from './form';
import { SelectField } from './SelectField';

export function CountryField<Values extends FieldValues, Output>(field: FieldProps<Values, Output>) {
  return <SelectField options={useCountryOptions()} {...field} />;
}
