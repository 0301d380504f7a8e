import { expect, test } from 'vitest';
import { aDocument, later, startCasework } from '../../../test/casework';
import { refusal } from '../../../test/console';
import { minutesAgo } from '../../../test/records';

const { ingest, addMerchant, officer, colleague, opened, decide, reread } = await startCasework();

async function approved() {
  const record = await opened({ reasons: ['Cash deposits'], documents: [aDocument('statement', 'first')] });
  await decide(record);
  return record;
}

const noticesOf = async ({ id }, admin = officer) =>
  (await admin.read('/notifications')).items.filter(({ targetRoute }) => targetRoute === `/compliance/${id}`);
const withNews = async () => (await officer.read('/compliance?news=waiting')).items.map(({ id }) => id);
const textOf = async ({ id }, path) =>
  String((await officer.get(`/compliance/${id}/documents/${path}`)).bytes);

test('a decision keeps its evidence, and what comes later is listed apart, once, with its date', async () => {
  const record = await approved();
  const { version: _, ...decided } = await reread(record);
  const merchantId = await addMerchant();
  const documents = [aDocument('statement', 'second'), aDocument('letter', 'added')];
  const rewritten = { ...record, merchantId, kind: 'mid', score: 3, reasons: ['Sanctions'], documents };
  await ingest('compliance-cases', { ...rewritten, updatedAt: minutesAgo(5) });
  await ingest('compliance-cases', later(rewritten));

  const at = minutesAgo(5);
  expect(await reread(record)).toMatchObject({
    ...decided,
    newsAt: at,
    later: [
      { at, type: 'reason', reason: 'Sanctions' },
      { at, type: 'risk', score: 3, isWorse: false },
      { at, type: 'subject', merchantId, kind: 'mid' },
      { at, type: 'document', document: { id: 'statement' }, replaces: true },
      { at, type: 'document', document: { id: 'letter' }, replaces: false },
    ],
  });
  expect(await textOf(record, 'statement')).toBe('first');
  const { sha256 } = (await reread(record)).later[3].document;
  expect(await textOf(record, `statement?sha256=${sha256}`)).toBe('second');
  expect(await textOf(record, 'letter')).toBe('added');
});

test.each([
  ['New sanctions match', { reasons: ['Cash deposits', 'New sanctions match'] }],
  ['now high risk, scored 50 out of 100', { riskTier: 'high' }],
  ['now medium risk, scored 70 out of 100', { score: 70 }],
  ['statement was replaced', { documents: [aDocument('statement', 'second')] }],
  ['the platform rejected the case', { status: 'rejected' }],
  ['the platform moved the case', { kind: 'kyc' }],
])('officers, and nobody else, are told: %s', async (detail, change) => {
  const record = await approved();
  await ingest('compliance-cases', later(record, change));

  expect(await noticesOf(record)).toMatchObject([{ body: `Harbour Bakery: ${detail}` }]);
  expect(await withNews()).toContain(record.id);
  expect((await officer.read('/actions')).items).toMatchObject([{ queue: 'case_news' }]);
  expect([await noticesOf(record, colleague), (await colleague.read('/actions')).items]).toEqual([[], []]);
});

test.each([
  {},
  { status: 'approved' },
  { score: 10 },
  { reasons: [] },
  { documents: [aDocument('more', 'x')] },
])('nobody is troubled by a resend with %j', async (change) => {
  const record = await approved();
  await ingest('compliance-cases', later(record, change));
  expect(await noticesOf(record)).toEqual([]);
  expect(await withNews()).not.toContain(record.id);
});

test('news waits until an officer has read all of it, and a resend does not bring it back', async () => {
  const record = await approved();
  const send = (reasons, minutes) =>
    ingest('compliance-cases', { ...record, reasons, updatedAt: minutesAgo(minutes) });
  const acknowledge = ({ version }) =>
    officer.post(`/compliance/${record.id}/acknowledge`, { version, reason: 'A namesake' });
  await send(['Sanctions'], 9);
  const seen = await reread(record);
  await send(['Sanctions', 'Press report'], 8);
  expect(await acknowledge(seen)).toMatchObject(refusal(409, 'conflict'));
  expect((await acknowledge(await reread(record))).body).toMatchObject({ status: 'approved', newsAt: null });

  await send(['Sanctions', 'Press report'], 7);
  expect(await withNews()).not.toContain(record.id);
  const [entry] = (await officer.read(`/audit?targetId=${record.id}`)).items;
  expect(entry).toMatchObject({ action: 'case.acknowledge', reason: 'A namesake' });
});

test('of many scores, the peaks and the latest are kept', async () => {
  const record = await approved();
  const scores = [40, 70, 60, 65, 30].map((score, index) => ({ score, updatedAt: minutesAgo(9 - index) }));
  await ingest(
    'compliance-cases',
    scores.map((fields) => ({ ...record, ...fields })),
  );
  expect((await reread(record)).later).toMatchObject([{ score: 70 }, { score: 30 }]);
});

test("the platform's decision keeps who and why, until it makes another", async () => {
  const decision = { decidedBy: 'Web panel', decisionReason: 'Seasonal', decidedAt: minutesAgo(60) };
  const bare = await opened();
  await ingest('compliance-cases', { ...bare, ...decision, status: 'approved', updatedAt: minutesAgo(9) });
  for (const [status, minutes] of [
    ['approved', 8],
    [undefined, 7],
  ]) {
    await ingest('compliance-cases', { ...bare, status, updatedAt: minutesAgo(minutes) });
    expect(await reread(bare)).toMatchObject({ ...decision, status: 'approved', later: [] });
  }

  await ingest('compliance-cases', later(bare, { status: 'rejected' }));
  const at = minutesAgo(1);
  expect(await reread(bare)).toMatchObject({
    status: 'rejected',
    decisionReason: null,
    decidedAt: at,
    newsAt: at,
  });
});

test('a decision that was given up differs until the platform reports the same', async () => {
  const record = await approved();
  const differing = async () => (await officer.read(`/commands?targetId=${record.id}&differs=true`)).items;
  await officer.post(`/commands/${(await differing())[0].id}/give-up`, { reason: 'Done by phone' });
  for (const [index, status] of ['open', 'rejected', 'approved'].entries()) {
    await ingest('compliance-cases', { ...record, status, updatedAt: minutesAgo(-index) });
    expect(await differing()).toHaveLength(status === 'approved' ? 0 : 1);
  }
});
