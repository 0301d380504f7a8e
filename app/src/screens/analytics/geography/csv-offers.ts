import type { ComparedDates } from '@payments-admin/contract';
import { t } from 'i18next';
import type { CsvOffer } from '@/components';
import { geographyCsv, geographyFileName } from '@/lib/geo/csv';
import type { Country } from '@/lib/geo/places';
import type { GeographyView } from '../view';
import type { PlaceTable } from './usePlaceTable';

interface Figures {
  title: string;
  /** For the file's name. */
  subject: string;
  countries: Country[];
  /** Missing until the figures are those of the scope, so that no others leave under its name. */
  dates: ComparedDates | undefined;
}

export function figuresOffer(
  { scope }: GeographyView,
  { title, subject, countries, dates }: Figures,
): CsvOffer {
  return {
    title,
    disabled: !dates || countries.length === 0,
    async make() {
      if (!dates) throw new Error('The figures have not been read');
      const covered = { ...scope, dates };
      return { name: geographyFileName(subject, covered), content: geographyCsv(countries, covered) };
    },
  };
}

export const tableOffer = (view: GeographyView, { shown, report, isSearching }: PlaceTable): CsvOffer =>
  figuresOffer(view, {
    title: t('geography.offers.table'),
    subject: view.search && `matching ${view.search}`,
    countries: shown.countries,
    dates: isSearching ? undefined : report,
  });
