import { AmountMinor, type Merchant, PaymentLinkRequest, typedAmount } from '@payments-admin/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AmountField, FormSheet, TextField, useSchemaForm } from '@/components';
import { useSendPaymentLink } from '@/hooks/useMail';
import { useSignedIn } from '@/stores/session';
import { PaymentLinkSheet } from './PaymentLinkSheet';

/** Asks for the amount and description, then shows the link that was made. */
export function SendPaymentLink({ merchant, onClose }: { merchant: Merchant; onClose(): void }) {
  const { t } = useTranslation();
  const { currency } = useSignedIn().info;
  const [isFormGone, setFormGone] = useState(false);
  const send = useSendPaymentLink();
  const form = useSchemaForm(
    z.object({
      amountMinor: typedAmount(currency).pipe(AmountMinor),
      description: PaymentLinkRequest.shape.description,
    }),
    { amountMinor: '', description: '' },
  );

  if (isFormGone && send.data) return <PaymentLinkSheet link={send.data} onClose={onClose} />;
  return (
    <FormSheet
      form={form}
      title={t('profile.link.action')}
      subtitle={t('profile.link.to', { email: merchant.email })}
      submitLabel={t('profile.link.send')}
      busyLabel={t('profile.link.sending')}
      onSubmit={(values) => send.mutateAsync({ id: merchant.id, currency, ...values })}
      onClose={send.data ? () => setFormGone(true) : onClose}
    >
      <AmountField
        control={form.control}
        name="amountMinor"
        label={t('profile.link.amount')}
        currency={currency}
      />
      <TextField
        control={form.control}
        name="description"
        label={t('profile.link.description')}
        hint={t('profile.link.descriptionHint')}
      />
    </FormSheet>
  );
}
