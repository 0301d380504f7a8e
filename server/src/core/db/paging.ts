import { isStorable, type Page, type PageQuery, TimestampInput } from '@payments-admin/contract';
import { type Expression, type SelectQueryBuilder, sql } from 'kysely';
import { z } from 'zod';
import { Refusal } from '../refusal';

const KEY_TYPES = {
  text: z.string().refine(isStorable),
  bigint: z.int(),
  timestamptz: TimestampInput,
};

/** The order of a list. Its columns are never null, and together they are unique. */
export interface ListOrder {
  /** Goes into the cursor, so that another list refuses it. */
  list: string;
  direction: 'asc' | 'desc';
  by: Record<string, keyof typeof KEY_TYPES>;
}

export const writeCursor = (list: string, position: unknown): string =>
  Buffer.from(JSON.stringify([list, position])).toString('base64url');

export function readCursor<Position>(cursor: string, list: string, position: z.ZodType<Position>): Position {
  try {
    const decoded: unknown = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    return z.tuple([z.literal(list), position]).parse(decoded)[1];
  } catch {
    throw new Refusal('bad_request', 'This cursor does not belong to this list');
  }
}

/** True of the rows that come after a cursor, and of all where there is none. */
export function beyondCursor(
  { list, direction, by }: ListOrder,
  cursor: string | undefined,
): Expression<boolean> {
  if (cursor === undefined) return sql`true`;
  const columns = Object.keys(by).map((column) => sql.ref(column));
  const types = Object.values(by);
  const keys = types.map((type): z.ZodType => KEY_TYPES[type]) as [z.ZodType];
  const position: unknown[] = readCursor(cursor, list, z.tuple(keys));
  const values = types.map((type, index) => sql`${position[index]}::${sql.raw(type)}`);
  return sql`(${sql.join(columns)}) ${sql.raw(direction === 'asc' ? '>' : '<')} (${sql.join(values)})`;
}

/** One keyset page of `query`, which must have no order or limit of its own. */
export async function fetchPage<From, Alias extends keyof From, Item>(
  query: SelectQueryBuilder<From, Alias, Item>,
  order: ListOrder,
  { cursor, limit }: PageQuery,
): Promise<Page<Item>> {
  const { list, direction, by } = order;
  const columns = Object.keys(by).map((column) => sql.ref(column));
  const remaining = cursor === undefined ? query : query.where(beyondCursor(order, cursor));

  const rows = await columns
    .reduce((ordered, column) => ordered.orderBy(column, direction), remaining)
    .select(sql`json_build_array(${sql.join(columns)})`.as('position'))
    .limit(limit + 1)
    .$castTo<Item & { position: unknown }>()
    .execute();

  return {
    items: rows.slice(0, limit).map(({ position: _, ...item }) => item as Item),
    nextCursor: rows.length > limit ? writeCursor(list, rows[limit - 1]?.position) : null,
  };
}

export const wholeList = <Item>(items: Item[]): Page<Item> => ({ items, nextCursor: null });
