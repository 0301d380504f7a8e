import { Readable } from 'node:stream';
import {
  type AdminUser,
  type Audience,
  BYTE_ORDER_MARK,
  SPREADSHEET_FORMULA,
} from '@payments-admin/contract';
import { type Compilable, CompiledQuery, sql } from 'kysely';
import Papa from 'papaparse';
import { writeAudit } from '../audit/log';
import type { Context } from '../context';
import { LIMITS } from '../db/limits';
import type { Tx } from '../db/tables';
import { transact } from '../db/transact';
import { Refusal } from '../refusal';
import { spool } from './spool';

export const ROWS_PER_BATCH = 1000;

// Each takes room on disk until its reader has finished.
const MOST_UNDER_WAY = 4 * LIMITS.export.connections;
let underWay = 0;

// What a spreadsheet would read as a number or a date, and so change: leading zeros, a long run of digits, 1E5, 12-03.
const MISREAD = /^(0\d+|\d{12,}|\d+e[+-]?\d+|\d+([-/.,:]\d+){1,2})$/i;

/** Keeps an ID or a reference as it is in a spreadsheet, with the mark that a formula gets. */
export const asText = (code: string | null): string | null =>
  code && MISREAD.test(code) ? `'${code}` : code;

type CsvValue = string | number | boolean | null | undefined;

export interface CsvExport<Row> {
  /** What is exported, as in `earnings`. It is the audit entry's target, and starts the file's name. */
  list: string;
  /** The rest of the file's name, such as its currency and days. */
  scope?: (string | undefined)[];
  /** Who may make this export, and so read its audit entry. */
  audience: Audience;
  /** Go into the audit entry. */
  filters: object;
  /** By heading. */
  columns: Record<string, (row: Row) => CsvValue>;
  /** Every row, in batches. All that it reads through `snapshot` is as of one moment; it must use no other handle. */
  read(snapshot: Tx): AsyncIterable<Row[]>;
}

/** A query's rows through a cursor, however many they are. */
export async function* inBatches<Row>(snapshot: Tx, query: Compilable<Row>): AsyncGenerator<Row[]> {
  const { sql: text, parameters } = query.compile();
  await snapshot.executeQuery(
    CompiledQuery.raw(`declare exported no scroll cursor for ${text}`, [...parameters]),
  );
  for (;;) {
    const { rows } = await sql<Row>`fetch ${sql.lit(ROWS_PER_BATCH)} from exported`.execute(snapshot);
    yield rows;
    if (rows.length < ROWS_PER_BATCH) break;
  }
  await sql`close exported`.execute(snapshot);
}

const linesOf = (rows: CsvValue[][]): string =>
  rows.length > 0 ? `${Papa.unparse(rows, { escapeFormulae: SPREADSHEET_FORMULA })}\r\n` : '';

async function startExport<Row>(
  context: Context,
  admin: AdminUser,
  { list, audience, filters, columns, read }: CsvExport<Row>,
): Promise<Readable> {
  const note = { action: 'export.create', targetId: list, audience, details: { filters } };
  await transact(context.db, (tx) => writeAudit(context, tx, admin, note));

  const cells = Object.values(columns);
  const reading = context.poolFor('export').db.transaction().setIsolationLevel('repeatable read');
  return spool(
    (write) =>
      reading.execute(async (snapshot) => {
        // Held back until there are rows, so that a query which fails is refused rather than cut short.
        let headings = BYTE_ORDER_MARK + linesOf([Object.keys(columns)]);
        for await (const rows of read(snapshot)) {
          await write(headings + linesOf(rows.map((row) => cells.map((cell) => cell(row)))));
          headings = '';
        }
        await write(headings);
      }),
    LIMITS.export.pause * 1000,
  );
}

/** The reply of a CSV route. The export is on record before any of it is sent. */
export async function exportCsv<Row>(
  context: Context,
  admin: AdminUser,
  csv: CsvExport<Row>,
): Promise<Response> {
  if (underWay >= MOST_UNDER_WAY) {
    throw new Refusal('rate_limited', `${MOST_UNDER_WAY} exports are under way. Try again in a minute.`);
  }
  underWay++;
  const stream = await startExport(context, admin, csv).catch((error: unknown) => {
    underWay--;
    throw error;
  });
  stream.once('close', () => underWay--);

  const name = [csv.list, ...(csv.scope ?? [])].join(' ').normalize('NFKD').replace(/\p{M}/gu, '');
  return new Response(Readable.toWeb(stream, { strategy: { highWaterMark: 1 } }), {
    headers: {
      'content-type': 'text/csv; charset=utf-8',
      'content-disposition': `attachment; filename="${name.match(/\w+/g)?.join('-')}.csv"`,
    },
  });
}
