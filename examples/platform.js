// A small platform: it answers the console's signed commands, and sends it a merchant, two payments and a dispute.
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

function act({ type, data }) {
  console.log(`Acting on ${type}`);
  if (type === 'refund.create') return { status: 'succeeded', refundId: `rf_${randomUUID()}` };
  if (type === 'payment_link.create') return { url: `https://pay.example/${data.id}` };
  return {};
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
  if (!replies.has(id)) replies.set(id, act(command));
  response.writeHead(200, { 'content-type': 'application/json' }).end(JSON.stringify(replies.get(id)));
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
await ingest('merchants', [
  {
    id: 'mer_example',
    legalName: 'Harbour Bakery Ltd',
    tradingName: 'Harbour Bakery',
    email: 'hello@harbour.example',
    country: 'GB',
    status: 'active',
    kycStatus: 'approved',
    createdAt: now,
    updatedAt: now,
  },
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
