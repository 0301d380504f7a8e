import { type KeptRecord, type Versioned, versionOf } from '@payments-admin/contract';
import { useTranslation } from 'react-i18next';
import type { Write } from '@/api/intention';
import type { Identified } from '@/api/records/records.api';
import { ConfirmSheet } from '@/components';
import { useSeen } from '@/hooks/useSeen';
import { useWrite } from '@/hooks/useWrite';
import { useSelection } from '@/navigation/ListDetail';
import type { Row, Thing } from './types';

interface DeleteSheetProps {
  thing: Thing;
  record: Identified & Versioned;
  name: Row['title'];
  remove: Write<KeptRecord, unknown>;
  onClose(): void;
}

export function DeleteSheet({ thing, record, name, remove, onClose }: DeleteSheetProps) {
  const { t } = useTranslation();
  const { deselect } = useSelection();
  const seen = useSeen(record, { targetType: thing, targetId: record.id });
  const deletion = useWrite(remove);
  return (
    <ConfirmSheet
      destructive
      seen={seen}
      title={t('records.deleteQuestion', { noun: t(`things.${thing}.noun`) })}
      message={t('records.deleteWarning', { name })}
      confirmLabel={t('kit.delete')}
      savedMessage={t('records.deleted')}
      onConfirm={() => deletion.mutateAsync({ id: record.id, version: versionOf(seen.record) })}
      onClose={onClose}
      onSaved={deselect}
    />
  );
}
