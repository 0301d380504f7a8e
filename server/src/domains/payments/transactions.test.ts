import { expect, test } from 'vitest';
import { refusal, startConsole } from '../../../test/console';
import { aPayment } from '../../../test/records';

const { signIn, ingest, addMerchant } = await startConsole();
const admin = await signIn(['payments.refund']);
const [bakery, deli] = [await addMerchant(), await addMerchant({ tradingName: 'Deli' })];

await ingest(
  'transactions',
  aPayment({ id: 'a', merchantId: bakery, source: 'online', createdAt: '2026-07-01T22:59:59.999Z' }),
  aPayment({ id: 'b', merchantId: deli, status: 'failed', createdAt: '2026-07-01T23:30:00Z' }),
  aPayment({ id: 'c', merchantId: deli, source: 'booking', currency: 'eur', country: null }),
  aPayment({ id: 'd', merchantId: bakery, source: 'hardware' }),
);

const ids = async (query) => (await admin.read(`/transactions?${query}`)).items.map(({ id }) => id).join('');

test.each([
  ['', 'dcba'],
  ['source=online,booking&status=', 'ca'],
  ['source=online&source=booking', 'ca'],
  ['status=failed', 'b'],
  [`merchantId=${deli}`, 'cb'],
  ['currency=EUR&country=unknown', 'c'],
  ['period=today', 'dc'],
  ['firstDay=2026-07-02&lastDay=2026-07-02', 'b'],
  ['from=2026-07-01T22:59:59.999Z&to=2026-07-01T23:30:00Z', 'a'],
  ['q=%20b%0A', 'b'],
  ['q=%00', ''],
  ['q=%25', ''],
])('?%s lists %j', async (query, expected) => {
  expect(await ids(query)).toBe(expected);
});

test('pages neither repeat nor skip through a tie', async () => {
  let seen = '';
  for (let cursor = ''; cursor !== null;) {
    const page = await admin.read(`/transactions?limit=1&cursor=${cursor}`);
    seen += page.items[0].id;
    cursor = page.nextCursor;
  }
  expect(seen).toBe('dcba');
});

test.each([
  ['?limit=0', refusal(422, 'invalid')],
  ['?source=cash', refusal(422, 'invalid')],
  ['?cursor=nonsense', refusal(400, 'bad_request')],
  ['/%00', refusal(404, 'not_found')],
  ['/%ff', refusal(400, 'bad_request')],
])('%s is refused', async (suffix, expected) => {
  expect(await admin.get(`/transactions${suffix}`)).toMatchObject(expected);
});
