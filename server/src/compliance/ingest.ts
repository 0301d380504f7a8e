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
import type { Row, Tx } from '../db/tables';
import { defineResource, IngestRecord } from '../ingest/resource';
import { isNewer, latestByKey, mergeNewer } from '../ingest/upsert';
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
  status: CaseStatus.default('open'),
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

function toCaseRow(record: CaseRecord, current: Row<'complianceCases'> | undefined) {
  // No case reopens, and an officer's decision stands.
  const { status, decisionReason, decidedBy, decidedAt } =
    current && (current.decidedHere || record.status === 'open') ? current : record;
  // Without a time, a rejection of a case that was just open could pass for an old one.
  const isNewlyDecided = current?.status === 'open' && status !== 'open';
  return {
    ...record,
    status,
    decisionReason,
    decidedBy,
    decidedAt: decidedAt ?? (isNewlyDecided ? record.updatedAt : (current?.decidedAt ?? null)),
    reasons: record.reasons ?? current?.reasons ?? [],
    documents: record.documents?.map(({ bytes: _, ...document }) => document) ?? current?.documents ?? [],
  };
}

/** A list that a case's last record leaves out may have come with an earlier one in the same batch. */
function lastSent<Field extends 'reasons' | 'documents'>(records: CaseRecord[], field: Field) {
  const senders = latestByKey(
    records.filter((record) => record[field]),
    ['id'],
  );
  const byId = new Map(senders.map((record) => [record.id, record]));
  return (id: string, current?: Row<'complianceCases'>): CaseRecord[Field] | undefined => {
    const sender = byId.get(id);
    return sender && isNewer(sender, current) ? sender[field] : undefined;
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
    const reasonsOf = lastSent(records, 'reasons');
    const documentsOf = lastSent(records, 'documents');
    const written = await mergeNewer(
      tx,
      { table: 'complianceCases', key: ['id'] },
      records,
      (record, current) => {
        const lists = { reasons: reasonsOf(record.id, current), documents: documentsOf(record.id, current) };
        const row = toCaseRow({ ...record, ...lists }, current);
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
