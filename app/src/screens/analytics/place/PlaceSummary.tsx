import type { PlaceTrend } from '@payments-admin/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, ChangePill, Labelled, RowGroup, ShareBar, StatusPill, Text, Touchable } from '@/components';
import { type Figures, figuresOf } from '@/lib/geo/figures';
import { cellTexts, rowSentence, sourcesText } from '@/lib/geo/wording';
import { FigureCell } from '../geography/FigureCell';
import { useGeographyView } from '../view';
import { FigureGrid } from './FigureGrid';
import { TrendChart } from './TrendChart';
import { VolumeHero } from './VolumeHero';

interface SourceRowProps {
  name: string;
  figures: Figures;
  currency: string;
  onPress(): void;
}

function SourceRow({ name, figures, currency, onPress }: SourceRowProps) {
  const { t } = useTranslation();
  const cells = cellTexts(figures, currency);
  return (
    <Touchable
      aria-label={rowSentence(name, figures, currency)}
      onPress={onPress}
      className="min-h-12 gap-1.5 px-4 py-3"
    >
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text variant="label">{name}</Text>
        <View className="grow">
          <FigureCell column="success" figures={figures} variant="caption">
            {t('geography.place.sourceHint', cells)}
          </FigureCell>
        </View>
        <Text variant="label" weight="bold" tabular>
          {cells.volume}
        </Text>
      </View>
      <ShareBar percent={figures.share} />
    </Touchable>
  );
}

/** `wholeMinor` is the volume of all places, once it is known. */
export function PlaceSummary({ trend, wholeMinor = 0 }: { trend: PlaceTrend; wholeMinor?: number }) {
  const { t } = useTranslation();
  const { rank, change } = useGeographyView();
  const { currency, sources } = trend;
  const figures = figuresOf(sources, wholeMinor);

  return (
    <>
      <VolumeHero figures={figures} currency={currency} dates={trend} />
      <Card className="gap-3">
        <View className="flex-row flex-wrap items-center gap-2">
          <Text variant="meta" className="grow">
            {t('home.successRate')}
          </Text>
          {figures.isSmallSample ? (
            <StatusPill label={t('geography.smallSample')} />
          ) : (
            <ChangePill unit="points" change={figures.successChange} />
          )}
          <FigureCell column="success" figures={figures} variant="heading">
            {cellTexts(figures, currency).success}
          </FigureCell>
        </View>
        <FigureGrid
          columns={['share', 'payments', 'average', 'refunds']}
          figures={figures}
          currency={currency}
        />
      </Card>
      <Labelled label={t(`geography.place.measures.${rank}`)}>
        <Card>
          <TrendChart trend={trend} measure={rank} />
        </Card>
      </Labelled>
      {sources.length > 0 && (
        <Labelled label={t('geography.place.bySource')}>
          <RowGroup>
            {sources.map((part) => (
              <SourceRow
                key={part.source}
                name={sourcesText([part.source])}
                figures={figuresOf([part], figures.volumeMinor)}
                currency={currency}
                onPress={() => change({ source: part.source })}
              />
            ))}
          </RowGroup>
        </Labelled>
      )}
    </>
  );
}
