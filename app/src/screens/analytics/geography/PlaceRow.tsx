import { UNKNOWN_PLACE } from '@payments-admin/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, ShareBar, Text, Touchable } from '@/components';
import { classes } from '@/lib/classes';
import { fullPlaceName, isSamePlace, type Place } from '@/lib/geo/places';
import { cellTexts, rowSentence } from '@/lib/geo/wording';
import { flagOf } from '@/lib/text';
import { useGeographyView } from '../view';
import { FigureCell } from './FigureCell';
import { cellStyle, type TableLayout } from './table-layout';

const EMBLEM = 'absolute bottom-0 left-0 top-0 w-[54px] flex-row items-center justify-end gap-1 pr-1.5';

function Emblem({ country }: { country: string | undefined }) {
  return (
    <View aria-hidden className="w-5 items-center">
      {country && country !== UNKNOWN_PLACE ? (
        <Text allowFontScaling={false}>{flagOf(country)}</Text>
      ) : (
        <Icon name={country ? 'help-circle-outline' : 'earth'} color={country ? 'muted' : 'primary'} />
      )}
    </View>
  );
}

function PlaceName({ place, layout }: { place: Place; layout: TableLayout }) {
  const { name, note, country, region, figures } = place;
  const { isDense } = layout;
  return (
    <View className={classes(!note && 'gap-1')} style={cellStyle('place', layout)}>
      <Text variant="label" weight={region ? 'medium' : 'bold'} numberOfLines={isDense ? 1 : 2}>
        {name}
      </Text>
      {note ? (
        <Text variant="caption" numberOfLines={1}>
          {note}
        </Text>
      ) : (
        !isDense &&
        country !== undefined && (
          <View className="w-20">
            <ShareBar percent={figures.share} />
          </View>
        )
      )}
    </View>
  );
}

interface PlaceRowProps {
  /** A region, a country or, with neither, the total. */
  place: Place;
  layout: TableLayout;
  /** For a country whose regions unfold beneath it. */
  fold?: { isExpanded: boolean; toggle(): void };
  onPress?(): void;
}

export function PlaceRow({ place, layout, fold, onPress }: PlaceRowProps) {
  const { t } = useTranslation();
  const { scope, place: openPlace } = useGeographyView();
  const { name, note, country, region, figures } = place;
  const cells = cellTexts(figures, scope.currency);
  const isSelected = onPress !== undefined && isSamePlace(place, openPlace);
  const spokenName = [region ? fullPlaceName(place) : name, note].filter(Boolean).join(', ');
  const hasChangeBeneath = !layout.isDense && !layout.columns.includes('change');

  return (
    <View className={isSelected ? 'bg-primary/5' : 'bg-transparent'}>
      {isSelected && <View className="absolute bottom-0 left-0 top-0 w-1 bg-primary" />}
      <Touchable
        aria-label={rowSentence(spokenName, figures, scope.currency)}
        aria-current={isSelected || undefined}
        disabled={!onPress}
        onPress={() => onPress?.()}
        className={classes(
          'flex-row flex-wrap content-center items-center gap-y-1.5 pl-[54px] pr-4',
          layout.isDense ? 'min-h-11 py-1' : 'min-h-[52px] py-2',
        )}
      >
        <PlaceName place={place} layout={layout} />
        {layout.columns.map((column) => (
          <View key={column} className="items-end" style={cellStyle(column, layout)}>
            <FigureCell
              column={column}
              figures={figures}
              variant="meta"
              weight={column === 'volume' && !region ? 'bold' : 'medium'}
            >
              {cells[column]}
            </FigureCell>
            {column === 'volume' && hasChangeBeneath && (
              <FigureCell column="change" figures={figures} variant="caption" weight="semibold">
                {cells.change}
              </FigureCell>
            )}
          </View>
        ))}
        {!region && !fold && (
          <View className={EMBLEM}>
            <Emblem country={country} />
          </View>
        )}
      </Touchable>
      {fold && (
        <Touchable
          aria-label={t('geography.regionsOf', { name })}
          aria-expanded={fold.isExpanded}
          onPress={() => fold.toggle()}
          className={EMBLEM}
        >
          <Icon name={fold.isExpanded ? 'chevron-down' : 'chevron-forward'} size={16} />
          <Emblem country={country} />
        </Touchable>
      )}
    </View>
  );
}
