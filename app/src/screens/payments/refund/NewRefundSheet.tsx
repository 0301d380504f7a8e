import {
  AmountMinor,
  anyText,
  exceedsRefundableMessage,
  formatDecimal,
  formatMoney,
  pendingMinor,
  type TransactionDetail,
  typedAmount,
} from '@payments-admin/contract';
import { useEffect } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { isRefusal } from '@/api/refusal';
import { AmountField, Banner, showRefusal, TextField, useSchemaForm } from '@/components';
import { haptics } from '@/lib/haptics';
import { RefundSheet } from './RefundSheet';

export function NewRefundSheet({ payment, onClose }: { payment: TransactionDetail; onClose(): void }) {
  const { t } = useTranslation();
  const { id: transactionId, merchantName, currency, refundableMinor } = payment;
  const amountRule = typedAmount(currency).pipe(
    AmountMinor.max(refundableMinor, exceedsRefundableMessage(refundableMinor, currency)),
  );
  const form = useSchemaForm(z.object({ amountMinor: amountRule, reason: anyText(1000) }), {
    amountMinor: formatDecimal(refundableMinor, currency),
    reason: '',
  });
  const { control, trigger } = form;
  // A colleague's refund can leave the amount too large without a keystroke.
  useEffect(() => void trigger('amountMinor'), [trigger, refundableMinor]);
  const { isDirty } = useFormState({ control });
  // The button repeats the amount as it was read, which shows up a slip of the decimal point.
  const typedMinor = amountRule.safeParse(useWatch({ control, name: 'amountMinor' })).data;
  const pending = pendingMinor(payment.refunds);

  const body = (
    <>
      {pending > 0 && (
        <Banner
          tone="warning"
          message={t('refunds.alreadyPending', { amount: formatMoney(pending, currency) })}
        />
      )}
      <AmountField
        control={control}
        name="amountMinor"
        currency={currency}
        label={t('refunds.amount')}
        hint={t('refunds.amountHint', { amount: formatMoney(refundableMinor, currency) })}
      />
      <TextField
        optional
        multiline
        control={control}
        name="reason"
        label={t('kit.reason')}
        hint={t('kit.reasonHint')}
      />
    </>
  );

  return (
    <RefundSheet
      transactionId={transactionId}
      title={t('refunds.refund')}
      merchantName={merchantName}
      onClose={onClose}
      drafting={{
        refundableMinor,
        body,
        isDirty,
        label: typedMinor
          ? t('refunds.refundAmount', { amount: formatMoney(typedMinor, currency) })
          : t('refunds.refund'),
        submit: (start) =>
          void form.handleSubmit(
            (values) => start({ ...values, transactionId, merchantName, currency }),
            haptics.failure,
          )(),
        placeRefusal(error) {
          const isAtField = isRefusal(error) && ('amountMinor' in error.fields || 'reason' in error.fields);
          if (isAtField) showRefusal(form, error);
          return isAtField;
        },
      }}
    />
  );
}
