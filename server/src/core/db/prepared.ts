import { createHash } from 'node:crypto';
import { type Expression, sql } from 'kysely';
import pg from 'pg';
import type { Db } from './tables';

const MARK = '/* prepared */';

/**
 * Runs a query that each connection plans once and then keeps. It suits a frequent query with few forms, whose best
 * plan does not depend on its values. It must name its columns, or a migration could change its result under it.
 */
export async function runPrepared<Row>(db: Db, query: Expression<Row>): Promise<Row[]> {
  return (await sql<Row>`${sql.raw(MARK)} ${query}`.execute(db)).rows;
}

/** Kysely gives its statements no names, and PostgreSQL keeps only those that have one. */
export class PreparingClient extends pg.Client {
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- stands for all of the method's overloads
  override query(text: any, ...rest: [any?, any?]): any {
    const isMarked = typeof text === 'string' && text.startsWith(MARK);
    const name = isMarked && createHash('sha1').update(text).digest('base64');
    return super.query(name ? { name, text } : text, ...rest);
  }
}
