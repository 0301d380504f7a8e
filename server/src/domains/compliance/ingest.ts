import { createHash } from 'node:crypto';
import {
  CaseKind,
  CaseStatus,
  DocumentType,
  OptionalReason,
  optionalText,
  Reason,
  RecordId,
  requiredText,
  RiskTier,
  TimestampInput,
} from '@payments-admin/contract';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Row, Tx } from '../../core/db/tables';
import { defineResource, IngestRecord, orDefault } from '../../core/ingest/resource';
import { mergeNewer } from '../../core/ingest/upsert';
import { notifyOfRiskyCases, type RiskyCase } from '../notifications/merchant-events';
import { followKycCases } from './kyc';

const DocumentRecord = z
  .object({
    id: RecordId,
    name: requiredText(200),
    contentType: DocumentType,
    // Encoders often wrap their lines.
    contentBase64: z
      .string()
      .overwrite((text) => text.replace(/\s+/g, ''))
      .refine((text) => !/[^\w+/=-]/.test(text) && text !== '', 'Must be base64'),
  })
  .transform(({ contentBase64, ...document }) => {
    const bytes = Buffer.from(contentBase64, 'base64');
    return {
      ...document,
      bytes,
      sizeBytes: bytes.length,
      sha256: createHash('sha256').update(bytes).digest('hex'),
    };
  });

const CaseRecord = IngestRecord.extend({
  id: RecordId,
  merchantId: RecordId,
  kind: CaseKind,
  riskTier: RiskTier,
  score: z.int().min(0).max(100),
  submittedAt: TimestampInput,
  status: orDefault(CaseStatus, 'open'),
  decisionReason: OptionalReason,
  decidedBy: optionalText(200),
  decidedAt: TimestampInput.nullable().default(null),
  reasons: z.array(Reason).max(50).nullish(),
  documents: z
    .array(DocumentRecord)
    .max(50)
    .refine(
      (documents) => new Set(documents.map(({ id }) => id)).size === documents.length,
      'Two documents share an id',
    )
    .nullish(),
});
type CaseRecord = z.infer<typeof CaseRecord>;

/** What an officer decided on stays on record. Later documents join it. */
function asDecided(decided: Row<'complianceCases'>, sent: typeof decided.documents = []) {
  const { merchantId, kind, riskTier, score, submittedAt, reasons, documents } = decided;
  const later = sent.filter(({ id }) => !documents.some((document) => document.id === id));
  return { merchantId, kind, riskTier, score, submittedAt, reasons, documents: [...documents, ...later] };
}

function toCaseRow(record: CaseRecord, current: Row<'complianceCases'> | undefined) {
  // No case reopens, and an officer's decision stands.
  const { status, decisionReason, decidedBy, decidedAt } =
    current && (current.decidedHere || record.status === 'open') ? current : record;
  // Without a time, a rejection of a case that was just open could pass for an old one.
  const isNewlyDecided = current?.status === 'open' && status !== 'open';
  const documents = record.documents?.map(({ bytes: _, ...document }) => document);
  return {
    ...record,
    status,
    decisionReason,
    decidedBy,
    decidedAt: decidedAt ?? (isNewlyDecided ? record.updatedAt : (current?.decidedAt ?? null)),
    reasons: record.reasons ?? current?.reasons ?? [],
    documents: documents ?? current?.documents ?? [],
    ...(current?.decidedHere && asDecided(current, documents)),
  };
}

async function storeContents(tx: Tx, documents: { sha256: string; bytes: Buffer }[]): Promise<void> {
  if (documents.length === 0) return;
  await sql`
    insert into document_contents (sha256, bytes)
    select * from unnest(${documents.map(({ sha256 }) => sha256)}::text[], ${documents.map(({ bytes }) => bytes)}::bytea[])
    order by 1 on conflict do nothing`.execute(tx);
}

export const caseResource = defineResource({
  name: 'compliance-cases',
  record: CaseRecord,
  references: { merchantId: 'merchants' },
  async write(tx, records, context) {
    const risky: RiskyCase[] = [];
    const written = await mergeNewer(
      tx,
      { table: 'complianceCases', key: ['id'] },
      records,
      (record, current) => {
        const row = toCaseRow(record, current);
        if (row.status === 'open' && row.riskTier === 'high' && current?.riskTier !== 'high') {
          risky.push({ ...row, at: current ? row.updatedAt : row.submittedAt });
        }
        return row;
      },
    );
    await notifyOfRiskyCases(context, tx, risky);

    const inUse = new Set(written.flatMap(({ documents }) => documents.map(({ sha256 }) => sha256)));
    await storeContents(
      tx,
      records.flatMap(({ documents }) => documents ?? []).filter(({ sha256 }) => inUse.has(sha256)),
    );

    const kycCases = written.filter(({ kind }) => kind === 'kyc');
    await followKycCases(
      context,
      tx,
      null,
      kycCases.map(({ merchantId }) => merchantId),
    );
    return written.length;
  },
});
