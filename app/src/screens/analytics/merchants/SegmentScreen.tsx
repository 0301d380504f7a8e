import {
  countryName,
  FunnelStage,
  MerchantHealth,
  NO_PLAN,
  type SegmentMerchant,
  successRate,
} from '@payments-admin/contract';
import { useTranslation } from 'react-i18next';
import { Avatar, EmptyState, PagedList, RowCard, Screen, StatusPill, Text } from '@/components';
import { useSegment } from '@/hooks/useMerchantOverview';
import { formatDate } from '@/lib/dates';
import { readParam } from '@/lib/link-params';
import { formatCount, formatPercent } from '@/lib/numbers';
import { dotted } from '@/lib/text';
import { LinkedPane } from '@/navigation/LinkedPane';
import { ListDetail, useSelectable } from '@/navigation/ListDetail';
import type { ScreenProps } from '@/navigation/types';
import { useLinks } from '@/navigation/useLinks';
import { HEALTH_LOOKS } from './counts';

function SegmentRow({ merchant }: { merchant: SegmentMerchant }) {
  const { t } = useTranslation();
  const { id, name, health, reason, lastPaymentAt, txCount, failedCount } = merchant;
  return (
    <RowCard
      leading={<Avatar name={name} />}
      title={name}
      meta={dotted(countryName(merchant.country), merchant.planName)}
      badge={
        health && <StatusPill tone={HEALTH_LOOKS[health].tone} label={t(`analytics.states.${health}`)} />
      }
      {...useSelectable(id)}
    >
      {reason && (
        <Text variant="meta" color="ink">
          {t(`analytics.reasons.${reason}`, {
            date: lastPaymentAt && formatDate(lastPaymentAt),
            rate: formatPercent(successRate(txCount, failedCount)),
            attempts: formatCount(txCount + failedCount),
          })}
        </Text>
      )}
    </RowCard>
  );
}

/** The merchants behind a stage of the funnel, a plan or a health state. */
export function SegmentScreen({ route: { params } }: ScreenProps<'Segment'>) {
  const { t } = useTranslation();
  const stage = readParam(FunnelStage, params?.stage);
  const health = readParam(MerchantHealth, params?.health);
  const plan = params?.plan;
  const merchants = useSegment({ stage, health, plan });
  const planName = plan === NO_PLAN ? t('analytics.noPlan') : plan && merchants.data?.[0]?.planName;
  const title = dotted(
    stage && t(`analytics.stages.${stage}`),
    health && t(`analytics.states.${health}`),
    planName,
  );
  const count = merchants.firstPage?.total;
  const { canOpen } = useLinks();

  const list = (
    <Screen
      title={title || t('analytics.merchants')}
      subtitle={
        count === undefined
          ? t('analytics.title')
          : t('reports.merchants', { count, amount: formatCount(count) })
      }
    >
      <PagedList
        list={merchants}
        renderItem={(merchant) => <SegmentRow merchant={merchant} />}
        empty={
          <EmptyState
            icon="storefront-outline"
            title={t('analytics.noneHere')}
            hint={t('analytics.noneHereHint')}
          />
        }
      />
    </Screen>
  );
  if (!canOpen('Merchants')) return list;
  return (
    <ListDetail
      list={list}
      detail={(id) => <LinkedPane to={{ name: 'Merchants', params: { id } }} />}
      placeholder={{
        icon: 'storefront-outline',
        title: t('merchants.choose'),
        hint: t('merchants.chooseHint'),
      }}
    />
  );
}
