import type { Page, PageQuery } from '@payments-admin/contract';
import { z } from 'zod';
import { readCursor, writeCursor } from '../../core/db/paging';

/** Largest first, by each of these in turn. Together they are unique. */
export type Order<Item> = [(item: Item) => number, (item: Item) => number, (item: Item) => string];

const Position = z.tuple([z.int(), z.int(), z.string()]);
type Position = z.infer<typeof Position>;

const positionOf = <Item>(item: Item, order: Order<Item>): Position => [
  order[0](item),
  order[1](item),
  order[2](item),
];

const compareText = (one: string, other: string): number => Number(one > other) - Number(one < other);

/** Above zero if the item comes after the position. */
const compare = <Item>(item: Item, position: Position, order: Order<Item>): number =>
  position[0] - order[0](item) || position[1] - order[1](item) || compareText(position[2], order[2](item));

export const ranked = <Item>(items: Item[], order: Order<Item>): Item[] =>
  items.toSorted((one, other) => compare(one, positionOf(other, order), order));

/** The start of `ranked`, without sorting the rest. */
export function firstRanked<Item>(items: Item[], order: Order<Item>, count: number): Item[] {
  let best: Item[] = [];
  let bar: Position | undefined;
  for (const item of items) {
    if (bar && compare(item, bar, order) > 0) continue;
    if (best.push(item) < 2 * count) continue;
    best = ranked(best, order).slice(0, count);
    bar = positionOf(best[count - 1] as Item, order);
  }
  return ranked(best, order).slice(0, count);
}

/** One keyset page of items that are held in memory. `list` goes into the cursor, so that another list refuses it. */
export function rankedPage<Item>(
  list: string,
  items: Item[],
  order: Order<Item>,
  { cursor, limit }: PageQuery,
): Page<Item> {
  const after = cursor === undefined ? undefined : readCursor(cursor, list, Position);
  const remaining = after ? items.filter((item) => compare(item, after, order) > 0) : items;
  const page = firstRanked(remaining, order, limit);
  const nextCursor =
    remaining.length > limit ? writeCursor(list, positionOf(page.at(-1) as Item, order)) : null;
  return { items: page, nextCursor };
}
