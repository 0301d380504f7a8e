import { sql } from 'kysely';

// Conditions on a row of `refunds`. The platform dates its refunds by its own clock, so one made in the console is
// later than all that had arrived by then, whatever their dates.
const isLater = sql`(
  other.created_at > refunds.created_at or other.retry_of = refunds.id
  or other.arrival > refunds.arrival and (other.admin_id is not null or other.created_at = refunds.created_at)
)`;

/** The refunds that pay what this one was for: the same amount, made later or taken up again since. */
const substitutes = sql`
  select from refunds as other
  where other.transaction_id = refunds.transaction_id and other.id <> refunds.id
    and other.amount_minor = refunds.amount_minor and other.status <> 'failed'
    and (${isLater} or other.revived_at >= refunds.created_at)`;

/** It failed, and another refund has taken its place, so retrying it would pay twice. */
export const isRedone = sql<boolean>`(refunds.status = 'failed' and (
  exists (select from refunds as retry where retry.retry_of = refunds.id offset 0) or exists (${substitutes})
))`;

/** It succeeded after all, when another refund had already taken its place. */
export const isPaidTwice = sql<boolean>`(
  refunds.status = 'succeeded' and refunds.revived_at is not null
  and exists (${substitutes} and other.created_at <= refunds.revived_at)
)`;
