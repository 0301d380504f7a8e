import {
  AmountMinor,
  type Partner,
  type Payout,
  type PayoutOutcome,
  PayoutStatus,
  typedAmount,
} from '@payments-admin/contract';
import { t } from 'i18next';
import { z } from 'zod';
import { partnersApi, payoutsApi } from '@/api/growth/growth.api';
import { AmountField, Avatar, Fact, Hero, RowGroup, StatusPill, useSchemaForm } from '@/components';
import { formatDate, formatDateTime } from '@/lib/dates';
import {
  chosen,
  DecisionSheet,
  labelled,
  type RecordAction,
  RecordActions,
  RecordField,
  RecordForm,
  type RecordFormProps,
  type RecordProps,
  RecordsScreen,
  useMoney,
} from '../../records';
import { PartnerFact } from './PartnerFact';

const TONES = { pending: 'warning', paid: 'success', cancelled: 'neutral' } as const;

const statusName = (status: Payout['status']): string => t(`referrals.payouts.status.${status}`);
export const payoutPill = ({ status }: Payout) => (
  <StatusPill label={statusName(status)} tone={TONES[status]} />
);

function PayoutFacts({ record: payout }: RecordProps<Payout>) {
  const { money } = useMoney();
  return (
    <>
      <Hero label={t('records.amount')} figure={money(payout.amountMinor)} badge={payoutPill(payout)} />
      <RowGroup>
        <PartnerFact record={payout} />
        <Fact label={t('referrals.payouts.recorded')} value={formatDateTime(payout.createdAt)} />
      </RowGroup>
    </>
  );
}

function PayoutActions({ record: payout }: RecordProps<Payout>) {
  const { money } = useMoney();
  const action = (verb: 'pay' | 'cancel', status: PayoutOutcome['status']): RecordAction => ({
    label: t(`referrals.payouts.${verb}`),
    destructive: verb === 'cancel',
    sheet: (sheet) => (
      <DecisionSheet
        thing="payout"
        source={payoutsApi}
        record={payout}
        write={payoutsApi.settle}
        outcome={{ status }}
        message={t(`referrals.payouts.${verb}Message`, {
          amount: money(payout.amountMinor),
          partner: payout.partnerName,
        })}
        confirmLabel={t('records.confirm')}
        savedMessage={statusName(status)}
        {...sheet}
      />
    ),
  });
  return (
    <RecordActions
      when={payout.status === 'pending'}
      actions={[action('cancel', 'cancelled'), action('pay', 'paid')]}
    />
  );
}

/** The amount starts from the whole balance of the partner chosen. */
export function PayoutForm({ partner, ...props }: RecordFormProps<Payout> & { partner?: Partner }) {
  const { currency, money, asTyped } = useMoney();
  const form = useSchemaForm(
    z.object({ partnerId: chosen(), amountMinor: typedAmount(currency).pipe(AmountMinor) }),
    {
      partnerId: partner?.id ?? null,
      amountMinor: asTyped(partner?.balanceMinor),
    },
  );
  const { control } = form;
  return (
    <RecordForm thing="payout" source={payoutsApi} form={form} {...props}>
      <RecordField
        control={control}
        name="partnerId"
        label={t('referrals.partner')}
        thing="partner"
        source={partnersApi}
        initialName={partner?.name}
        onChoose={({ balanceMinor }) =>
          form.setValue('amountMinor', asTyped(balanceMinor > 0 ? balanceMinor : undefined))
        }
        describe={({ balanceMinor }) => t('referrals.partners.balanceOf', { amount: money(balanceMinor) })}
      />
      <AmountField
        control={control}
        name="amountMinor"
        label={t('records.amount')}
        hint={t('referrals.payouts.amountHint')}
        currency={currency}
      />
    </RecordForm>
  );
}

export function PayoutsScreen() {
  const { money } = useMoney();
  return (
    <RecordsScreen
      thing="payout"
      icon="cash-outline"
      source={payoutsApi}
      chips={{ param: 'status', options: labelled(PayoutStatus.options, statusName) }}
      row={(payout) => ({
        leading: <Avatar name={payout.partnerName} />,
        title: payout.partnerName,
        value: money(payout.amountMinor),
        meta: formatDate(payout.createdAt),
        badge: payoutPill(payout),
      })}
      Facts={PayoutFacts}
      Actions={PayoutActions}
      Form={PayoutForm}
      isFinal={() => true}
    />
  );
}
