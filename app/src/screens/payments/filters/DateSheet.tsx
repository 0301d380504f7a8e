import { ReportPeriod } from '@payments-admin/contract';
import moment from 'moment';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Chip, ChipRow, DateField, FormSheet, SectionLabel, useSchemaForm } from '@/components';
import { DAY_FORMAT, dayOf } from '@/lib/dates';
import { Day } from './filters';

const NO_DATES = { period: null, firstDay: null, lastDay: null };

/** The days that a caller names by their weekday. Today and yesterday are periods. */
const recentDays = (): string[] =>
  [2, 3, 4, 5, 6, 7].map((ago) => moment.utc(dayOf()).subtract(ago, 'days').format(DAY_FORMAT));

interface DateSheetProps {
  filters: { period?: ReportPeriod; firstDay?: string; lastDay?: string };
  onChange(change: Partial<Record<'period' | 'firstDay' | 'lastDay' | 'from' | 'to', string>>): void;
  onClose(): void;
}

/** A period or a run of days: choosing either clears the other. */
export function DateSheet({ filters, onChange, onClose }: DateSheetProps) {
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
  const chosenDay = firstDay === lastDay ? firstDay : null;

  const apply = async (): Promise<void> =>
    onChange({
      period: chosenPeriod ?? undefined,
      firstDay: firstDay ?? undefined,
      lastDay: lastDay ?? undefined,
      from: undefined,
      to: undefined,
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
            onPress={() => form.reset(option === chosenPeriod ? NO_DATES : { ...NO_DATES, period: option })}
          />
        ))}
      </ChipRow>
      <SectionLabel>{t('payments.filters.days')}</SectionLabel>
      <ChipRow wrap>
        {recentDays().map((day) => (
          <Chip
            key={day}
            label={moment.utc(day).format('ddd D MMM')}
            selected={day === chosenDay}
            onPress={() =>
              form.reset(day === chosenDay ? NO_DATES : { period: null, firstDay: day, lastDay: day })
            }
          />
        ))}
      </ChipRow>
      <DateField optional control={form.control} name="firstDay" label={t('payments.filters.firstDay')} />
      <DateField optional control={form.control} name="lastDay" label={t('payments.filters.lastDay')} />
    </FormSheet>
  );
}
