import { View } from 'react-native';
import { Icon, Text, type TextColor, type TextProps } from '@/components';
import { isSuccessMarked } from '@/lib/geo/changes';
import type { Figures } from '@/lib/geo/figures';
import type { FigureColumn } from '@/lib/geo/wording';

function colorOf(column: FigureColumn, figures: Figures): TextColor {
  if (column === 'success' && isSuccessMarked(figures)) return 'danger';
  if (column === 'revenue') return figures.revenueMinor < 0 ? 'danger' : 'ink';
  if (column === 'refunded') return figures.refundedMinor > 0 ? 'ink' : 'muted';
  if (figures.isSmallSample && column !== 'volume') return 'muted';
  if (column !== 'change') return 'ink';
  if (figures.isNew) return 'info';
  if (!figures.volumeChange) return 'muted';
  return figures.volumeChange > 0 ? 'success' : 'danger';
}

/** A figure's text in its colour. A success rate also carries its marks. */
export function FigureCell({
  column,
  figures,
  children,
  ...text
}: TextProps & { column: FigureColumn; figures: Figures }) {
  const isRate = column === 'success';
  return (
    <View className="flex-row items-center gap-1">
      {isRate && isSuccessMarked(figures) && <Icon name="alert-circle" size={14} color="danger" />}
      <Text tabular color={colorOf(column, figures)} {...text}>
        {children}
        {isRate && figures.isSmallSample && '*'}
      </Text>
    </View>
  );
}
