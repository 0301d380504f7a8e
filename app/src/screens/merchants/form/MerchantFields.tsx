import type { NewMerchant } from '@payments-admin/contract';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CountryField, type Form, SelectField, TextField } from '@/components';
import { usePlanOptions } from '@/hooks/usePlanOptions';

export function MerchantFields({
  form,
  currentPlanId,
}: {
  form: Form<NewMerchant>;
  currentPlanId?: string | null;
}) {
  const { t } = useTranslation();
  const { control } = form;
  const { plans, planOptions } = usePlanOptions(currentPlanId);
  const country = useWatch({ control, name: 'country' });

  useEffect(() => {
    if (form.getValues('phone')) void form.trigger('phone');
  }, [form, country]);

  const thenFocus = (next: keyof NewMerchant) =>
    ({
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(next),
    }) as const;

  return (
    <>
      <TextField
        control={control}
        name="legalName"
        kind="name"
        label={t('merchants.fields.legalName')}
        {...thenFocus('tradingName')}
      />
      <TextField
        control={control}
        name="tradingName"
        kind="name"
        label={t('merchants.fields.tradingName')}
        {...thenFocus('email')}
      />
      <TextField control={control} name="email" kind="email" label={t('merchants.fields.email')} />
      {/* Before the phone number, which is read in this country. */}
      <CountryField control={control} name="country" label={t('merchants.fields.country')} />
      <TextField control={control} name="phone" kind="phone" label={t('merchants.fields.phone')} />
      {(planOptions.length > 0 || plans.isError) && (
        <SelectField
          optional
          control={control}
          name="planId"
          label={t('merchants.fields.plan')}
          hint={plans.data ? undefined : t('merchants.form.plansFailed')}
          options={planOptions}
        />
      )}
    </>
  );
}
