import { CURRENCIES, formatDecimal, formatMoney } from '@payments-admin/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { refusal, startConsole } from '../../../../test/console';
import { aPayment, aRefund, daysAgo } from '../../../../test/records';

const { signIn, ingest, tryIngest, addMerchant, platform } = await startConsole();
const admin = await signIn(['payments.refund']);
const [bakery, deli] = [await addMerchant(), await addMerchant()];

const VISA = { cardBrand: 'VISA_DEBIT', cardLast4: '4242' };
const PAYMENTS = {
  call: { id: 'Txn_9fK2a.X', amountMinor: 4250, ...VISA, reference: '#ORD-1042', createdAt: daysAgo(8) },
  old: { id: 'txn_1', amountMinor: 999, cardLast4: '4242', createdAt: daysAgo(3000), merchantId: deli },
  master: { id: 'txn_10', amountMinor: 1200, cardBrand: 'MasterCard', cardLast4: '4242', status: 'failed' },
  zeros: { id: 'txn_11', amountMinor: 4250, cardBrand: 'amex', cardLast4: '0042', reference: 'Reçu 7/Été' },
  euros: { id: 'pay_eur', amountMinor: 4250, currency: 'EUR', reference: 'ord-1042', merchantId: deli },
  dinars: { id: 'pay_kwd', amountMinor: 42_500, currency: 'KWD' },
  yen: { id: 'pay_jpy', amountMinor: 2500, currency: 'JPY' },
  moreYen: { id: 'pay_jpy2', amountMinor: 4250, currency: 'JPY', reference: '100%_off' },
  large: { id: '7001234', amountMinor: 250_000, reference: '5150' },
  small: { id: 'pay_small', amountMinor: 50, cardBrand: 'jcb', cardLast4: '1042', reference: 'QXKZ' },
  round: { id: '4111111111111111', amountMinor: 4200, currency: 'CAD' },
};
await ingest(
  'transactions',
  Object.values(PAYMENTS).map((payment) => aPayment({ merchantId: bakery, ...payment })),
);
await ingest('refunds', aRefund({ id: 'RE_Elsewhere1', transactionId: PAYMENTS.large.id }));
platform.answer = () => ({ body: { status: 'succeeded', refundId: 'Rf_Theirs_77' } });
const { body: ours } = await admin.post(
  '/transactions/pay_eur/refunds',
  { amountMinor: 1 },
  { 'idempotency-key': 'k' },
);

async function find(q, filters = '') {
  const { items, total } = await admin.read(`/transactions?q=${encodeURIComponent(q)}&limit=100&${filters}`);
  expect(total).toBe(items.length);
  return items.map(({ id }) => Object.keys(PAYMENTS).find((name) => PAYMENTS[name].id === id) ?? id).sort();
}

const finds = (cases) =>
  test.each(Object.entries(cases))('%j finds %j', async (q, names) =>
    expect(await find(q)).toEqual((names.match(/\w+/g) ?? []).sort()),
  );

describe('by ID', () => {
  finds({
    'TXN_9FK2A.x': 'call',
    txn_9F: 'call',
    '“txn_9fk…”': 'call',
    txn_: 'call old master zeros',
    txn_1: 'old',
    'Hi, please refund £42.50 of txn_1. Card ending 4242, thanks!': 'old',
    'Both txn_10 and (Txn_9fK2a.X)?': 'master call',
    'https://console.example.com/transactions/txn_11?from=chat': 'zeros',
    '\u202atxn_11\u202c': 'zeros',
    'Please refund txn_nope, which was £42.50': '',
    70012: 'large',
    7001: '',
    4111111111111111: 'round',
    re_elsewhere1: 'large',
    re_elsew: 'large',
    'They quoted RF_THEIRS_77.': 'euros',
  });
  test("a console refund's ID finds its payment", async () =>
    expect(await find(ours.id.toUpperCase())).toEqual(['euros']));
});

describe('by card', () => {
  const spellings = ['4242', '**** 4242', '•••• •••• •••• 4242', 'XXXX-XXXX-XXXX-4242', '…4242', '４２４２'];
  finds(Object.fromEntries(spellings.map((q) => [q, 'call old master'])));
  finds({
    '400000******4242': 'call old master',
    '4242 4242 4242 4242': 'call old master',
    'paid on 7 July with the card ending in 4242': 'call old master',
    'card no. 4242': 'call old master',
    'last4 4242': 'call old master',
    'the last four are 4242': 'call old master',
    'Apple Pay 4242': 'call old master',
    '٤٢٤٢': 'call old master',
    'visa 4242': 'call old',
    '4242, Master Card': 'master old',
    'American Express *0042': 'zeros',
    '0042': 'zeros',
  });
});

describe('by amount', () =>
  finds({
    '42.50': 'call zeros euros dinars',
    '42,5': 'call zeros euros dinars',
    '£42,50': 'call zeros',
    '42,50 €': 'euros',
    'kwd 42.500': 'dinars',
    '¥2,500': 'yen',
    '2 500 yen': 'yen',
    '2,500': 'yen large',
    2500: 'yen large',
    '2.500,00': 'large',
    $42: 'round',
    CA$42: 'round',
    US$42: '',
    '.50': 'small',
    '£.50': 'small',
    '50p': 'small',
    '£40ish': 'call zeros',
    'card 2500 yen': 'yen',
    'the order was 42.50 pounds': 'call zeros',
    'order £42.50': 'call zeros',
    'about 40 pounds': 'call zeros',
    '£40': '',
  }));

describe('by reference', () =>
  finds({
    'Ord-1042': 'call euros',
    'ord 1042': 'call euros',
    'It was order ORD-1042, I think': 'call euros',
    'REÇU 7/éTÉ': 'zeros',
    5150: 'large',
    'receipt no. 5150': 'large',
    'order# 5150': 'large',
    'Order ID: 5150': 'large',
    'the order number was 5150': 'large',
    'ref qxkz': 'small',
    'ref:ord-1042': 'call euros',
    '100%_OFF': 'moreYen',
    'ORD-104': '',
  }));

describe('by several at once', () =>
  finds({
    '4242 42.50': 'call',
    '£42.50 **** 0042': 'zeros',
    '42,50 £ 4242': 'call',
    '4242 for 12': 'master',
    'ord-1042 €42.50': 'euros',
    'about £40, last Tuesday, card ending 4242': 'call',
    '4242,42.50': 'call',
    '42.50/4242': 'call',
    'Mrs Smith 42.50 4242': 'call',
    'ord 1042 £42.50': 'call',
    '2 coffees, total £42.50, paid £42.50 by Visa ****4242': 'call',
    '4242 42.51': '',
  }));

describe('whenever it is said to have been', () => {
  const times =
    'yesterday|last Tuesday|on the 7th|7 July|7th of July 2026|Jul 7, 2026|in 2026|07/07/2026|7.7.26|2026-07-07|' +
    'at 3pm|3.30 pm|14:30|exp 12/27';
  const phrasings = (time) => [`4242 42.50 ${time}`, `about 40 pounds ${time} card ending 4242`];
  finds(Object.fromEntries(times.split('|').flatMap((time) => phrasings(time).map((q) => [q, 'call']))));
});

test.each(['%', '_', '%4242', '42%', 'txn_%', '\\', "'", '*', '#', '£', '\0', 'visa', '1 2 3 4 5'])(
  '%j finds nothing',
  async (q) => expect(await find(q)).toEqual([]),
);

test.each([
  [`merchantId=${deli}`, ['old']],
  ['firstDay=2026-07-07&lastDay=2026-07-07', ['call']],
  ['status=failed', ['master']],
  ['minAmountMinor=999&maxAmountMinor=1200', ['master', 'old']],
])('a search combines with %s', async (filters, names) => expect(await find('4242', filters)).toEqual(names));

test('any text gets an answer, and one that is too long a refusal', async () => {
  const piece = fc.oneof(
    fc.constantFrom(...'4242 |£|.|,|*|x|visa |ref |~|0|9999999|%|\ud83d\ude00'.split('|')),
    fc.string(),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(piece), async (pieces) => void (await find(pieces.join('')))),
    { seed: 16, numRuns: 150 },
  );
  expect(await admin.get(`/transactions?q=${'a'.repeat(501)}`)).toMatchObject(refusal(422, 'invalid'));
});

test('a payment is found by its card and amount as any screen writes them, in any currency', async () => {
  const merchantId = await addMerchant();
  const payments = fc.sample(
    fc.record({
      amountMinor: fc.oneof(fc.integer({ min: 1, max: 20_000 }), fc.integer({ min: 1, max: 2e9 })),
      currency: fc.oneof(fc.constantFrom('GBP', 'EUR', 'JPY', 'KWD'), fc.constantFrom(...CURRENCIES)),
      cardLast4: fc.stringMatching(/^\d{4}$/),
    }),
    { seed: 16, numRuns: 50 },
  );
  const records = payments.map((payment) => aPayment({ merchantId, ...payment }));
  await ingest('transactions', records);
  for (const { id, amountMinor, currency, cardLast4 } of records) {
    const [money, decimal] = [formatMoney, formatDecimal].map((format) => format(amountMinor, currency));
    for (const q of [money, `${cardLast4} ${decimal}`, `${money} •••• ${cardLast4}`])
      expect(await find(q), q).toContain(id);
  }
});

describe('ingest', () => {
  test('keeps the card, reference and decline code, or null', async () => {
    const told = { cardBrand: 'visa', cardLast4: '0007', reference: 'A-1', declineCode: '05' };
    const [full, bare] = [told, { cardLast4: '' }].map((fields) =>
      aPayment({ merchantId: bakery, ...fields }),
    );
    expect(await ingest('transactions', full, bare)).toEqual({ written: 2, skipped: 0 });
    expect(await admin.read(`/transactions/${full.id}`)).toMatchObject(told);
    const unknown = { cardBrand: null, cardLast4: null, reference: null, declineCode: null };
    expect(await admin.read(`/transactions/${bare.id}`)).toMatchObject(unknown);
  });

  test.each(['5555555555554444', '5555 5555 5555 4444', '555', 5555])(
    'refuses %j as last four',
    async (cardLast4) => {
      const reply = await tryIngest(
        'transactions',
        aPayment({ id: 'refused', merchantId: bakery, cardLast4 }),
      );
      expect(reply).toMatchObject(refusal(422, 'invalid', { message: expect.stringContaining('cardLast4') }));
      expect(reply.body.message).not.toContain('555');
    },
  );

  test('masks a card number that is sent as a reference', async () => {
    const payment = aPayment({ merchantId: bakery, reference: '5555555555554444' });
    await ingest('transactions', payment);
    expect((await admin.read(`/transactions/${payment.id}`)).reference).toBe('••••••••••••4444');
    expect(await find('5555 5555 5555 4444')).toContain(payment.id);
  });
});
