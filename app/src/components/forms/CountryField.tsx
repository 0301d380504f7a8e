import { COUNTRY_NAMES } from '@payments-admin/contract';
import deburr from 'lodash/deburr';
import sortBy from 'lodash/sortBy';
import type { FieldValues } from 'react-hook-form';
import { flagOf } from '@/lib/text';
import type { Option } from '../sheets/OptionSheet';
import type { FieldProps } from './form';
import { SelectField } from './SelectField';

const OTHER_NAMES: Partial<Record<string, string>> = {
  AE: 'UAE',
  GB: 'UK Great Britain England Scotland Wales',
  NL: 'Holland',
  US: 'USA America',
};

export const COUNTRY_OPTIONS: Option<string>[] = sortBy(
  [...COUNTRY_NAMES].map(([code, name]) => ({
    value: code,
    label: name,
    symbol: flagOf(code),
    keywords: `${code} ${OTHER_NAMES[code] ?? ''}`,
  })),
  ({ label }) => deburr(label),
);

export function CountryField<Values extends FieldValues, Output>(field: FieldProps<Values, Output>) {
  return <SelectField options={COUNTRY_OPTIONS} {...field} />;
}
