const FIGURES = /* sql */ `
  volume_minor bigint not null,
  refunded_minor bigint not null,
  isv_earnings_minor bigint not null,
  tx_count integer not null,
  failed_count integer not null,
  no_fee_count integer not null`;

// No figure is indexed and pages keep spare room, so adding to a row touches no index.
export default /* sql */ `
create index on transactions (country, region, created_at);

create table place_rollups (
  bucket instant not null,
  ${FIGURES},
  shard smallint not null,
  grain text collate "C" not null,
  source text collate "C",
  currency text collate "C" not null,
  country text collate "C",
  region text collate "C",
  unique nulls not distinct (bucket, grain, source, currency, country, region, shard)
) with (fillfactor = 80);

create table trailing_starts (
  period text primary key,
  since instant not null
);

create table merchant_rollups (
  ${FIGURES},
  period text collate "C" not null,
  currency text collate "C" not null,
  country text collate "C",
  region text collate "C",
  merchant_id record_id not null,
  source text collate "C" not null,
  unique nulls not distinct (period, currency, country, region, merchant_id, source)
) with (fillfactor = 80);
create index on merchant_rollups (merchant_id, period);

create table merchant_captures (
  merchant_id record_id primary key,
  first_captured_at instant,
  last_captured_at instant
) with (autovacuum_vacuum_scale_factor = 0.02);
create index on merchant_captures (last_captured_at);

-- How many paying subscriptions there are of each price. Triggers keep it, since many actions change one.
create table subscription_kinds (
  plan_id record_id not null,
  add_on_ids text[] not null,
  coupon_id record_id,
  holders integer not null,
  unique nulls not distinct (plan_id, add_on_ids, coupon_id)
);

create function count_subscription_kinds() returns trigger language plpgsql as $$
begin
  -- One statement may fire several of these triggers, so ordering rows alone would not prevent a deadlock.
  perform pg_advisory_xact_lock('subscription_kinds'::regclass::int, 0);
  insert into subscription_kinds as kinds
  select plan_id, add_on_ids, coupon_id, count(*) * tg_argv[0]::int
  from changed where status in ('active', 'past_due') group by 1, 2, 3
  on conflict (plan_id, add_on_ids, coupon_id) do update set holders = kinds.holders + excluded.holders;
  return null;
end $$;

create trigger count_inserted after insert on subscriptions referencing new table as changed
  execute function count_subscription_kinds('1');
create trigger count_updated after update on subscriptions referencing new table as changed
  execute function count_subscription_kinds('1');
create trigger uncount_updated after update on subscriptions referencing old table as changed
  execute function count_subscription_kinds('-1');
create trigger uncount_deleted after delete on subscriptions referencing old table as changed
  execute function count_subscription_kinds('-1');
`;
