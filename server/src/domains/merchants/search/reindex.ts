import { documentOf, fieldsOf, type Searchable, wordsIn } from '@payments-admin/contract';
import { sql } from 'kysely';
import { insertAll } from '../../../core/db/bulk';
import { isAnyOf } from '../../../core/db/expressions';
import type { Tx } from '../../../core/db/tables';
import { FACETS, type FacetValues, type Tally } from './facets';
import { entryKeys, LISTS } from './keys';
import { learnWords } from './spellings';

/** What a row of `merchants` can be found by, beyond its own columns. */
export const RELATED_FIELDS = [
  sql<string | null>`(select processor_account_id from payment_setups where merchant_id = merchants.id)`.as(
    'processorAccountId',
  ),
  sql<Searchable['team']>`(
    select json_agg(json_build_object('name', name, 'email', team_members.email) order by team_members.id)
    from team_members where merchant_id = merchants.id)`.as('team'),
] as const;

function readMerchants(tx: Tx, ids: string[]) {
  const ofEntry = <Value>(column: string) =>
    sql<Value>`(select ${sql.raw(column)} from search_entries where merchant_id = merchants.id)`;
  return tx
    .selectFrom('merchants')
    .select(['id', 'tradingName', 'legalName', 'email', 'phone', 'status', 'kycStatus', 'planId', 'country'])
    .select(RELATED_FIELDS)
    .select([
      sql<number>`coalesce(${ofEntry('seq')}, nextval('search_entries_seq_seq'))`.as('seq'),
      ofEntry<FacetValues | null>(`json_build_object(${FACETS.map((name) => `'${name}', ${name}`)})`).as(
        'was',
      ),
    ])
    .where(isAnyOf('id', ids))
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

async function moveTallies(tx: Tx, moves: Tally[]): Promise<void> {
  const facets = sql.join(FACETS.map((facet) => sql.ref(facet)));
  await sql`
    insert into merchant_tallies
    select ${facets}, sum(count) from json_populate_recordset(null::merchant_tallies, ${JSON.stringify(moves)})
    group by ${facets} having sum(count) <> 0 order by ${facets}
    on conflict (${facets}) do update set count = merchant_tallies.count + excluded.count`.execute(tx);
}

/** Call it in any transaction that changes what these merchants are found or filtered by. */
export async function reindexMerchants(tx: Tx, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  // Locked before they are read, so that of two writers the later sees what the earlier did.
  await sql`select from merchants where ${isAnyOf('id', ids)} order by id for no key update`.execute(tx);

  const moves: Tally[] = [];
  const entries = (await readMerchants(tx, ids)).map((merchant) => {
    const { id, seq, status, planId, kycStatus, country, was } = merchant;
    const facets = { status, plan: planId ?? '', kyc: kycStatus, country };
    moves.push({ ...facets, count: 1 }, ...(was ? [{ ...was, count: -1 }] : []));
    const document = documentOf(fieldsOf(merchant));
    return { seq, merchantId: id, ...facets, ...document, keys: entryKeys(seq, document, facets) };
  });

  const columnsOf = (table: string) =>
    sql.join([...FACETS, ...LISTS, 'keys'].map((column) => sql.id(...(table ? [table, column] : [column]))));
  await sql`
    ${insertAll('searchEntries', entries)}
    on conflict (merchant_id) do update set (${columnsOf('')}) = (${columnsOf('excluded')})
    where (${columnsOf('search_entries')}) <> (${columnsOf('excluded')})`.execute(tx);
  await learnWords(
    tx,
    entries.flatMap(({ words }) => wordsIn(words)),
  );
  await moveTallies(tx, moves);
}
