import {
  CaseKind,
  CaseStatus,
  filesOf,
  isBeingSent,
  OptionalReason,
  optionalText,
  Reason,
  RecordId,
  RiskTier,
  TimestampInput,
} from '@payments-admin/contract';
import { z } from 'zod';
import type { Tx } from '../../core/db/tables';
import { editsBehind, noteInStep } from '../../core/ingest/held-edits';
import { defineResource, IngestRecord, orDefault } from '../../core/ingest/resource';
import { mergeNewer } from '../../core/ingest/upsert';
import { type MerchantEvent, notifyOfMerchants } from '../notifications/merchant-events';
import { DocumentRecord, storeContents } from './documents/contents';
import { followKycCases, lockMerchants } from './kyc';
import { newsOf } from './news';
import { caseAfterReport } from './reports';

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

/** A decision that staff gave up sending stops differing once the platform reports the same one. */
async function noteAgreement(tx: Tx, agreeing: IngestRecord[]): Promise<void> {
  const told = [...(await editsBehind(tx, 'case.decided', agreeing)).values()].flat();
  await noteInStep(
    tx,
    told.flatMap((command) => (isBeingSent(command) ? [] : command.id)),
  );
}

export const caseResource = defineResource({
  name: 'compliance-cases',
  record: CaseRecord,
  references: { merchantId: 'merchants' },
  async write(tx, records, context) {
    const kycMerchantIds = new Set(records.filter(isKyc).map(({ merchantId }) => merchantId));
    await lockMerchants(tx, [...kycMerchantIds]);

    const news: MerchantEvent[] = [];
    const agreeing: IngestRecord[] = [];
    const written = await mergeNewer(
      tx,
      { table: 'complianceCases', key: ['id'] },
      records,
      (record, current) => {
        const documents = record.documents?.map(({ bytes: _, ...document }) => document);
        const row = caseAfterReport({ ...record, documents }, current);
        news.push(...newsOf(current, row));
        if (current?.decidedHere && record.status === current.status) agreeing.push(record);
        // The case may be leaving this merchant, or KYC.
        if (current && isKyc(current)) kycMerchantIds.add(current.merchantId);
        return row;
      },
    );
    await notifyOfMerchants(context, tx, news);
    await noteAgreement(tx, agreeing);

    const inUse = new Set(written.flatMap(filesOf).map(({ sha256 }) => sha256));
    await storeContents(
      tx,
      records.flatMap(({ documents }) => documents ?? []).filter(({ sha256 }) => inUse.has(sha256)),
    );
    await followKycCases(context, tx, [...kycMerchantIds]);
    return written.length;
  },
});
