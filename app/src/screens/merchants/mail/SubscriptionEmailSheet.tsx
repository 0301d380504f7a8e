import { type Merchant, SubscriptionEmailRequest } from '@payments-admin/contract';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, BlocksSkeleton, FormSheet, QueryView, SelectField, useSchemaForm } from '@/components';
import { useSendSubscriptionEmail } from '@/hooks/useMemberships';
import { usePlanOptions } from '@/hooks/usePlanOptions';
import { useSubscription } from '@/hooks/useSubscription';

interface SubscriptionEmailSheetProps {
  merchant: Pick<Merchant, 'id' | 'email' | 'planId'>;
  onClose(): void;
}

export function SubscriptionEmailSheet({ merchant, onClose }: SubscriptionEmailSheetProps) {
  const { t } = useTranslation();
  const held = useSubscription(merchant.id).data;
  // A withdrawn plan can be the subject of a reminder, but not of an invitation.
  const { plans, planOptions } = usePlanOptions(held?.status === 'cancelled' ? null : held?.planId);
  const send = useSendSubscriptionEmail();
  const form = useSchemaForm(SubscriptionEmailRequest, {});
  const suggested = planOptions.find(({ value }) => value === merchant.planId)?.value;
  const { reset } = form;
  useEffect(() => reset({ planId: suggested }, { keepDirtyValues: true }), [reset, suggested]);

  return (
    <FormSheet
      form={form}
      title={t('profile.email.action')}
      subtitle={t('profile.link.to', { email: merchant.email })}
      submitLabel={t('profile.link.send')}
      busyLabel={t('profile.link.sending')}
      savedMessage={t('profile.email.queued')}
      requireValid={planOptions.length === 0}
      onSubmit={({ planId }) => send.mutateAsync({ id: merchant.id, planId })}
      onClose={onClose}
    >
      <QueryView quiet query={plans} skeleton={<BlocksSkeleton heights={[72]} />}>
        {() =>
          planOptions.length === 0 ? (
            <Banner message={t('profile.email.noPlans')} />
          ) : (
            <SelectField
              control={form.control}
              name="planId"
              label={t('merchants.fields.plan')}
              hint={t('profile.email.effect')}
              options={planOptions}
            />
          )
        }
      </QueryView>
    </FormSheet>
  );
}
