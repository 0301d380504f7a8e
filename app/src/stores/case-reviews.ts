import type { CaseDetail } from '@payments-admin/contract';
import { create } from 'zustand';
import { useSession } from './session';

/** Each open case as this officer has reviewed it, by id. It outlasts the case's screen, and is never stored. */
export const useCaseReviews = create<ReadonlyMap<string, CaseDetail>>()(() => new Map());

export const holdAsReviewed = (record: CaseDetail): void =>
  useCaseReviews.setState((reviews) => new Map(reviews).set(record.id, record), true);

useSession.subscribe(({ session }) => {
  if (!session?.user.permissions.includes('compliance')) useCaseReviews.setState(new Map(), true);
});
