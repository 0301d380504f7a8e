import { type Expression, sql } from 'kysely';
import type { Db } from '../../../core/db/tables';

// Each function takes the search in lower case.

// Less than this is what all refunds' IDs start with.
const SHORTEST_REFUND_START = 8;

const CARD_OR_AMOUNT = /^(\d{1,4}|\d*\.\d*)$/;
const ONE_WORD = /^[\p{Ps}\p{Pi}"'#]*([\w.-]*[\w-])[\p{Pe}\p{Pf}"'.,;:!?]*$/u;

/** The payments whose ID, or one of whose refunds' IDs, stands whole anywhere in the text. */
export async function paymentsNamedIn(db: Db, text: string): Promise<string[]> {
  const ids = (text.match(/[\w.-]+/g) ?? [])
    .flatMap((word) => [word, /\w(?:.*\w)?/.exec(word)?.[0] ?? word])
    .filter((word) => word === text || !CARD_OR_AMOUNT.test(word));
  if (ids.length === 0) return [];
  const { rows } = await sql<{ id: string }>`
    select id from transactions where lower(id) = any(${ids})
    union all
    select transaction_id from refunds where lower(id) = any(${ids}) or lower(platform_id) = any(${ids})`.execute(
    db,
  );
  return rows.map(({ id }) => id);
}

/** Conditions for the payments whose ID, or one of whose refunds' IDs, starts with the text. */
export function startingWith(text: string): Expression<boolean>[] {
  const start = ONE_WORD.exec(text)?.[1];
  if (!start || CARD_OR_AMOUNT.test(start)) return [];
  // The planner judges a range far better than a `like`. No character of an ID sorts after the tilde.
  const starts = (column: string) =>
    sql<boolean>`lower(${sql.ref(column)}) between ${start} and ${`${start}~`}`;
  const ofRefund = sql<boolean>`transactions.id = any(array(
    select transaction_id from refunds where ${starts('refunds.id')} or ${starts('platformId')}
  ))`;
  return [starts('transactions.id'), ...(start.length >= SHORTEST_REFUND_START ? [ofRefund] : [])];
}
