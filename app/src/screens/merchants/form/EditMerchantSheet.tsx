import {
  anyText,
  formatPhone,
  type Merchant,
  NewMerchant,
  PHONE_PROBLEM,
  readPhone,
} from '@payments-admin/contract';
import pickBy from 'lodash/pickBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { isRefusal, Refusal } from '@/api/refusal';
import { FormSheet, useSchemaForm } from '@/components';
import { useEditMerchant, useMerchant } from '@/hooks/useMerchant';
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
  z
    .object({ ...NewMerchant.shape, phone: anyText(40) })
    .refine(({ phone, country }) => phone === before.phone || readPhone(phone, country), {
      path: ['phone'],
      error: PHONE_PROBLEM,
    });

export function EditMerchantSheet({ merchant, onClose }: { merchant: Merchant; onClose(): void }) {
  const { t } = useTranslation();
  // The version that was on screen, not whatever a refresh has brought since.
  const [base, setBase] = useState(merchant);
  const before = toValues(base);
  const form = useSchemaForm(editSchema(before), before);
  const edit = useEditMerchant(base.id);
  const { refetch } = useMerchant(base.id);

  const save = async (values: NewMerchant): Promise<void> => {
    const changes = pickBy(values, (value, field) => value !== before[field as keyof NewMerchant]);
    if (Object.keys(changes).length === 0) return;
    try {
      await edit.mutateAsync({ ...changes, version: base.version });
    } catch (error) {
      const latest = isRefusal(error, 'conflict') && (await refetch()).data;
      if (!latest || latest.version === base.version) throw error;
      setBase(latest);
      form.reset({ ...toValues(latest), ...changes }, { keepDefaultValues: true });
      throw new Refusal('conflict', t('merchants.form.conflict'));
    }
  };

  return (
    <FormSheet
      form={form}
      title={t('merchants.form.editTitle')}
      savedMessage={t('kit.saved')}
      onSubmit={save}
      onClose={onClose}
    >
      <MerchantFields form={form} currentPlanId={base.planId} />
    </FormSheet>
  );
}
