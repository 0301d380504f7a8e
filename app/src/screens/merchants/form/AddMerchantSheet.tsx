import { NewMerchant } from '@payments-admin/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet, useSchemaForm } from '@/components';
import { useCreateMerchant } from '@/hooks/useMerchant';
import { newId } from '@/lib/ids';
import { MerchantFields } from './MerchantFields';

const BLANK = { legalName: '', tradingName: '', email: '', phone: '', country: '', planId: null };

export function AddMerchantSheet({ onClose, onAdded }: { onClose(): void; onAdded(id: string): void }) {
  const { t } = useTranslation();
  const [id] = useState(() => newId('mer'));
  const form = useSchemaForm(NewMerchant, BLANK);
  const create = useCreateMerchant(id);

  return (
    <FormSheet
      form={form}
      title={t('merchants.add')}
      subtitle={t('merchants.form.addHint')}
      savedMessage={t('merchants.form.added')}
      onSubmit={create.mutateAsync}
      onClose={onClose}
      onSaved={() => onAdded(id)}
    >
      <MerchantFields form={form} />
    </FormSheet>
  );
}
