import { type ComparedDates, formatMoney } from '@payments-admin/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChangePill, Hero, StatusPill, Text } from '@/components';
import type { Figures } from '@/lib/geo/figures';
import { comparisonText } from '@/lib/geo/wording';

interface VolumeHeroProps {
  figures: Figures;
  currency: string;
  dates: ComparedDates;
}

export function VolumeHero({ figures, currency, dates }: VolumeHeroProps) {
  const { t } = useTranslation();
  return (
    <Hero
      label={t('geography.columns.volume')}
      figure={formatMoney(figures.volumeMinor, currency)}
      caption={t('geography.previousVolume', { amount: formatMoney(figures.previous.volumeMinor, currency) })}
      badge={
        figures.isNew ? (
          <StatusPill tone="info" label={t('geography.new')} />
        ) : (
          <ChangePill change={figures.volumeChange} />
        )
      }
    >
      <View className="border-t border-on-hero/20 pt-3">
        <Text variant="caption" color="on-hero-muted">
          {comparisonText(dates)}
        </Text>
      </View>
    </Hero>
  );
}
