import { EDITABLE } from './editable';

export default /* sql */ `
create extension if not exists pg_trgm;

alter table plans alter active set default true;
create index on plans (price_minor, id);
create index on add_ons (name, id);
alter table coupons add constraint coupons_code_key exclude (lower(code) with =) deferrable;
create index on coupons (code, id);
create index subscriptions_by_renewal on subscriptions (renews_at, merchant_id) where status <> 'cancelled';

create table agreements (
  id record_id primary key,
  kind text not null check (kind in ('agreement', 'terms')),
  label text not null,
  body text not null,
  effective_at instant not null,${EDITABLE},
  constraint agreements_effective_at_key unique (kind, effective_at)
);
create unique index agreements_label_key on agreements (kind, lower(label));
create index on agreements (effective_at, id);

create table leads (
  id record_id primary key,
  source text not null check (source in ('demo', 'website', 'calculator', 'sales')),
  name text not null,
  email text not null,
  phone text,
  company text,
  message text,
  status text not null check (status in ('new', 'contacted', 'won', 'lost')),
  created_at instant not null,${EDITABLE}
);
create index on leads (created_at, id);
create index on leads (source, created_at, id);
create index on leads (status, created_at, id);
create index on leads using gin (name gin_trgm_ops, email gin_trgm_ops, company gin_trgm_ops);

create table royalties (
  franchise_id record_id,
  period text collate "C",
  franchise_name text not null,
  amount_minor bigint not null,
  currency text not null,
  updated_at instant,
  primary key (franchise_id, period)
);
create index on royalties (period, amount_minor, franchise_id);

create table tiers (id record_id primary key, name text not null, params jsonb not null,${EDITABLE});
create index on tiers (name, id);

create table campaigns (id record_id primary key, name text not null, params jsonb not null,${EDITABLE});
create index on campaigns (name, id);

create table referral_rules (id record_id primary key, name text not null, params jsonb not null,${EDITABLE});
create index on referral_rules (name, id);

create table partners (
  id record_id primary key,
  name text not null,
  email text,
  tier_id record_id references tiers,
  earned_minor bigint not null default 0 check (earned_minor >= 0),${EDITABLE}
);
create index on partners (name, id);
create index on partners (tier_id, name, id);
create index on partners using gin (name gin_trgm_ops, email gin_trgm_ops);

create table payouts (
  id record_id primary key,
  partner_id record_id not null references partners,
  amount_minor bigint not null check (amount_minor > 0),
  status text not null default 'pending' check (status in ('pending', 'paid', 'cancelled')),
  created_at instant not null,${EDITABLE}
);
create index on payouts (created_at, id);
create index on payouts (status, created_at, id);
create index on payouts (partner_id, created_at, id);

create table fraud_flags (
  id record_id primary key,
  partner_id record_id not null references partners,
  reason text not null,
  resolved boolean not null,
  resolution text,
  created_at instant not null,${EDITABLE}
);
create index on fraud_flags (created_at, id);
create index on fraud_flags (resolved, created_at, id);
create index on fraud_flags (partner_id, created_at, id);
`;
