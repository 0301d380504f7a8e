import { type RawBuilder, sql } from 'kysely';
import { type Block, FIGURES, makeBlock, toColumn } from './block';
import { cellKey } from './cells';
import type { Keys } from './keys';

/** What a payment or a refund adds to each of `FIGURES`. The migration of `folded_facts` defines it. */
export type Fact = [merchantId: string | null, cell: string, ...figures: number[]];

/** An aggregate over rows of `folded_facts` or `rollup_changes`. */
export const factList = sql<Fact[]>`
  json_agg(json_build_array(merchant_id, ${cellKey}, ${sql.join(FIGURES.map((figure) => sql.ref(figure)))}))`;

export function toBlock(facts: Fact[], { merchants, cells }: Keys): Block {
  return makeBlock((name, position) => {
    if (name === 'merchant') return toColumn(facts.map(([id]) => (id === null ? 0 : merchants.numberOf(id))));
    if (name === 'cell') return toColumn(facts.map(([, cell]) => cells.numberOf(cell)));
    return toColumn(facts.map((fact) => fact[position] as number));
  });
}

export interface TimedFacts {
  /** The start of their quarter of an hour. */
  start: string;
  facts: Fact[];
}

export const byQuarterHour = (source: RawBuilder<unknown>): RawBuilder<TimedFacts> =>
  sql`select date_bin('15 minutes', at, 'epoch') as start, ${factList} as facts from ${source} group by 1`;
