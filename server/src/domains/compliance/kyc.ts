import type { AdminUser, CaseStatus, KycStatus } from '@payments-admin/contract';
import { sql } from 'kysely';
import type { Context } from '../../core/context';
import { isAnyOf } from '../../core/db/expressions';
import type { Row, Tx } from '../../core/db/tables';
import { announceMerchant } from '../merchants/changes';
import { unpublish } from '../merchants/standing';
import { reindexMerchants } from '../merchants/search/reindex';

type KycCase = Pick<Row<'complianceCases'>, 'status' | 'submittedAt' | 'decidedAt' | 'decidedHere'>;

const KYC_STATUS: Record<CaseStatus, KycStatus> = {
  open: 'submitted',
  approved: 'approved',
  rejected: 'rejected',
};

/** A backfilled rejection is history when the platform has since reported the merchant approved. */
const isOvertaken = (kycCase: KycCase, merchant: Row<'merchants'>): boolean =>
  kycCase.status === 'rejected' &&
  !kycCase.decidedHere &&
  merchant.reportedKycStatus === 'approved' &&
  (kycCase.decidedAt ?? kycCase.submittedAt) < (merchant.updatedAt ?? '');

function statusFrom(kycCase: KycCase, merchant: Row<'merchants'>): KycStatus | undefined {
  if (!isOvertaken(kycCase, merchant)) return KYC_STATUS[kycCase.status];
  // The case set this while it was open, and nothing else would ever clear it.
  return merchant.kycStatus === 'submitted' ? 'approved' : undefined;
}

/** Sets each merchant's KYC status from its newest KYC case. A rejection unpublishes. */
export async function followKycCases(
  context: Context,
  tx: Tx,
  admin: AdminUser | null,
  merchantIds: string[],
): Promise<void> {
  if (merchantIds.length === 0) return;
  const merchants = await tx
    .selectFrom('merchants')
    .selectAll()
    .where(isAnyOf('id', merchantIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const newest = await tx
    .selectFrom('complianceCases')
    .distinctOn('merchantId')
    .select(['merchantId', 'status', 'submittedAt', 'decidedAt', 'decidedHere'])
    .where(isAnyOf('merchantId', merchantIds))
    .where('kind', '=', 'kyc')
    .orderBy('merchantId')
    .orderBy('submittedAt', 'desc')
    .orderBy('id', 'desc')
    .execute();
  const caseOf = new Map(newest.map((kycCase) => [kycCase.merchantId, kycCase]));

  const changed = merchants.flatMap((merchant) => {
    const kycCase = caseOf.get(merchant.id);
    const kycStatus = kycCase && statusFrom(kycCase, merchant);
    if (!kycStatus) return [];
    return kycStatus === merchant.kycStatus && merchant.kycSetByCase ? [] : { merchant, kycStatus };
  });
  const changedIds = changed.map(({ merchant }) => merchant.id);
  await sql`
    update merchants set kyc_status = changed.kyc_status, kyc_set_by_case = true, version = version + 1
    from unnest(${changedIds}::text[], ${changed.map(({ kycStatus }) => kycStatus)}::text[])
      as changed (id, kyc_status)
    where merchants.id = changed.id`.execute(tx);
  await reindexMerchants(tx, changedIds);

  for (const { merchant, kycStatus } of changed) {
    if (kycStatus === 'rejected')
      await unpublish(context, tx, admin, merchant, { reason: 'KYC was rejected' });
    // The platform knows of the cases that it sent, but not that one unpublished the merchant.
    if (admin || (kycStatus === 'rejected' && merchant.published))
      await announceMerchant(context, tx, merchant.id);
  }
}
