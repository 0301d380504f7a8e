import {
  type EarningsFigures,
  type EarningsPage,
  formatMoney,
  type MerchantEarnings,
} from '@payments-admin/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { reportsApi } from '@/api/reporting/reporting.api';
import {
  Avatar,
  Banner,
  Button,
  ChipRow,
  CurrencyControl,
  DatesControl,
  EmptyState,
  ExportButton,
  Hero,
  HeroFigures,
  PagedList,
  RowCard,
  Screen,
  SearchField,
  SectionLabel,
  Text,
} from '@/components';
import { useEarnings } from '@/hooks/useEarnings';
import type { ReportChooser } from '@/hooks/useReportChoice';
import { classes } from '@/lib/classes';
import { formatCount } from '@/lib/numbers';
import { spanText } from '@/lib/report-dates';
import { dotted } from '@/lib/text';
import { useSelectable } from '@/navigation/ListDetail';
import { useLinks } from '@/navigation/useLinks';

interface TotalsProps {
  page: EarningsPage;
  totals: EarningsFigures;
  isSearched: boolean;
  isReloading: boolean;
}

function Totals({ page, totals, isSearched, isReloading }: TotalsProps) {
  const { t } = useTranslation();
  const { volumeMinor, refundedMinor, txCount, noFeeCount } = totals;
  const { total: count = 0 } = page;
  const money = (minor: number): string => formatMoney(minor, page.currency);
  return (
    <View aria-busy={isReloading} className={classes('gap-3', isReloading ? 'opacity-50' : 'opacity-100')}>
      <Hero
        label={t(isSearched ? 'earnings.isvFound' : 'earnings.isv')}
        figure={money(totals.isvEarningsMinor)}
        caption={t('earnings.dates', { span: spanText(page), zone: page.timeZone })}
      >
        <HeroFigures
          figures={[
            { label: t('geography.columns.volume'), value: money(volumeMinor) },
            { label: t('geography.columns.refunded'), value: money(refundedMinor) },
            { label: t('geography.columns.payments'), value: formatCount(txCount) },
          ]}
        />
      </Hero>
      {refundedMinor > volumeMinor && <Banner message={t('reports.overRefunded')} />}
      {noFeeCount > 0 && (
        <Banner message={t('earnings.noFee', { count: noFeeCount, payments: formatCount(noFeeCount) })} />
      )}
      <View className="-mb-2 flex-row justify-between px-1 pt-2">
        <SectionLabel>{t('reports.merchants', { count, amount: formatCount(count) })}</SectionLabel>
        <Text variant="overline">{t('geography.columns.volume')}</Text>
      </View>
    </View>
  );
}

function MerchantRow({ line, currency }: { line: MerchantEarnings; currency: string }) {
  const { t } = useTranslation();
  const { merchantId, merchantName, volumeMinor, refundedMinor, txCount } = line;
  const money = (minor: number): string => formatMoney(minor, currency);
  return (
    <RowCard
      leading={<Avatar name={merchantName} />}
      title={merchantName}
      value={money(volumeMinor)}
      meta={dotted(
        t('earnings.earned', { amount: money(line.isvEarningsMinor) }),
        t('reports.payments', { count: txCount, amount: formatCount(txCount) }),
      )}
      {...useSelectable(merchantId, { list: txCount === 0 ? 'refunds' : undefined })}
    >
      {refundedMinor > 0 && (
        <Text variant="meta" color={refundedMinor > volumeMinor ? 'danger' : 'muted'}>
          {t('reports.refunded', { amount: money(refundedMinor) })}
        </Text>
      )}
    </RowCard>
  );
}

interface EarningsListProps extends ReportChooser {
  search: string | undefined;
  onSearch(text: string): void;
}

export function EarningsList({ dates, currency, choose, search, onSearch }: EarningsListProps) {
  const { t } = useTranslation();
  const { canOpen, open } = useLinks();
  const filters = { ...dates, currency, q: search };
  const earnings = useEarnings(filters);
  const { firstPage: page, isPlaceholderData } = earnings;

  const toolbar = (
    <>
      <View className="px-4 pb-1">
        <SearchField label={t('earnings.search')} value={search} onSearch={onSearch} />
      </View>
      <ChipRow>
        <DatesControl value={dates} shown={page} onChange={(chosen) => choose({ dates: chosen })} />
        <CurrencyControl
          currencies={page?.currencies ?? []}
          value={currency}
          onChange={(chosen) => choose({ currency: chosen })}
        />
        {canOpen('Refunds') && !search && Boolean(page?.totals?.refundedMinor) && (
          <Button
            compact
            variant="text"
            label={t('earnings.seeRefunds')}
            onPress={() => open('Refunds', { ...dates, currency, status: 'succeeded' })}
          />
        )}
      </ChipRow>
    </>
  );

  return (
    <Screen
      title={t('earnings.title')}
      actions={<ExportButton call={reportsApi.exportEarnings} input={filters} disabled={!page?.total} />}
      toolbar={toolbar}
    >
      <PagedList
        list={earnings}
        keyOf={(line) => line.merchantId}
        header={
          page?.totals &&
          page.items.length > 0 && (
            <Totals
              page={page}
              totals={page.totals}
              isSearched={Boolean(search)}
              isReloading={isPlaceholderData}
            />
          )
        }
        // While another currency loads, the rows on screen are still in the last one.
        renderItem={(line) => <MerchantRow line={line} currency={page?.currency ?? currency} />}
        empty={
          search ? (
            <EmptyState
              icon="search-outline"
              title={t('kit.noMatches')}
              hint={t('earnings.noMatchHint', { currency })}
            />
          ) : (
            <EmptyState
              icon="cash-outline"
              title={t('earnings.empty', { currency })}
              hint={t('earnings.emptyHint')}
            />
          )
        }
      />
    </Screen>
  );
}
