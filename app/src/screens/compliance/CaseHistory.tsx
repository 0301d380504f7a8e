import type { AuditEntry } from '@payments-admin/contract';
import { t } from 'i18next';
import { History, type TimelineStep } from '@/components';

function describe({ action, changes, details, reason }: AuditEntry): Partial<TimelineStep> | undefined {
  if (action === 'document.view')
    return { icon: 'document-text-outline', title: t('compliance.history.viewed', { name: details?.name }) };
  if (action !== 'case.assign') return undefined;
  const name = changes?.assignee?.after;
  return {
    icon: 'person-outline',
    title: name ? t('compliance.history.assigned', { name }) : t('compliance.history.released'),
    detail: reason,
  };
}

export const CaseHistory = ({ id }: { id: string }) => (
  <History targetType="case" targetId={id} describe={describe} />
);
