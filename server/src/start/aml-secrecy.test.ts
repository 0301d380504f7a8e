import { Permission } from '@payments-admin/contract';
import { expect, test } from 'vitest';
import { aDocument, later, startCasework } from '../../test/casework';
import { neededQueryOf } from '../../test/endpoints';
import { aMessage, aPayment } from '../../test/records';
import { connectAs } from '../../test/sockets';

const { app, db, platform, signIn, ingest, addMerchant, officer, opened, decide, runJobs } =
  await startCasework();
const outsider = await signIn(Permission.options.filter((permission) => permission !== 'compliance'));
const insider = await signIn();

const MARK = 'zebrafinch';
const CASE_ID = `case_${MARK}`;
const merchantId = await addMerchant({ published: true });
await ingest('transactions', aPayment({ id: merchantId, merchantId }));
await ingest('messages', aMessage({ merchantId }));

/** Every GET in the API's description: bare, and with each parameter that could name the merchant or the case. */
const { paths } = await outsider.read('/openapi.json');
const urls = Object.entries(paths).flatMap(([path, { get }]) => {
  if (!get) return [];
  const needed = neededQueryOf(get);
  const naming = (get.parameters ?? []).filter((one) => one.in === 'query' && /^q$|Id$/.test(one.name));
  return [merchantId, CASE_ID].flatMap((id) =>
    [[], ...naming.map(({ name }) => [`${name}=${id}`])].map(
      (more) => `${path.replace(/{\w+}/g, id)}?${[...needed, ...more].join('&')}`,
    ),
  );
});

async function everyReplyTo(admin) {
  const replies = {};
  await db.deleteFrom('healthChecks').execute();
  // An export's own entry would repeat the ID that was asked for.
  for (const url of new Set(urls.filter((asked) => !(asked.includes('.csv') && asked.includes(MARK))))) {
    const { status, body, bytes } = await admin.get(url);
    replies[url] = status === 200 ? bytes.toString() : body.message;
  }
  return replies;
}

const marked = (replies) => Object.keys(replies).filter((url) => replies[url].includes(MARK));
// Reading adds to the audit log, and health times its checks.
const steady = (replies) =>
  Object.entries(replies)
    .filter(([url]) => !url.startsWith('/audit'))
    .map(([url, reply]) => [url, reply.replace(/"status":"\w+"[^{}]*took \d+ ms/g, '')]);

async function workMarkedCase() {
  const record = await opened({
    id: CASE_ID,
    merchantId,
    riskTier: 'high',
    reasons: [MARK],
    documents: [aDocument(CASE_ID, MARK)],
  });
  platform.answer = () => ({ status: 422, body: { detail: MARK } });
  const replies = [
    await officer.post(`/compliance/${CASE_ID}/assign`, { adminId: officer.id }),
    await officer.post(`/compliance/${CASE_ID}/notes`, { body: MARK }),
    await officer.get(`/compliance/${CASE_ID}/documents/${CASE_ID}`),
    await officer.get(`/audit.csv?targetId=${CASE_ID}`),
    await decide(record, { decision: 'reject', reason: `Reported as ${MARK}` }),
  ];
  expect(replies.map(({ status }) => status)).toEqual([200, 200, 200, 200, 200]);
  await ingest('compliance-cases', later(record, { reasons: [MARK, `Another ${MARK}`] }));
  await runJobs();
}

test('without `compliance`, no reply, export, frame, command or notification shows an AML case', async () => {
  const before = await everyReplyTo(outsider);
  const socket = await connectAs(app, outsider);
  await workMarkedCase();

  // Changes arrive in order, so once this one is heard, any earlier one would have been.
  await outsider.post('/technicians', { id: 'passing', name: 'Sam', region: 'Kent' });
  await expect.poll(() => JSON.stringify(socket.frames)).toContain('operations');
  expect(JSON.stringify(socket.frames)).not.toMatch(new RegExp(`${MARK}|cases|notification|commands`));
  await outsider.delete('/technicians/passing');

  const after = await everyReplyTo(outsider);
  expect(marked(after)).toEqual([]);
  expect(steady(after)).toEqual(steady(before));
  expect(after['/audit/choices?']).not.toMatch(/case|document/);

  expect(marked(await everyReplyTo(insider))).toEqual(
    expect.arrayContaining([`/compliance/${CASE_ID}/notes?`, '/audit.csv?', '/commands?', '/notifications?']),
  );
});
