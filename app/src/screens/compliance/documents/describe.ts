import type { CaseDocument, DocumentType } from '@payments-admin/contract';
import { t } from 'i18next';
import type { IconName } from '@/components';
import { dotted } from '@/lib/text';

const TYPES = { 'application/pdf': 'pdf', 'image/png': 'png', 'image/jpeg': 'jpeg' } as const;

export const nameType = (type: DocumentType): string => t(`compliance.documents.types.${TYPES[type]}`);

const formatSize = (bytes: number): string =>
  bytes < 999_000
    ? t('compliance.documents.kilobytes', { size: Math.ceil(bytes / 1000) })
    : t('compliance.documents.megabytes', { size: (bytes / 1_000_000).toFixed(1) });

export const describeDocument = ({ contentType, sizeBytes }: CaseDocument): string =>
  dotted(nameType(contentType), formatSize(sizeBytes));

export const iconOf = ({ contentType }: CaseDocument): IconName =>
  contentType === 'application/pdf' ? 'document-text-outline' : 'image-outline';
