import { once } from 'node:events';
import { sql } from 'kysely';
import Papa from 'papaparse';
import { expect, test, vi } from 'vitest';
import { startConsole } from '../../../test/console';
import { POSTGRES_URL } from '../../../test/databases';
import { exportCsv, inBatches } from './csv';
import { spool } from './spool';

const { context, db, signIn, addMerchant } = await startConsole();
const officer = await signIn(['compliance']);

const start = (read, more) =>
  exportCsv(context, officer, {
    list: 'things',
    audience: ['compliance'],
    filters: {},
    columns: { Value: (row) => row.value },
    read,
    ...more,
  });
const counting =
  (last, value = sql`n`) =>
  (snapshot) =>
    inBatches(
      snapshot,
      snapshot.selectFrom(sql`generate_series(1, ${last}::int)`.as('n')).select(value.as('value')),
    );
const valuesOf = async (reply) => Papa.parse((await reply.text()).trim(), { delimiter: ',' }).data.flat();

test('holds every row under its headings, and only the headings without rows', async () => {
  const numbers = Array.from({ length: 3000 }, (_, index) => `${index + 1}`);
  expect(await valuesOf(await start(counting(3000)))).toEqual(['Value', ...numbers]);
  expect(await valuesOf(await start(counting(0)))).toEqual(['Value']);
});

test('text stays text, and a negative amount stays a number', async () => {
  const formulas = ['=1+1', '+44 20', '-1+2', '@SUM(A1)', ' =A1', '\t=A1', '=A1\nx', '-1\n=A1'];
  const plain = ['-12.50', '-500', 'Nia\'s "Deli", Cardiff', 'two\nlines', '東京'];
  const reply = await start(async function* () {
    yield [...formulas, ...plain].map((value) => ({ value }));
  });
  expect(await valuesOf(reply)).toEqual(['Value', ...formulas.map((text) => `'${text}`), ...plain]);
});

test('is named for its scope, and audited with its filters for those who could have made it', async () => {
  const reply = await start(counting(1), {
    list: 'cases',
    scope: ['Île-de-France"\r\n', undefined, '2026-07-01'],
    filters: { kind: 'aml' },
  });
  await reply.text();
  expect(reply.headers.get('content-disposition')).toBe(
    'attachment; filename="cases-Ile-de-France-2026-07-01.csv"',
  );
  expect((await officer.read('/audit?targetId=cases')).items).toMatchObject([
    { action: 'export.create', adminId: officer.id, details: { filters: { kind: 'aml' } } },
  ]);
  expect((await (await signIn(['merchants'])).read('/audit?targetId=cases')).items).toEqual([]);
});

test('a failure is refused at the start, and later breaks the file off rather than end it', async () => {
  await expect(start(counting(5, sql`1 / (n - 1)`))).rejects.toThrow('division by zero');
  await expect(start(counting(3000, sql`1 / (n - 2500)`)).then(valuesOf)).rejects.toThrow('division by zero');
});

test('readers that stall hold no connection, and past eight of them an export is refused', async () => {
  const stalled = [];
  for (let count = 0; count < 8; count++) stalled.push(await start(counting(2000, sql`repeat('x', 300)`)));
  expect((await officer.get('/auth/me')).status).toBe(200);
  await expect(start(counting(1))).rejects.toMatchObject({ code: 'rate_limited' });

  await Promise.all(stalled.map((reply) => reply.body.cancel()));
  expect(await vi.waitFor(() => start(counting(1)).then(valuesOf), 20_000)).toEqual(['Value', '1']);
});

test('a reader that never comes back stops the reading', async () => {
  let producing;
  async function produce(write) {
    for (;;) await write('x');
  }
  const stream = await spool((write) => (producing = produce(write)), 500);
  await once(stream, 'close');
  await expect(producing).rejects.toThrow();
});

test.skipIf(!POSTGRES_URL)('what is written meanwhile stays out', async () => {
  const merchants = (handle) => handle.selectFrom('merchants').select(sql`count(*)`.as('value'));
  const reply = await start(async function* (snapshot) {
    yield* inBatches(snapshot, merchants(snapshot));
    await addMerchant();
    yield* inBatches(snapshot, merchants(snapshot));
    yield await merchants(db).execute();
  });
  expect(await valuesOf(reply)).toEqual(['Value', '0', '0', '1']);
});
