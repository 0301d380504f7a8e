import { beforeEach } from 'vitest';
import { startConsole } from './console';
import { aCase, minutesAgo } from './records';

export const REJECT = { decision: 'reject', reason: 'The documents are forged' };

export const later = (record, fields) => ({ ...record, updatedAt: minutesAgo(1), ...fields });

export const aDocument = (id, content, contentType = 'application/pdf') => ({
  id,
  name: id,
  contentType,
  contentBase64: Buffer.from(content).toString('base64'),
});

/** A console with an officer, whose code is fresh at the start of each test, and a colleague who is not one. */
export async function startCasework(options) {
  const server = await startConsole(options);
  const officer = await server.signIn(['compliance'], 'Officer One');
  const colleague = await server.signIn([
    'dashboard',
    'merchants',
    'payments.refund',
    'support',
    'growth',
    'operations',
  ]);
  beforeEach(async () => void (await officer.stepUp()));

  return {
    ...server,
    officer,
    colleague,
    /** Ingests a case, of a new and published merchant unless one is named. */
    async opened(fields = {}) {
      const merchantId = fields.merchantId ?? (await server.addMerchant({ published: true }));
      const record = aCase({ merchantId, ...fields });
      await server.ingest('compliance-cases', record);
      return record;
    },
    decide: ({ id }, body = { decision: 'approve' }, by = officer) =>
      by.post(`/compliance/${id}/decision`, body),
    reread: ({ id }) => officer.read(`/compliance/${id}`),
    merchantOf: ({ merchantId }) => colleague.read(`/merchants/${merchantId}`),
  };
}
