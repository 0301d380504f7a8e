import type { AdminUser, CaseStatus, KycStatus } from '@payments-admin/contract';
import { sql } from 'kysely';
import type { Context } from '../../core/context';
import { recordSet } from '../../core/db/bulk';
import { changesBetween } from '../../core/db/edits';
import { isAnyOf } from '../../core/db/expressions';
import type { Row, Tx } from '../../core/db/tables';
import { transact } from '../../core/db/transact';
import { MINUTE, secondsAfter } from '../../core/time';
import { tellOfMerchant } from '../merchants/changes';
import { KYC_REJECTED } from '../merchants/reported-kyc';
import { unpublish } from '../merchants/standing';

type MerchantRow = Row<'merchants'>;
type KycColumns = Pick<MerchantRow, 'kycStatus' | 'kycSetByCase' | 'kycCaseAt' | 'kycRejectedAt'>;

interface KycCase extends Pick<Row<'complianceCases'>, 'id' | 'merchantId' | 'status' | 'decidedHere'> {
  /** When the platform submitted or decided it, to compare with the platform's own times. */
  at: string;
}

const KYC_STATUS: Record<CaseStatus, KycStatus> = {
  open: 'submitted',
  approved: 'approved',
  rejected: 'rejected',
};

/** A merchant is locked before its cases, since changing it changes them. */
export const lockMerchants = (tx: Tx, ids: string[]): Promise<MerchantRow[]> =>
  tx.selectFrom('merchants').selectAll().where(isAnyOf('id', ids)).orderBy('id').forNoKeyUpdate().execute();

function newestCases({ clock }: Context, tx: Tx, merchantIds: string[]): Promise<KycCase[]> {
  // Release 0.1.0 stored times in the future. A case so dated outranks nothing, until it is rejected.
  const horizon = secondsAfter(clock.now(), 5 * MINUTE);
  const believed = (column: string) =>
    sql`case when ${sql.ref(column)} <= ${horizon} then ${sql.ref(column)} end`;
  const rejectedAt = sql`case when status = 'rejected' then coalesce(${believed('decidedAt')}, updated_at) end`;
  const submittedAt = sql`coalesce(${believed('submittedAt')}, ${rejectedAt}, 'epoch')`;
  const at = sql<string>`coalesce(case when not decided_here then ${believed('decidedAt')} end, ${submittedAt})`;
  // Where the platform rejects what an officer approved, the safer reading holds for the merchant.
  const lastVerdict = sql`jsonb_path_query_array(later, '$[*] ? (@.type == "verdict").status') ->> -1`;
  const status = sql<CaseStatus>`case when ${lastVerdict} = 'rejected' then 'rejected' else status end`;
  return tx
    .selectFrom('complianceCases')
    .distinctOn('merchantId')
    .select(['id', 'merchantId', 'decidedHere', status.as('status'), at.as('at')])
    .where(isAnyOf('merchantId', merchantIds))
    .where('kind', '=', 'kyc')
    .orderBy('merchantId')
    .orderBy(submittedAt, 'desc')
    .orderBy('id', 'desc')
    .execute();
}

function isOverruled({ status, decidedHere, at }: KycCase, merchant: MerchantRow): boolean {
  if (status !== 'rejected') return at < (merchant.kycRejectedAt ?? '');
  // A backfilled rejection is history when the platform has since reported the merchant approved.
  const isApprovedSince = merchant.reportedKycStatus === 'approved' && at < (merchant.updatedAt ?? '');
  return !decidedHere && isApprovedSince && merchant.kycStatus !== 'rejected';
}

function kycOf(merchant: MerchantRow, newest: KycCase | undefined): KycColumns {
  const ruling = newest && !isOverruled(newest, merchant) ? newest : undefined;
  return {
    kycStatus: ruling ? KYC_STATUS[ruling.status] : (merchant.reportedKycStatus ?? 'not_started'),
    kycSetByCase: ruling !== undefined,
    kycCaseAt: ruling?.at ?? null,
    kycRejectedAt: merchant.kycRejectedAt,
  };
}

/**
 * Sets each merchant's KYC status from its newest KYC case or, failing that, the platform's word. A rejection
 * unpublishes. `decision` is one that an officer has just made.
 */
export async function followKycCases(
  context: Context,
  tx: Tx,
  merchantIds: string[],
  decision?: { officer: AdminUser; caseId: string },
): Promise<void> {
  if (merchantIds.length === 0) return;
  const merchants = await lockMerchants(tx, merchantIds);
  const cases = await newestCases(context, tx, merchantIds);
  const newestOf = new Map(cases.map((kycCase) => [kycCase.merchantId, kycCase]));

  const updates = merchants.flatMap((merchant) => {
    const newest = newestOf.get(merchant.id);
    // The officer decided with any rejection by the platform in front of them.
    const kycRejectedAt = decision && decision.caseId === newest?.id ? null : merchant.kycRejectedAt;
    const kyc = kycOf({ ...merchant, kycRejectedAt }, newest);
    const hasChanged = Object.keys(changesBetween<KycColumns>(merchant, kyc)).length > 0;
    return hasChanged || (kyc.kycStatus === 'rejected' && merchant.published) ? { merchant, kyc } : [];
  });
  if (updates.length === 0) return;
  const rows = updates.map(({ merchant, kyc }) => ({ id: merchant.id, ...kyc }));
  await sql`
    update merchants
    set kyc_status = kyc.kyc_status, kyc_set_by_case = kyc.kyc_set_by_case, kyc_case_at = kyc.kyc_case_at,
      kyc_rejected_at = kyc.kyc_rejected_at,
      version = merchants.version + (merchants.kyc_status <> kyc.kyc_status)::int
    from ${recordSet('merchants', rows)} as kyc
    where merchants.id = kyc.id`.execute(tx);

  for (const { merchant, kyc } of updates) {
    const isRejected = kyc.kycStatus === 'rejected';
    if (isRejected)
      await unpublish(context, tx, decision?.officer ?? null, merchant, { reason: KYC_REJECTED });
    // The platform knows of the cases that it sent, but not that one unpublished the merchant.
    if (decision || (isRejected && merchant.published)) await tellOfMerchant(context, tx, merchant);
  }
}

/**
 * Release 0.1.0 kept no date for a status that a case set, left some wrong, and left published the merchants that the
 * platform rejected. This works each out again.
 */
export async function followUndatedKyc(context: Context): Promise<void> {
  const undated = context.db
    .selectFrom('merchants')
    .select('id')
    .where(sql<boolean>`kyc_set_by_case and kyc_case_at is null or kyc_status = 'rejected' and published`)
    .limit(500);
  for (let batch = await undated.execute(); batch.length > 0; batch = await undated.execute()) {
    const ids = batch.map(({ id }) => id);
    await transact(context.db, (tx) => followKycCases(context, tx, ids));
  }
}
