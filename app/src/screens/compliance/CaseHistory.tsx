import type { AuditEntry } from '@payments-admin/contract';
import { t } from 'i18next';
import { History, type TimelineStep } from '@/components';

function describe({ action }: AuditEntry): Partial<TimelineStep> | undefined {
  if (action === 'case.acknowledge') return { icon: 'eye-outline', title: t('compliance.later.done') };
  return undefined;
}

export const CaseHistory = ({ id }: { id: string }) => (
  <History targetType="case" targetId={id} describe={describe} />
);
