import { type Country, hasRegions, type Place } from './places';

export type TableRow =
  | { level: 'country'; place: Country; isExpanded?: boolean }
  | { level: 'region'; place: Place }
  /** Leads to the rest of a country's regions. */
  | { level: 'more'; place: Country };

/** Until any country is `expanded`, the first shows a `glimpse` of its regions, which leaves room for others. */
export function tableRows(countries: Country[], expanded: string[] | undefined, glimpse: number): TableRow[] {
  const first = countries.find(hasRegions);
  return countries.flatMap((country): TableRow[] => {
    if (!hasRegions(country)) return [{ level: 'country', place: country }];
    const isExpanded = expanded?.includes(country.country) ?? country === first;
    const heading: TableRow = { level: 'country', place: country, isExpanded };
    if (!isExpanded) return [heading];

    const regions = country.regions.map((place): TableRow => ({ level: 'region', place }));
    if (expanded || regions.length <= glimpse + 1) return [heading, ...regions];
    return [heading, ...regions.slice(0, glimpse), { level: 'more', place: country }];
  });
}
