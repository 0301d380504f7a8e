import { NewMerchant } from '@payments-admin/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet, useSchemaForm } from '@/components';
import { useCreateMerchant } from '@/hooks/useMerchant';
import { useSimilarMerchants } from '@/hooks/useSimilarMerchants';
import { newId } from '@/lib/ids';
import { MerchantFields } from './MerchantFields';
import { SimilarChips, warningAbout } from './SimilarMerchants';

const BLANK = { legalName: '', tradingName: '', email: '', phone: '', country: '', planId: null };

export function AddMerchantSheet({ onClose, onOpen }: { onClose(): void; onOpen(id: string): void }) {
  const { t } = useTranslation();
  const [id] = useState(() => newId('mer'));
  const form = useSchemaForm(NewMerchant, BLANK);
  const create = useCreateMerchant(id);
  const { similar, lookFor } = useSimilarMerchants(id);

  return (
    <FormSheet
      form={form}
      title={t('merchants.add')}
      subtitle={t('merchants.form.addHint')}
      savedMessage={t('merchants.form.added')}
      warn={(merchant) => lookFor(merchant).then(warningAbout)}
      warningActions={<SimilarChips similar={similar} onOpen={onOpen} />}
      onSubmit={create.mutateAsync}
      onClose={onClose}
      onSaved={() => onOpen(id)}
    >
      <MerchantFields form={form} />
    </FormSheet>
  );
}
