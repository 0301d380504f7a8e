import { type Activity, type ComparedActivity, TransactionSource } from '@payments-admin/contract';
import { sql } from 'kysely';
import type { Context } from '../../core/context';
import { runPrepared } from '../../core/db/prepared';
import type { Db } from '../../core/db/tables';
import { coverWindow } from './rollups/buckets';
import { type CellFilter, inCells } from './cell-filter';
import { columnList, eachFigure, type Figure, hasActivity, paymentFigures, summed } from './figures';
import type { PeriodWindow, Window } from './periods';
import type { Cell } from './rollup-tables';

export const NO_ACTIVITY: Activity = { volumeMinor: 0, txCount: 0, failedCount: 0, refundedMinor: 0 };
export const ACTIVITY = Object.keys(NO_ACTIVITY) as (keyof Activity)[];

// Times travel as milliseconds: writing out a trend's hundreds of dates would take as long as its query.
const timeAt = (column: string) => sql`timestamptz 'epoch' + ${sql.ref(column)} * interval '1 millisecond'`;

interface Question<By, Wanted> {
  windows: Window[];
  now: Date;
  filter: CellFilter;
  by: By[];
  figures: Wanted[];
}

/** The figures of each window, split by some columns. `slot` is the window's index; empty groups are left out. */
export function sumWindows<By extends keyof Cell, Wanted extends Figure>(
  db: Db,
  { windows, now, filter, by, figures }: Question<By, Wanted>,
): Promise<({ slot: number } & Pick<Cell, By> & Record<Wanted, number>)[]> {
  const pieces = windows.flatMap((window, slot) =>
    coverWindow(window, now).map((piece) => ({ ...piece, slot })),
  );
  const asRows = (chosen: typeof pieces) => sql`unnest(
    ${chosen.map(({ slot }) => slot)}::int[], ${chosen.map(({ sign }) => sign)}::int[],
    ${chosen.map(({ grain }) => grain)}::text[],
    ${chosen.map(({ from }) => from)}::bigint[], ${chosen.map(({ to }) => to)}::bigint[]
  ) as piece (slot, sign, grain, since, until)`;

  const sources =
    filter.source ?? (by.some((column) => column === 'source') ? TransactionSource.options : undefined);
  // With `= any`, the index would be read for every place of the bucket.
  const [eachSource, inSource] = sources
    ? [sql`, unnest(${[...new Set(sources)]}::text[]) as wanted`, sql`source = wanted`]
    : [sql``, sql`source is null`];
  const groups = columnList(['slot', ...by]);
  const read = [...new Set<Figure>([...figures, 'txCount', 'failedCount'])];
  // `offset 0` makes each piece an index look-up of its own, whatever the planner guesses of their sizes.
  const sums = sql<{ slot: number } & Pick<Cell, By> & Record<Wanted, number>>`
    select ${groups}, ${summed(figures)} from (
      select ${groups}, ${eachFigure(read, (column) => sql`sign * ${column}`)}
      from ${asRows(pieces.filter(({ grain }) => grain))} ${eachSource}, lateral (
        select * from place_rollups
        where bucket = ${timeAt('since')} and grain = piece.grain and ${inSource}
          and ${inCells({ ...filter, source: undefined })}
        offset 0
      ) as rollups
      union all
      select ${groups}, ${paymentFigures(read, sql`sign`)}
      from ${asRows(pieces.filter(({ grain }) => !grain))}, lateral (
        select * from transactions
        where created_at >= ${timeAt('since')} and created_at < ${timeAt('until')} and ${inCells(filter)}
        offset 0
      ) as payments
    ) as parts group by ${groups} having ${hasActivity}`;
  return runPrepared(db, sums);
}

function emptyGroup<By extends keyof Cell>(
  cell: Pick<Cell, By>,
  by: By[],
): Pick<Cell, By> & ComparedActivity {
  const columns = {} as Pick<Cell, By>;
  for (const column of by) columns[column] = cell[column];
  return Object.assign(columns, NO_ACTIVITY, { previous: { ...NO_ACTIVITY } });
}

/** Each group's activity in a period beside the previous one, largest volume first. */
export async function compareActivity<By extends keyof Cell>(
  db: Db,
  window: PeriodWindow,
  filter: CellFilter,
  by: By[],
): Promise<(Pick<Cell, By> & ComparedActivity)[]> {
  const windows = [window, window.previous];
  const sums = await sumWindows(db, { windows, now: window.now, filter, by, figures: ACTIVITY });

  const groups = new Map<string, Pick<Cell, By> & ComparedActivity>();
  for (const sum of sums) {
    const key = by.map((column) => sum[column]).join('\0');
    const group = groups.get(key) ?? emptyGroup(sum, by);
    const activity = sum.slot === 0 ? group : group.previous;
    for (const figure of ACTIVITY) activity[figure] = sum[figure];
    groups.set(key, group);
  }
  return [...groups]
    .sort((a, b) => b[1].volumeMinor - a[1].volumeMinor || (a[0] < b[0] ? -1 : 1))
    .map(([, group]) => group);
}

/** The reporting currency, then every other that has had a captured or failed payment. */
export async function currenciesInUse({ db, settings }: Context): Promise<string[]> {
  const rows = await runPrepared(
    db,
    sql<{ currency: string }>`
    select currency from place_rollups where bucket = 'epoch' and grain = 'ever' and source is null
    group by currency having ${hasActivity} order by currency`,
  );
  return [...new Set([settings.currency, ...rows.map(({ currency }) => currency)])];
}
