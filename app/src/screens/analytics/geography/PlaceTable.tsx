import difference from 'lodash/difference';
import xor from 'lodash/xor';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, EmptyState, Labelled, SearchField, Text } from '@/components';
import { MIN_SAMPLE } from '@/lib/geo/figures';
import { type Country, hasRegions, isSamePlace, searchCountries, sortCountries } from '@/lib/geo/places';
import type { FigureColumn } from '@/lib/geo/wording';
import { toListParam } from '@/lib/link-params';
import { useGeographyView } from '../view';
import { FigureGrid } from './FigureGrid';
import { PlaceRow } from './PlaceRow';
import { ColumnHeadings, SortChip } from './Sorting';
import type { TableLayout } from './table-layout';

const SECONDARY: FigureColumn[] = ['share', 'payments', 'average', 'refunds'];

function CountryRows({ country, layout }: { country: Country; layout: TableLayout }) {
  const { t } = useTranslation();
  const { scope, search, expanded, place, change, openPlace } = useGeographyView();
  const { currency } = scope;
  // A search opens what it finds, and a tap then closes it.
  const isExpanded = expanded.includes(country.country) !== Boolean(search);
  const hiddenColumns = difference(SECONDARY, layout.columns);

  return (
    <View className="border-t border-outline">
      <PlaceRow
        level="country"
        place={country}
        currency={currency}
        layout={layout}
        isExpanded={isExpanded}
        isSelected={isSamePlace(country, place)}
        onPress={() => change({ open: toListParam(xor(expanded, [country.country])) })}
      />
      {isExpanded && (
        <View>
          <View className="gap-1 pl-10 pr-3">
            {hiddenColumns.length > 0 && (
              <FigureGrid columns={hiddenColumns} figures={country.figures} currency={currency} />
            )}
            <Button
              compact
              variant="tonal"
              icon="analytics-outline"
              label={t('geography.openPlace')}
              aria-label={t('geography.openPlaceLabel', { name: country.name })}
              className="self-start"
              onPress={() => openPlace(country)}
            />
          </View>
          {hasRegions(country) &&
            country.regions.map((region) => (
              <View key={region.region} className="border-t border-line">
                <PlaceRow
                  level="region"
                  place={region}
                  currency={currency}
                  layout={layout}
                  isSelected={isSamePlace(region, place)}
                  onPress={() => openPlace(region)}
                />
              </View>
            ))}
        </View>
      )}
    </View>
  );
}

export function PlaceTable({ countries, layout }: { countries: Country[]; layout: TableLayout }) {
  const { t } = useTranslation();
  const { scope, search, sort, change } = useGeographyView();
  const shown = sortCountries(searchCountries(countries, search), sort);
  const hasSmallSamples = shown.some(({ regions }) => regions.some(({ figures }) => figures.isSmallSample));

  return (
    <Labelled label={t('geography.places')} action={<SortChip />}>
      <SearchField
        label={t('geography.find')}
        value={search}
        onSearch={(text) => change({ q: text || undefined, open: undefined })}
      />
      {shown.length === 0 ? (
        <EmptyState
          icon="search-outline"
          title={t('geography.noMatch')}
          hint={t('geography.noMatchHint', { currency: scope.currency })}
        />
      ) : (
        <Card flush>
          <ColumnHeadings layout={layout} />
          {shown.map((country) => (
            <CountryRows key={country.country} country={country} layout={layout} />
          ))}
        </Card>
      )}
      {hasSmallSamples && (
        <Text variant="caption" className="pl-1">
          {t('geography.footnote', { minimum: MIN_SAMPLE })}
        </Text>
      )}
    </Labelled>
  );
}
