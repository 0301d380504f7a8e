export default /* sql */ `
create table plans (
  id record_id primary key,
  name text not null,
  price_minor bigint not null check (price_minor >= 0),
  "interval" text not null check ("interval" in ('month', 'year')),
  active boolean not null,
  version integer not null default 1,
  edited_at jsonb not null default '{}',
  updated_at instant
);

create table add_ons (
  id record_id primary key,
  name text not null,
  price_minor bigint not null check (price_minor >= 0),
  active boolean not null default true,
  version integer not null default 1,
  edited_at jsonb not null default '{}',
  updated_at instant
);

create table coupons (
  id record_id primary key,
  code text not null,
  percent_off integer check (percent_off between 1 and 100),
  amount_off_minor bigint check (amount_off_minor > 0),
  expires_at instant,
  active boolean not null default true,
  version integer not null default 1,
  edited_at jsonb not null default '{}',
  updated_at instant,
  check (num_nonnulls(percent_off, amount_off_minor) = 1)
);

create table merchants (
  id record_id primary key,
  legal_name text not null,
  trading_name text not null,
  email text not null,
  phone text,
  country text not null,
  region text,
  status text not null check (status in ('draft', 'registered', 'active', 'suspended', 'closed')),
  published boolean not null default false,
  plan_id record_id references plans,
  kyc_status text not null,
  registration_step integer not null default 0,
  step_changed_at instant not null,
  status_before_hold text,
  kept_unpublished boolean not null default false,
  kyc_set_by_case boolean not null default false,
  reported_kyc_status text,
  created_at instant not null,
  version integer not null default 1,
  edited_at jsonb not null default '{}',
  updated_at instant,
  check (not (published and status in ('suspended', 'closed')))
);
create index on merchants (created_at, id);

create table payment_setups (
  merchant_id record_id primary key references merchants,
  processor_account_id text not null,
  payouts_enabled boolean not null,
  charges_enabled boolean not null,
  updated_at instant
);

create table subscriptions (
  merchant_id record_id primary key references merchants,
  plan_id record_id not null references plans,
  status text not null check (status in ('active', 'past_due', 'failed', 'cancelled')),
  renews_at instant not null,
  add_on_ids text[] not null,
  coupon_id record_id references coupons,
  version integer not null default 1,
  edited_at jsonb not null default '{}',
  updated_at instant
);

create table devices (
  serial record_id primary key,
  merchant_id record_id not null references merchants,
  online boolean not null,
  last_seen_at instant not null,
  updated_at instant
);
create index on devices (last_seen_at) where online;
`;
