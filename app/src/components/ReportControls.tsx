import { Period } from '@payments-admin/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from './Chip';
import { SegmentedControl } from './SegmentedControl';
import { OptionSheet } from './sheets/OptionSheet';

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
  const [isOpen, setOpen] = useState(false);
  if (currencies.every((currency) => currency === value)) return null;

  return (
    <>
      <Chip opens label={value} onPress={() => setOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={t('kit.currency')}
          options={currencies.map((currency) => ({ value: currency, label: currency }))}
          value={value}
          onChoose={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
