import type { PlaceTrend } from '@payments-admin/contract';
import { useTranslation } from 'react-i18next';
import { reportsApi } from '@/api/reporting/reporting.api';
import { type CsvOffer, ShareCsvButton } from '@/components';
import { useLayout } from '@/hooks/useLayout';
import { useOnline } from '@/hooks/useOnline';
import { figuresOf } from '@/lib/geo/figures';
import { breakDown, type Country, placeName, type PlaceRef, sortCountries } from '@/lib/geo/places';
import { figuresOffer, tableOffer } from '../geography/csv-offers';
import type { PlaceTable } from '../geography/usePlaceTable';
import { useGeographyView } from '../view';

interface PlaceShareProps {
  place: PlaceRef;
  table: PlaceTable;
  trend: PlaceTrend | undefined;
}

function countriesOf({ place: { country, region }, table: { whole }, trend }: PlaceShareProps): Country[] {
  if (!country || !region) return whole.countries.filter((row) => !country || row.country === country);
  if (!trend) return [];
  // From its trend, since a folded region has no row in the table.
  const row = { ...figuresOf(trend.sources), country, region, currency: trend.currency };
  return breakDown([row], trend.currency, whole.total.figures.volumeMinor).countries;
}

/** Offers the open place's figures, its merchants, and the table if that is beside it. */
export function PlaceShareButton(props: PlaceShareProps) {
  const { t } = useTranslation();
  const { isSplit } = useLayout();
  const isOnline = useOnline();
  const view = useGeographyView();
  const { place, table } = props;
  const name = placeName(place);

  const figures = figuresOffer(view, {
    title: t('geography.offers.figures'),
    subject: [place.country, place.region].join(' '),
    countries: sortCountries(countriesOf(props), view.sort),
    dates: table.report,
  });
  const merchants: CsvOffer = {
    title: t('geography.offers.merchants'),
    hint: name,
    disabled: !isOnline,
    make: (options) => reportsApi.exportPlaceMerchants({ ...view.scope, ...place, sort: view.rank }, options),
  };
  return (
    <ShareCsvButton
      offers={[{ ...figures, hint: name }, merchants, ...(isSplit ? [tableOffer(view, table)] : [])]}
    />
  );
}
