import type { Merchant, NewMerchant } from '@payments-admin/contract';
import { useTranslation } from 'react-i18next';
import { CountryField, type Form, SelectField, TextField } from '@/components';
import { usePlanOptions } from '@/hooks/usePlanOptions';
import { PhoneField } from './PhoneField';

export function MerchantFields({ form, stored }: { form: Form<NewMerchant>; stored?: Merchant }) {
  const { t } = useTranslation();
  const { control } = form;
  const { plans, planOptions } = usePlanOptions(stored?.planId);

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
      <PhoneField form={form} stored={stored} />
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
