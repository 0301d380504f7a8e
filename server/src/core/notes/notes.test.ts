import { describe, expect, test } from 'vitest';
import { startCasework } from '../../../test/casework';
import { refusal } from '../../../test/console';

const { db, clock, platform, runJobs, signIn, addMerchant, opened, decide } = await startCasework();
const [ann, ben] = [await signIn(undefined, 'Ann'), await signIn(undefined, 'Ben')];

describe.each([
  ['/compliance', 'caseNotes', async () => (await opened()).id],
  ['/merchants', 'merchantNotes', addMerchant],
])('notes under %s', (list, table, addRecord) => {
  const newPath = async () => `${list}/${await addRecord()}/notes`;

  test('keep their author and time, newest first across pages, with card numbers masked', async () => {
    const notes = await newPath();
    await ann.post(notes, { body: ' Rang the owner\nNo answer ' });
    await ann.post(await newPath(), { body: 'About another' });
    await ben.post(notes, { body: 'Paid with 4242 4242 4242 4242' });

    const { items, nextCursor } = await ann.read(`${notes}?limit=1`);
    expect(items).toMatchObject([{ adminId: ben.id, body: expect.stringMatching(/^Paid with \D+4242$/) }]);
    expect(await ben.read(`${notes}?cursor=${nextCursor}`)).toMatchObject({
      items: [{ adminName: 'Ann', body: 'Rang the owner\nNo answer', createdAt: clock.now().toISOString() }],
      nextCursor: null,
    });
  });

  test('need a record, and text of up to 4,000 characters', async () => {
    for (const body of [' ', 'x'.repeat(4001)])
      expect(await ann.post(await newPath(), { body })).toMatchObject(refusal(422, 'invalid'));
    expect(await ann.post(`${list}/missing/notes`, { body: 'Hello' })).toMatchObject(
      refusal(404, 'not_found'),
    );
    expect(await ann.get(`${list}/missing/notes`)).toMatchObject(refusal(404, 'not_found'));
  });

  test('cannot be changed or deleted, even in the database', async () => {
    for (const change of [db.updateTable(table).set({ body: '' }), db.deleteFrom(table)])
      await expect(change.execute()).rejects.toThrow('append-only');
  });
});

test("notes never reach the platform, and a merchant's give no sign of a case's", async () => {
  const record = await opened({ kind: 'aml' });
  const note = async (path) => (await ann.post(`${path}/notes`, { body: 'For staff' })).body.id;
  const merchant = `/merchants/${record.merchantId}`;
  const first = await note(merchant);
  await note(`/compliance/${record.id}`);
  expect(await note(merchant)).toBe(first + 1);

  await decide(record);
  await ann.post(`${merchant}/suspend`, { reason: 'Asked to pause' });
  await runJobs();
  expect(platform.commands).toHaveLength(2);
  expect(JSON.stringify(platform.commands)).not.toContain('For staff');
});
