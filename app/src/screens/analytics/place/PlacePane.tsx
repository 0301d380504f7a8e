import { OTHER_REGIONS, UNKNOWN_PLACE } from '@payments-admin/contract';
import mapValues from 'lodash/mapValues';
import { useTranslation } from 'react-i18next';
import { Banner, BlocksSkeleton, QueryView, Screen, Tabs } from '@/components';
import { usePlaceReadings, usePlaceTrend } from '@/hooks/useGeography';
import { useLayout } from '@/hooks/useLayout';
import { isSamePlace, placeName, type PlaceRef } from '@/lib/geo/places';
import { sourcesText } from '@/lib/geo/wording';
import { datesText } from '@/lib/report-dates';
import { containsLoosely, dotted } from '@/lib/text';
import { ScopeControls } from '../geography/ScopeControls';
import type { PlaceTable } from '../geography/usePlaceTable';
import { useGeographyView } from '../view';
import { OtherRegions } from './OtherRegions';
import { PlaceMerchants } from './PlaceMerchants';
import { PlaceShareButton } from './PlaceShareButton';
import { PlaceSummary } from './PlaceSummary';

const LISTS = ['regions', 'merchants'] as const;

/** A link may name Kent or Bayern, and the figures are then England's or Bavaria's. */
function useCountedPlace(linked: PlaceRef, { whole }: PlaceTable): PlaceRef {
  const isInTable = whole.countries.some((country) =>
    [country, ...country.regions].some((row) => isSamePlace(row, linked)),
  );
  const needsReading = linked.country !== undefined && linked.region !== OTHER_REGIONS && !isInTable;
  const reading = usePlaceReadings(linked, needsReading).data?.[0];
  return needsReading && reading ? mapValues(reading, (name) => name ?? UNKNOWN_PLACE) : linked;
}

export function PlacePane({ linked, table }: { linked: PlaceRef; table: PlaceTable }) {
  const { t } = useTranslation();
  const { isSplit } = useLayout();
  const { dates, scope, listsRegions, change, closePlace } = useGeographyView();
  const place = useCountedPlace(linked, table);
  const name = placeName(place);
  const trend = usePlaceTrend({ ...scope, ...place });

  const toolbar = (
    <>
      {!isSplit && <ScopeControls table={table} />}
      {place.region === OTHER_REGIONS && (
        <Tabs
          label={name}
          options={LISTS.map((value) => ({ value, label: t(`geography.place.lists.${value}`) }))}
          value={listsRegions ? 'regions' : 'merchants'}
          onChange={(list) => change({ list })}
        />
      )}
    </>
  );

  return (
    <Screen
      title={name}
      subtitle={dotted(
        place.region && placeName({ country: place.country }),
        datesText(dates),
        scope.source.length > 0 && sourcesText(scope.source),
      )}
      actions={<PlaceShareButton place={place} table={table} trend={trend.data} />}
      toolbar={toolbar}
      onBack={closePlace}
    >
      {listsRegions && place.country ? (
        <OtherRegions country={place.country} />
      ) : (
        <PlaceMerchants place={place} onRefresh={trend.refetch}>
          {linked.region !== undefined && !containsLoosely(place.region ?? '', linked.region) && (
            <Banner message={t('geography.place.countsIn', { linked: linked.region, name })} />
          )}
          <QueryView quiet query={trend} skeleton={<BlocksSkeleton heights={[230, 110, 190]} />}>
            {(data) => (
              <PlaceSummary trend={data} wholeMinor={table.report && table.whole.total.figures.volumeMinor} />
            )}
          </QueryView>
        </PlaceMerchants>
      )}
    </Screen>
  );
}
