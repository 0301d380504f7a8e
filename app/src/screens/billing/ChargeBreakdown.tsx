import { chargeFor, type Subscription } from '@payments-admin/contract';
import { useTranslation } from 'react-i18next';
import { Fact, Labelled, RowGroup, Text } from '@/components';
import { useAllAddOns, useAllCoupons, useAllPlans } from '@/hooks/useAllPlans';
import { useMoney } from '../records/useMoney';

type Chosen = Partial<Pick<Subscription, 'planId' | 'addOnIds' | 'couponId'>>;

/** What makes up a subscription's charge. It shows nothing until every price is known. */
export function ChargeBreakdown({ planId, addOnIds = [], couponId }: Chosen) {
  const { t } = useTranslation();
  const { money } = useMoney();
  const plan = useAllPlans().data?.find(({ id }) => id === planId);
  const addOns = useAllAddOns().data?.filter(({ id }) => addOnIds.includes(id));
  const coupon = useAllCoupons().data?.find(({ id }) => id === couponId);
  if (!plan || addOns?.length !== addOnIds.length || (couponId && !coupon)) return null;

  const offers = [plan, ...addOns];
  const pricesMinor = offers.map(({ priceMinor }) => priceMinor);
  const totalMinor = chargeFor({ ...coupon, pricesMinor });
  return (
    <Labelled label={t('billing.charge.title')}>
      <RowGroup>
        {offers.map(({ name, priceMinor }, line) => (
          <Fact key={line} label={name} value={money(priceMinor)} />
        ))}
        {coupon && (
          <Fact
            label={t('billing.charge.coupon', { code: coupon.code })}
            value={money(totalMinor - chargeFor({ pricesMinor }))}
          />
        )}
        <Fact
          label={t(`billing.charge.total.${plan.interval}`)}
          value={
            <Text variant="strong" weight="bold" tabular>
              {money(totalMinor)}
            </Text>
          }
        />
      </RowGroup>
    </Labelled>
  );
}
