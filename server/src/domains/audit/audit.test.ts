import { isAllowed, Permission } from '@payments-admin/contract';
import fc from 'fast-check';
import Papa from 'papaparse';
import { beforeEach, expect, test } from 'vitest';
import { refusal, startConsole } from '../../../test/console';
import { aCase, minutesAgo, NOW } from '../../../test/records';

const { db, clock, signIn, ingest, addMerchant } = await startConsole();
const admin = await signIn();
const entries = async (reader, query) => (await reader.read(`/audit?${query}`)).items;
const exported = async (reader, query = '') =>
  Papa.parse((await reader.get(`/audit.csv?${query}`)).bytes.toString(), {
    header: true,
    skipEmptyLines: true,
  }).data;

async function decidedCase() {
  const record = aCase({ merchantId: await addMerchant() });
  await ingest('compliance-cases', record);
  await admin.post(`/compliance/${record.id}/decision`, { decision: 'approve' });
  return record.id;
}

beforeEach(() => clock.set(NOW));

test('every page and export, under any filters and permissions, holds what a plain filter finds', async () => {
  const authors = [(await signIn()).id, (await signIn()).id];
  const audiences = {
    'lead.update': ['growth'],
    'plan.update': ['merchants', 'growth'],
    'case.approve': ['compliance'],
  };
  // Either side of London's midnights in summer.
  const days = {
    '2025-06-01T22:59:59.999Z': '2025-06-01',
    '2025-06-01T23:00:00.000Z': '2025-06-02',
    '2025-06-02T23:00:00.000Z': '2025-06-03',
  };
  const action = fc.constantFrom(...Object.keys(audiences));
  const adminId = fc.constantFrom(...authors);
  const targetId = fc.constantFrom('first', 'second');
  const written = fc
    .sample(fc.record({ action, adminId, targetId, at: fc.constantFrom(...Object.keys(days)) }), {
      numRuns: 60,
      seed: 18,
    })
    .map((entry, order) => ({
      ...entry,
      targetType: 'thing',
      audience: audiences[entry.action],
      reason: `${order}`,
    }));
  await db.insertInto('auditEntries').values(written).execute();
  const readers = await Promise.all(
    [['growth'], ['merchants'], ['support'], Permission.options].map(async (held) => ({
      ...(await signIn(held)),
      held,
    })),
  );
  const someFilters = fc.record(
    {
      action,
      adminId,
      targetId,
      firstDay: fc.constant('2025-06-02'),
      lastDay: fc.constantFrom('2025-06-02', '2025-12-31'),
    },
    { requiredKeys: ['lastDay'] },
  );

  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...readers), someFilters, async (reader, filters) => {
      const { firstDay = '', lastDay, ...fields } = filters;
      const expected = written
        .filter(
          (entry) =>
            isAllowed(reader.held, entry.audience) && days[entry.at] >= firstDay && days[entry.at] <= lastDay,
        )
        .filter((entry) => Object.entries(fields).every(([field, value]) => entry[field] === value))
        .sort((a, b) => b.at.localeCompare(a.at) || b.reason - a.reason)
        .map(({ reason }) => reason);

      const query = new URLSearchParams(filters);
      const listed = [];
      for (let cursor = ''; cursor !== null;) {
        const page = await reader.read(`/audit?limit=7&${query}${cursor && `&cursor=${cursor}`}`);
        listed.push(...page.items.map(({ reason }) => reason));
        cursor = page.nextCursor;
      }
      expect(listed).toEqual(expected);
      expect((await exported(reader, query)).map(({ Reason }) => Reason)).toEqual(expected);
    }),
    { numRuns: 40, seed: 18 },
  );
});

test('neither ids nor cursors count the entries that a reader may not see', async () => {
  const clerk = await signIn(['merchants']);
  const id = await addMerchant();
  for (const version of [1, 2, 3])
    await clerk.patch(`/merchants/${id}`, { tradingName: `Quay ${version}`, version });

  const { items, nextCursor } = await clerk.read(`/audit?targetId=${id}&limit=2`);
  expect(Math.abs(items[0].id - items[1].id)).toBeGreaterThan(1e6);
  expect(JSON.parse(Buffer.from(nextCursor, 'base64url'))).toEqual(['audit', [items[1].id]]);
});

test('an entry names its target, and opens only for those who may see that', async () => {
  const [entry] = await entries(admin, `targetId=${await decidedCase()}`);
  expect(await admin.read(`/audit/${entry.id}`)).toEqual({
    ...entry,
    targetName: expect.stringMatching(/\w/),
  });

  const others = await signIn(Permission.options.filter((permission) => permission !== 'compliance'));
  for (const id of [entry.id, 1, 'words'])
    expect(await others.get(`/audit/${id}`)).toMatchObject(refusal(404, 'not_found'));
  expect((await admin.read('/audit/choices')).actions).toContain('case.approve');
  expect((await others.read('/audit/choices')).actions).not.toContain('case.approve');
});

test('bank details are on record once for each session that reads them', async () => {
  const merchantId = await addMerchant();
  const bank = {
    merchantId,
    holderName: 'Quay Ltd',
    maskedNumber: '****1234',
    sortOrRouting: '20-00-00',
    verified: true,
  };
  await ingest('bank-accounts', { ...bank, updatedAt: minutesAgo(5) });
  const clerk = await signIn(['merchants']);
  await Promise.all([1, 2, 3].map(() => clerk.read(`/merchants/${merchantId}/bank-account`)));
  await admin.read(`/merchants/${merchantId}/bank-account`);

  expect(await entries(clerk, `action=bank.view&targetId=${merchantId}`)).toMatchObject([
    { adminId: admin.id },
    { adminId: clerk.id },
  ]);
});

test.each(Permission.options)('sign-ins are for operations and admins: %s', async (permission) => {
  const reader = await signIn([permission]);
  expect(await entries(reader, `action=auth.sign_in&adminId=${reader.id}`)).toHaveLength(
    ['operations', 'admins'].includes(permission) ? 1 : 0,
  );
});

test('an export is on record with its filters, hidden from those who may not see what they name', async () => {
  const officer = await signIn();
  const merchantId = await addMerchant();
  await officer.patch(`/merchants/${merchantId}`, { tradingName: '=Quay', version: 1 });
  for (const query of [
    `targetId=${await decidedCase()}`,
    'targetId=case_unseen',
    'action=case.approve',
    'targetType=case',
  ])
    await exported(officer, query);
  expect(await exported(officer, `targetId=${merchantId}`)).toMatchObject([{ Target: "'=Quay" }]);

  const exports = `action=export.create&adminId=${officer.id}`;
  const others = await signIn(Permission.options.filter((permission) => permission !== 'compliance'));
  expect(await entries(officer, exports)).toHaveLength(5);
  expect(await entries(others, exports)).toMatchObject([{ details: { filters: { targetId: merchantId } } }]);
});

test('days in the wrong order are refused', async () => {
  expect((await admin.get('/audit?firstDay=2026-07-02&lastDay=2026-07-01')).body.message).toMatch(
    /before the first/,
  );
});
