import { createHash } from 'node:crypto';
import {
  CaseKind,
  CaseStatus,
  DocumentType,
  filesOf,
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
import type { Tx } from '../../core/db/tables';
import { defineResource, IngestRecord, orDefault } from '../../core/ingest/resource';
import { mergeNewer } from '../../core/ingest/upsert';
import { type MerchantEvent, notifyOfMerchants } from '../notifications/merchant-events';
import { followKycCases, lockMerchants } from './kyc';
import { newsOf } from './news';
import { caseAfterReport } from './reports';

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

const isKyc = ({ kind }: { kind: CaseKind }): boolean => kind === 'kyc';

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
    const kycMerchantIds = new Set(records.filter(isKyc).map(({ merchantId }) => merchantId));
    await lockMerchants(tx, [...kycMerchantIds]);

    const news: MerchantEvent[] = [];
    const written = await mergeNewer(
      tx,
      { table: 'complianceCases', key: ['id'] },
      records,
      (record, current) => {
        const documents = record.documents?.map(({ bytes: _, ...document }) => document);
        const row = caseAfterReport({ ...record, documents }, current);
        news.push(...newsOf(current, row));
        // The case may be leaving this merchant, or KYC.
        if (current && isKyc(current)) kycMerchantIds.add(current.merchantId);
        return row;
      },
    );
    await notifyOfMerchants(context, tx, news);

    const inUse = new Set(written.flatMap(filesOf).map(({ sha256 }) => sha256));
    await storeContents(
      tx,
      records.flatMap(({ documents }) => documents ?? []).filter(({ sha256 }) => inUse.has(sha256)),
    );
    await followKycCases(context, tx, [...kycMerchantIds]);
    return written.length;
  },
});
