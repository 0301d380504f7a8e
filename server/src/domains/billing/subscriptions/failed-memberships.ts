import type {
  FailedMembership,
  MailStatus,
  MembershipProblem,
  Page,
  PageQuery,
} from '@payments-admin/contract';
import { sql } from 'kysely';
import type { Context } from '../../../core/context';
import { countRows } from '../../../core/db/expressions';
import { fetchPage, type ListOrder, writeCursor } from '../../../core/db/paging';
import { DAY, secondsBefore } from '../../../core/time';

const LIST = 'failed-memberships';
const STALLED_AFTER = 7 * DAY;

export const isUnpaid = sql<boolean>`subscriptions.status in ('past_due', 'failed')`;

// Nobody can win back a closed account.
const unpaid = ({ db }: Context) =>
  db
    .selectFrom('subscriptions')
    .where(isUnpaid)
    .where(sql<boolean>`not exists (select from merchants where id = merchant_id and status = 'closed')`);

// Less those who are also unpaid, so that no merchant is listed twice.
const stalled = ({ db, clock }: Context) =>
  db
    .selectFrom('merchants')
    .where(sql<boolean>`merchants.status in ('draft', 'registered')`)
    .where('stepChangedAt', '<', secondsBefore(clock.now(), STALLED_AFTER).toISOString())
    .where(
      sql<boolean>`not exists (select from subscriptions where merchant_id = merchants.id and ${isUnpaid})`,
    );

export async function countFailedMemberships(context: Context): Promise<number> {
  const counts = await Promise.all([countRows(unpaid(context)), countRows(stalled(context))]);
  return counts[0] + counts[1];
}

const MERCHANT_COLUMNS = [
  'merchants.id as merchantId',
  'tradingName as merchantName',
  'merchants.status as merchantStatus',
  'email',
  'registrationStep',
  sql<string | null>`(
    select max(mails.created_at) from mails
    where mails.merchant_id = merchants.id and mails.kind = 'subscription' and mails.status in ('sent', 'kept')
  )`.as('lastEmailedAt'),
  sql<MailStatus | null>`(
    select mails.status from mails
    where mails.merchant_id = merchants.id and mails.kind = 'subscription' order by mails.sequence desc limit 1
  )`.as('lastEmailStatus'),
] as const;

const newestFirst = (since: string, id: string): ListOrder => ({
  list: LIST,
  direction: 'desc',
  by: { [since]: 'timestamptz', [id]: 'text' },
});

/** Pages each kind along its own index and merges the two, so that a long queue costs no more than a short one. */
export async function listFailedMemberships(
  context: Context,
  query: PageQuery,
): Promise<Page<FailedMembership>> {
  const pages: Page<FailedMembership>[] = await Promise.all([
    fetchPage(
      unpaid(context)
        .innerJoin('merchants', 'merchants.id', 'subscriptions.merchantId')
        .select([...MERCHANT_COLUMNS, 'subscriptions.planId', 'renewsAt as since'])
        .select(sql<MembershipProblem>`subscriptions.status`.as('problem')),
      newestFirst('renewsAt', 'subscriptions.merchantId'),
      query,
    ),
    fetchPage(
      stalled(context)
        .select([...MERCHANT_COLUMNS, 'planId', 'stepChangedAt as since'])
        .select(sql<MembershipProblem>`'stalled'`.as('problem')),
      newestFirst('stepChangedAt', 'merchants.id'),
      query,
    ),
  ]);

  const merged = pages
    .flatMap(({ items }) => items)
    .sort((a, b) => (a.since + a.merchantId < b.since + b.merchantId ? 1 : -1));
  const items = merged.slice(0, query.limit);
  const hasMore = merged.length > items.length || pages.some(({ nextCursor }) => nextCursor);
  const last = items.at(-1);
  return { items, nextCursor: hasMore && last ? writeCursor(LIST, [last.since, last.merchantId]) : null };
}
