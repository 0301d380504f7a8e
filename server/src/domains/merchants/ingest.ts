import {
  anyCode,
  anyText,
  Email,
  isOutOfService,
  KycStatus,
  MerchantName,
  MerchantStatus,
  readPhone,
  RecordId,
  requiredCode,
  TimestampInput,
} from '@payments-admin/contract';
import { z } from 'zod';
import type { Row } from '../../core/db/tables';
import { defineResource, IngestRecord } from '../../core/ingest/resource';
import { mergeNewer, upsertNewer } from '../../core/ingest/upsert';
import { addressOf, TerritoryInput } from '../places/place';
import { kycAfterReport, type Rejection, rejectionIn, reportRejections } from './reported-kyc';

const MerchantRecord = IngestRecord.extend({
  id: RecordId,
  legalName: MerchantName,
  tradingName: MerchantName,
  email: Email,
  phone: anyCode(100).nullish(),
  country: TerritoryInput,
  region: anyText(100).nullish(),
  status: MerchantStatus,
  published: z.boolean().nullish(),
  planId: RecordId.nullish(),
  kycStatus: KycStatus,
  registrationStep: z.int().min(0).max(100).nullish(),
  createdAt: TimestampInput,
});
type MerchantRecord = z.infer<typeof MerchantRecord>;

/** An optional field that is left out keeps its value; null or blank clears it. */
const sentOrKept = (sent: string | null | undefined, kept: string | null | undefined): string | null =>
  (sent === undefined ? kept : sent) || null;

/** The platform's record, less whatever would undo a decision made here. */
function toMerchantRow(record: MerchantRecord, current: Row<'merchants'> | undefined) {
  // Closing a suspended merchant lifts nothing.
  const status = current?.statusBeforeHold && record.status !== 'closed' ? current.status : record.status;
  const kyc = kycAfterReport(record, current);
  const mayBePublished = !isOutOfService(status) && !current?.keptUnpublished && kyc.kycStatus !== 'rejected';
  const address = addressOf(record, current);
  const phone = sentOrKept(record.phone, current?.phone);
  const registrationStep = record.registrationStep ?? current?.registrationStep ?? 0;
  return {
    ...record,
    status,
    published: mayBePublished && (record.published ?? current?.published ?? false),
    phone: phone && (readPhone(phone, address.country) ?? phone),
    ...address,
    planId: sentOrKept(record.planId, current?.planId),
    ...kyc,
    registrationStep,
    stepChangedAt: registrationStep === current?.registrationStep ? current.stepChangedAt : record.updatedAt,
  };
}

export const merchantResource = defineResource({
  name: 'merchants',
  record: MerchantRecord,
  references: { planId: 'plans' },
  async write(tx, records, context) {
    const rejections: Rejection[] = [];
    const written = await mergeNewer(tx, { table: 'merchants', key: ['id'] }, records, (record, current) => {
      const row = toMerchantRow(record, current);
      rejections.push(...rejectionIn(record, current, row));
      return row;
    });
    await reportRejections(context, tx, rejections);
    return written.length;
  },
});

export const paymentSetupResource = defineResource({
  name: 'payment-setups',
  record: IngestRecord.extend({
    merchantId: RecordId,
    processorAccountId: requiredCode(200),
    payoutsEnabled: z.boolean(),
    chargesEnabled: z.boolean(),
  }),
  references: { merchantId: 'merchants' },
  async write(tx, records) {
    const written = await upsertNewer(tx, { table: 'paymentSetups', key: ['merchantId'] }, records);
    return written.length;
  },
});
