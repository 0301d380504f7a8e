import type { CaseDetail, CaseDocument } from '@payments-admin/contract';
import unionBy from 'lodash/unionBy';
import { useEffect } from 'react';
import { holdAsReviewed, useCaseReviews } from '@/stores/case-reviews';
import { type CaseChanges, changesSince } from './changes';

export interface Review {
  changes: CaseChanges;
  hasChanged: boolean;
  /** The latest version whose evidence the officer has been shown. */
  version: number;
}

/** A first sight of a case does not cover a document that was replaced since the officer read it, on any device. */
const atFirstSight = (record: CaseDetail): CaseDetail => ({
  ...record,
  documents: record.documents.map((document) =>
    record.replacedUnopened?.includes(document.id) ? { ...document, sha256: '' } : document,
  ),
});

/** Holds an open case as it was first on screen, and says how it differs now. */
export function useReview(record: CaseDetail): Review {
  const held = useCaseReviews((reviews) => reviews.get(record.id));
  const isOpen = record.status === 'open';
  useEffect(() => {
    if (isOpen && !held) holdAsReviewed(atFirstSight(record));
  }, [isOpen, held, record]);

  const reviewed = isOpen ? (held ?? atFirstSight(record)) : record;
  const changes = changesSince(reviewed, record);
  const hasChanged = changes.lines.length > 0;
  return { changes, hasChanged, version: (hasChanged ? reviewed : record).version };
}

/** Counts one document as reviewed, and nothing else that has changed. */
export function markOpened(record: CaseDetail, document: CaseDocument): void {
  const reviewed = useCaseReviews.getState().get(record.id) ?? atFirstSight(record);
  holdAsReviewed({ ...reviewed, documents: unionBy([document], reviewed.documents, 'id') });
}
