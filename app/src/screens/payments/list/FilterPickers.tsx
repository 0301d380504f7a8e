import { ReportPeriod, TransactionSource, TransactionStatus } from '@payments-admin/contract';
import xor from 'lodash/xor';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  Button,
  Chip,
  ChipRow,
  DateField,
  FormSheet,
  MerchantPickerSheet,
  type Option,
  SectionLabel,
  Sheet,
  useSchemaForm,
  useSheet,
} from '@/components';
import { toListParam } from '@/lib/link-params';
import { Day, type FilterProps } from './filters';

const PICKERS = ['date', 'status', 'source', 'merchant'] as const;

interface AnyOfSheetProps {
  title: string;
  options: Option<string>[];
  chosen: string[];
  onChange(param: string | undefined): void;
  onClose(): void;
}

function AnyOfSheet({ title, options, chosen, onChange, onClose }: AnyOfSheetProps) {
  const { t } = useTranslation();
  const sheet = useSheet(onClose);
  return (
    <Sheet control={sheet} title={title} footer={<Button label={t('kit.done')} onPress={sheet.close} />}>
      <ChipRow wrap>
        {options.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            selected={chosen.includes(value)}
            onPress={() => onChange(toListParam(xor(chosen, [value])))}
          />
        ))}
      </ChipRow>
    </Sheet>
  );
}

/** A period or a run of days: choosing either clears the other. */
function DateSheet({ filters, onChange, onClose }: FilterProps & { onClose(): void }) {
  const { t } = useTranslation();
  const form = useSchemaForm(
    z
      .object({ period: ReportPeriod.nullable(), firstDay: Day.nullable(), lastDay: Day.nullable() })
      .refine(({ firstDay, lastDay }) => !firstDay || !lastDay || firstDay <= lastDay, {
        path: ['lastDay'],
        error: t('payments.filters.backwards'),
      }),
    { period: filters.period ?? null, firstDay: filters.firstDay ?? null, lastDay: filters.lastDay ?? null },
  );
  const { period, firstDay, lastDay } = useWatch({ control: form.control });
  const chosenPeriod = firstDay || lastDay ? null : period;

  const apply = async (): Promise<void> =>
    onChange({
      period: chosenPeriod ?? undefined,
      firstDay: firstDay ?? undefined,
      lastDay: lastDay ?? undefined,
    });

  return (
    <FormSheet
      local
      form={form}
      title={t('payments.filters.date')}
      submitLabel={t('payments.filters.apply')}
      onSubmit={apply}
      onClose={onClose}
    >
      <ChipRow wrap>
        {ReportPeriod.options.map((option) => (
          <Chip
            key={option}
            label={t(`kit.period.${option}`)}
            selected={option === chosenPeriod}
            onPress={() =>
              form.reset({ period: option === chosenPeriod ? null : option, firstDay: null, lastDay: null })
            }
          />
        ))}
      </ChipRow>
      <SectionLabel>{t('payments.filters.days')}</SectionLabel>
      <DateField optional control={form.control} name="firstDay" label={t('payments.filters.firstDay')} />
      <DateField optional control={form.control} name="lastDay" label={t('payments.filters.lastDay')} />
    </FormSheet>
  );
}

export function FilterPickers({ filters, onChange }: FilterProps) {
  const { t } = useTranslation();
  const [open, setOpen] = useState<(typeof PICKERS)[number]>();
  const onClose = (): void => setOpen(undefined);

  return (
    <>
      <ChipRow>
        {PICKERS.map((picker) => (
          <Chip opens key={picker} label={t(`payments.filters.${picker}`)} onPress={() => setOpen(picker)} />
        ))}
      </ChipRow>
      {open === 'date' && <DateSheet filters={filters} onChange={onChange} onClose={onClose} />}
      {open === 'status' && (
        <AnyOfSheet
          title={t('payments.filters.status')}
          options={TransactionStatus.options.map((value) => ({
            value,
            label: t(`payments.status.${value}`),
          }))}
          chosen={filters.status}
          onChange={(status) => onChange({ status })}
          onClose={onClose}
        />
      )}
      {open === 'source' && (
        <AnyOfSheet
          title={t('payments.filters.source')}
          options={TransactionSource.options.map((value) => ({
            value,
            label: t(`payments.source.${value}`),
          }))}
          chosen={filters.source}
          onChange={(source) => onChange({ source })}
          onClose={onClose}
        />
      )}
      {open === 'merchant' && (
        <MerchantPickerSheet onChoose={({ id }) => onChange({ merchantId: id })} onClose={onClose} />
      )}
    </>
  );
}
