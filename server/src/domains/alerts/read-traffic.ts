import { sql } from 'kysely';
import type { Db } from '../../core/db/tables';
import { latestCredible } from '../../core/time';
import { cellKey } from '../reporting/rollups/cells';
import type { Keys } from '../reporting/rollups/keys';
import { readRollups, type Slice } from '../reporting/rollups/read';
import {
  type Span,
  spansUpTo,
  type Stream,
  SUSPECT_FAILURES,
  type Tally,
  type Traffic,
} from './detector/traffic';

const MOST_SUSPECTS = 200;

export const windowOf = ({ from, to }: Span) => ({ from: new Date(from), to: new Date(to) });

interface Latest {
  suspects: string[];
  minutes:
    | [
        age: number,
        merchantId: string | null,
        cell: string,
        attempts: number,
        failed: number,
        pending: number,
      ][]
    | null;
}

/** The merchants to keep apart, and the minutes that are finer than any rollup. A payment dated ahead counts as now. */
async function readLatest(
  db: Db,
  now: Date,
  steps: number[],
  minutes: number,
  watched: string[],
): Promise<Latest> {
  const [newest, turn, oldest] = [steps[0], steps[minutes - 1], steps.at(-1)].map((ms) => new Date(ms ?? 0));
  const horizon = latestCredible(now);
  const { rows } = await sql<Latest>`
    with suspects as (
      select ${watched}::text[] || array(
        select merchant_id::text from transactions
        where status = 'failed' and created_at between ${oldest} and ${horizon}
        group by 1 having count(*) >= ${SUSPECT_FAILURES}
        order by count(*) filter (where created_at >= ${turn}) desc limit ${MOST_SUSPECTS}
      ) as ids
    ), minutes as (
      select greatest(0, ceil(date_part('epoch', ${newest} - created_at) / 60)) as age,
        case when merchant_id in (select unnest(ids) from suspects) then merchant_id end as merchant_id,
        ${cellKey} as cell, count(*) as made,
        count(*) filter (where status = 'failed') as failed, count(*) filter (where status = 'pending') as pending
      from transactions where created_at between ${turn} and ${horizon}
      group by 1, 2, source, currency, country, region
    )
    select ids as suspects,
      (select json_agg(json_build_array(age, merchant_id, cell, made - pending, failed, pending)) from minutes) as minutes
    from suspects`.execute(db);
  return rows[0] as Latest;
}

/** Finds a stream by the numbers that the rollups give its merchant and cell. */
class Streams {
  readonly found = new Map<number, Stream>();
  private readonly rankOfMerchant: Uint16Array;

  constructor(
    private readonly keys: Keys,
    private readonly suspects: string[],
  ) {
    const numbers = suspects.map((id) => keys.merchants.numberOf(id));
    this.rankOfMerchant = new Uint16Array(keys.merchants.count);
    numbers.forEach((number, index) => (this.rankOfMerchant[number] = index + 1));
  }

  /** Rank 0 stands for all the merchants that are no suspects. */
  at(rank: number, cell: number): Stream {
    const key = cell * (this.suspects.length + 1) + rank;
    let stream = this.found.get(key);
    if (!stream) {
      const { country, region, source } = this.keys.cells.at(cell);
      const slice = { country, region, source, merchantId: this.suspects[rank - 1] ?? null };
      this.found.set(
        key,
        (stream = { slice, recent: [], history: { attempts: 0, failed: 0 }, sameHours: [] }),
      );
    }
    return stream;
  }

  talliesIn({ parts }: Slice): [Stream, Tally][] {
    const ranks = this.suspects.length + 1;
    const tallies: (Tally & { key: number })[] = [];
    const positions = new Int32Array(this.keys.cells.count * ranks);
    for (const { block, sign } of parts) {
      const { merchant, cell, txCount, failedCount } = block;
      for (let row = 0; row < cell.length; row++) {
        const key = (cell[row] ?? 0) * ranks + (this.rankOfMerchant[merchant[row] ?? 0] ?? 0);
        const tally = tallies[
          (positions[key] ||= tallies.push({ key, attempts: 0, failed: 0 })) - 1
        ] as Tally;
        const failed = sign * (failedCount[row] ?? 0);
        tally.attempts += sign * (txCount[row] ?? 0) + failed;
        tally.failed += failed;
      }
    }
    return tallies.map((tally) => [this.at(tally.key % ranks, Math.floor(tally.key / ranks)), tally]);
  }
}

/** What the detector needs, with the `watched` merchants kept apart however they fare. */
export async function readTraffic(db: Db, now: Date, watched: string[]): Promise<Traffic> {
  const { minutes, hours, history, sameHours } = spansUpTo(now.getTime());
  const steps = [...minutes, ...hours].map(({ from }) => from);
  const latest = await readLatest(db, now, steps, minutes.length, watched);
  const suspects = [...new Set(latest.suspects)];

  const ask = (span: Span) =>
    ({ series: suspects.length > 0 ? 'merchants' : 'places', window: windowOf(span) }) as const;
  const [past, ...others] = await readRollups(db, now, [ask(history), ...[...hours, ...sameHours].map(ask)]);
  const streams = new Streams(past.keys, suspects);
  for (const [step, merchantId, cell, attempts, failed, pending] of latest.minutes ?? []) {
    const rank = suspects.indexOf(merchantId ?? '') + 1;
    streams.at(rank, past.keys.cells.numberOf(cell)).recent.push({ step, attempts, failed, pending });
  }
  for (const [stream, tally] of streams.talliesIn(past)) stream.history = tally;
  others.forEach((slice, index) => {
    for (const [stream, { attempts, failed }] of streams.talliesIn(slice)) {
      if (index < hours.length) stream.recent.push({ step: minutes.length + index, attempts, failed });
      else stream.sameHours.push({ attempts, failed });
    }
  });
  return { now: now.getTime(), steps, streams: [...streams.found.values()] };
}
