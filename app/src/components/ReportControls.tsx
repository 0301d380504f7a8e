import { DatesQuery, Period, type ReportDates, type ReportPeriod } from '@payments-admin/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { dayOf } from '@/lib/dates';
import { datesText, daysOf } from '@/lib/report-dates';
import { useSignedIn } from '@/stores/session';
import { DateField } from './forms/DateField';
import { useSchemaForm } from './forms/form';
import { OptionChip } from './OptionChip';
import { SegmentedControl } from './SegmentedControl';
import { FormSheet } from './sheets/FormSheet';

export function PeriodControl({ value, onChange }: { value: Period; onChange(period: Period): void }) {
  const { t } = useTranslation();
  const options = Period.options.map((period) => ({ value: period, label: t(`kit.period.${period}`) }));
  return (
    <SegmentedControl label={t('kit.period.label')} options={options} value={value} onChange={onChange} />
  );
}

interface CurrencyControlProps {
  currencies: readonly string[];
  value: string;
  onChange(currency: string): void;
}

/** Draws nothing when there is only one currency. */
export function CurrencyControl({ currencies, value, onChange }: CurrencyControlProps) {
  const { t } = useTranslation();
  if (currencies.every((currency) => currency === value)) return null;
  const options = currencies.map((currency) => ({ value: currency, label: currency }));
  return (
    <OptionChip label={value} title={t('kit.currency')} options={options} value={value} onChoose={onChange} />
  );
}

interface DatesControlProps {
  value: DatesQuery;
  /** The report on screen, whose days a new range starts from. */
  shown: ReportDates | undefined;
  onChange(dates: DatesQuery): void;
}

function RangeSheet({ value, shown, onChange, onClose }: DatesControlProps & { onClose(): void }) {
  const { t } = useTranslation();
  const zone = useSignedIn().info.timeZone;
  const today = dayOf();
  const { firstDay = today, lastDay = today } = value.period && shown ? daysOf(shown) : value;
  const form = useSchemaForm(DatesQuery, { firstDay, lastDay });
  return (
    <FormSheet
      local
      form={form}
      title={t('reports.range')}
      subtitle={t('reports.rangeHint', { zone })}
      submitLabel={t('reports.apply')}
      onSubmit={async (range) => onChange(range)}
      onClose={onClose}
    >
      <DateField control={form.control} name="firstDay" label={t('reports.firstDay')} max={today} />
      <DateField control={form.control} name="lastDay" label={t('reports.lastDay')} max={today} />
    </FormSheet>
  );
}

const SHORTEST_FIRST: ReportPeriod[] = [
  'today',
  'yesterday',
  '7d',
  '30d',
  'last_month',
  'last_quarter',
  'this_year',
  '12m',
];
const RANGE = 'range';

/** Any period, or a range of days. */
export function DatesControl(props: DatesControlProps) {
  const { t } = useTranslation();
  const { value, onChange } = props;
  const [range, setRange] = useState<'wanted' | 'open'>();
  return (
    <>
      <OptionChip<ReportPeriod | typeof RANGE>
        selected
        label={datesText(value)}
        title={t('kit.period.label')}
        options={[
          ...SHORTEST_FIRST.map((period) => ({ value: period, label: t(`kit.period.${period}`) })),
          { value: RANGE, label: t('reports.range') },
        ]}
        value={value.period ?? RANGE}
        onChoose={(period) => (period === RANGE ? setRange('wanted') : onChange({ period }))}
        onClose={() => setRange((state) => state && 'open')}
      />
      {range === 'open' && <RangeSheet {...props} onClose={() => setRange(undefined)} />}
    </>
  );
}
