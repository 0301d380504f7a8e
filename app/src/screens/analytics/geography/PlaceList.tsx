import difference from 'lodash/difference';
import union from 'lodash/union';
import xor from 'lodash/xor';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Text, Touchable, usePullToRefresh } from '@/components';
import { classes } from '@/lib/classes';
import { type TableRow, tableRows } from '@/lib/geo/table-rows';
import { toListParam } from '@/lib/link-params';
import { useGeographyView } from '../view';
import { PlaceRow } from './PlaceRow';
import type { TableLayout } from './table-layout';
import type { PlaceTable } from './usePlaceTable';

/** As a link's `open`, where leaving it out would unfold the first country. */
const NONE = 'none';

interface PlaceListProps {
  table: PlaceTable;
  layout: TableLayout;
  header: ReactElement | null;
  footer: ReactElement | null;
  empty: ReactElement;
}

export function PlaceList({ table: { query, shown }, layout, header, footer, empty }: PlaceListProps) {
  const { t } = useTranslation();
  const { search, toggled, change, openPlace } = useGeographyView();
  const codes = shown.countries.map(({ country }) => country);
  // A search unfolds what it finds, and the link then lists what was folded.
  const rows = tableRows(
    shown.countries,
    search ? difference(codes, toggled ?? []) : toggled,
    layout.isDense ? 9 : 4,
  );
  const expanded = rows.flatMap((row) =>
    row.level === 'country' && row.isExpanded ? row.place.country : [],
  );
  const expand = (countries: string[]): void =>
    change({ open: toListParam(search ? difference(codes, countries) : countries) ?? NONE });

  function draw(row: TableRow): ReactElement {
    if (row.level === 'region')
      return <PlaceRow place={row.place} layout={layout} onPress={() => openPlace(row.place)} />;
    const { country, regions } = row.place;
    if (row.level === 'more') {
      return (
        <Touchable onPress={() => expand([country])} className="min-h-11 justify-center pl-[54px]">
          <Text variant="meta" weight="bold" color="primary">
            {t('geography.showAll', { total: regions.length })}
          </Text>
        </Touchable>
      );
    }
    const { isExpanded } = row;
    return (
      <PlaceRow
        place={row.place}
        layout={layout}
        fold={
          isExpanded === undefined
            ? undefined
            : { isExpanded, toggle: () => expand(xor(expanded, [country])) }
        }
        onPress={() => {
          if (isExpanded === false) expand(union(search || toggled ? expanded : [], [country]));
          openPlace(row.place);
        }}
      />
    );
  }

  // A list that recycles its rows would leave a keyboard or screen reader in the order before a sort.
  return (
    <FlatList
      data={rows}
      keyExtractor={({ level, place }) => `${level} ${place.country} ${place.region}`}
      initialNumToRender={layout.isDense ? 24 : 12}
      windowSize={7}
      renderItem={({ item, index }) => (
        <View
          className={classes(
            'border-b bg-card',
            (rows[index + 1]?.level ?? 'country') === 'country' ? 'border-outline' : 'border-line',
            query.isPlaceholderData ? 'opacity-50' : 'opacity-100',
          )}
        >
          {draw(item)}
        </View>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
      refreshControl={usePullToRefresh(query.refetch)}
      keyboardShouldPersistTaps="handled"
    />
  );
}
