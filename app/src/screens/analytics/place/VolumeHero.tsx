import { type ComparedDates, formatMoney } from '@payments-admin/contract';
import { useTranslation } from 'react-i18next';
import { ChangePill, Hero, HeroFigures, StatusPill, Text } from '@/components';
import type { Figures } from '@/lib/geo/figures';
import { cellTexts } from '@/lib/geo/wording';
import { comparisonText } from '@/lib/report-dates';
import { useGeographyView } from '../view';

interface VolumeHeroProps {
  figures: Figures;
  currency: string;
  dates: ComparedDates;
}

export function VolumeHero({ figures, currency, dates }: VolumeHeroProps) {
  const { t } = useTranslation();
  const { compare } = useGeographyView().scope;
  const cells = cellTexts(figures, currency);
  return (
    <Hero
      label={t('geography.columns.volume')}
      figure={cells.volume}
      caption={t(`geography.previousVolume.${compare}`, {
        amount: formatMoney(figures.previous.volumeMinor, currency),
      })}
      badge={
        figures.isNew ? (
          <StatusPill tone="info" label={t('geography.new')} />
        ) : (
          <ChangePill change={figures.volumeChange} />
        )
      }
    >
      <HeroFigures
        figures={[
          { label: t('geography.columns.refunded'), value: cells.refunded },
          { label: t('geography.columns.revenue'), value: cells.revenue },
        ]}
      />
      {figures.revenueMinor < 0 && (
        <Text variant="caption" weight="bold" color="on-hero">
          {t('reports.overRefunded')}
        </Text>
      )}
      <Text variant="caption" color="on-hero-muted">
        {comparisonText(dates)}
      </Text>
    </Hero>
  );
}
