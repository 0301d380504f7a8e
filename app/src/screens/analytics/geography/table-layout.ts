import mapValues from 'lodash/mapValues';
import { useMemo } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { useLayout } from '@/hooks/useLayout';
import { columnsThatFit, type ColumnWidths, columnWidths, widthOf } from '@/lib/geo/column-widths';
import type { Breakdown, Column } from '@/lib/geo/places';
import type { FigureColumn } from '@/lib/geo/wording';
import { useGeographyView } from '../view';

// In points, at the usual size of text.
const NAME_WIDTH = 150;
const NARROWEST_NAME = 64;
// The flag's column, and the gutter opposite.
const MARGINS = 70;
const LARGEST_TEXT = 2;

export interface TableLayout {
  columns: FigureColumn[];
  widths: ColumnWidths;
  /** A row is one low line, as on a tablet. */
  isDense: boolean;
  /** The name has a line to itself, above the figures, as very large text needs. */
  isStacked: boolean;
}

/** `paneWidth` is that of the part of the screen that holds the table, or 0 until it is measured. */
export function useTableLayout(breakdown: Breakdown, paneWidth: number): TableLayout {
  const { isTablet } = useLayout();
  const { width, fontScale } = useWindowDimensions();
  const { scope, sort } = useGeographyView();
  const room = (paneWidth || width) - MARGINS;

  return useMemo(() => {
    const scale = Math.min(fontScale, LARGEST_TEXT);
    const widths = mapValues(columnWidths(breakdown, scope.currency, sort.column), (usual) => usual * scale);
    const columns = columnsThatFit(widths, room - NAME_WIDTH * scale, sort.column);
    const isStacked = widthOf(columns, widths) + NARROWEST_NAME * scale > room;
    return { columns, widths, isStacked, isDense: isTablet && !isStacked };
  }, [breakdown, scope.currency, sort.column, room, fontScale, isTablet]);
}

export function cellStyle(column: Column, { isStacked, widths }: TableLayout): ViewStyle {
  if (column === 'place') return isStacked ? { width: '100%' } : { flex: 1 };
  return isStacked ? { flexBasis: widths[column], flexGrow: 1 } : { minWidth: widths[column] };
}
