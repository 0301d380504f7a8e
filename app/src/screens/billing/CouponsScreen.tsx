import {
  AmountMinor,
  type Coupon,
  CouponFields,
  hasExpired,
  PercentOff,
  typedAmount,
} from '@payments-admin/contract';
import { t } from 'i18next';
import moment from 'moment';
import { useState } from 'react';
import { z } from 'zod';
import {
  AmountField,
  DateField,
  Hero,
  SegmentedControl,
  StatusPill,
  SwitchField,
  TextField,
  useSchemaForm,
} from '@/components';
import { DAY_FORMAT, dayOf, formatDate, formatDateTime, instantOf } from '@/lib/dates';
import { useSubscriptionService } from '@/services/subscriptions';
import {
  labelled,
  RecordForm,
  type RecordFormProps,
  type RecordProps,
  RecordsScreen,
  typedCount,
  useMoney,
} from '../records';
import { activeChips, activePill } from './offer';
import { priceWarning } from './price-warning';

const KINDS = ['percent', 'amount'] as const;

// A coupon expires at the first moment after its last day.
const lastDayOf = (expiresAt: string): string => dayOf(Date.parse(expiresAt) - 1);
const endOf = (day: string): string => instantOf(moment.utc(day).add(1, 'day').format(DAY_FORMAT));

const discountOf = ({ percentOff, amountOffMinor }: Coupon, money: (minor: number) => string): string =>
  t('billing.coupons.off', { discount: amountOffMinor === null ? `${percentOff}%` : money(amountOffMinor) });

const validity = ({ expiresAt }: Coupon): string =>
  expiresAt
    ? t('billing.coupons.until', { date: formatDate(lastDayOf(expiresAt)) })
    : t('billing.coupons.noExpiry');

const pill = (coupon: Coupon) =>
  hasExpired(coupon, new Date()) ? (
    <StatusPill label={t('billing.expired')} tone="warning" />
  ) : (
    activePill(coupon)
  );

function CouponFacts({ record: coupon }: RecordProps<Coupon>) {
  const { money } = useMoney();
  return (
    <Hero
      label={t('billing.eachRenewal')}
      figure={discountOf(coupon, money)}
      title={coupon.code}
      caption={validity(coupon)}
      badge={pill(coupon)}
    />
  );
}

function CouponForm(props: RecordFormProps<Coupon>) {
  const { code = '', percentOff, amountOffMinor, expiresAt = null, active = true } = props.record ?? {};
  const { currency, asTyped } = useMoney();
  const [kind, setKind] = useState<(typeof KINDS)[number]>(amountOffMinor ? 'amount' : 'percent');
  const lastDay = expiresAt && lastDayOf(expiresAt);
  const unused = z.string().transform(() => null);
  const schema = CouponFields.extend({
    percentOff: kind === 'percent' ? typedCount(PercentOff) : unused,
    amountOffMinor: kind === 'amount' ? typedAmount(currency).pipe(AmountMinor) : unused,
    expiresAt: z
      .string()
      .nullable()
      .transform((day) => (day === lastDay ? expiresAt : day && endOf(day))),
  });
  const form = useSchemaForm(schema, {
    code,
    percentOff: String(percentOff ?? ''),
    amountOffMinor: asTyped(amountOffMinor),
    expiresAt: lastDay,
    active,
  });
  const { control } = form;

  return (
    <RecordForm
      thing="coupon"
      source={useSubscriptionService().coupons}
      form={form}
      warn={priceWarning('couponId', props.record)}
      {...props}
    >
      <TextField control={control} name="code" kind="code" label={t('billing.coupons.code')} />
      <SegmentedControl
        label={t('billing.coupons.discount')}
        options={labelled(KINDS, (value) => t(`billing.coupons.kind.${value}`))}
        value={kind}
        onChange={(value) => setKind(value)}
      />
      {kind === 'percent' ? (
        <TextField
          control={control}
          name="percentOff"
          kind="integer"
          label={t('billing.coupons.percentOff')}
        />
      ) : (
        <AmountField
          control={control}
          name="amountOffMinor"
          label={t('billing.coupons.amountOff')}
          currency={currency}
        />
      )}
      <DateField control={control} name="expiresAt" optional label={t('billing.coupons.lastDay')} />
      <SwitchField
        control={control}
        name="active"
        label={t('billing.active')}
        hint={t('billing.activeHint')}
      />
    </RecordForm>
  );
}

export function CouponsScreen() {
  const { coupons } = useSubscriptionService();
  const { money } = useMoney();
  return (
    <RecordsScreen
      thing="coupon"
      icon="pricetag-outline"
      source={coupons}
      search={t('billing.coupons.search')}
      chips={activeChips()}
      row={(coupon) => ({
        title: coupon.code,
        value: discountOf(coupon, money),
        meta: validity(coupon),
        badge: pill(coupon),
      })}
      Facts={CouponFacts}
      Form={CouponForm}
      remove={coupons.remove}
      formatChange={(field, value) =>
        field === 'expiresAt' && value ? formatDateTime(String(value)) : undefined
      }
    />
  );
}
