import type { ComplianceCase } from '@payments-admin/contract';
import { t } from 'i18next';
import moment from 'moment';

export function describeHolder({ assigneeId, assigneeName }: ComplianceCase, ownId: string): string {
  if (assigneeId === null) return t('compliance.holder.none');
  return assigneeId === ownId
    ? t('compliance.holder.you')
    : t('compliance.holder.other', { name: assigneeName });
}

export const describeWait = ({ submittedAt }: ComplianceCase): string =>
  t('compliance.waiting', { time: moment.min(moment(submittedAt), moment()).fromNow(true) });
