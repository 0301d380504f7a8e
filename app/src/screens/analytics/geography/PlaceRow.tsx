import { UNKNOWN_PLACE } from '@payments-admin/contract';
import { View } from 'react-native';
import { Icon, ShareBar, Text, type TextColor, Touchable } from '@/components';
import { classes } from '@/lib/classes';
import { hasSuccessFallen } from '@/lib/geo/changes';
import type { Figures } from '@/lib/geo/figures';
import { fullPlaceName, type Place } from '@/lib/geo/places';
import { cellTexts, type FigureColumn, rowSentence } from '@/lib/geo/wording';
import { flagOf } from '@/lib/text';
import { cellStyle, type TableLayout } from './table-layout';

export function colorOf(column: FigureColumn, figures: Figures): TextColor {
  if (column === 'success' && hasSuccessFallen(figures)) return 'danger';
  if (figures.isSmallSample && column !== 'volume') return 'muted';
  if (column !== 'change') return 'ink';
  if (figures.isNew) return 'info';
  if (!figures.volumeChange) return 'muted';
  return figures.volumeChange > 0 ? 'success' : 'danger';
}

interface PlaceRowProps {
  place: Place;
  level: 'country' | 'region' | 'total';
  currency: string;
  layout: TableLayout;
  /** Given for a row that opens in place. */
  isExpanded?: boolean;
  isSelected?: boolean;
  onPress(): void;
}

export function PlaceRow({ place, level, currency, layout, isExpanded, isSelected, onPress }: PlaceRowProps) {
  const { name, country = UNKNOWN_PLACE, figures } = place;
  const cells = cellTexts(figures, currency);
  const weight = level === 'region' ? 'medium' : 'bold';
  const size = layout.isStacked ? 'meta' : 'label';
  const foldIcon = isExpanded ? 'chevron-up' : 'chevron-down';

  return (
    <Touchable
      aria-label={rowSentence(level === 'region' ? fullPlaceName(place) : name, figures, currency)}
      aria-expanded={isExpanded}
      aria-current={isSelected || undefined}
      onPress={() => onPress()}
      className={classes(
        'min-h-14 flex-row flex-wrap content-center items-center gap-y-1.5 px-3 py-2.5',
        isSelected && 'bg-primary/5',
      )}
    >
      <View className="flex-row items-center gap-2" style={cellStyle('place', layout)}>
        <View aria-hidden className="w-5 items-center">
          {level === 'country' &&
            (country === UNKNOWN_PLACE ? (
              <Icon name="help-circle-outline" />
            ) : (
              <Text allowFontScaling={false}>{flagOf(country)}</Text>
            ))}
          {level === 'total' && <Icon name="earth" color="primary" />}
        </View>
        <View
          className={classes(
            'flex-1',
            layout.isStacked ? 'flex-row items-center justify-between gap-3' : 'gap-1.5',
          )}
        >
          <View className="shrink flex-row items-center gap-1">
            <Text variant="label" weight={weight} className="shrink">
              {name}
            </Text>
            <Icon name={isExpanded === undefined ? 'chevron-forward' : foldIcon} size={13} />
          </View>
          {level !== 'total' && (
            <View className={layout.isStacked ? 'w-[40%]' : 'w-20 md:w-36'}>
              <ShareBar percent={figures.share} />
            </View>
          )}
        </View>
      </View>
      {layout.columns.map((column) => (
        <View key={column} className="items-end pl-1" style={cellStyle(column, layout)}>
          <Text
            variant={size}
            weight={column === 'volume' ? weight : 'medium'}
            color={colorOf(column, figures)}
            tabular
          >
            {cells[column]}
            {column === 'success' && figures.isSmallSample && '*'}
          </Text>
          {column === 'volume' && !layout.columns.includes('change') && (
            <Text variant="caption" weight="semibold" color={colorOf('change', figures)} tabular>
              {cells.change}
            </Text>
          )}
        </View>
      ))}
    </Touchable>
  );
}
