import { sql } from 'kysely';
import pg from 'pg';
import { describe, expect, onTestFinished, test } from 'vitest';
import { startConsole } from '../../../../test/console';
import { POSTGRES_URL } from '../../../../test/databases';
import { aMerchant, minutesAgo } from '../../../../test/records';
import { connectAs } from '../../../../test/sockets';
import { searchChores } from './chores';
import { followerOf } from './follower';
import { searchUpkeep } from './upkeep';

const { addMerchant, app, context, databaseUrl, db, ingest, signIn } = await startConsole();
const admin = await signIn();

const search = (query, as = admin) => as.read(`/merchants?${new URLSearchParams(query)}`);
const idsFor = async (q, as) => (await search({ q }, as)).items.map(({ id }) => id);
const run = (text) => sql.raw(text).execute(db);

test('follows plain SQL, which calls nothing', async () => {
  await addMerchant({ id: 'by_hand', tradingName: 'Quince' });
  expect(await idsFor('quince')).toEqual(['by_hand']);
  await run(`update merchants set trading_name = 'Medlar' where id = 'by_hand'`);
  await run(`insert into team_members values ('usr', 'by_hand', 'Odalys', 'o@team.example', 'Owner')`);
  expect([await idsFor('quince'), await idsFor('medlar'), await idsFor('odalys')]).toEqual([
    [],
    ['by_hand'],
    ['by_hand'],
  ]);

  await run(`delete from team_members; delete from merchants where id = 'by_hand'`);
  expect([await idsFor('medlar'), (await search({})).total]).toEqual([[], 0]);
  expect(followerOf(context).index.countUnusedWords()).toBeGreaterThanOrEqual(3);
});

test('check finds writes that went around the triggers, and rebuild mends them under the running server', async () => {
  await ingest(
    'merchants',
    ['gone', 'lost', 'renamed'].map((id) => aMerchant({ id, tradingName: 'Sloe' })),
  );
  expect(await searchUpkeep.check(db, () => {})).toEqual([]);
  await run(`
    alter table merchants disable trigger user;
    update merchants set trading_name = 'Damson' where id = 'renamed';
    delete from merchants where id = 'gone';
    delete from search_entries where merchant_id = 'lost';
    alter table merchants enable trigger user`);
  expect(await idsFor('damson')).toEqual([]);
  expect(await searchUpkeep.check(db, () => {})).toEqual([
    'Merchant lost is missing from the search index',
    'Merchant renamed has other details in the search index',
    'Merchant gone is in the search index but does not exist',
  ]);

  const progress = [];
  await searchUpkeep.rebuild(db, (...step) => progress.push(step));
  expect(progress.at(-1)).toEqual([2, 2]);
  expect(await searchUpkeep.check(db, () => {})).toEqual([]);
  expect([await idsFor('sloe'), await idsFor('damson')]).toEqual([['lost'], ['renamed']]);
  expect((await search({ q: 'sloe' })).total).toBe(1);
});

test('counts no merchant twice while lost entries are rebuilt, nor one that went with the newest entry', async () => {
  await addMerchant({ id: 'kept', tradingName: 'Rowan' });
  await addMerchant({ id: 'newest', tradingName: 'Rowan' });
  const countRowans = async () => (await search({ q: 'rowan' })).total;
  expect(await countRowans()).toBe(2);

  await run(
    `delete from merchants where id = 'newest'; delete from search_entries where merchant_id = 'newest'`,
  );
  await searchUpkeep.rebuild(db, () => {});
  expect(await countRowans()).toBe(1);

  await run('truncate search_entries');
  const meanwhile = [];
  await searchUpkeep.rebuild(db, () => meanwhile.push(countRowans()));
  expect(await Promise.all(meanwhile)).toEqual([1]);

  await run('truncate search_entries restart identity');
  await searchUpkeep.rebuild(db, () => {});
  expect(await countRowans()).toBe(1);
});

test('answers from the database, and says so, until its index is loaded', async () => {
  const id = await addMerchant({
    tradingName: "Noël's Straße",
    email: 'jo@noel.example',
    phone: '07400 123456',
  });
  const figs = [3, 2, 1].map((age) => aMerchant({ tradingName: 'Fig', createdAt: minutesAgo(age) }));
  await ingest('merchants', figs);
  const { facets } = await search({});
  const follower = followerOf(context);
  const { mostAwaited } = follower;
  onTestFinished(() => void Object.assign(follower, { mostAwaited }));
  follower.mostAwaited = 0;
  await follower.startAgain();

  for (const q of ['STRASSE noels', 'the noel', 'Jo <jo@noel.example>', '07400 123456', id]) {
    expect(await search({ q }), q).toMatchObject({
      items: [{ id }],
      indexing: { done: 0 },
      facetsCapped: true,
    });
  }
  expect(await idsFor('%\\')).toEqual([]);
  const first = await search({ q: 'fig', limit: 2 });
  const second = await search({ q: 'fig', limit: 2, cursor: first.nextCursor });
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(figs.map(({ id }) => id).reverse());
  expect((await search({})).facets).toEqual(facets);

  const socket = await connectAs(app, admin);
  await searchChores[0].run(context);
  await expect.poll(() => socket.ofType('changed')).toMatchObject([{ topics: ['merchants'] }]);
  expect(await search({ q: 'strase' })).toMatchObject({ items: [{ id }], facetsCapped: false });
});

describe.skipIf(!POSTGRES_URL)('a second instance', async () => {
  const other = POSTGRES_URL && (await startConsole({ databaseUrl }));

  test('finds a change that began before, and committed after, one that it has seen', async () => {
    const colleague = await other.signIn();
    const slow = new pg.Client(databaseUrl);
    await slow.connect();
    onTestFinished(() => slow.end());
    const early = await addMerchant();
    await slow.query(`begin; update merchants set trading_name = 'Tortoise' where id = '${early}'`);

    const late = await addMerchant({ tradingName: 'Leveret' });
    expect([await idsFor('leveret', colleague), await idsFor('tortoise', colleague)]).toEqual([[late], []]);
    await slow.query('commit');
    expect(await idsFor('tortoise', colleague)).toEqual([early]);
  });
});
