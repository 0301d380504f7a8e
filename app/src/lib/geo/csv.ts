import {
  BYTE_ORDER_MARK,
  type ComparedDates,
  formatDecimal,
  SPREADSHEET_FORMULA,
  type TransactionSource,
} from '@payments-admin/contract';
import { t } from 'i18next';
import deburr from 'lodash/deburr';
import Papa from 'papaparse';
import { daysOf } from '../report-dates';
import type { Figures } from './figures';
import type { Country } from './places';
import { sourcesText } from './wording';

const LONGEST_SUBJECT = 40;
// In any script, and nothing that a file system would refuse.
const WORDS = /[\w\u00c0-\u1fff\u3040-\ud7ff]+/g;

interface CsvScope {
  currency: string;
  source: TransactionSource[];
  dates: ComparedDates;
}

/** `subject` says which places the file holds. */
export function geographyFileName(subject: string, { currency, source, dates }: CsvScope): string {
  const { firstDay, lastDay } = daysOf(dates);
  const words = deburr(subject).slice(0, LONGEST_SUBJECT).match(WORDS) ?? [];
  return `${['geography', ...words, ...source, currency, firstDay, 'to', lastDay].join('-')}.csv`;
}

/** One line per region, in the order given. There are no subtotals, so a column sums to the total. */
export function geographyCsv(countries: Country[], { currency, source, dates }: CsvScope): string {
  const money = (minor: number | null) => (minor === null ? '' : formatDecimal(minor, currency));
  const percent = (value: number | null) => value?.toFixed(1) ?? '';
  const clock = (local: string) => local.replace('T', ' ');

  const cellsOf = (country: string, region: string, figures: Figures) => ({
    country,
    region,
    currency,
    volume: money(figures.volumeMinor),
    share: percent(figures.share),
    payments: figures.txCount,
    failed: figures.failedCount,
    average: money(figures.averageMinor),
    success: percent(figures.successRate),
    refunded: money(figures.refundedMinor),
    refundRate: percent(figures.refundRate),
    previousVolume: money(figures.previous.volumeMinor),
    change: figures.isNew ? t('geography.new') : percent(figures.volumeChange),
    successChange: percent(figures.successChange),
    smallSample: t(figures.isSmallSample ? 'kit.yes' : 'kit.no'),
    source: sourcesText(source),
    from: clock(dates.localFrom),
    to: clock(dates.localTo),
    timeZone: dates.timeZone,
    revenue: money(figures.revenueMinor),
    previousFrom: clock(dates.previous.localFrom),
    previousTo: clock(dates.previous.localTo),
  });

  const headings = t('geography.csv', { returnObjects: true });
  const lines = countries.flatMap((country) =>
    country.regions.map(({ name, figures }) => cellsOf(country.name, name, figures)),
  );
  const options = { columns: Object.keys(headings), header: false, escapeFormulae: SPREADSHEET_FORMULA };
  return BYTE_ORDER_MARK + Papa.unparse<object>([headings, ...lines], options);
}
