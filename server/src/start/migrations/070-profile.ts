export default /* sql */ `
create table fee_schedules (
  merchant_id record_id primary key references merchants,
  percent_bps integer not null check (percent_bps between 0 and 10000),
  fixed_minor bigint not null check (fixed_minor >= 0),
  version integer not null default 1,
  edited_at jsonb not null default '{}',
  updated_at instant
);

create table feature_flags (
  merchant_id record_id not null references merchants,
  key record_id not null,
  enabled boolean not null,
  version integer not null default 1,
  edited_at jsonb not null default '{}',
  updated_at instant,
  primary key (merchant_id, key)
);

create table bank_accounts (
  merchant_id record_id primary key references merchants,
  holder_name text not null,
  masked_number text not null check (masked_number ~ '^••••[0-9A-Z]{0,4}$'),
  sort_or_routing text not null,
  verified boolean not null,
  updated_at instant
);

create table mails (
  id record_id primary key,
  sequence bigint generated always as identity,
  merchant_id record_id not null references merchants,
  kind text not null,
  addressee text not null,
  address text not null,
  subject text not null,
  body text not null,
  status text not null default 'queued' check (status in ('queued', 'sent', 'kept', 'failed')),
  problem text,
  created_at instant not null
);
create index on mails (merchant_id, sequence);

create table payment_links (
  id record_id primary key,
  merchant_id record_id not null references merchants,
  amount_minor bigint not null check (amount_minor > 0),
  currency text not null,
  description text not null,
  url text,
  mail_id record_id references mails,
  created_at instant not null
);
create index on payment_links (merchant_id, created_at, id);

create index on subscriptions (renews_at, merchant_id) where status in ('past_due', 'failed');
create index on merchants (id) where status = 'closed';
create index on merchants (step_changed_at, id) where status in ('draft', 'registered');

create table health_checks (
  component text primary key,
  status text not null,
  note text not null,
  checked_at instant not null,
  down_announced boolean not null default false
);

create table health_reports (
  component text primary key,
  status text not null,
  note text,
  updated_at instant
);

create table platform_outcomes (
  failure_streak integer not null,
  last_failed_at instant,
  last_answered_at instant
);
insert into platform_outcomes (failure_streak) values (0);
`;
