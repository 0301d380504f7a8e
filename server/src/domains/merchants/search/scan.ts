// The two ways to read the index. Both stop when they have enough, so a word that half of all merchants have costs
// little more than a rare one.
import {
  type Condition,
  isLookup,
  needleFor,
  type Ranking,
  SEARCH_COUNT_CAP,
  type SearchDocument,
} from '@payments-admin/contract';
import { type RawBuilder, sql } from 'kysely';
import { matching } from '../../../core/db/expressions';
import type { Db } from '../../../core/db/tables';
import { type FacetFilters, FACETS, type Tally } from './facets';
import { clausesFor, filterClauses, LISTS, sureKeysFor } from './keys';
import { expectedShare, type KeyShares, planSteps, type Step } from './plan';

export interface Scope {
  ranking: Ranking;
  filters: FacetFilters;
  /** The highest `seq` when the search began. */
  newest: number;
  shares: KeyShares;
}

/** A place in the results, which run by rank and then from the newest entry to the oldest. */
export interface Position {
  rank: number;
  seq: number;
}

export type Hit = Position & { merchantId: string };

const stepsFor = ({ shares, filters }: Scope, condition: Condition, count: number, top: number): Step[] =>
  planSteps(shares, { text: clausesFor(condition), filters: filterClauses(filters), count, top });

/** Whether the matches are all but sure to pass the cap. */
export function looksBroad({ ranking, filters, newest, shares }: Scope): boolean {
  const sure = ranking.ranks.flatMap(({ condition }) => sureKeysFor(condition));
  return newest * expectedShare(shares, [sure], filterClauses(filters)) > 2 * SEARCH_COUNT_CAP;
}

/** The steps as the rows of `step`, and the test for an entry that the index finds in one of them. */
function walk(steps: Step[]): { from: RawBuilder<unknown>; isInStep: RawBuilder<boolean> } {
  const width = Math.max(...steps.map(({ clauses }) => clauses.length));
  const columns = Array.from({ length: width }, (_, index) => `keys${index}`);
  const rows = steps.map(({ clauses, ...step }) => {
    // A step with fewer clauses than the others repeats its narrowest.
    const spare = clauses.reduce((a, b) => (b.length < a.length ? b : a));
    return { ...step, ...Object.fromEntries(columns.map((column, at) => [column, clauses[at] ?? spare])) };
  });
  const types = sql.raw(columns.map((column) => `${column} integer[]`).join());
  return {
    from: sql`json_to_recordset(${JSON.stringify(rows)}) as step (rank integer, low bigint, high bigint, ${types})`,
    // The addition keeps the planner from walking the primary key instead.
    isInStep: sql.raw(
      `${columns.map((column) => `keys && step.${column}`).join(' and ')} and seq + 0 between low and high`,
    ),
  };
}

function toSql(condition: Condition): RawBuilder<boolean> {
  if ('all' in condition) return sql`(${sql.join(condition.all.map(toSql), sql` and `)})`;
  if ('any' in condition) return sql`(${sql.join(condition.any.map(toSql), sql` or `)})`;
  const list = sql.raw(condition.list);
  if (isLookup(condition)) {
    const wanted = JSON.stringify(Object.fromEntries(condition.texts.map((text) => [text, 0])));
    return sql`${wanted}::jsonb ?| string_to_array(${list}, ' ')`;
  }
  const patterns = condition.texts.map(
    (text) => `%${needleFor(condition.how, text).replace(/[\\%_]/g, '\\$&')}%`,
  );
  return patterns.length === 1 ? sql`${list} like ${patterns[0]}` : sql`${list} like any(${patterns})`;
}

export type Entry = SearchDocument & { seq: number; merchantId: string };

interface Survey {
  /** Of every match, or of the first that were found if they are more than the cap. */
  tallies: Tally[];
  /** Null when there are more matches than the cap. */
  entries: Entry[] | null;
}

const FACET_COLUMNS = sql.raw(FACETS.join());
const LIST_COLUMNS = sql.raw(LISTS.join());

// A thousand entries are sent and read much sooner as lines than as JSON. No list has a tab or a line break.
const ENTRY_LINE = sql`concat_ws(E'\\t', seq, merchant_id, ${LIST_COLUMNS})`;

function readEntry(line: string): Entry {
  const [seq, merchantId, ...lists] = line.split('\t');
  const entry: Record<string, unknown> = { seq: Number(seq), merchantId };
  LISTS.forEach((list, at) => (entry[list] = lists[at]));
  return entry as Entry;
}

/** Counts the matches up to the cap. If that is all of them, also gives those that pass `wanted`. */
export async function survey(db: Db, scope: Scope, wanted?: FacetFilters): Promise<Survey> {
  const { ranking, filters, newest } = scope;
  const { from, isInStep } = walk(stepsFor(scope, ranking.matches, SEARCH_COUNT_CAP, newest));
  const lines = sql`
    case when (select count(*) from found) <= ${sql.lit(SEARCH_COUNT_CAP)} then (
      select coalesce(string_agg(${ENTRY_LINE}, E'\\n'), '') from search_entries
      where ctid = any(array(select ctid from found where ${matching(wanted ?? {})}))
    ) end`;
  const { rows } = await sql<{ lines: string | null; tallies: Tally[] }>`
    with found as materialized (
      select entry.* from ${from}, lateral (
        select ctid, ${FACET_COLUMNS} from search_entries
        where ${isInStep} and ${matching(filters)} and ${toSql(ranking.matches)} offset 0
      ) entry
      limit ${sql.lit(SEARCH_COUNT_CAP + 1)}
    )
    select ${wanted ? lines : sql`null`} as lines, (
      select coalesce(json_agg(tally), '[]')
      from (select ${FACET_COLUMNS}, count(*) from found group by ${FACET_COLUMNS}) tally
    ) as tallies`.execute(db);
  const [found] = rows as [(typeof rows)[number]];
  return { tallies: found.tallies, entries: found.lines?.split('\n').filter(Boolean).map(readEntry) ?? null };
}

/** The next matches in order, found rank by rank, for a search with too many to fetch them all. */
export async function scanRanks(db: Db, scope: Scope, after: Position, limit: number): Promise<Hit[]> {
  const { ranking, filters, newest } = scope;
  const steps = ranking.ranks.flatMap(({ condition }, rank) => {
    if (rank < after.rank) return [];
    const top = rank === after.rank ? Math.min(after.seq - 1, newest) : newest;
    return stepsFor(scope, condition, limit, top).map((step) => ({ ...step, rank }));
  });
  if (steps.length === 0) return [];

  const { from, isInStep } = walk(steps);
  const ranks = ranking.ranks.map(
    ({ condition }, rank) => sql`when ${toSql(condition)} then ${sql.lit(rank)}`,
  );
  const { rows } = await sql<Hit>`
    select step.rank, entry.* from ${from}, lateral (
      select seq, merchant_id from search_entries
      where ${isInStep} and ${matching(filters)} and step.rank = case ${sql.join(ranks, sql` `)} end
      order by seq + 0 desc limit ${limit}
    ) entry
    limit ${limit}`.execute(db);
  return rows;
}
