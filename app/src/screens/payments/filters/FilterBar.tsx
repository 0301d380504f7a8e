import type { CountedPage } from '@payments-admin/contract';
import xor from 'lodash/xor';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Chip, ChipRow, MerchantPickerSheet, Sheet, Text, useSheet } from '@/components';
import type { PagedRead } from '@/hooks/usePagedList';
import { toListParam } from '@/lib/link-params';
import { formatCount } from '@/lib/numbers';
import { AmountSheet } from './AmountSheet';
import { DateSheet } from './DateSheet';
import type { FilterProps, OwnFilter } from './filters';
import { FiltersInForce } from './FiltersInForce';

const SHARED_PICKERS = ['date', 'amount', 'merchant'] as const;

type AnyOfSheetProps = OwnFilter & Pick<FilterProps, 'onChange'> & { onClose(): void };

function AnyOfSheet({ name, chosen, labelOf, picker, onChange, onClose }: AnyOfSheetProps) {
  const { t } = useTranslation();
  const sheet = useSheet(onClose);
  return (
    picker && (
      <Sheet
        control={sheet}
        title={picker.title}
        footer={<Button label={t('kit.done')} onPress={sheet.close} />}
      >
        <ChipRow wrap>
          {picker.values.map((value) => (
            <Chip
              key={value}
              label={labelOf(value)}
              selected={chosen.includes(value)}
              onPress={() => onChange({ [name]: toListParam(xor(chosen, [value])) })}
            />
          ))}
        </ChipRow>
      </Sheet>
    )
  );
}

interface FilterBarProps extends FilterProps {
  own: OwnFilter[];
  list: PagedRead<unknown, CountedPage<unknown>>;
  of: 'payments' | 'refunds';
}

function MatchCount({ list, of }: Pick<FilterBarProps, 'list' | 'of'>) {
  const { t } = useTranslation();
  const { total, totalCapped } = list.firstPage ?? {};
  const counted =
    total !== undefined &&
    t(totalCapped ? `${of}.countCapped` : `${of}.count`, { count: total, amount: formatCount(total) });
  return (
    <Text role="status" aria-live="polite" variant="meta" tabular className="ml-auto py-1.5">
      {list.isPlaceholderData ? t('search.searching') : counted}
    </Text>
  );
}

/** The pickers, the filters in force and the count. They wrap, since a chip that is out of sight is never used. */
export function FilterBar({ own, list, of, ...props }: FilterBarProps) {
  const { t } = useTranslation();
  const [open, setOpen] = useState<string>();
  const onClose = (): void => setOpen(undefined);
  const openOwn = own.find(({ name }) => name === open);
  const pickers = [
    ...SHARED_PICKERS.map((name) => ({ name, title: t(`payments.filters.${name}`) })),
    ...own.flatMap(({ name, picker }) => (picker ? { name, title: picker.title } : [])),
  ];

  return (
    <>
      <View className="flex-row flex-wrap items-center gap-x-1.5 px-4 pb-1">
        {pickers.map(({ name, title }) => (
          <Chip opens key={name} label={title} onPress={() => setOpen(name)} />
        ))}
        <FiltersInForce {...props} own={own} />
        <MatchCount list={list} of={of} />
      </View>
      {open === 'date' && <DateSheet {...props} onClose={onClose} />}
      {open === 'amount' && <AmountSheet {...props} onClose={onClose} />}
      {open === 'merchant' && (
        <MerchantPickerSheet onChoose={({ id }) => props.onChange({ merchantId: id })} onClose={onClose} />
      )}
      {openOwn && <AnyOfSheet {...openOwn} onChange={props.onChange} onClose={onClose} />}
    </>
  );
}
