// A small platform: it answers the console's signed commands, and sends it two merchants, two payments and a dispute.
//
//   CONSOLE_URL=http://127.0.0.1:4000 INGEST_KEY=… PLATFORM_SECRET=whsec_… PORT=4001 node examples/platform.js
//
// Start the console first, with the same two secrets and PLATFORM_URL=http://127.0.0.1:4001.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { Webhook } from 'standardwebhooks';

const { CONSOLE_URL, INGEST_KEY, PLATFORM_SECRET, PORT = 4001 } = process.env;
const webhook = new Webhook(PLATFORM_SECRET);

const UNDER_LEGAL_HOLD = ['mer_held'];

// What staff have set, by kind of record and key. A real platform changes its own tables.
const records = new Map();

function keep(kind, data, isDeleted) {
  const key = [kind, data.id ?? data.merchantId, data.key].filter(Boolean).join(' ');
  const version = data.revision ?? data.version;
  const known = records.get(key);
  // Retries can arrive out of order. A later command names the fields of any that it has overtaken.
  if (known?.version >= version) return;
  // The other fields are only the console's copy, which may be behind.
  const changes = Object.fromEntries((data.changed ?? []).map((field) => [field, data[field]]));
  records.set(key, { ...(known ?? data), ...changes, version, isDeleted });
  console.log(`  ${key}: ${isDeleted ? 'deleted' : data.changed.join(', ')}`);
}

/** Gives the reply's status and body. */
function act({ type, data }) {
  // Staff are shown this reason, and the command comes again until it is accepted or they give up.
  if (type === 'merchant.updated' && data.changed.includes('status') && UNDER_LEGAL_HOLD.includes(data.id))
    return [422, { detail: 'This account is under legal hold' }];

  console.log(`Acting on ${type}`);
  if (type === 'refund.create') return [200, { status: 'succeeded', refundId: `rf_${randomUUID()}` }];
  if (type === 'payment_link.create') return [200, { url: `https://pay.example/${data.id}` }];
  const [kind, verb] = type.split('.');
  if (verb === 'updated' || verb === 'deleted') keep(kind, data, verb === 'deleted');
  return [200, {}];
}

// A command may come again under the same id. A real platform keeps these with the change, in its database.
const replies = new Map();

const server = createServer(async (request, response) => {
  let command;
  try {
    command = webhook.verify(await text(request), request.headers);
  } catch {
    return response.writeHead(401).end();
  }
  const id = request.headers['webhook-id'];
  const [status, body] = replies.get(id) ?? act(command);
  if (status === 200) replies.set(id, [status, body]);
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
});
await once(server.listen(Number(PORT), '127.0.0.1'), 'listening');

async function ingest(resource, records) {
  const response = await fetch(`${CONSOLE_URL}/api/ingest/${resource}`, {
    method: 'POST',
    headers: { authorization: `Bearer ${INGEST_KEY}`, 'content-type': 'application/json' },
    body: JSON.stringify({ records }),
  });
  if (!response.ok) throw new Error(`${resource}: ${await response.text()}`);
}

const now = new Date().toISOString();
const merchant = (id, name) => ({
  id,
  legalName: `${name} Ltd`,
  tradingName: name,
  email: `${id}@example.com`,
  country: 'GB',
  status: 'active',
  kycStatus: 'approved',
  createdAt: now,
  updatedAt: now,
});
await ingest('merchants', [
  merchant('mer_example', 'Harbour Bakery'),
  merchant('mer_held', 'Northgate Tickets'),
]);
const payment = {
  merchantId: 'mer_example',
  source: 'pos',
  amountMinor: 5000,
  currency: 'GBP',
  status: 'succeeded',
  createdAt: now,
  updatedAt: now,
};
await ingest('transactions', [
  { ...payment, id: 'txn_example' },
  { ...payment, id: 'txn_disputed' },
]);
await ingest('disputes', [
  {
    id: 'dp_example',
    transactionId: 'txn_disputed',
    amountMinor: 5000,
    status: 'open',
    reason: 'Goods not received',
    createdAt: now,
    updatedAt: now,
  },
]);
console.log('Ready: refund txn_example in the console');
