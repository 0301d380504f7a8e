import { expect } from 'vitest';
import { aMerchant, aPayment, aPlan, uniqueId } from '../server/test/records';
import { justNow } from './deployment';

/** Everyday acts on a deployment. Each goes to the first instance unless it is given another. */
export async function errandsOn({ admin, ingest, sql, urls, staySteppedUp }) {
  await staySteppedUp();
  const plan = aPlan();
  await ingest(0, 'plans', plan);

  async function add(resource, record) {
    expect(await ingest(0, resource, record)).toMatchObject({ status: 200 });
    return record.id;
  }
  const addMerchant = () => add('merchants', aMerchant({ email: `${uniqueId('shop')}@merchant.example` }));
  const addPayment = async (merchantId) =>
    add('transactions', aPayment({ merchantId: merchantId ?? (await addMerchant()), ...justNow() }));

  return {
    addMerchant,
    addPayment,
    refund: async (paymentId, at = 0) =>
      admin(at).post(
        `/transactions/${paymentId ?? (await addPayment())}/refunds`,
        { amountMinor: 1 },
        { 'idempotency-key': uniqueId('key') },
      ),
    /** Gives the address, and a function that reads how the mail stands. */
    async sendMail() {
      const path = `/merchants/${await addMerchant()}`;
      const { address } = (await admin(0).post(`${path}/subscription-emails`, { planId: plan.id })).body;
      return { address, read: async () => (await admin(0).get(`${path}/mails`)).body.items[0] };
    },
    /** Checked afresh, without the wait for the last check to grow old. */
    async healthOf(component, at = 0) {
      await sql(`update health_checks set checked_at = 'epoch'`);
      return (await admin(at).get('/health')).body.items.find((check) => check.component === component);
    },
    readiness: async (at = 0) => (await fetch(`${urls[at]}/healthz`)).status,
  };
}

export const logOf = (instance) =>
  instance
    .output()
    .split('\n')
    .flatMap((line) => (/^{.*}$/.test(line) ? JSON.parse(line) : []));
