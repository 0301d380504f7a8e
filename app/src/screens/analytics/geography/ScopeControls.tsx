import { Comparison, TransactionSource } from '@payments-admin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow, CurrencyControl, DatesControl, OptionChip } from '@/components';
import { sourcesText } from '@/lib/geo/wording';
import { useGeographyView } from '../view';
import type { PlaceTable } from './usePlaceTable';

export function ScopeControls({ table, children }: { table: PlaceTable; children?: ReactNode }) {
  const { t } = useTranslation();
  const { dates, scope, choose, change } = useGeographyView();
  const sources = TransactionSource.options.map((value) => ({ value, label: sourcesText([value]) }));

  return (
    <ChipRow>
      <DatesControl value={dates} shown={table.report} onChange={(chosen) => choose({ dates: chosen })} />
      <OptionChip
        label={t(`reports.versus.${scope.compare}`)}
        title={t('reports.compareWith')}
        options={Comparison.options.map((value) => ({ value, label: t(`reports.comparisons.${value}`) }))}
        value={scope.compare}
        onChoose={(compare) => choose({ compare })}
      />
      <CurrencyControl
        currencies={table.query.data?.currencies ?? []}
        value={scope.currency}
        onChange={(currency) => choose({ currency })}
      />
      <OptionChip
        label={scope.source.length > 0 ? sourcesText(scope.source) : t('geography.source')}
        selected={scope.source.length > 0}
        title={t('geography.source')}
        options={[{ value: '', label: sourcesText([]) }, ...sources]}
        value={scope.source.join()}
        onChoose={(source) => change({ source: source || undefined })}
      />
      {children}
    </ChipRow>
  );
}
