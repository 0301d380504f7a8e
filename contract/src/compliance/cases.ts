import { z } from 'zod';
import { anyOf, PageQuery } from '../core/lists';
import { MAX_SEARCH_LENGTH, Merchant } from '../merchants/merchants';
import { OptionalReason, RecordId, soughtText, Timestamp, Version } from '../core/values';
import { CaseDocument } from './documents';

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
  /** The officer who holds it. Nobody holds a decided case. */
  assigneeId: z.string().nullable(),
  assigneeName: z.string().nullable(),
  /** Since when worse news has waited for an officer, on a case that is decided. */
  newsAt: Timestamp.nullable(),
  /** Rises with the case and, while that is open, with its merchant's names, country and standing. */
  version: z.int(),
});
export type ComplianceCase = z.infer<typeof ComplianceCase>;

const arrival = <Type extends string, Shape extends z.ZodRawShape>(type: Type, shape: Shape) =>
  z.object({ type: z.literal(type), at: Timestamp, isWorse: z.boolean(), ...shape });

/** Something that the platform sent once the case was decided, and so no part of the decision's evidence. */
export const LaterArrival = z.discriminatedUnion('type', [
  arrival('document', { document: CaseDocument, replaces: z.boolean() }),
  arrival('reason', { reason: z.string() }),
  arrival('risk', { riskTier: RiskTier, score: z.int() }),
  arrival('subject', { merchantId: z.string(), kind: CaseKind }),
  arrival('verdict', { status: CaseStatus, reason: z.string().nullable(), by: z.string().nullable() }),
  // Release 0.1.0 put later documents among the evidence without a date. Any may have come as late as `at`.
  arrival('undated', {}),
]);
export type LaterArrival = z.infer<typeof LaterArrival>;

export const CaseDetail = ComplianceCase.extend({
  reasons: z.array(z.string()),
  documents: z.array(CaseDocument),
  /** In a read: the ids of documents that the reader has opened, but not since they were replaced. */
  replacedUnopened: z.array(z.string()).optional(),
  /** Oldest first. */
  later: z.array(LaterArrival),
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

/** A case's evidence, then the documents that came after its decision. */
export const filesOf = ({ documents, later }: Pick<CaseDetail, 'documents' | 'later'>): CaseDocument[] => [
  ...documents,
  ...later.flatMap((arrival) => (arrival.type === 'document' ? arrival.document : [])),
];

/** Without a `sha256`, the evidence comes before a later replacement. */
export const findDocument = (
  record: Pick<CaseDetail, 'documents' | 'later'>,
  id: string,
  sha256?: string,
): CaseDocument | undefined =>
  filesOf(record).find((file) => file.id === id && file.sha256 === (sha256 ?? file.sha256));

export const CaseQuery = PageQuery.extend({
  kind: anyOf(CaseKind),
  /** Open, unless `news` or `q` is given. */
  status: anyOf(CaseStatus),
  news: z.literal('waiting').optional(),
  /** `me`, `none` or an admin's id. */
  assignee: RecordId.optional(),
  merchantId: RecordId.optional(),
  /** Merchant search, or a case's ID. */
  q: soughtText(MAX_SEARCH_LENGTH).optional(),
});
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

/** An officer's word that they have read a decided case's later arrivals. */
export const AcknowledgeRequest = z.object({ reason: OptionalReason, version: Version.optional() });
export type AcknowledgeRequest = z.input<typeof AcknowledgeRequest>;
