// Valid ingest records. Each takes the fields that its test cares about.

/** Where every test's clock starts. */
export const NOW = '2026-07-15T13:00:00.000Z';

export const minutesAgo = (minutes) => new Date(Date.parse(NOW) - minutes * 60_000).toISOString();
export const daysAgo = (days) => minutesAgo(days * 24 * 60);

let serial = 0;
export const uniqueId = (prefix) => `${prefix}_${++serial}`;

const record = (prefix, defaults) => (fields) => ({
  id: uniqueId(prefix),
  updatedAt: minutesAgo(60),
  ...defaults,
  ...fields,
});

export const aPlan = record('plan', { name: 'Standard', priceMinor: 4900, interval: 'month', active: true });

export const aMerchant = record('mer', {
  legalName: 'Harbour Bakery Ltd',
  tradingName: 'Harbour Bakery',
  email: 'hello@harbour.example',
  country: 'GB',
  status: 'active',
  kycStatus: 'approved',
  createdAt: daysAgo(400),
});

export const aPaymentSetup = (fields) => ({
  processorAccountId: uniqueId('acct'),
  payoutsEnabled: true,
  chargesEnabled: true,
  updatedAt: minutesAgo(60),
  ...fields,
});

export const aPayment = record('txn', {
  source: 'pos',
  amountMinor: 5000,
  currency: 'GBP',
  status: 'succeeded',
  country: 'GB',
  createdAt: minutesAgo(60),
});

export const aRefund = record('re', { amountMinor: 1000, status: 'succeeded', createdAt: minutesAgo(30) });

export const aCase = record('case', {
  kind: 'aml',
  riskTier: 'medium',
  score: 50,
  submittedAt: minutesAgo(60),
});

export const aSubscription = (fields) => ({
  status: 'active',
  renewsAt: daysAgo(-10),
  updatedAt: minutesAgo(60),
  ...fields,
});
export const aMessage = record('msg', { body: 'Our terminal is offline', sentAt: minutesAgo(10) });
