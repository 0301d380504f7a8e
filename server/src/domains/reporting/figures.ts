import { type RawBuilder, sql } from 'kysely';

export const isCapturedRow = sql<boolean>`status not in ('pending', 'failed')`;

/** What one row of `transactions` adds to each figure. Every rollup and report derives from these. */
const OF_A_PAYMENT = {
  volumeMinor: sql`case when ${isCapturedRow} then amount_minor else 0 end`,
  txCount: sql`(${isCapturedRow})::int`,
  failedCount: sql`(status = 'failed')::int`,
  refundedMinor: sql`refunded_minor`,
  isvEarningsMinor: sql`case when ${isCapturedRow} then coalesce(isv_fee_minor, 0) else 0 end`,
  noFeeCount: sql`(${isCapturedRow} and isv_fee_minor is null)::int`,
};

export type Figure = keyof typeof OF_A_PAYMENT;
export type Figures = Record<Figure, number>;

export const FIGURES = Object.keys(OF_A_PAYMENT) as Figure[];

export const columnList = (names: readonly string[]): RawBuilder<unknown> =>
  sql.join(names.map((name) => sql.ref(name)));

/** A select list with one expression for each figure, under the figure's name. */
export const eachFigure = (
  figures: readonly Figure[],
  express: (column: RawBuilder<unknown>, figure: Figure) => RawBuilder<unknown>,
): RawBuilder<unknown> =>
  sql.join(figures.map((figure) => sql`${express(sql.ref(figure), figure)} as ${sql.ref(figure)}`));

/** The figures of each payment row, times a sign of 1 or -1. */
export const paymentFigures = (figures: readonly Figure[], sign: RawBuilder<unknown>): RawBuilder<unknown> =>
  eachFigure(figures, (_, figure) => sql`${sign} * ${OF_A_PAYMENT[figure]}`);

export const summed = (figures: readonly Figure[]): RawBuilder<unknown> =>
  eachFigure(figures, (column) => sql`sum(${column})::bigint`);

/** A `having` condition: corrections can leave a group with nothing in it. */
export const hasActivity = sql<boolean>`(sum(tx_count) > 0 or sum(failed_count) > 0)`;
