import { type GeoRow, OTHER_REGIONS, type Place as StoredPlace } from '@payments-admin/contract';
import { t } from 'i18next';
import sumBy from 'lodash/sumBy';
import { formatCount } from '../numbers';
import { containsLoosely } from '../text';
import { breakDown, type Breakdown, type Place, placeName, refOf, regionsText } from './places';

export interface PlaceSearch {
  typed: string;
  /** What the server reads the text as: Bavaria for Bayern, England for Kent. */
  readings?: Partial<StoredPlace>[];
  /** The matching regions that lie inside an `OTHER_REGIONS` row. */
  folded?: GeoRow[];
}

const spaced = (text: string): string => text.replace(/[\s-]+/g, ' ');

/** The table of the places that a search finds. Each country, and the total, is the sum of the rows beneath it. */
export function searchPlaces(
  allRows: readonly GeoRow[],
  currency: string,
  { typed, readings = [], folded = [] }: PlaceSearch,
): Breakdown {
  const rows = allRows.filter((row) => row.currency === currency);
  const matches = (name: string): boolean => containsLoosely(spaced(name), spaced(typed));
  const code = typed.trim().toUpperCase().replace(/^UK$/, 'GB');
  const isFound = (row: GeoRow): boolean =>
    row.country === code ||
    matches(placeName({ country: refOf(row).country })) ||
    matches(placeName(refOf(row))) ||
    readings.some(({ country, region = row.region }) => country === row.country && region === row.region);

  const listed = rows.filter(isFound);
  const isCounted = ({ country }: GeoRow): boolean =>
    listed.some((row) => row.country === country && row.region === OTHER_REGIONS);
  const found = [...listed, ...folded.filter((row) => !isCounted(row))];
  const { total, countries } = breakDown(found, currency, sumBy(rows, 'volumeMinor'));

  const explained = (region: Place): Place =>
    matches(region.name) ? region : { ...region, note: t('geography.includes', { typed }) };
  return {
    total: { ...total, name: t('geography.totalFound') },
    countries: countries.map((country) => {
      const regionsIn = (some: GeoRow[]): number =>
        sumBy(some, (row) => (refOf(row).country === country.country ? (row.foldedRegions ?? 1) : 0));
      const [part, whole] = [regionsIn(found), regionsIn(rows)];
      if (part === whole) return country;
      const note = t('geography.someRegions', { part: formatCount(part), whole: regionsText(whole) });
      return { ...country, note, regions: country.regions.map(explained) };
    }),
  };
}
