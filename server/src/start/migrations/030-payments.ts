export default /* sql */ `
create table transactions (
  id record_id primary key,
  merchant_id record_id not null references merchants,
  source text not null,
  amount_minor bigint not null check (amount_minor > 0),
  refunded_minor bigint not null default 0,
  currency text not null,
  outcome text not null,
  status text not null generated always as (
    case
      when refunded_minor >= amount_minor then 'refunded'
      when refunded_minor > 0 then 'partially_refunded'
      else outcome
    end
  ) stored,
  country text,
  region text,
  isv_fee_minor bigint,
  created_at instant not null,
  updated_at instant
);
create index on transactions (created_at, id);
create index on transactions (merchant_id, created_at, id);
create index on transactions (status, created_at, id) where status <> 'succeeded';
create index on transactions (id) where refunded_minor > amount_minor;

create table timeline_events (
  id bigint generated always as identity primary key,
  transaction_id record_id not null references transactions,
  type text not null,
  at instant not null,
  detail text not null,
  amount_minor bigint
);
-- The platform's events have no amount, so a resent one is a duplicate; a refund's never are.
create unique index on timeline_events
  (transaction_id, at, type, md5(detail), (case when amount_minor is null then 0 else id end));

create table refunds (
  id record_id primary key,
  transaction_id record_id not null references transactions,
  amount_minor bigint not null check (amount_minor > 0),
  reason text,
  status text not null check (status in ('pending', 'succeeded', 'failed')),
  detail text,
  admin_id record_id references admins,
  idempotency_key text,
  retry_of record_id unique references refunds,
  refused boolean not null default false,
  dismissed boolean not null default false,
  created_at instant not null,
  updated_at instant,
  unique (admin_id, idempotency_key)
);
create index on refunds (transaction_id);
create index on refunds (created_at, id) where status <> 'succeeded' and not dismissed;
`;
