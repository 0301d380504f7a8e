import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components';
import type { Figures } from '@/lib/geo/figures';
import { cellTexts, type FigureColumn } from '@/lib/geo/wording';
import { FigureCell } from '../geography/FigureCell';

interface FigureGridProps {
  columns: FigureColumn[];
  figures: Figures;
  currency: string;
}

export function FigureGrid({ columns, figures, currency }: FigureGridProps) {
  const { t } = useTranslation();
  const cells = cellTexts(figures, currency);
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-3">
      {columns.map((column) => (
        <View accessible key={column} className="grow">
          <Text variant="caption">{t(`geography.columns.${column}`)}</Text>
          <FigureCell column={column} figures={figures} variant="label" weight="bold">
            {cells[column]}
          </FigureCell>
        </View>
      ))}
    </View>
  );
}
