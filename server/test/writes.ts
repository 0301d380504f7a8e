import {
  aCase,
  aMessage,
  aPayment,
  aPaymentSetup,
  aPlan,
  aRefund,
  aSubscription,
  daysAgo,
  minutesAgo,
  uniqueId,
} from './records';

const REASON = { reason: 'As agreed on the call' };
const NOTE = { body: 'Rang the owner' };
const NEW_MERCHANT = {
  legalName: 'Quay Ltd',
  tradingName: 'Quay',
  email: 'hello@quay.example',
  phone: '+447400123456',
  country: 'GB',
};

/** For each write of the API, a function that makes records for it and gives `[id, body]` of a request that succeeds. */
export function exampleWrites({ db, ingest, addMerchant, signIn }, admin) {
  async function sent(resource, fields) {
    const record = { id: uniqueId('rec'), updatedAt: minutesAgo(60), ...fields };
    await ingest(resource, record);
    return record.id;
  }
  async function merchantWith(resource, make) {
    const merchantId = await addMerchant();
    await sent(resource, make({ merchantId }));
    return merchantId;
  }
  const plan = () => sent('plans', aPlan());
  const partner = () => sent('partners', { name: 'Ledger & Co', earnedMinor: 9000 });
  const payment = async () => sent('transactions', aPayment({ merchantId: await addMerchant() }));
  const failedRefund = async () =>
    sent('refunds', aRefund({ transactionId: await payment(), status: 'failed' }));
  const openCase = async () =>
    sent('compliance-cases', aCase({ merchantId: await addMerchant(), riskTier: 'high' }));
  async function subscriber() {
    const planId = await plan();
    return merchantWith('subscriptions', (fields) => aSubscription({ planId, ...fields }));
  }
  async function notification() {
    const id = await openCase();
    return (await admin.read('/notifications?limit=100')).items.find(({ targetRoute }) =>
      targetRoute.includes(id),
    ).id;
  }
  async function command() {
    const merchantId = await addMerchant();
    await admin.post(`/merchants/${merchantId}/suspend`, REASON);
    return (await admin.read(`/commands?targetId=${merchantId}`)).items[0].id;
  }
  const colleague = async () => (await signIn(['support'])).id;
  const on = (make, body) => async () => [await make(), body];

  /** The usual writes of a record that staff keep. */
  function kept(path, fields, edit) {
    const made = async () => (await admin.post(path, await fields())).body.id;
    return {
      [`POST ${path}`]: async () => ['', await fields()],
      [`PATCH ${path}/:id`]: on(made, edit),
      [`DELETE ${path}/:id`]: on(made),
    };
  }
  const named = (path, fields) => kept(path, () => ({ name: 'First', ...fields }), { name: 'Second' });
  let agreements = 0;

  return {
    'POST /auth/stepup': async () => ['', { code: '123456' }],
    'POST /auth/password': async () => ['', { currentPassword: 'any', newPassword: 'a much longer one' }],
    'PATCH /admins/:id': on(colleague, { permissions: ['growth'], version: 1 }),
    'POST /admins/:id/disable': on(colleague, { version: 1 }),
    'POST /admins/:id/enable': on(
      async () => (await admin.post(`/admins/${await colleague()}/disable`)).body.id,
    ),
    'POST /admins/:id/unlock': on(colleague),
    'POST /admins/:id/end-sessions': on(colleague),

    'POST /notifications/read': on(notification),
    'POST /notifications/:id/read': on(notification),
    'POST /conversations/:id/read': on(() => merchantWith('messages', aMessage), {}),

    'POST /commands/:id/retry': on(command),
    'POST /commands/:id/give-up': on(command, REASON),

    'POST /merchants/:id': on(() => uniqueId('mer'), NEW_MERCHANT),
    'PATCH /merchants/:id': on(addMerchant, { tradingName: 'Renamed', version: 1 }),
    'POST /merchants/:id/publish': on(() => merchantWith('payment-setups', aPaymentSetup), {
      published: true,
    }),
    'POST /merchants/:id/suspend': on(addMerchant, REASON),
    'POST /merchants/:id/reinstate': on(() => addMerchant({ status: 'suspended' }), REASON),
    'POST /merchants/:id/close': on(subscriber, REASON),
    'POST /merchants/:id/notes': on(addMerchant, NOTE),
    'PUT /merchants/:id/fees': on(
      () => merchantWith('fee-schedules', (fields) => ({ ...fields, percentBps: 300, fixedMinor: 20 })),
      { percentBps: 120, version: 1 },
    ),
    'PUT /merchants/:id/features/:key': on(
      () => merchantWith('feature-flags', (fields) => ({ ...fields, key: 'key', enabled: false })),
      { enabled: true },
    ),
    'POST /merchants/:id/payment-links': on(addMerchant, { amountMinor: 500, description: 'Paper rolls' }),
    async 'POST /mails/:id/resend'() {
      const link = { amountMinor: 500, description: 'Paper rolls' };
      const { mailId } = (await admin.post(`/merchants/${await addMerchant()}/payment-links`, link)).body;
      await db.updateTable('mails').set({ status: 'unknown' }).where('id', '=', mailId).execute();
      return [mailId];
    },

    'PATCH /merchants/:id/subscription': async () => [
      await subscriber(),
      { planId: await plan(), version: 1 },
    ],
    'POST /merchants/:id/subscription/cancel': on(subscriber, REASON),
    'POST /merchants/:id/subscription-emails': async () => [await addMerchant(), { planId: await plan() }],
    ...named('/plans', { priceMinor: 900, interval: 'month' }),
    ...named('/add-ons', { priceMinor: 900 }),
    ...kept('/coupons', () => ({ code: uniqueId('CODE'), percentOff: 10 }), { percentOff: 20 }),
    ...kept(
      '/agreements',
      () => ({ kind: 'terms', version: uniqueId('v'), body: 'Terms', effectiveAt: daysAgo(-++agreements) }),
      { body: 'Other terms' },
    ),

    'POST /transactions/:id/refunds': on(payment, { amountMinor: 1000 }),
    'POST /transactions/:id/refunds/cancel': on(payment),
    'POST /refunds/:id/retry': on(failedRefund),
    'POST /refunds/:id/dismiss': on(failedRefund, REASON),

    'POST /compliance/:id/assign': on(openCase, { adminId: admin.id }),
    'POST /compliance/:id/notes': on(openCase, NOTE),
    'POST /compliance/:id/decision': on(openCase, { decision: 'approve' }),
    async 'POST /compliance/:id/acknowledge'() {
      const decided = aCase({ merchantId: await addMerchant(), status: 'approved' });
      await ingest('compliance-cases', decided, { ...decided, reasons: ['News'], updatedAt: minutesAgo(1) });
      return [decided.id, {}];
    },

    'PATCH /leads/:id': on(
      () => sent('leads', { source: 'demo', name: 'Jo', email: 'jo@shop.example', status: 'new' }),
      { status: 'won' },
    ),
    'PATCH /fraud-flags/:id': on(async () => sent('fraud-flags', { partnerId: await partner(), ...REASON }), {
      resolved: true,
      ...REASON,
    }),
    ...named('/partners'),
    ...kept('/payouts', async () => ({ partnerId: await partner(), amountMinor: 100 }), { status: 'paid' }),
    ...named('/tiers', { params: { commissionBps: 100, minReferrals: 0 } }),
    ...named('/campaigns', { params: { bonusMinor: 100, startsOn: '2026-07-01', endsOn: null } }),
    ...named('/referral-rules', { params: { trigger: 'registered', rewardMinor: 100, holdDays: 0 } }),

    ...kept('/products', () => ({ sku: uniqueId('SKU'), name: 'Reader', priceMinor: 900 }), { name: 'Dock' }),
    'POST /products/:id/adjustments': on(
      () => sent('products', { sku: uniqueId('SKU'), name: 'Reader', priceMinor: 900, stock: 5 }),
      { by: 3, ...REASON },
    ),
    ...named('/technicians', { region: 'Kent' }),
    ...kept('/installations', async () => ({ merchantId: await addMerchant(), scheduledAt: daysAgo(-3) }), {
      status: 'cancelled',
    }),
    'PATCH /fundraising/:id': on(async () => sent('fundraising', { merchantId: await addMerchant() }), {
      status: 'verified',
    }),
    ...kept('/releases', () => ({ platform: 'ios', version: uniqueId('1'), releasedAt: daysAgo(1) }), {
      notes: 'Faster',
    }),
  };
}
