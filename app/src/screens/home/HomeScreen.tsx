import { Period } from '@payments-admin/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  BlocksSkeleton,
  CurrencyControl,
  IconButton,
  Labelled,
  PeriodControl,
  QueryView,
  Screen,
  ScrollBody,
  StaleBanner,
  useIsStale,
} from '@/components';
import { usePlaceTrend } from '@/hooks/useGeography';
import { useLayout } from '@/hooks/useLayout';
import { useActionItems, useMetrics } from '@/hooks/useMetrics';
import { useReportChoice } from '@/hooks/useReportChoice';
import { classes } from '@/lib/classes';
import { formatAsOf } from '@/lib/dates';
import { dotted } from '@/lib/text';
import { useLinks } from '@/navigation/useLinks';
import { useSignedIn } from '@/stores/session';
import { UnsettledRefunds } from '../payments/refund/UnsettledRefunds';
import { ActionCentre } from './ActionCentre';
import { InsightLinks } from './InsightLinks';
import { MetricTiles } from './MetricTiles';
import { Trends } from './Trends';

export function HomeScreen() {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { info } = useSignedIn();
  const { canOpen, open } = useLinks();
  const { dates, currency, choose } = useReportChoice();
  const period = Period.parse(dates.period);
  const metrics = useMetrics({ period, currency });
  const trend = usePlaceTrend({ period, currency });
  const areMetricsStale = useIsStale(metrics);
  const actions = useActionItems();

  return (
    <Screen
      title={t('home.heading')}
      subtitle={dotted(
        info.demo && t('kit.demo'),
        metrics.dataUpdatedAt
          ? t('home.updated', { time: formatAsOf(metrics.dataUpdatedAt) })
          : t('kit.appName'),
      )}
      actions={
        canOpen('Merchants') && (
          <IconButton
            icon="search-outline"
            label={t('home.search')}
            onPress={() => open('Merchants', { focus: 'search' })}
          />
        )
      }
    >
      <ScrollBody wide onRefresh={() => Promise.all([metrics.refetch(), trend.refetch(), actions.refetch()])}>
        <UnsettledRefunds />
        <StaleBanner query={metrics} />
        <View className={classes('gap-4', isWide && 'flex-row-reverse items-start')}>
          <View className={classes(isWide && 'flex-[2]')}>
            <ActionCentre actions={actions} quiet={areMetricsStale} folds={!isWide} />
          </View>
          <View className={classes('gap-3', isWide && 'flex-[3]')}>
            <Labelled
              label={t('home.overview')}
              action={
                <CurrencyControl
                  currencies={metrics.data?.currencies ?? [info.currency]}
                  value={currency}
                  onChange={(chosen) => choose({ currency: chosen })}
                />
              }
            >
              <PeriodControl value={period} onChange={(chosen) => choose({ dates: { period: chosen } })} />
            </Labelled>
            <QueryView quiet query={metrics} skeleton={<BlocksSkeleton heights={[196, 102, 78, 78]} />}>
              {(snapshot) => (
                <>
                  <MetricTiles snapshot={snapshot} isReloading={metrics.isPlaceholderData} />
                  {snapshot.lastPaymentAt && <Trends trend={trend} />}
                </>
              )}
            </QueryView>
            <InsightLinks />
          </View>
        </View>
      </ScrollBody>
    </Screen>
  );
}
