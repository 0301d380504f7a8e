import { ACCESS, type CaseKind, type LaterArrival } from '@payments-admin/contract';
import type { Row } from '../../core/db/tables';
import type { MerchantEvent } from '../notifications/merchant-events';
import type { ReportedCase } from './reports';

const CASE_NAMES: Record<CaseKind, string> = {
  aml: 'AML',
  kyc: 'KYC',
  charity: 'charity',
  mid: 'merchant ID',
};

function describe(arrival: LaterArrival): string {
  if (arrival.type === 'reason') return arrival.reason;
  if (arrival.type === 'document') return `${arrival.document.name} was replaced`;
  if (arrival.type === 'risk') return `now ${arrival.riskTier} risk, scored ${arrival.score} out of 100`;
  return arrival.type === 'subject' ? 'the platform moved the case' : 'the platform rejected the case';
}

/** What officers are told of a change that the platform made to a case. */
export function newsOf(before: Row<'complianceCases'> | undefined, after: ReportedCase): MerchantEvent[] {
  const { id, merchantId, kind, score, updatedAt } = after;
  const about = { merchantId, targetRoute: `/compliance/${id}`, audience: ACCESS.compliance };

  if (after.status === 'open') {
    if (after.riskTier !== 'high' || before?.riskTier === 'high') return [];
    const [title, at] = [`High-risk ${CASE_NAMES[kind]} case`, before ? updatedAt : after.submittedAt];
    return [{ ...about, key: `case:${id}`, title, detail: `scored ${score} out of 100`, at }];
  }

  const [first, ...others] = after.later.filter(({ at, isWorse }) => isWorse && at === updatedAt);
  if (!first) return [];
  const title = `News on a decided ${CASE_NAMES[kind]} case`;
  const detail = describe(first) + (others.length > 0 ? ` (and ${others.length} more)` : '');
  return [{ ...about, key: `case:${id}:${updatedAt}`, title, detail, at: updatedAt }];
}
