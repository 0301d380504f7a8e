import { formatMoney } from '@payments-admin/contract';
import { t } from 'i18next';
import without from 'lodash/without';
import { Chip } from '@/components';
import { useMerchantOptions } from '@/hooks/useMerchantOptions';
import { formatDate, formatDateTime } from '@/lib/dates';
import { toListParam } from '@/lib/link-params';
import type { FilterParams, FilterProps, OwnFilter } from './filters';

function MerchantChip({ id, onPress }: { id: string; onPress(): void }) {
  const name = useMerchantOptions(id).data?.find((merchant) => merchant.id === id)?.name;
  return <Chip removable label={name ?? id} onPress={onPress} />;
}

function amountLabel({ minAmountMinor, maxAmountMinor }: FilterProps['filters'], currency?: string) {
  const [least, most] = [minAmountMinor, maxAmountMinor].map((minor) => {
    if (minor === undefined) return undefined;
    return currency ? formatMoney(minor, currency) : t('payments.filters.minorUnits', { minor });
  });
  if (least && most) return t('payments.filters.between', { least, most });
  return least ? t('payments.filters.atLeast', { least }) : most && t('payments.filters.atMost', { most });
}

/** One removable chip for each value that narrows the list. */
export function FiltersInForce({ filters, own, onChange }: FilterProps & { own: OwnFilter[] }) {
  const { merchantId, currency, period, firstDay, lastDay, from, to } = filters;

  const chip = (label: string | false | undefined, ...names: (keyof FilterParams)[]) =>
    label ? (
      <Chip
        removable
        label={label}
        onPress={() => onChange(Object.fromEntries(names.map((name) => [name, undefined])))}
      />
    ) : null;
  const remover = (name: keyof FilterParams, chosen: string[], value: string) => () =>
    onChange({ [name]: toListParam(without(chosen, value)) });
  const chipsOf = ({ name, chosen, labelOf }: OwnFilter) =>
    chosen.map((value) => (
      <Chip removable key={name + value} label={labelOf(value)} onPress={remover(name, chosen, value)} />
    ));

  const isOneDay = firstDay === lastDay;
  const onlyCurrency = currency.length === 1 ? currency[0] : undefined;
  const amounts = amountLabel(filters, onlyCurrency);
  return (
    <>
      {merchantId.map((id) => (
        <MerchantChip key={id} id={id} onPress={remover('merchantId', merchantId, id)} />
      ))}
      {chip(period && t(`kit.period.${period}`), 'period')}
      {chip(isOneDay && firstDay && formatDate(firstDay), 'firstDay', 'lastDay')}
      {chip(!isOneDay && firstDay && t('payments.filters.from', { day: formatDate(firstDay) }), 'firstDay')}
      {chip(!isOneDay && lastDay && t('payments.filters.to', { day: formatDate(lastDay) }), 'lastDay')}
      {chip(from && t('payments.filters.from', { day: formatDateTime(from) }), 'from')}
      {chip(to && t('payments.filters.to', { day: formatDateTime(to) }), 'to')}
      {chip(amounts, 'minAmountMinor', 'maxAmountMinor', 'currency')}
      {!(amounts && onlyCurrency) && chipsOf({ name: 'currency', chosen: currency, labelOf: String })}
      {own.flatMap(chipsOf)}
    </>
  );
}
