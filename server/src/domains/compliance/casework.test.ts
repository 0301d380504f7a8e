import { describe, expect, test } from 'vitest';
import { later, REJECT, startCasework } from '../../../test/casework';
import { refusal } from '../../../test/console';
import { daysAgo } from '../../../test/records';

const { db, signIn, ingest, addMerchant, officer, colleague, opened, decide, reread } = await startCasework();
const second = await signIn(['compliance'], 'Officer Two');

const assign = ({ id }, to, by = officer, version) =>
  by.post(`/compliance/${id}/assign`, { adminId: to?.id ?? null, version });
const take = (record, by, version) => assign(record, by, by, version);
const listed = async (query, by = officer) =>
  (await by.read(`/compliance?${query}`)).items.map(({ id }) => id);
const changeAdmin = ({ id }, values) => db.updateTable('admins').set(values).where('id', '=', id).execute();

describe('a case', () => {
  test('is taken, handed over and let go, and the queues and its history follow', async () => {
    const [record, other] = [await opened({ kind: 'mid' }), await opened({ kind: 'mid', score: 1 })];
    expect((await take(record, officer)).body).toMatchObject({
      assigneeId: officer.id,
      assigneeName: 'Officer One',
    });
    expect(await listed('assignee=me')).toEqual([record.id]);
    expect(await listed('assignee=none&kind=mid')).toEqual([other.id]);

    await assign(record, second);
    expect([await listed('assignee=me'), await listed(`assignee=${second.id}`)]).toEqual([[], [record.id]]);
    await assign(record, null, second);
    expect(await listed('assignee=none&kind=mid')).toEqual([record.id, other.id]);
    const { items } = await officer.read(`/audit?targetId=${record.id}`);
    expect(items.map(({ changes }) => changes.assignee.after)).toEqual([null, 'Officer Two', 'Officer One']);
  });

  test.each([undefined, 1])(
    'taken by two at once, with the version %s, goes to one; the other is told who',
    async (version) => {
      const record = await opened();
      const replies = await Promise.all([take(record, officer, version), take(record, second, version)]);
      const [won, lost] = replies.sort((a, b) => a.status - b.status);
      expect(lost).toMatchObject(
        refusal(409, 'conflict', { message: `${won.body.assigneeName} holds this case` }),
      );
    },
  );

  test('can be taken over by an officer who has seen who holds it', async () => {
    const record = await opened();
    const { version } = (await take(record, second)).body;
    expect((await take(record, officer, version)).body.assigneeId).toBe(officer.id);
  });

  test('goes only to an enabled officer, and only while it is open', async () => {
    const record = await opened();
    const leaver = await signIn(['compliance']);
    await changeAdmin(leaver, { enabled: false });
    for (const admin of [colleague, leaver, { id: 'nobody' }])
      expect(await assign(record, admin)).toMatchObject(refusal(422, 'invalid'));
    expect((await officer.read('/compliance-officers')).items).toEqual([
      { id: officer.id, name: 'Officer One' },
      { id: second.id, name: 'Officer Two' },
    ]);

    await take(record, second);
    await ingest('compliance-cases', later(record, { status: 'approved' }));
    expect((await reread(record)).assigneeId).toBeNull();
    expect(await take(record, officer)).toMatchObject(refusal(409, 'already_decided'));
  });

  test('keeps its holder through a resend, and a change to their other permissions', async () => {
    const [record, holder] = [await opened(), await signIn()];
    await take(record, holder);
    await ingest('compliance-cases', later(record, { score: 99 }));
    await changeAdmin(holder, { permissions: ['compliance'] });
    expect((await reread(record)).assigneeId).toBe(holder.id);
  });

  test.each([{ enabled: false }, { permissions: ['support'] }])(
    'is let go when its holder becomes %j, even as it is handed to them',
    async (change) => {
      const leaver = await signIn(['compliance']);
      const [held, ...racing] = [await opened(), await opened(), await opened(), await opened()];
      await take(held, leaver);
      const handovers = racing.map((record) => assign(record, leaver));
      await Promise.race(handovers);
      await Promise.all([changeAdmin(leaver, change), ...handovers]);

      expect(await listed(`assignee=${leaver.id}`)).toEqual([]);
      expect((await officer.read(`/audit?targetId=${held.id}`)).items).toContainEqual(
        expect.objectContaining({
          action: 'case.assign',
          adminName: 'The console',
          reason: 'No longer a compliance officer',
        }),
      );
    },
  );

  test('may be decided as reviewed after the officer takes it, but not after a colleague does', async () => {
    const [own, theirs] = [await opened(), await opened()];
    await take(own, officer);
    await take(theirs, second);
    expect((await decide(own, { ...REJECT, version: 1 })).status).toBe(200);
    expect(await decide(theirs, { ...REJECT, version: 1 })).toMatchObject(
      refusal(409, 'conflict', { message: 'Officer Two has taken this case since you opened it' }),
    );
    expect((await decide(theirs, { ...REJECT, version: 2 })).status).toBe(200);
  });

  test('whose evidence changed cannot be decided as reviewed by taking it', async () => {
    const record = await opened();
    await ingest('compliance-cases', later(record, { reasons: ['Sanctions'] }));
    await take(record, officer);
    expect(await decide(record, { ...REJECT, version: 1 })).toMatchObject(refusal(409, 'conflict'));
  });
});

test("search finds a merchant's open and decided cases, typos and all, or one case by its ID", async () => {
  const merchantId = await addMerchant({ tradingName: 'Crêperie Quimper' });
  const decided = await opened({ merchantId, kind: 'kyc', status: 'approved', riskTier: 'high' });
  const open = await opened({ merchantId, id: 'Case-Q7' });

  for (const q of ['creperie', 'quimpre', merchantId])
    expect(await listed(`q=${q}`)).toEqual([open.id, decided.id]);
  expect(await listed('q=quimper&status=approved')).toEqual([decided.id]);
  for (const q of [' case-q7', '#Case-Q7', '“Case-Q7”.'])
    expect(await listed(`q=${encodeURIComponent(q)}`)).toEqual([open.id]);
  expect(await listed('q=zzzzzz')).toEqual([]);
  expect(await listed(`merchantId=${merchantId}`)).toEqual([open.id]);

  // The platform's IDs are unique only within one kind of record.
  const namesake = await opened({ id: merchantId, score: 0, riskTier: 'low' });
  expect(await listed(`q=${merchantId}`)).toEqual([open.id, namesake.id, decided.id]);
});

test('decided cases are listed newest first, across pages, whatever their risk', async () => {
  const kind = 'charity';
  const decidedAgo = (days, fields) =>
    opened({ kind, submittedAt: daysAgo(30), decidedAt: daysAgo(days), ...fields });
  const old = await decidedAgo(9, { status: 'rejected', riskTier: 'high' });
  const recent = await decidedAgo(2, { status: 'approved' });
  const undated = await opened({ kind, status: 'approved', submittedAt: daysAgo(5) });
  const today = await opened({ kind, riskTier: 'low', submittedAt: daysAgo(90) });
  await decide(today);

  const query = 'kind=charity&status=approved,rejected';
  const { items, nextCursor } = await officer.read(`/compliance?${query}&limit=2`);
  expect(items).toMatchObject([{ id: today.id, decidedByName: 'Officer One' }, { id: recent.id }]);
  expect(await listed(`${query}&cursor=${nextCursor}`)).toEqual([undated.id, old.id]);
});
