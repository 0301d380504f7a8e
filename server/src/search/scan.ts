// The two ways to read the index. Both look at ever larger windows of the newest entries and stop when they have
// enough, so a word that half of all merchants have costs no more than a rare one.
import {
  type Condition,
  needleFor,
  type Ranking,
  SEARCH_COUNT_CAP,
  type SearchDocument,
} from '@payments-admin/contract';
import { type RawBuilder, sql } from 'kysely';
import { matching } from '../db/expressions';
import type { Db } from '../db/tables';
import { type FacetFilters, FACETS, type Tally } from './facets';
import { BLOCK_SIZES, blockKey, type Clause, clausesFor, filterClauses, LISTS } from './keys';

export interface Scope {
  ranking: Ranking;
  filters: FacetFilters;
  /** The highest `seq` when the search began. */
  newest: number;
}

/** A place in the results, which run by rank and then from the newest entry to the oldest. */
export interface Position {
  rank: number;
  seq: number;
}

export type Hit = Position & { merchantId: string };

interface Step {
  rank?: number;
  low: number;
  high: number;
  clauses: Clause[];
}

function stepsDownFrom(top: number, sizes: number[], clauses: Clause[]): Step[] {
  const steps: Step[] = [];
  let high = top;
  for (const size of sizes.filter((each) => each * 6 < top)) {
    const block = Math.floor(top / size);
    const low = (block - 1) * size;
    steps.push({ low, high, clauses: [[blockKey(size, block), blockKey(size, block - 1)], ...clauses] });
    high = low - 1;
  }
  return [...steps, { low: 0, high, clauses }];
}

/** The steps as the rows of `step`, and the test for an entry that the index finds in one of them. */
function walk(steps: Step[]): { from: RawBuilder<unknown>; isInStep: RawBuilder<boolean> } {
  const width = Math.max(...steps.map(({ clauses }) => clauses.length));
  const columns = Array.from({ length: width }, (_, index) => `keys${index}`);
  const rows = steps.map(({ clauses, ...step }) => {
    // A step with fewer clauses than the others repeats its narrowest.
    const sorted = clauses.toSorted((a, b) => a.length - b.length);
    return { ...step, ...Object.fromEntries(columns.map((column, at) => [column, sorted[at] ?? sorted[0]])) };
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
  const patterns = condition.texts.map(
    (text) => `%${needleFor(condition.how, text).replace(/[\\%_]/g, '\\$&')}%`,
  );
  const list = sql.raw(condition.list);
  // The subquery spares the planner from weighing each of what may be hundreds of spellings.
  return patterns.length === 1
    ? sql`${list} like ${patterns[0]}`
    : sql`${list} like any((select ${patterns}::text[])::text[])`;
}

export interface Survey {
  /** Of every match, or of the first that were found if they are more than the cap. */
  tallies: Tally[];
  /** Null when there are more matches than the cap. */
  entries: (SearchDocument & { seq: number; merchantId: string })[] | null;
}

const FACET_COLUMNS = sql.raw(FACETS.join());
const LIST_COLUMNS = sql.raw(LISTS.join());

/** Counts the matches up to the cap. If that is all of them, also gives those that pass `wanted`. */
export async function survey(db: Db, scope: Scope, wanted?: FacetFilters): Promise<Survey> {
  const { ranking, filters, newest } = scope;
  const clauses = [...clausesFor(ranking.matches), ...filterClauses(filters)];
  // The smallest window could not reach the cap.
  const { from, isInStep } = walk(stepsDownFrom(newest, BLOCK_SIZES.slice(1), clauses));
  const entries = sql`
    case when (select count(*) from found) <= ${sql.lit(SEARCH_COUNT_CAP)} then (
      select coalesce(json_agg(entry), '[]') from (
        select seq, merchant_id as "merchantId", ${LIST_COLUMNS} from found where ${matching(wanted ?? {})}
      ) entry
    ) end`;
  const { rows } = await sql<Survey>`
    with found as materialized (
      select entry.* from ${from}, lateral (
        select seq, merchant_id, ${FACET_COLUMNS}, ${LIST_COLUMNS} from search_entries
        where ${isInStep} and ${matching(filters)} and ${toSql(ranking.matches)} offset 0
      ) entry
      limit ${sql.lit(SEARCH_COUNT_CAP + 1)}
    )
    select ${wanted ? entries : sql`null`} as entries, (
      select coalesce(json_agg(tally), '[]')
      from (select ${FACET_COLUMNS}, count(*) from found group by ${FACET_COLUMNS}) tally
    ) as tallies`.execute(db);
  return rows[0] as Survey;
}

/** The next matches in order, found rank by rank, for a search with too many to fetch them all. */
export async function scanRanks(db: Db, scope: Scope, after: Position, limit: number): Promise<Hit[]> {
  const { ranking, filters, newest } = scope;
  const steps = ranking.ranks.flatMap(({ condition }, rank) => {
    if (rank < after.rank) return [];
    const top = rank === after.rank ? Math.min(after.seq - 1, newest) : newest;
    const clauses = [...clausesFor(condition), ...filterClauses(filters)];
    return stepsDownFrom(top, BLOCK_SIZES, clauses).map((step) => ({ ...step, rank }));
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
