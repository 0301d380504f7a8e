import { z } from 'zod';
import { anyOf, type Page, pageOf } from '../core/lists';
import { Currency, PriceMinor } from '../core/money';
import { ReportPeriod } from '../core/periods';
import { RecordId, TimestampInput } from '../core/values';

/** One end of a range of amounts, as a link or a query holds it. Both ends are included. */
export const AmountBound = z.coerce.number('Must be a whole number of minor units').pipe(PriceMinor);

/** What narrows payments and refunds alike. */
export const LedgerFilters = z.object({
  merchantId: anyOf(RecordId),
  currency: anyOf(Currency),
  minAmountMinor: AmountBound.optional(),
  maxAmountMinor: AmountBound.optional(),
  period: ReportPeriod.optional(),
  from: TimestampInput.optional(),
  to: TimestampInput.optional(),
  // Whole days in the reporting time zone, both inclusive, for date pickers.
  firstDay: z.iso.date().optional(),
  lastDay: z.iso.date().optional(),
});
export type LedgerFilters = z.infer<typeof LedgerFilters>;

/** Only a first page has the count. With `totalCapped` there are more matches than that. */
export type CountedPage<Item> = Page<Item> & { total?: number; totalCapped?: boolean };

export const countedPageOf = <Item extends z.ZodType>(item: Item) =>
  pageOf(item).extend({ total: z.int().optional(), totalCapped: z.boolean().optional() });
