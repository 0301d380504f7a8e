import { countryName, UNKNOWN_PLACE } from '@payments-admin/contract';
import without from 'lodash/without';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipRow } from '@/components';
import { useMerchantOptions } from '@/hooks/useMerchantOptions';
import { formatDate } from '@/lib/dates';
import { regionName } from '@/lib/geo/places';
import { toListParam } from '@/lib/link-params';
import type { FilterParams, FilterProps } from './filters';

function MerchantChip({ id, onPress }: { id: string; onPress(): void }) {
  const name = useMerchantOptions(id).data?.find((merchant) => merchant.id === id)?.name;
  return <Chip removable label={name ?? id} onPress={onPress} />;
}

/** One removable chip for each value that narrows the list. */
export function FiltersInForce({ filters, onChange }: FilterProps) {
  const { t } = useTranslation();

  const remover = (name: keyof FilterParams, value: string) => () =>
    onChange({ [name]: toListParam(without([filters[name] ?? []].flat(), value)) });

  const chipsFor = <Value extends string>(
    name: keyof FilterParams,
    values: Value | Value[] | undefined,
    labelOf: (value: Value) => string,
  ) =>
    ([] as Value[])
      .concat(values ?? [])
      .map((value) => (
        <Chip removable key={name + value} label={labelOf(value)} onPress={remover(name, value)} />
      ));

  const chips = [
    filters.merchantId.map((id) => (
      <MerchantChip key={`merchant${id}`} id={id} onPress={remover('merchantId', id)} />
    )),
    chipsFor('country', filters.country, (country) =>
      country === UNKNOWN_PLACE ? t('payments.filters.unknownCountry') : countryName(country),
    ),
    chipsFor('region', filters.region, regionName),
    chipsFor('period', filters.period, (period) => t(`kit.period.${period}`)),
    chipsFor('firstDay', filters.firstDay, (day) => t('payments.filters.from', { day: formatDate(day) })),
    chipsFor('lastDay', filters.lastDay, (day) => t('payments.filters.to', { day: formatDate(day) })),
    chipsFor('currency', filters.currency, (currency) => currency),
    chipsFor('status', filters.status, (status) => t(`payments.status.${status}`)),
    chipsFor('source', filters.source, (source) => t(`payments.source.${source}`)),
  ].flat();

  // Wrapped, since a filter that has scrolled out of sight would still narrow the list.
  return (
    chips.length > 0 && (
      <View className="px-4 pb-1">
        <ChipRow wrap>{chips}</ChipRow>
      </View>
    )
  );
}
