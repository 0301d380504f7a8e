import { daysAgo, test as base, uniqueId } from './test';

export const test = base.extend({
  /** A succeeded payment of £50.00. */
  payment: async ({ backend }, use) => {
    const { id: merchantId, tradingName } = await backend.addMerchant();
    await use({ ...(await backend.addTransaction({ merchantId })), merchantName: tradingName });
  },
});

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });
export const sheet = (page) => page.getByRole('dialog');
export const amountField = (page) => sheet(page).getByRole('textbox', { name: 'Amount' });
export const codeField = (page) => sheet(page).getByLabel('6-digit code');
export const REFUND_CALLS = /\/api\/transactions\/[^/]+\/refunds/;

export async function refund(page, amount, reason = '') {
  await button(page, 'Refund').click();
  await amountField(page).fill(amount);
  await sheet(page).getByRole('textbox', { name: 'Reason' }).fill(reason);
  await sheet(page)
    .getByRole('button', { name: /^Refund/ })
    .click();
}

/** The idempotency key of every refund that the page sends from now on. */
export function watchKeys(page) {
  const keys = [];
  page.on('request', (request) => {
    const key = request.headers()['idempotency-key'];
    if (key && !request.url().endsWith('/cancel')) keys.push(key);
  });
  return keys;
}

export const refundsOf = async (admin, { id }) => (await admin.get(`/transactions/${id}`)).refunds;

export const refundAsColleague = async (backend, { id }, amountMinor) =>
  (await backend.signIn()).post(
    `/transactions/${id}/refunds`,
    { amountMinor, reason: 'By a colleague' },
    { 'idempotency-key': uniqueId('key') },
  );

export async function refundElsewhere(backend, payment, amountMinor, status = 'succeeded') {
  const made = { id: uniqueId('re'), transactionId: payment.id, amountMinor, status, createdAt: daysAgo(0) };
  await backend.ingest('refunds', made);
  return made;
}

/** Keeps the page's refunds from the server, until a test delivers one late. Its other calls get through. */
export async function holdUpRefunds(page) {
  const requests = [];
  await page.route(/\/refunds$/, (route) => {
    requests.push(route.request());
    return route.abort();
  });
  return { end: () => page.unroute(/\/refunds$/), deliver: () => page.request.fetch(requests[0]) };
}
