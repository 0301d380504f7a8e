import {
  Currency,
  type EarningsFigures,
  type EarningsPage,
  formatMoney,
  Period,
} from '@payments-admin/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Avatar,
  Banner,
  CurrencyControl,
  EmptyState,
  Hero,
  PagedList,
  PeriodControl,
  RowCard,
  Screen,
  SectionLabel,
  Text,
} from '@/components';
import { useEarnings } from '@/hooks/useEarnings';
import { spanText } from '@/lib/geo/wording';
import { readParam } from '@/lib/link-params';
import { formatCount } from '@/lib/numbers';
import { dotted } from '@/lib/text';
import type { ScreenProps } from '@/navigation/types';
import { useLinks } from '@/navigation/useLinks';
import { useSignedIn } from '@/stores/session';

function Totals({ page, totals }: { page: EarningsPage; totals: EarningsFigures }) {
  const { t } = useTranslation();
  const { txCount, noFeeCount } = totals;
  const volume = formatMoney(totals.volumeMinor, page.currency);
  return (
    <View className="gap-3">
      <Hero
        label={t('earnings.isv')}
        figure={formatMoney(totals.isvEarningsMinor, page.currency)}
        caption={t('earnings.summary', { volume, count: txCount, payments: formatCount(txCount) })}
      >
        <Text variant="caption" color="on-hero-muted">
          {t('earnings.dates', { span: spanText(page), zone: page.timeZone })}
        </Text>
      </Hero>
      {noFeeCount > 0 && (
        <Banner message={t('earnings.noFee', { count: noFeeCount, payments: formatCount(noFeeCount) })} />
      )}
      <SectionLabel className="-mb-2 pl-1 pt-2">{t('earnings.byMerchant')}</SectionLabel>
    </View>
  );
}

export function EarningsScreen({ navigation, route }: ScreenProps<'Earnings'>) {
  const { t } = useTranslation();
  const { info } = useSignedIn();
  const { canOpen, open } = useLinks();
  const period = readParam(Period, route.params?.period) ?? '30d';
  const currency = readParam(Currency, route.params?.currency) ?? info.currency;
  const earnings = useEarnings({ period, currency });
  const page = earnings.firstPage;
  // While another currency loads, the rows on screen are still in the last one.
  const money = (minor: number): string => formatMoney(minor, page?.currency ?? currency);

  return (
    <Screen
      title={t('earnings.title')}
      actions={
        <View className="mr-2">
          <CurrencyControl
            currencies={page?.currencies ?? []}
            value={currency}
            onChange={(chosen) => navigation.setParams({ currency: chosen })}
          />
        </View>
      }
    >
      <PagedList
        list={earnings}
        keyOf={(line) => line.merchantId}
        header={
          <>
            <PeriodControl value={period} onChange={(chosen) => navigation.setParams({ period: chosen })} />
            {page?.totals && page.totals.txCount > 0 && <Totals page={page} totals={page.totals} />}
          </>
        }
        renderItem={({ merchantId, merchantName, volumeMinor, txCount, isvEarningsMinor }) => (
          <RowCard
            leading={<Avatar name={merchantName} />}
            title={merchantName}
            value={money(volumeMinor)}
            meta={dotted(
              t('earnings.earned', { amount: money(isvEarningsMinor) }),
              t('geography.place.payments', { count: txCount, amount: formatCount(txCount) }),
            )}
            onPress={
              canOpen('Transactions')
                ? () => open('Transactions', { merchantId, period, currency })
                : undefined
            }
          />
        )}
        empty={
          <EmptyState
            icon="cash-outline"
            title={t('earnings.empty', { currency })}
            hint={t('earnings.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
