import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, OptionChip, SearchField, Text, Touchable } from '@/components';
import { classes } from '@/lib/classes';
import { type Column, COLUMNS, nextSort } from '@/lib/geo/places';
import { useGeographyView } from '../view';
import { cellStyle, type TableLayout } from './table-layout';

const ARROWS = { asc: 'arrow-up', desc: 'arrow-down' } as const;
export const LONGEST_PLACE_NAME = 100;

export function PlaceSearchField() {
  const { t } = useTranslation();
  const { search, change } = useGeographyView();
  return (
    <SearchField
      label={t('geography.find')}
      value={search}
      maxLength={LONGEST_PLACE_NAME}
      onSearch={(text) => change({ q: text || undefined, open: undefined })}
    />
  );
}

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
    <View
      className={classes(
        'flex-row border-y border-outline bg-card pr-4',
        layout.isStacked ? 'flex-wrap pl-[54px]' : 'pl-4',
      )}
    >
      {columns.map((column) => {
        const label = t(`geography.columns.${column}`);
        const isSorted = column === sorted;
        return (
          <Touchable
            key={column}
            aria-label={t(isSorted ? `geography.sorted.${order}` : 'geography.sortLabel', { column: label })}
            onPress={() => sortBy(column)}
            className={classes('min-h-11 flex-row items-center gap-0.5', column !== 'place' && 'justify-end')}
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

/** Reaches the columns that the layout has no room for, and so brings one into view. */
export function SortChip() {
  const { t } = useTranslation();
  const { column, order, sortBy } = useSorting();
  const options = COLUMNS.map((value) => ({
    value,
    label: t(`geography.columns.${value}`),
    hint: value === column ? t('geography.sortAgain') : undefined,
  }));
  return (
    <OptionChip
      icon={ARROWS[order]}
      label={t('geography.sort')}
      title={t('geography.sortBy')}
      options={options}
      value={column}
      onChoose={sortBy}
    />
  );
}
