import {
  countryName,
  disputedMinor,
  formatMoney,
  pendingMinor,
  type TransactionDetail,
} from '@payments-admin/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Fact, Hero, History, Labelled, RowGroup, Text } from '@/components';
import { useHistory } from '@/hooks/useHistory';
import { formatDateTime } from '@/lib/dates';
import { declineWords } from '@/lib/declines';
import { dotted } from '@/lib/text';
import { useLinks } from '@/navigation/useLinks';
import { cardLabel } from '../card-label';
import { TransactionPill } from '../PaymentPills';
import { DisputeRow, RefundRow } from '../RefundRows';
import { PaymentTimeline } from './PaymentTimeline';

function Balance({ payment }: { payment: TransactionDetail }) {
  const { t } = useTranslation();
  const pending = pendingMinor(payment.refunds);
  const disputed = disputedMinor(payment.disputes);
  const figure = (label: string, minor: number) => (
    <View accessible className="gap-0.5">
      <Text variant="caption" color="on-hero-muted">
        {label}
      </Text>
      <Text variant="strong" weight="bold" color="on-hero" tabular>
        {formatMoney(minor, payment.currency)}
      </Text>
    </View>
  );

  return (
    <View className="flex-row flex-wrap gap-x-8 gap-y-2 border-t border-on-hero/20 pt-3">
      {figure(t('payments.refunded'), payment.refundedMinor)}
      {pending > 0 && figure(t('payments.pendingRefunds'), pending)}
      {disputed > 0 && figure(t('payments.disputed'), disputed)}
      {figure(t('payments.refundable'), payment.refundableMinor)}
    </View>
  );
}

/** Most payments were never touched by staff, so it draws nothing until there is an entry. */
function StaffHistory({ id }: { id: string }) {
  const { t } = useTranslation();
  if (!useHistory('transaction', id, true).data?.length) return null;
  return (
    <Labelled label={t('kit.history.title')}>
      <History persist targetType="transaction" targetId={id} />
    </Labelled>
  );
}

export function TransactionRecord({ payment }: { payment: TransactionDetail }) {
  const { t } = useTranslation();
  const { linkTo } = useLinks();
  const { id, currency, country, region, refunds, disputes, isvFeeMinor, declineCode } = payment;
  const disputed = disputedMinor(disputes);
  const sentPlace = dotted(payment.sentRegion, payment.sentCountry);
  const excessMinor = payment.refundedMinor + disputed - payment.amountMinor;

  return (
    <>
      <Hero
        label={t(`payments.source.${payment.source}`)}
        badge={<TransactionPill status={payment.status} />}
        figure={formatMoney(payment.amountMinor, currency)}
        caption={formatDateTime(payment.createdAt)}
      >
        {refunds.length + disputes.length > 0 && <Balance payment={payment} />}
      </Hero>
      {payment.status === 'failed' && (
        <Banner
          tone="warning"
          title={t('payments.decline.title')}
          message={declineCode ? declineWords(declineCode) : t('payments.decline.noCode')}
        />
      )}
      {excessMinor > 0 && (
        <Banner
          tone="warning"
          message={t(disputed > 0 ? 'payments.overReturned' : 'payments.overRefunded', {
            amount: formatMoney(excessMinor, currency),
          })}
        />
      )}
      {disputes.length > 0 && (
        <Labelled label={t('payments.dispute.title')}>
          {disputes.map((dispute) => (
            <DisputeRow key={dispute.id} dispute={dispute} currency={currency} />
          ))}
        </Labelled>
      )}
      <Labelled label={t('payments.details')}>
        <RowGroup>
          <Fact
            label={t('kit.merchant')}
            value={payment.merchantName}
            onPress={linkTo(`/merchants/${payment.merchantId}`)}
          />
          <Fact label={t('payments.card')} value={cardLabel(payment) || null} />
          <Fact copyable label={t('payments.reference')} value={payment.reference} />
          {declineCode ? <Fact copyable label={t('payments.decline.code')} value={declineCode} /> : null}
          <Fact label={t('payments.place')} value={dotted(region, country && countryName(country)) || null} />
          {sentPlace !== '' && <Fact label={t('payments.sentPlace')} value={sentPlace} />}
          <Fact
            label={t('payments.isvFee')}
            value={isvFeeMinor === null ? null : formatMoney(isvFeeMinor, currency)}
          />
          <Fact copyable label={t('payments.id')} value={id} />
        </RowGroup>
      </Labelled>
      {refunds.length > 0 && (
        <Labelled label={t('refunds.title')}>
          {refunds.map((refund) => (
            <RefundRow withIds key={refund.id} refund={refund} />
          ))}
        </Labelled>
      )}
      <Labelled label={t('payments.timeline')}>
        <PaymentTimeline events={payment.timeline} currency={currency} />
      </Labelled>
      {refunds.length > 0 && <StaffHistory id={id} />}
    </>
  );
}
