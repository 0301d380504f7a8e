import { CURRENCIES, formatDecimal, readAmount } from '@payments-admin/contract';
import union from 'lodash/union';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AmountField, FormSheet, SelectField, useSchemaForm } from '@/components';
import { useSignedIn } from '@/stores/session';
import type { FilterProps } from './filters';

const ENDS = ['minAmountMinor', 'maxAmountMinor'] as const;

/** A range has one currency, since amounts in different ones cannot be compared. */
export function AmountSheet({ filters, onChange, onClose }: FilterProps & { onClose(): void }) {
  const { t } = useTranslation();
  const reportingCurrency = useSignedIn().info.currency;
  const [firstCurrency = reportingCurrency] = filters.currency;
  const asTyped = (minor?: number): string =>
    minor === undefined ? '' : formatDecimal(minor, firstCurrency);

  const Range = z
    .object({ currency: z.string(), minAmountMinor: z.string(), maxAmountMinor: z.string() })
    .transform((typed, context) => {
      const refuse = (end: string, message: string) =>
        context.addIssue({ code: 'custom', path: [end], message });
      const [least, most] = ENDS.map((end) => {
        if (typed[end].trim() === '') return undefined;
        const { minor, problem } = readAmount(typed[end], typed.currency);
        if (problem) refuse(end, problem);
        return minor;
      });
      if ((most ?? Infinity) < (least ?? 0)) refuse('maxAmountMinor', t('payments.filters.belowLeast'));
      const isSet = (least ?? most) !== undefined;
      return {
        minAmountMinor: least?.toString(),
        maxAmountMinor: most?.toString(),
        ...((isSet || typed.currency !== firstCurrency) && { currency: typed.currency }),
      };
    });
  const form = useSchemaForm(Range, {
    currency: firstCurrency,
    minAmountMinor: asTyped(filters.minAmountMinor),
    maxAmountMinor: asTyped(filters.maxAmountMinor),
  });
  const { control } = form;
  const currency = useWatch({ control, name: 'currency' });

  return (
    <FormSheet
      local
      form={form}
      title={t('payments.filters.amount')}
      submitLabel={t('payments.filters.apply')}
      onSubmit={async (range) => onChange(range)}
      onClose={onClose}
    >
      {ENDS.map((end) => (
        <AmountField
          optional
          key={end}
          control={control}
          name={end}
          currency={currency}
          label={t(`payments.filters.${end}`)}
        />
      ))}
      <SelectField
        control={control}
        name="currency"
        label={t('kit.currency')}
        options={union([reportingCurrency], CURRENCIES).map((value) => ({ value, label: value }))}
      />
    </FormSheet>
  );
}
