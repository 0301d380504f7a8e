import { t } from 'i18next';
import mapValues from 'lodash/mapValues';
import max from 'lodash/max';
import sumBy from 'lodash/sumBy';
import without from 'lodash/without';
import { type Breakdown, type Column, COLUMNS } from './places';
import { cellTexts, type FigureColumn } from './wording';

export type ColumnWidths = Record<FigureColumn, number>;

// In points. A character's width is the mean in a bold 13-point figure, and in a heading.
const FIGURE_CHARACTER = 7.8;
const HEADING_CHARACTER = 6.8;
const SORT_ARROW = 14;
const GAP = 14;
// A warning sign before the rate, and a star after it.
const SUCCESS_MARKS = 2;

const ALL = COLUMNS.filter((column) => column !== 'place');
const FIRST_TO_GO: FigureColumn[] = [
  'average',
  'refunds',
  'share',
  'refunded',
  'revenue',
  'payments',
  'change',
  'success',
];

/** What each column needs for its heading and its longest figure to stay on one line. */
export function columnWidths(
  { total, countries }: Breakdown,
  currency: string,
  sorted: Column,
): ColumnWidths {
  const places = [total, ...countries, ...countries.flatMap(({ regions }) => regions)];
  const rows = places.map(({ figures }) => cellTexts(figures, currency));
  return mapValues(cellTexts(total.figures, currency), (_, key) => {
    const column = key as FigureColumn;
    const marks = column === 'success' ? SUCCESS_MARKS : 0;
    const longest = (max(rows.map((cells) => cells[column].length)) ?? 0) + marks;
    const heading = t(`geography.columns.${column}`).length * HEADING_CHARACTER;
    return GAP + Math.max(longest * FIGURE_CHARACTER, heading + (column === sorted ? SORT_ARROW : 0));
  });
}

export const widthOf = (columns: FigureColumn[], widths: ColumnWidths): number =>
  sumBy(columns, (column) => widths[column]);

/** Every column, or as many as fit: at the least the volume and one more, which is the one that is sorted by. */
export const columnsThatFit = (widths: ColumnWidths, room: number, sorted: Column): FigureColumn[] =>
  without(FIRST_TO_GO, sorted as FigureColumn).reduce(
    (columns, column) =>
      columns.length > 2 && widthOf(columns, widths) > room ? without(columns, column) : columns,
    ALL,
  );
