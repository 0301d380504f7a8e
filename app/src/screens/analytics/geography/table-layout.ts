import { formatMoney } from '@payments-admin/contract';
import { useMemo } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { useLayout } from '@/hooks/useLayout';
import { columnsThatFit, type ColumnWidths, columnWidths, widthOf } from '@/lib/geo/column-widths';
import type { Breakdown, Column } from '@/lib/geo/places';
import type { FigureColumn } from '@/lib/geo/wording';
import { useGeographyView } from '../view';

const LARGE_TEXT = 1.3;
const NARROW_PHONE = 360;
const LONG_AMOUNT = '£999,999.99'.length;
const NAME_WIDTH = 240;
// A row on one line is set a size larger than a stacked one.
const ONE_LINE_SCALE = 14 / 13;
// The screen's and the card's, on both sides.
const PADDING = 58;

export interface TableLayout {
  columns: FigureColumn[];
  /** The name has a line to itself, above the figures. */
  isStacked: boolean;
  /** On a tablet, where every row shares them. */
  widths?: ColumnWidths;
}

/** `paneWidth` is that of the part of the screen that holds the table. */
export function useTableLayout(breakdown: Breakdown, paneWidth: number): TableLayout {
  const { isTablet } = useLayout();
  const { width, fontScale } = useWindowDimensions();
  const { scope, sort } = useGeographyView();
  const widths = useMemo(
    () => (isTablet ? columnWidths(breakdown, scope.currency, sort.column) : undefined),
    [isTablet, breakdown, scope.currency, sort.column],
  );

  if (widths) {
    const room = (paneWidth - PADDING) / fontScale;
    const columns = columnsThatFit(widths, room);
    return { columns, widths, isStacked: (widthOf(columns, widths) + NAME_WIDTH) * ONE_LINE_SCALE > room };
  }
  const hasLongAmount = formatMoney(breakdown.total.figures.volumeMinor, scope.currency).length > LONG_AMOUNT;
  const isStacked = fontScale >= LARGE_TEXT || (width < NARROW_PHONE && hasLongAmount);
  return { columns: ['volume', 'success'], isStacked };
}

export function cellStyle(column: Column, { isStacked, widths }: TableLayout): ViewStyle {
  if (column === 'place') return isStacked ? { width: '100%' } : { flex: widths ? NAME_WIDTH : 1 };
  if (widths) return { flex: widths[column] };
  if (isStacked) return { flex: column === 'volume' ? 2 : 1 };
  // On a phone the amount takes the width that it needs, and the name has the rest.
  return column === 'volume' ? {} : { width: 64 };
}
