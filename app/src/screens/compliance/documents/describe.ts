import { type CaseDocument, formatOf } from '@payments-admin/contract';
import { t } from 'i18next';
import type { IconName } from '@/components';
import { dotted } from '@/lib/text';

export const nameType = (type: string): string => formatOf(type)?.name ?? type;

const formatSize = (bytes: number): string =>
  bytes < 999_000
    ? t('compliance.documents.kilobytes', { size: Math.ceil(bytes / 1000) })
    : t('compliance.documents.megabytes', { size: (bytes / 1_000_000).toFixed(1) });

export const describeDocument = ({ contentType, sizeBytes }: CaseDocument): string =>
  dotted(formatOf(contentType)?.name ?? t('compliance.documents.notShown'), formatSize(sizeBytes));

export function iconOf({ contentType }: CaseDocument): IconName {
  if (!formatOf(contentType)) return 'eye-off-outline';
  return contentType === 'application/pdf' ? 'document-text-outline' : 'image-outline';
}
