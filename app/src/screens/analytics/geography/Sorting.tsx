import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, Icon, OptionSheet, Text, Touchable } from '@/components';
import { classes } from '@/lib/classes';
import { type Column, COLUMNS, nextSort } from '@/lib/geo/places';
import { useGeographyView } from '../view';
import { cellStyle, type TableLayout } from './table-layout';

const ARROWS = { asc: 'arrow-up', desc: 'arrow-down' } as const;

function useSorting() {
  const { sort, change } = useGeographyView();
  return {
    ...sort,
    sortBy(chosen: Column): void {
      const { column, order } = nextSort(chosen, sort);
      change({ sort: column, order });
    },
  };
}

export function ColumnHeadings({ layout }: { layout: TableLayout }) {
  const { t } = useTranslation();
  const { column: sorted, order, sortBy } = useSorting();
  const columns: Column[] = layout.isStacked ? layout.columns : ['place', ...layout.columns];

  return (
    <View className="flex-row px-3">
      {columns.map((column) => {
        const label = t(`geography.columns.${column}`);
        const isSorted = column === sorted;
        return (
          <Touchable
            key={column}
            aria-label={t(isSorted ? `geography.sorted.${order}` : 'geography.sortLabel', { column: label })}
            onPress={() => sortBy(column)}
            className={classes(
              'min-h-12 flex-row items-center gap-0.5',
              column !== 'place' && 'justify-end pl-1',
            )}
            style={cellStyle(column, layout)}
          >
            {isSorted && <Icon name={ARROWS[order]} size={12} color="primary" />}
            <Text variant="micro" color={isSorted ? 'primary' : 'muted'}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** Reaches the columns that the layout has no heading for. */
export function SortChip() {
  const { t } = useTranslation();
  const { column, order, sortBy } = useSorting();
  const [isOpen, setOpen] = useState(false);
  const options = COLUMNS.map((value) => ({
    value,
    label: t(`geography.columns.${value}`),
    hint: value === column ? t('geography.sortAgain') : undefined,
  }));

  return (
    <>
      <Chip
        opens
        icon={ARROWS[order]}
        label={t('geography.sortLabel', { column: t(`geography.columns.${column}`) })}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('geography.sortBy')}
          options={options}
          value={column}
          onChoose={sortBy}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
