// PostgreSQL reads all of an index scan before it returns a row, and tries clauses in the order given. So a search
// reads windows of the newest entries, rarest clause first. Estimates decide only how long that takes.
import { sql } from 'kysely';
import type { Db } from '../../../core/db/tables';
import { blocksCovering, type Clause } from './keys';

/** The share of the entries that have a key, for the common keys. */
export type KeyShares = Map<number, number>;

const SAMPLE_SIZE = 2000;
const RESAMPLE_AT_GROWTH = 1.25;

async function sampleKeys(db: Db, newest: number): Promise<KeyShares> {
  const percent = Math.min(100, (100 * SAMPLE_SIZE) / newest);
  const { rows } = await sql<{ shares: [number, number][] | null }>`
    with sample as (select keys from search_entries tablesample system (${percent}))
    select json_agg(array[key, count::float / (select count(*) from sample)]) as shares
    from (select key, count(*) from sample, unnest(keys) key group by key having count(*) > 1) common`.execute(
    db,
  );
  return new Map(rows[0]?.shares);
}

const samples = new WeakMap<Db, { newest: number; shares: KeyShares }>();

/** The latest sample. It takes a new one when that is due, and no search waits for it. */
export function keyShares(db: Db, newest: number): KeyShares {
  const last = samples.get(db) ?? { newest: 0, shares: new Map() };
  if (newest > last.newest * RESAMPLE_AT_GROWTH) {
    samples.set(db, { ...last, newest });
    sampleKeys(db, newest).then(
      (shares) => samples.set(db, { newest, shares }),
      // The next search tries again.
      () => samples.set(db, last),
    );
  }
  return last.shares;
}

/** A look at the entries from `high` down to `low` that pass all the clauses. */
export interface Step {
  low: number;
  high: number;
  clauses: Clause[];
}

export interface Wanted {
  text: Clause[];
  filters: Clause[];
  /** How many entries would be enough. */
  count: number;
  /** The highest `seq` to look at. */
  top: number;
}

const UNSEEN_SHARE = 0.1 / SAMPLE_SIZE;

const sharesOf = (shares: KeyShares, clause: Clause): number[] => clause.map((key) => shares.get(key) ?? 0);

/** The share of the entries that pass a clause if none has two of its keys, as with a filter. */
const highestShare = (shares: KeyShares, clause: Clause): number =>
  sharesOf(shares, clause).reduce((sum, share) => sum + share, UNSEEN_SHARE);

/** The same if its keys come together, as those of one word do. */
const lowestShare = (shares: KeyShares, clause: Clause): number =>
  Math.max(UNSEEN_SHARE, ...sharesOf(shares, clause));

/** The share of the entries to expect. The clauses of a text tend to go together, and those of filters do not. */
export const expectedShare = (shares: KeyShares, text: Clause[], filters: Clause[]): number =>
  filters.reduce(
    (share, clause) => share * highestShare(shares, clause),
    Math.min(...text.map((clause) => lowestShare(shares, clause))),
  );

const MAX_CLAUSES = 8;
/** A filter that keeps more than this costs more than fetching the entries that it would rule out. */
const MAX_FILTER_SHARE = 0.75;
/** What each of a clause's keys adds to its share, since the index visits them all whenever it tries the clause. */
const KEY_COST = 0.001;

function bestClauses(shares: KeyShares, { text, filters }: Wanted): Clause[] {
  const shareOf = (clause: Clause): number => highestShare(shares, clause);
  const costOf = (clause: Clause): number => shareOf(clause) + clause.length * KEY_COST;
  const rarest = text.toSorted((a, b) => shareOf(a) - shareOf(b)).slice(0, MAX_CLAUSES);
  const narrowing = filters.filter((clause) => shareOf(clause) <= MAX_FILTER_SHARE);
  return [...rarest, ...narrowing].sort((a, b) => costOf(a) - costOf(b));
}

const FIRST_WINDOW_MARGIN = 1.5;
const WINDOW_GROWTH = 6;
/** A window of more than this share of the entries saves too little to be worth a step. */
const MAX_WINDOW = 0.3;

export function planSteps(shares: KeyShares, wanted: Wanted): Step[] {
  const clauses = bestClauses(shares, wanted);
  const steps: Step[] = [];
  let high = wanted.top;
  let width = (FIRST_WINDOW_MARGIN * wanted.count) / expectedShare(shares, wanted.text, wanted.filters);
  for (; width < high * MAX_WINDOW; width *= WINDOW_GROWTH) {
    const { low, clause } = blocksCovering(high - width, high);
    steps.push({ low, high, clauses: [clause, ...clauses] });
    high = low - 1;
  }
  return [...steps, { low: 0, high, clauses }];
}
