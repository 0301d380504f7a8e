import { z } from 'zod';

const DEFAULT_PAGE_SIZE = 25;
const PAGE_SIZE_RULE = 'Use a whole number from 1 to 100';

export const PageQuery = z.object({
  cursor: z.string().optional(),
  limit: z.coerce
    .number(PAGE_SIZE_RULE)
    .int(PAGE_SIZE_RULE)
    .min(1, PAGE_SIZE_RULE)
    .max(100, PAGE_SIZE_RULE)
    .default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.infer<typeof PageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

/** A filter that takes several values, separated by commas. Fixed choices may come in any case. */
export const anyOf = <Value extends z.ZodType<unknown, string>>(value: Value) =>
  z
    .string()
    .transform((list) =>
      (value instanceof z.ZodEnum ? list.toLowerCase() : list)
        .split(',')
        .flatMap((part) => part.trim() || []),
    )
    .pipe(z.array(value).min(1).max(250))
    .optional();

/** What a client passes to a list: its parsed filters, without the paging. */
export type Filters<Query> = Partial<Omit<Query, keyof PageQuery>>;
