import { anyText, checkPhone, formatPhone, type Merchant, NewMerchant } from '@payments-admin/contract';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet, touchedFields, useSchemaForm } from '@/components';
import { useEditMerchant, useSeenOfMerchant } from '@/hooks/useMerchant';
import { SubscriptionEndsBanner } from '../detail/SubscriptionEndsBanner';
import { MerchantFields } from './MerchantFields';

const toValues = ({ legalName, tradingName, email, phone, country, planId }: Merchant): NewMerchant => ({
  legalName,
  tradingName,
  email,
  phone: formatPhone(phone ?? ''),
  country,
  planId,
});

// The platform may have sent no phone number, or an unreadable one. That must not block other edits.
const editSchema = (before: NewMerchant) =>
  z.object({ ...NewMerchant.shape, phone: anyText(40) }).superRefine((values, form) => {
    if (values.phone !== before.phone) checkPhone(values, form);
  });

export function EditMerchantSheet({ merchant, onClose }: { merchant: Merchant; onClose(): void }) {
  const { t } = useTranslation();
  const seen = useSeenOfMerchant(merchant.id, merchant);
  const before = toValues(seen.record);
  const form = useSchemaForm(editSchema(before), before);
  const edit = useEditMerchant();
  const planId = useWatch({ control: form.control, name: 'planId' });

  const save = async (values: NewMerchant): Promise<void> => {
    const touched = touchedFields(form, values, seen.record);
    if (Object.keys(touched).length > 0)
      await edit.mutateAsync({ ...touched, id: merchant.id, version: seen.record.version });
  };

  return (
    <FormSheet
      form={form}
      seen={seen}
      title={t('merchants.form.editTitle')}
      savedMessage={t('kit.saved')}
      onSubmit={save}
      onClose={onClose}
    >
      <MerchantFields form={form} stored={seen.record} />
      {!planId && <SubscriptionEndsBanner merchantId={merchant.id} />}
    </FormSheet>
  );
}
