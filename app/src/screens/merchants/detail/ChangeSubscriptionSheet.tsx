import { couponProblem, formatMoney, type Subscription, SubscriptionEdit } from '@payments-admin/contract';
import xor from 'lodash/xor';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { z } from 'zod';
import {
  BlocksSkeleton,
  FieldFrame,
  type Form,
  FormSheet,
  QueryView,
  SelectField,
  SwitchRow,
  touchedFields,
  useSchemaForm,
} from '@/components';
import { useAllAddOns, useAllCoupons } from '@/hooks/useAllPlans';
import { useSeenOfMerchant } from '@/hooks/useMerchant';
import { usePlanOptions } from '@/hooks/usePlanOptions';
import { useChangeSubscription } from '@/hooks/useSubscription';
import { useSignedIn } from '@/stores/session';
import { ChargeBreakdown } from '../../billing/ChargeBreakdown';

const Choices = SubscriptionEdit.omit({ version: true });

interface ChoiceFieldProps {
  control: Form<z.infer<typeof Choices>>['control'];
  /** What it already has stays on offer. */
  subscription: Subscription;
}

const LOADING = <BlocksSkeleton heights={[72]} />;

function PlanField({ control, subscription }: ChoiceFieldProps) {
  const { t } = useTranslation();
  const { plans, planOptions } = usePlanOptions(subscription.planId);
  return (
    <QueryView quiet query={plans} skeleton={LOADING}>
      {() => (
        <SelectField
          control={control}
          name="planId"
          label={t('merchants.fields.plan')}
          options={planOptions}
        />
      )}
    </QueryView>
  );
}

function AddOnSwitches({ control, subscription }: ChoiceFieldProps) {
  const { t } = useTranslation();
  const { currency } = useSignedIn().info;
  const { field, fieldState } = useController({ control, name: 'addOnIds' });
  const addOns = useAllAddOns();
  const offered = addOns.data?.filter(({ id, active }) => active || subscription.addOnIds.includes(id));

  return (
    <QueryView quiet query={{ ...addOns, data: offered }} skeleton={LOADING} empty={null}>
      {(shown) => (
        <FieldFrame label={t('profile.subscription.addOns')} error={fieldState.error?.message}>
          <View>
            {shown.map(({ id, name, priceMinor }) => (
              <SwitchRow
                key={id}
                flush
                label={name}
                hint={formatMoney(priceMinor, currency)}
                value={Boolean(field.value?.includes(id))}
                onChange={() => field.onChange(xor(field.value, [id]))}
              />
            ))}
          </View>
        </FieldFrame>
      )}
    </QueryView>
  );
}

function CouponField({ control, subscription }: ChoiceFieldProps) {
  const { t } = useTranslation();
  const { currency } = useSignedIn().info;
  const coupons = useAllCoupons();
  const options = coupons.data
    ?.filter((coupon) => coupon.id === subscription.couponId || !couponProblem(coupon, new Date()))
    .map(({ id, code, percentOff, amountOffMinor }) => ({
      value: id,
      label: code,
      hint:
        amountOffMinor === null
          ? t('profile.subscription.percentOff', { percent: percentOff })
          : t('profile.subscription.amountOff', { amount: formatMoney(amountOffMinor, currency) }),
    }));

  return (
    <QueryView quiet query={{ ...coupons, data: options }} skeleton={LOADING} empty={null}>
      {(shown) => (
        <SelectField
          optional
          control={control}
          name="couponId"
          label={t('profile.subscription.coupon')}
          options={shown}
        />
      )}
    </QueryView>
  );
}

export function ChangeSubscriptionSheet({
  subscription,
  onClose,
}: {
  subscription: Subscription;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const seen = useSeenOfMerchant(subscription.merchantId, subscription);
  const { merchantId: id, planId, addOnIds, couponId, version } = seen.record;
  const form = useSchemaForm(Choices, { planId, addOnIds, couponId });
  const change = useChangeSubscription();
  const chosen = useWatch({ control: form.control });
  const field = { control: form.control, subscription };

  return (
    <FormSheet
      form={form}
      title={t('profile.subscription.change')}
      subtitle={t('profile.subscription.changeHint')}
      savedMessage={t('profile.subscription.changed')}
      seen={seen}
      onSubmit={(choices) =>
        change.mutateAsync({ ...touchedFields(form, choices, seen.record), id, version })
      }
      onClose={onClose}
    >
      <PlanField {...field} />
      <AddOnSwitches {...field} />
      <CouponField {...field} />
      <ChargeBreakdown {...chosen} />
    </FormSheet>
  );
}
