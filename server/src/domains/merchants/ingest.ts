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
import type { Context } from '../../core/context';
import type { Row, Tx } from '../../core/db/tables';
import { defineResource, IngestRecord } from '../../core/ingest/resource';
import { mergeShared, type SharedKind } from '../../core/ingest/shared-records';
import { upsertNewer } from '../../core/ingest/upsert';
import { withdrawMails } from '../../core/mail/outbox';
import { addressOf, TerritoryInput } from '../places/place';
import { readMerchant } from './read';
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

/** Spelt as it would be stored, so that another spelling does not pass for another value. */
function inStoredForm(record: MerchantRecord) {
  const address = addressOf(record);
  return {
    ...record,
    ...(record.region !== undefined && address),
    phone:
      record.phone === '' ? null : record.phone && (readPhone(record.phone, address.country) ?? record.phone),
    published: record.published ?? undefined,
    reportedKycStatus: record.kycStatus,
  };
}

/** The platform's record, less whatever would undo a decision made here. */
function toMerchantRow(record: ReturnType<typeof inStoredForm>, current: Row<'merchants'> | undefined) {
  // Closing a suspended merchant lifts nothing.
  const status = current?.statusBeforeHold && record.status !== 'closed' ? current.status : record.status;
  const kyc = kycAfterReport({ kycStatus: record.reportedKycStatus, updatedAt: record.updatedAt }, current);
  const mayBePublished = !isOutOfService(status) && !current?.keptUnpublished && kyc.kycStatus !== 'rejected';
  const registrationStep = record.registrationStep ?? current?.registrationStep ?? 0;
  return {
    ...record,
    status,
    published: mayBePublished && (record.published ?? current?.published ?? false),
    phone: sentOrKept(record.phone, current?.phone),
    ...addressOf(record, current),
    planId: current?.subscribed ? current.planId : sentOrKept(record.planId, current?.planId),
    ...kyc,
    registrationStep,
    stepChangedAt: registrationStep === current?.registrationStep ? current.stepChangedAt : record.updatedAt,
  };
}

const MERCHANTS: SharedKind<'merchants'> = {
  table: 'merchants',
  thing: 'merchant',
  watched: ['status', 'published', 'planId'],
  isBadNews: (field, value) => field === 'status' && isOutOfService(value as MerchantStatus),
  read: (tx, { id }) => readMerchant(tx, id),
};

async function followClosures(context: Context, tx: Tx, closed: Row<'merchants'>[]): Promise<void> {
  await withdrawMails(
    tx,
    closed.map(({ id }) => id),
  );
  const subscribers = closed.flatMap(({ id, subscribed }) => (subscribed ? id : []));
  if (subscribers.length > 0)
    for (const hooks of context.hooks) await hooks.subscribersClosed?.(context, tx, subscribers);
}

export const merchantResource = defineResource({
  name: 'merchants',
  record: MerchantRecord,
  references: { planId: 'plans' },
  async write(tx, records, context) {
    const rejections: Rejection[] = [];
    const closed: Row<'merchants'>[] = [];
    const written = await mergeShared(
      context,
      tx,
      MERCHANTS,
      records.map(inStoredForm),
      (record, current) => {
        const row = toMerchantRow(record, current);
        rejections.push(...rejectionIn(record, current, row));
        if (current && row.status === 'closed') closed.push(current);
        return row;
      },
    );
    await followClosures(context, tx, closed);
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
