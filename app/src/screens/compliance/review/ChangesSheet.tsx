import type { CaseDetail } from '@payments-admin/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components';
import { holdAsReviewed } from '@/stores/case-reviews';
import { useOpenDocument } from '../documents/DocumentRow';
import { ChangesBanner } from './ChangesBanner';
import { useReview } from './useReview';

/** Stands between the officer and a decision until they have opened each new document and read the other changes. */
export function ChangesSheet({ record, onClose }: { record: CaseDetail; onClose(): void }) {
  const { t } = useTranslation();
  const openDocument = useOpenDocument(record.id);
  const { changes } = useReview(record);
  // A change that arrives as they tap must not count as read.
  const [shown] = useState({ record, changes });
  const [unopened] = shown.changes.documents;

  return (
    <ConfirmSheet
      local
      title={t('compliance.review.first')}
      message={unopened && t('compliance.review.openFirst', { name: unopened.name })}
      confirmLabel={t(unopened ? 'compliance.review.open' : 'compliance.review.done')}
      onConfirm={async () => unopened ?? holdAsReviewed(shown.record)}
      onSaved={() => unopened && openDocument(unopened)}
      onClose={onClose}
    >
      <ChangesBanner changes={shown.changes} />
    </ConfirmSheet>
  );
}
