export default /* sql */ `
create table commands (
  id record_id primary key,
  sequence bigint generated always as identity unique,
  type text not null,
  subject text collate "C" not null,
  target_type text not null,
  target_id record_id not null,
  audience text[] not null,
  data jsonb not null,
  changes jsonb not null default '{}',
  state text not null default 'waiting' check (state in ('waiting', 'refused', 'delivered', 'cancelled')),
  differs boolean not null default true,
  attempts integer not null default 0,
  last_status integer,
  detail text,
  not_before instant,
  created_at instant not null,
  received_at instant
);
create index on commands (subject, sequence);
create index on commands (created_at, id);
create index on commands (target_id, created_at, id);
create index on commands (created_at, id) where differs;

-- Release 0.1.0 kept a command only in its job. The job stays, and now names the command.
do $$ begin
  if to_regclass('pgboss.job') is null then return; end if;

  update pgboss.job set data = job.data || jsonb_build_object('job', 'deliver-command', 'data', jsonb_build_object(
    'id', link.id,
    'type', 'payment_link.create',
    'data', jsonb_build_object(
      'id', link.id, 'merchantId', merchant_id, 'amountMinor', amount_minor, 'currency', currency, 'description', description
    )
  ))
  from payment_links link where job.data ->> 'job' = 'chase-payment-link' and link.id = job.data #>> '{data,linkId}';

  with waiting as (
    select distinct on (data #>> '{data,id}')
      data #>> '{data,id}' as id, data #>> '{data,type}' as type, split_part(data #>> '{data,type}', '.', 1) as thing,
      data #> '{data,data}' as record, (data ->> 'attempt')::int - 1 as attempts, created_on
    from pgboss.job where data ->> 'job' = 'deliver-command'
  ), targeted as (
    select *, case
      when thing in ('subscription', 'fees', 'feature', 'payment_link') then 'merchant'
      when thing = 'message' then 'conversation'
      else thing
    end as target_type
    from waiting
  )
  insert into commands (id, type, subject, target_type, target_id, audience, data, attempts, created_at)
  select id, type,
    concat_ws('/', thing, case when thing <> target_type then record ->> 'merchantId' end, record ->> 'id', record ->> 'key'),
    target_type,
    record ->> case when thing <> target_type then 'merchantId' else 'id' end,
    array[case
      when target_type = 'merchant' then 'merchants'
      when target_type = 'conversation' then 'support'
      when target_type = 'case' then 'compliance'
      when target_type in ('product', 'installation', 'fundraiser') then 'operations'
      else 'growth'
    end],
    record, attempts,
    -- Each attempt made a new job, after a gap that doubled up to five minutes.
    created_on - (2 ^ (least(attempts, 8) + 1) - 2 + 300 * greatest(attempts - 8, 0)) * interval '1 second'
  from targeted order by coalesce(record -> 'revision', record -> 'version');

  update pgboss.job set data = data #- '{data,data}' #- '{data,type}' where data ->> 'job' = 'deliver-command';
end $$;

-- Those commands did not say what they changed, so each names every field that staff have set on its record.
update commands set changes = (
  select coalesce(jsonb_object_agg(key, jsonb_build_object('before', null, 'after', value)), '{}')
  from jsonb_each(data - array['id', 'merchantId', 'createdAt', 'version'])
  where edited_at ? key or data -> 'version' = '1'
)
from (
  select 'merchant/' || id as subject,
    edited_at || case when kyc_set_by_case then '{"kycStatus": null}'::jsonb else '{}' end as edited_at from merchants
  union all select 'subscription/' || merchant_id, edited_at from subscriptions
  union all select 'fees/' || merchant_id, edited_at from fee_schedules
  union all select 'feature/' || merchant_id || '/' || key, edited_at from feature_flags
  union all select 'plan/' || id, edited_at from plans
  union all select 'add_on/' || id, edited_at from add_ons
  union all select 'coupon/' || id, edited_at from coupons
  union all select 'tier/' || id, edited_at from tiers
  union all select 'campaign/' || id, edited_at from campaigns
  union all select 'referral_rule/' || id, edited_at from referral_rules
  union all select 'lead/' || id, edited_at from leads
  union all select 'partner/' || id, edited_at from partners
  union all select 'payout/' || id, edited_at from payouts
  union all select 'fraud_flag/' || id, edited_at from fraud_flags
  union all select 'product/' || id, edited_at from products
  union all select 'installation/' || id, edited_at from installations
  union all select 'fundraiser/' || id, edited_at from fundraising
) as edited
where edited.subject = commands.subject and type like '%.updated';

update commands set changes = (
  select jsonb_object_agg(key, jsonb_build_object('before', null, 'after', value))
  from jsonb_each(data - array['id', 'revision', 'standing'])
)
where type = 'agreement.updated';
`;
