import { z } from 'zod';
import { anyOf, PageQuery } from '../core/lists';
import { Merchant } from '../merchants/merchants';
import { OptionalReason, Timestamp, Version } from '../core/values';

export const CaseKind = z.enum(['aml', 'kyc', 'charity', 'mid']);
export type CaseKind = z.infer<typeof CaseKind>;

export const RiskTier = z.enum(['low', 'medium', 'high']);
export type RiskTier = z.infer<typeof RiskTier>;

export const CaseStatus = z.enum(['open', 'approved', 'rejected']);
export type CaseStatus = z.infer<typeof CaseStatus>;

export const ComplianceCase = z.object({
  id: z.string(),
  merchantId: z.string(),
  merchantName: z.string(),
  kind: CaseKind,
  riskTier: RiskTier,
  score: z.int(),
  status: CaseStatus,
  submittedAt: Timestamp,
  decisionReason: z.string().nullable(),
  /** The officer's admin id, or whatever the platform sent for a case decided elsewhere. */
  decidedBy: z.string().nullable(),
  decidedByName: z.string().nullable(),
  decidedAt: Timestamp.nullable(),
  version: z.int(),
});
export type ComplianceCase = z.infer<typeof ComplianceCase>;

export const DocumentType = z.enum(['application/pdf', 'image/png', 'image/jpeg']);
export type DocumentType = z.infer<typeof DocumentType>;

/** Its bytes are at `GET /compliance/:id/documents/:documentId`. */
export const CaseDocument = z.object({
  id: z.string(),
  name: z.string(),
  contentType: DocumentType,
  sizeBytes: z.int(),
});
export type CaseDocument = z.infer<typeof CaseDocument>;

/** The page that draws a document. It says `ready`, is sent `{ name, contentType, base64 }` as JSON, and answers. */
export const VIEWER_PATH = '/document-viewer/';

export const ViewerOutcome = z.enum(['shown', 'unreadable', 'locked', 'unavailable']);
export type ViewerOutcome = z.infer<typeof ViewerOutcome>;

export const CaseDetail = ComplianceCase.extend({
  reasons: z.array(z.string()),
  documents: z.array(CaseDocument),
  merchant: Merchant.pick({
    id: true,
    legalName: true,
    tradingName: true,
    country: true,
    status: true,
    kycStatus: true,
    createdAt: true,
  }),
  /** The merchant's other cases, newest first. */
  otherCases: z.array(ComplianceCase),
});
export type CaseDetail = z.infer<typeof CaseDetail>;

export const CaseQuery = PageQuery.extend({ kind: anyOf(CaseKind), status: anyOf(CaseStatus) });
export type CaseQuery = z.infer<typeof CaseQuery>;

export const OpenCaseCounts = z.record(CaseKind, z.int());
export type OpenCaseCounts = z.infer<typeof OpenCaseCounts>;

export const MIN_REJECTION_REASON = 10;

export const DecisionRequest = z
  .object({ decision: z.enum(['approve', 'reject']), reason: OptionalReason, version: Version.optional() })
  .refine(({ decision, reason }) => decision === 'approve' || (reason ?? '').length >= MIN_REJECTION_REASON, {
    path: ['reason'],
    error: `Give a reason of at least ${MIN_REJECTION_REASON} characters`,
  });
export type DecisionRequest = z.input<typeof DecisionRequest>;
