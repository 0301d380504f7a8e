import {
  CAPTURED_STATUSES,
  formatMoney,
  type MetricSnapshot,
  percentChange,
  Period,
} from '@payments-admin/contract';
import round from 'lodash/round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChangePill, Hero, HeroFigures, Touchable } from '@/components';
import { classes } from '@/lib/classes';
import { formatDay, formatTime } from '@/lib/dates';
import { formatCount, formatPercent } from '@/lib/numbers';
import { dotted } from '@/lib/text';
import { useLinks } from '@/navigation/useLinks';
import { Tile } from './Tile';

/** While another period loads, the last one stays, dimmed and under its own name. */
export function MetricTiles({ snapshot, isReloading }: { snapshot: MetricSnapshot; isReloading: boolean }) {
  const { t } = useTranslation();
  const { linkTo } = useLinks();
  const { currency, previous, successRate, lastPaymentAt } = snapshot;
  const period = Period.parse(snapshot.period);
  const scope = `period=${period}&currency=${currency}`;
  const openEarnings = linkTo(`/earnings?${scope}`);
  const isLoss = snapshot.revenueMinor < 0;
  const money = (minor: number): string => formatMoney(minor, currency);
  const rateChange =
    successRate === null || previous.successRate === null
      ? null
      : round(successRate - previous.successRate, 1);

  return (
    <View aria-busy={isReloading} className={classes('gap-3', isReloading ? 'opacity-50' : 'opacity-100')}>
      <Touchable onPress={openEarnings} className="rounded-3xl">
        <Hero
          label={dotted(t('home.revenue'), t(`kit.period.${period}`))}
          figure={money(snapshot.revenueMinor)}
          caption={dotted(
            isLoss && t('home.refundsExceed'),
            t(`home.comparedWith.${period}`, { amount: money(previous.revenueMinor) }),
          )}
          badge={
            !isLoss && <ChangePill change={percentChange(snapshot.revenueMinor, previous.revenueMinor)} />
          }
        >
          <HeroFigures
            figures={[
              { label: t('home.volume'), value: money(snapshot.volumeMinor) },
              { label: t('home.refunded'), value: money(snapshot.refundedMinor) },
            ]}
          />
        </Hero>
      </Touchable>
      <View className="flex-row flex-wrap gap-2">
        <Tile
          icon="card-outline"
          label={t('home.transactions')}
          value={formatCount(snapshot.txCount)}
          previous={formatCount(previous.txCount)}
          change={<ChangePill change={percentChange(snapshot.txCount, previous.txCount)} />}
          onPress={
            linkTo(`/transactions?${scope}&status=${CAPTURED_STATUSES.join()}`) ??
            linkTo(`/analytics?${scope}`)
          }
        />
        <Tile
          icon="checkmark-circle-outline"
          tone="success"
          label={t('home.successRate')}
          value={formatPercent(successRate)}
          previous={previous.successRate === null ? undefined : formatPercent(previous.successRate)}
          change={<ChangePill unit="points" change={rateChange} />}
          onPress={
            linkTo(`/transactions?${scope}&status=failed`) ??
            linkTo(`/analytics?${scope}&country=all&rank=failed`)
          }
        />
        <Tile
          icon="storefront-outline"
          tone="warning"
          label={t('home.activeMerchants')}
          value={formatCount(snapshot.activeMerchants)}
          onPress={openEarnings}
        />
        <Tile
          icon="wifi-outline"
          label={t('home.devicesOnline')}
          value={formatCount(snapshot.devicesOnline)}
          onPress={linkTo('/devices?online=true')}
        />
        <Tile
          wide
          icon="repeat-outline"
          tone="success"
          label={t('home.mrr')}
          value={formatMoney(snapshot.mrrMinor, snapshot.mrrCurrency)}
          onPress={linkTo('/renewals') ?? linkTo('/analytics?tab=merchants')}
        />
        <Tile
          wide
          icon="time-outline"
          tone="neutral"
          label={t('home.lastPayment')}
          value={
            lastPaymentAt ? `${formatDay(lastPaymentAt)}, ${formatTime(lastPaymentAt)}` : t('home.noPayment')
          }
          onPress={linkTo('/transactions')}
        />
      </View>
    </View>
  );
}
