import { expect, test } from 'vitest';
import { refusal, startConsole } from '../../../test/console';
import { daysAgo } from '../../../test/records';

const { signIn, clock } = await startConsole();
const admin = await signIn(['growth']);

test('an agreement can be edited until it takes effect, and never after', async () => {
  const add = (fields) => admin.post('/agreements', { kind: 'terms', body: 'Be fair.', ...fields });
  const standings = async () =>
    (await admin.read('/agreements?kind=terms')).items.map(({ standing }) => standing);
  await add({ version: 'v1', effectiveAt: daysAgo(9) });
  await add({ kind: 'agreement', version: 'v1', effectiveAt: daysAgo(1) });
  const { id } = (await add({ version: 'v2', effectiveAt: daysAgo(-1) })).body;
  expect((await add({ version: 'V2', effectiveAt: daysAgo(-5) })).body.fields).toEqual({
    version: 'This version already exists',
  });
  expect(await standings()).toEqual(['scheduled', 'current']);

  const edit = (fields) => admin.patch(`/agreements/${id}`, fields);
  expect((await edit({ body: 'Be kind.', revision: 1 })).body).toMatchObject({ version: 'v2', revision: 2 });
  expect(await edit({ body: 'Stale.', revision: 1 })).toMatchObject(refusal(409, 'conflict'));

  clock.set(daysAgo(-1));
  expect(await standings()).toEqual(['current', 'superseded']);
  expect(await edit({ effectiveAt: daysAgo(-9) })).toMatchObject(refusal(409, 'conflict'));
  expect(await admin.delete(`/agreements/${id}`)).toMatchObject(refusal(409, 'conflict'));
  expect((await admin.read(`/agreements/${id}`)).body).toBe('Be kind.');
});

test('a correction for the same day supersedes the mistake', async () => {
  for (const version of ['mistake', 'correction'])
    await admin.post('/agreements', { kind: 'agreement', version, body: 'Text', effectiveAt: daysAgo(0.5) });
  expect((await admin.read('/agreements?kind=agreement&limit=2')).items).toMatchObject([
    { version: 'correction', standing: 'current' },
    { version: 'mistake', standing: 'superseded' },
  ]);
});
