export default /* sql */ `
create table disputes (
  id record_id primary key,
  transaction_id record_id not null references transactions,
  amount_minor bigint not null check (amount_minor > 0),
  status text not null check (status in ('open', 'won', 'lost')),
  reason text,
  created_at instant not null,
  updated_at instant not null
);
create index on disputes (transaction_id);

create table cancelled_refund_keys (
  admin_id record_id not null references admins,
  idempotency_key text not null,
  cancelled_at instant not null,
  primary key (admin_id, idempotency_key)
);

alter table timeline_events add column refund_id text collate "C";
alter table transactions add column dismissed_excess_minor bigint not null default 0;
alter table refunds
  add column platform_id text collate "C",
  add column arrival bigint not null default 0,
  add column ask_after instant,
  add column revived_at instant,
  add column dismissed_at instant;
create sequence refund_arrivals owned by refunds.arrival;
alter table refunds alter column arrival set default nextval('refund_arrivals');
create unique index on refunds (platform_id) where platform_id is not null;

update refunds set refused = false, detail = null
where refused and status = 'pending' and detail in ('The platform answered 408', 'The platform answered 429');
update refunds set refused = false where refused and status <> 'pending';

update refunds set dismissed_at = coalesce((
  select max(at) from audit_entries
  where target_id = refunds.transaction_id and action = 'refund.dismiss' and details ->> 'refundId' = refunds.id
), created_at)
where dismissed and status <> 'succeeded';

-- 0.1.0 dismissed an excess by marking the latest refund, and did not keep its size. It stays dismissed, unless the
-- last refund to arrive is dated earlier and found the payment over-refunded already: nobody need have seen that one.
update transactions set dismissed_excess_minor = refunded_minor - amount_minor
where refunded_minor > amount_minor and exists (
  select from (
    select dismissed, created_at from refunds where transaction_id = transactions.id and status = 'succeeded'
    order by created_at desc, id desc limit 1
  ) as latest
  where latest.dismissed and not exists (
    select from (
      select at, amount_minor from timeline_events
      where transaction_id = transactions.id and type = 'refund_succeeded' order by id desc limit 1
    ) as last_in
    where last_in.at < latest.created_at
      and transactions.refunded_minor - last_in.amount_minor > transactions.amount_minor
  )
);

alter table refunds drop column dismissed;
create index refunds_needing_attention on refunds (created_at, id)
  where status = 'pending' or (dismissed_at is null and (status = 'failed' or revived_at is not null));
`;
