import { type RawBuilder, sql } from 'kysely';
import type { Block } from './block';
import { type Grain, SCALES } from './buckets';
import { type Fact, type TimedFacts, toBlock } from './facts';
import type { Keys } from './keys';
import { mergeBlocks } from './merge';

/** `places` has a row for each cell, and `merchants` one for each merchant and cell. Coarsest grain first. */
export const GRAINS = {
  // Every time zone's days start on a quarter of an hour.
  places: ['month', 'day', 'hour', 'quarter hour'],
  merchants: ['month', 'day', 'hour'],
} as const satisfies Record<string, Grain[]>;

export type Series = keyof typeof GRAINS;

/** Where blocks are kept. A bucket's figures are the sum of the blocks on its shelf. */
export interface Shelf {
  series: Series;
  /** `ever` has one bucket, at 0, in which merchants are not split by cell. */
  grain: Grain | 'ever';
  /** Its start, in milliseconds. */
  bucket: number;
  /** Empty where all currencies share the shelf: in `places`, and for `ever`. */
  currency: string;
}

export interface Shelved {
  shelf: Shelf;
  block: Block;
}

export const shelfName = ({ series, grain, bucket, currency }: Shelf): string =>
  `${series} ${grain} ${bucket} ${currency}`;

// Times travel as milliseconds: writing out a trend's hundreds of dates would take as long as its query.
export const timeAt = (milliseconds: string): RawBuilder<unknown> =>
  sql.raw(`timestamptz 'epoch' + ${milliseconds} * interval '1 millisecond'`);

export function groupBy<Item>(items: Item[], keyOf: (item: Item) => string): Map<string, [Item, ...Item[]]> {
  const groups = new Map<string, [Item, ...Item[]]>();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return groups;
}

/** Sums blocks into one for each shelf of a grain that is no finer than theirs. */
export function coarsen(finer: Shelved[], grain: Shelf['grain']): Shelved[] {
  const moved = finer.map(({ shelf: { series, bucket, currency }, block }) => ({
    block,
    shelf: {
      series,
      grain,
      bucket: grain === 'ever' ? 0 : SCALES[grain].start(bucket),
      currency: grain === 'ever' || series === 'places' ? '' : currency,
    },
  }));
  const splits = { places: 'cell', merchants: grain === 'ever' ? 'merchant' : 'both' } as const;
  return [...groupBy(moved, ({ shelf }) => shelfName(shelf)).values()].map((together) => {
    const [{ shelf }] = together;
    const blocks = together.map(({ block }) => block);
    return { shelf, block: mergeBlocks(blocks, splits[shelf.series]) };
  });
}

/** The facts' blocks in both series: those of their days, and all the finer ones. */
export function shelveFacts(timed: TimedFacts[], keys: Keys): { days: Shelved[]; finer: Shelved[] } {
  const currencyOf = ([, cell]: Fact): string => keys.cells.at(keys.cells.numberOf(cell)).currency;
  const loose = timed.flatMap(({ start, facts }) =>
    [...groupBy(facts, currencyOf)].map(([currency, own]) => ({
      start,
      currency,
      block: toBlock(own, keys),
    })),
  );
  const inSeries = (series: Series): Shelved[] =>
    loose.map(({ start, currency, block }) => ({
      shelf: { series, grain: 'quarter hour', bucket: Date.parse(start), currency },
      block,
    }));

  const quarters = coarsen(inSeries('places'), 'quarter hour');
  const hours = coarsen([...quarters, ...inSeries('merchants')], 'hour');
  return { days: coarsen(hours, 'day'), finer: [...quarters, ...hours] };
}
