import { formatMoney, type MetricSnapshot, percentChange, Period } from '@payments-admin/contract';
import round from 'lodash/round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, ChangePill, Hero, type IconName, IconTile, Text } from '@/components';
import { classes } from '@/lib/classes';
import { formatCount, formatPercent } from '@/lib/numbers';
import { dotted } from '@/lib/text';
import type { Tone } from '@/theme';

interface TileProps {
  icon: IconName;
  tone?: Tone;
  label: string;
  value: string;
  /** How it compares with the previous period, where there is one. */
  change?: ReactNode;
  previous?: string;
}

function Tile({ icon, tone, label, value, change, previous }: TileProps) {
  const { t } = useTranslation();
  return (
    <Card flush accessible role="group" className="min-w-[140px] grow basis-[40%] gap-1 p-3">
      <View className="flex-row items-center gap-1.5">
        <IconTile name={icon} tone={tone} size="tiny" />
        <Text variant="meta" className="shrink">
          {label}
        </Text>
      </View>
      <Text variant="title" tabular>
        {value}
      </Text>
      {previous !== undefined && (
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          {change}
          <Text variant="caption">{t('home.previous', { value: previous })}</Text>
        </View>
      )}
    </Card>
  );
}

const RevenuePart = ({ label, value }: { label: string; value: string }) => (
  <View accessible className="grow">
    <Text variant="caption" color="on-hero-muted">
      {label}
    </Text>
    <Text variant="strong" weight="bold" color="on-hero" tabular>
      {value}
    </Text>
  </View>
);

/** While another period loads, the last one stays, dimmed and under its own name. */
export function MetricTiles({ snapshot, isReloading }: { snapshot: MetricSnapshot; isReloading: boolean }) {
  const { t } = useTranslation();
  const { currency, previous, successRate } = snapshot;
  const period = Period.parse(snapshot.period);
  const money = (minor: number): string => formatMoney(minor, currency);
  const rateChange =
    successRate === null || previous.successRate === null
      ? null
      : round(successRate - previous.successRate, 1);

  return (
    <View aria-busy={isReloading} className={classes('gap-3', isReloading ? 'opacity-50' : 'opacity-100')}>
      <Hero
        label={dotted(t('home.revenue'), t(`kit.period.${period}`))}
        figure={money(snapshot.revenueMinor)}
        caption={t(`home.comparedWith.${period}`, { amount: money(previous.revenueMinor) })}
        badge={<ChangePill change={percentChange(snapshot.revenueMinor, previous.revenueMinor)} />}
      >
        <View className="flex-row flex-wrap gap-3 border-t border-on-hero/20 pt-3">
          <RevenuePart label={t('home.volume')} value={money(snapshot.volumeMinor)} />
          <RevenuePart label={t('home.refunded')} value={money(snapshot.refundedMinor)} />
        </View>
      </Hero>
      <View className="flex-row flex-wrap gap-2">
        <Tile
          icon="card-outline"
          label={t('home.transactions')}
          value={formatCount(snapshot.txCount)}
          previous={formatCount(previous.txCount)}
          change={<ChangePill change={percentChange(snapshot.txCount, previous.txCount)} />}
        />
        <Tile
          icon="checkmark-circle-outline"
          tone="success"
          label={t('home.successRate')}
          value={formatPercent(successRate)}
          previous={previous.successRate === null ? undefined : formatPercent(previous.successRate)}
          change={<ChangePill unit="points" change={rateChange} />}
        />
        <Tile
          icon="storefront-outline"
          tone="warning"
          label={t('home.activeMerchants')}
          value={formatCount(snapshot.activeMerchants)}
        />
        <Tile
          icon="wifi-outline"
          label={t('home.devicesOnline')}
          value={formatCount(snapshot.devicesOnline)}
        />
        <Tile
          icon="repeat-outline"
          tone="success"
          label={t('home.mrr')}
          value={formatMoney(snapshot.mrrMinor, snapshot.mrrCurrency)}
        />
      </View>
    </View>
  );
}
