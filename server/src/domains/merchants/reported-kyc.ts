import { ACCESS, type KycStatus } from '@payments-admin/contract';
import type { Context } from '../../core/context';
import type { Row, Tx } from '../../core/db/tables';
import { notifyOfMerchants } from '../notifications/merchant-events';
import { tellOfMerchant, auditMerchant } from './changes';
import { readMerchant } from './read';

type MerchantRow = Row<'merchants'>;
type KycColumns = Pick<MerchantRow, 'kycStatus' | 'reportedKycStatus' | 'kycSetByCase' | 'kycRejectedAt'>;

interface Report {
  kycStatus: KycStatus;
  published?: boolean | null;
  updatedAt: string;
}

/** A case outranks the platform's word, unless that is a later rejection. The platform then has the say. */
export function kycAfterReport(
  { kycStatus, updatedAt }: Report,
  current: MerchantRow | undefined,
): KycColumns {
  const isRejection = kycStatus === 'rejected';
  const overrules =
    isRejection && current?.kycStatus !== 'rejected' && updatedAt > (current?.kycCaseAt ?? '');
  const byCase = current?.kycSetByCase && !overrules ? current.kycStatus : undefined;
  return {
    kycStatus: byCase ?? kycStatus,
    reportedKycStatus: kycStatus,
    kycSetByCase: byCase !== undefined,
    kycRejectedAt: isRejection ? updatedAt : (current?.kycRejectedAt ?? null),
  };
}

export interface Rejection {
  merchantId: string;
  at: string;
  overrulesCase: boolean;
  /** The console unpublished the merchant, and the platform had not. */
  unpublishes: boolean;
}

/** The rejection that a report has just made, if any. */
export function rejectionIn(report: Report, before: MerchantRow | undefined, after: KycColumns): Rejection[] {
  if (!before || after.kycStatus !== 'rejected') return [];
  const overrulesCase = before.kycSetByCase && !after.kycSetByCase;
  const unpublishes = before.published && report.published !== false;
  return [{ merchantId: before.id, at: report.updatedAt, overrulesCase, unpublishes }];
}

export const KYC_REJECTED = 'KYC was rejected';

export async function reportRejections(context: Context, tx: Tx, rejections: Rejection[]): Promise<void> {
  const overruled = rejections
    .filter(({ overrulesCase }) => overrulesCase)
    .map(({ merchantId, at }) => ({
      key: `kyc:${merchantId}:${at}`,
      title: 'KYC rejected by the platform',
      merchantId,
      detail: 'this overrules their KYC case',
      targetRoute: `/compliance?q=${merchantId}`,
      audience: ACCESS.compliance,
      at,
    }));
  await notifyOfMerchants(context, tx, overruled);

  for (const { merchantId: targetId } of rejections.filter(({ unpublishes }) => unpublishes)) {
    await auditMerchant(context, tx, null, { action: 'merchant.unpublish', targetId, reason: KYC_REJECTED });
    await tellOfMerchant(context, tx, { ...(await readMerchant(tx, targetId)), published: true });
  }
}
