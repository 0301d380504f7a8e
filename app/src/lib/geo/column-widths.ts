import { t } from 'i18next';
import mapValues from 'lodash/mapValues';
import max from 'lodash/max';
import sumBy from 'lodash/sumBy';
import without from 'lodash/without';
import { type Breakdown, type Column, COLUMNS } from './places';
import { cellTexts, type FigureColumn } from './wording';

export type ColumnWidths = Record<FigureColumn, number>;

// In points. A character's width is the mean in a bold 13-point figure, and in a heading.
const FIGURE_CHARACTER = 7.5;
const HEADING_CHARACTER = 6.8;
const SORT_ARROW = 14;
const GAP = 8;

const ALL = COLUMNS.filter((column) => column !== 'place');
const FIRST_TO_GO: FigureColumn[] = ['average', 'share', 'refunds', 'payments', 'change'];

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
    const smallSampleMark = column === 'success' ? 1 : 0;
    const longest = (max(rows.map((cells) => cells[column].length)) ?? 0) + smallSampleMark;
    const heading = t(`geography.columns.${column}`).length * HEADING_CHARACTER;
    return GAP + Math.max(longest * FIGURE_CHARACTER, heading + (column === sorted ? SORT_ARROW : 0));
  });
}

export const widthOf = (columns: FigureColumn[], widths: ColumnWidths): number =>
  sumBy(columns, (column) => widths[column]);

/** Every column, or as many as fit. An opened row shows the rest. */
export const columnsThatFit = (widths: ColumnWidths, room: number): FigureColumn[] =>
  FIRST_TO_GO.reduce(
    (columns, column) => (widthOf(columns, widths) > room ? without(columns, column) : columns),
    ALL,
  );
